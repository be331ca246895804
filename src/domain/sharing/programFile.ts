import { z } from 'zod';

import type { Catalog } from '../catalog/types';
import type { Program } from '../program/types';
import { encodeFile, parseEnvelope } from './fileEnvelope';
import {
  assertValidProgramRecord,
  createProgramRecord,
  type ProgramRecord,
  programRecordSchema,
} from './programRecord';
import { parseFileContent } from './validation';

const programFileSchema = z.object({ program: programRecordSchema });

export function encodeProgramFile(program: Program): Uint8Array {
  return encodeFile('program', { program: createProgramRecord(program) });
}

/** Returns the program that `text` holds, or throws a `RefusalError` that names the cause. */
export function parseProgramFile(catalog: Catalog, text: string): ProgramRecord {
  const { program } = parseFileContent(programFileSchema, parseEnvelope('program', text));
  assertValidProgramRecord(catalog, program);
  return program;
}

/** Tells the recipient which media the sender's program had, or returns null if it had none. */
export function describeOmittedMedia({ musicName, hasBackground }: ProgramRecord): string | null {
  if (musicName === null) {
    return hasBackground ? 'Its background picture is not in the file. You can choose one again in Pattern.' : null;
  }
  const pictureNotice = hasBackground ? ' Its background picture is left out too.' : '';
  return `The original uses “${musicName}”, which is not in the file. Choose it again in Timing: the start times are kept.${pictureNotice}`;
}
