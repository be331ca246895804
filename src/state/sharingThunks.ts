import { catalog, VALUES_SEASON } from '../data/catalog';
import { toCalendarDate } from '../domain/log/calendar';
import { assignNewIds } from '../domain/program/copyProgram';
import type { Program } from '../domain/program/types';
import { RefusalError } from '../domain/RefusalError';
import { assertFileSize, type FileKind } from '../domain/sharing/fileEnvelope';
import { createProgramFileName } from '../domain/sharing/fileNames';
import { describeOmittedMedia, encodeProgramFile, parseProgramFile } from '../domain/sharing/programFile';
import { createProgramFromRecord, NO_MEDIA } from '../domain/sharing/programRecord';
import { renderSummary } from '../domain/sharing/summary/renderSummary';
import { insertProgram } from '../services/database/repositories/programRepository';
import type { FileStore, PickedFile } from '../services/files';
import type { ShareRequest, Sharing } from '../services/sharing';
import { lightColors } from '../theme/tokens';
import { invalidatePrograms } from './slices/revisionsSlice';
import type { AppThunk } from './store';

export interface ImportedProgram {
  id: string;
  name: string;
  /** Tells the user which media to choose again, or is null if the original had none. */
  mediaNotice: string | null;
}

/** Creates a file only if the device can share, then opens the system sheet. Every known cause is a `RefusalError`. */
export async function shareNewFile(
  sharing: Sharing,
  request: Omit<ShareRequest, 'uri'>,
  createFile: () => Promise<string> | string,
): Promise<void> {
  if (!(await sharing.isAvailable())) {
    throw new RefusalError('No app on this device can receive the file. Set up mail or a cloud drive, then try again.');
  }
  const uri = await createFile();
  await sharing.shareFile({ ...request, uri }).catch((cause: unknown) => {
    throw new RefusalError('Sharing did not open. Check that mail or a cloud drive is set up, then try again.', {
      cause,
    });
  });
}

/** Refuses a `file` that is too large for `kind` without reading it. */
export async function readPickedFile(fileStore: FileStore, kind: FileKind, file: PickedFile): Promise<string> {
  assertFileSize(kind, file.sizeBytes);
  return fileStore.readText(file.uri).catch((cause: unknown) => {
    throw new RefusalError('This file could not be read as text. Choose a Rinktrace file, ending in .json.', { cause });
  });
}

export function renderProgramSummary(program: Program, now: Date): string {
  return renderSummary(program, {
    catalog,
    palette: lightColors,
    rulesLabel: program.scoringRules === 'isu' ? `ISU ${VALUES_SEASON} rules` : 'Simple rules',
    season: VALUES_SEASON,
    printDate: toCalendarDate(now),
  });
}

export function shareProgram(
  program: Program,
  format: ShareRequest['format'],
  anchor?: ShareRequest['anchor'],
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services: { sharing, printing, fileStore, clock } }) => {
    const fileName = createProgramFileName(program.name, format);
    return shareNewFile(sharing, { format, title: fileName, anchor }, async () => {
      if (format === 'json') return fileStore.writeCacheFile(fileName, encodeProgramFile(program));
      const printedUri = await printing.printToPdf(renderProgramSummary(program, clock.getNow()));
      return fileStore.renameCacheFile(printedUri, fileName);
    });
  };
}

/** Adds the program in the file's `text` under new ids, in one transaction. An invalid file throws a `RefusalError`. */
export function importProgram(text: string): AppThunk<ImportedProgram> {
  return (dispatch, _getState, { database, services }) => {
    const record = parseProgramFile(catalog, text);
    const createdAt = services.clock.getNow().toISOString();
    const original = createProgramFromRecord({ ...record, id: '', createdAt, updatedAt: createdAt }, NO_MEDIA);
    const program = assignNewIds(original, services.createId);
    insertProgram(database, program);
    dispatch(invalidatePrograms());
    return { id: program.id, name: program.name, mediaNotice: describeOmittedMedia(record) };
  };
}
