import { z } from 'zod';

import { RefusalError } from '../RefusalError';

export type FileKind = 'program' | 'backup';

const FORMAT_VERSION = 1;

const BYTES_PER_MEGABYTE = 1024 * 1024;
const REPLACEMENT_CHARACTER = '\ufffd';

const FILE_KINDS = {
  program: {
    format: 'rinktrace-program',
    noun: 'program file',
    maxMegabytes: 50,
    misuseMessage: 'This is a single program, not a backup. To add it, choose “Open a shared program” in Programs.',
  },
  backup: {
    format: 'rinktrace-backup',
    noun: 'backup',
    maxMegabytes: 200,
    misuseMessage: 'This is a backup, not a single program. To use it, choose “Restore” in Settings.',
  },
};

const formatSchema = z.object({ format: z.string() });
const versionSchema = z.object({ formatVersion: z.int().min(1) });

export function assertFileSize(kind: FileKind, sizeBytes: number): void {
  const { noun, maxMegabytes } = FILE_KINDS[kind];
  if (sizeBytes <= maxMegabytes * BYTES_PER_MEGABYTE) return;
  const megabytes = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
  throw new RefusalError(
    `This file is too large: it is ${megabytes} MB, and a ${noun} can be up to ${maxMegabytes} MB.`,
  );
}

/** Returns the UTF-8 file that holds `content`. Refuses to produce one that is too large to open again. */
export function encodeFile(kind: FileKind, content: object): Uint8Array {
  const json = JSON.stringify({ format: FILE_KINDS[kind].format, formatVersion: FORMAT_VERSION, ...content });
  // Escaping keeps a user's own U+FFFD distinct from one that marks a decoding error.
  const bytes = new TextEncoder().encode(json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd'));
  assertFileSize(kind, bytes.length);
  return bytes;
}

function describeSyntaxError(kind: FileKind, text: string): string {
  const { noun } = FILE_KINDS[kind];
  if (text === '') return 'This file is empty. It may not have finished downloading.';
  if (text.startsWith('%PDF')) return `This is a PDF, which is only for reading. Choose the ${noun}, ending in .json.`;
  if (text.startsWith('{')) {
    return 'This file is incomplete or damaged. It may have been edited or only partly downloaded, so try a fresh copy.';
  }
  return `This is not a Rinktrace ${noun}. If you have edited one, save it as plain UTF-8 text.`;
}

function parseJson(kind: FileKind, text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch {
    throw new RefusalError(describeSyntaxError(kind, json));
  }
}

function assertFormat(kind: FileKind, value: unknown): void {
  const format = formatSchema.safeParse(value).data?.format;
  if (format === FILE_KINDS[kind].format) return;
  const otherKind = Object.values(FILE_KINDS).find((candidate) => candidate.format === format);
  throw new RefusalError(
    otherKind?.misuseMessage ?? `This file comes from another app. It is not a Rinktrace ${FILE_KINDS[kind].noun}.`,
  );
}

function assertSupportedVersion(value: unknown): void {
  const formatVersion = versionSchema.safeParse(value).data?.formatVersion;
  if (formatVersion === undefined) throw new RefusalError('This file is damaged: its version number is not valid.');
  if (formatVersion > FORMAT_VERSION) {
    throw new RefusalError('This file comes from a newer version of Rinktrace. Update the app, then try again.');
  }
}

/** Returns the unvalidated JSON value of `text`, or throws a `RefusalError` unless it is a supported file of `kind`. */
export function parseEnvelope(kind: FileKind, text: string): unknown {
  const value = parseJson(kind, text);
  assertFormat(kind, value);
  assertSupportedVersion(value);
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new RefusalError('Some letters in this file are unreadable. Use the original, or save it as UTF-8 text.');
  }
  return value;
}
