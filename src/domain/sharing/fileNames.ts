/**
 * A run of the characters that every file system accepts and that Android's `java.net.URI` parses. It cannot start with
 * a mark, such as the invisible variation selector that follows an emoji.
 */
const SAFE_WORD = /[\p{L}\p{N}'&+,()_-][\p{L}\p{M}\p{N}'&+,()_-]*/gu;

/** The suffix also keeps a name such as "CON" from being a reserved one on Windows. */
export function createProgramFileName(programName: string, extension: 'pdf' | 'json'): string {
  const stem = programName.replace(/’/g, "'").match(SAFE_WORD)?.join(' ');
  return `${stem ?? 'Program'} (Rinktrace).${extension}`;
}

/** `date` is a calendar date, yyyy-MM-dd. */
export function createBackupFileName(date: string): string {
  return `Rinktrace backup ${date}.json`;
}
