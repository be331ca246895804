import { catalog, VALUES_SEASON } from '../data/catalog';
import { SCORING_RULES_TEXT } from '../data/scoringRulesText';
import { toCalendarDate } from '../domain/log/calendar';
import { assignNewIds } from '../domain/program/copyProgram';
import type { Program } from '../domain/program/types';
import { createProgramFileName } from '../domain/sharing/fileNames';
import { describeOmittedMedia, encodeProgramFile, parseProgramFile } from '../domain/sharing/programFile';
import { createProgramFromRecord, NO_MEDIA } from '../domain/sharing/programRecord';
import { renderSummary } from '../domain/sharing/summary/renderSummary';
import { insertProgram } from '../services/database/repositories/programRepository';
import { shareNewFile } from '../services/fileExchange';
import type { ShareRequest } from '../services/sharing';
import { lightColors } from '../theme/tokens';
import { invalidatePrograms } from './slices/revisionsSlice';
import type { AppThunk } from './store';

export interface ImportedProgram {
  id: string;
  name: string;
  /** Tells the user which media to choose again, or is null if the original had none. */
  mediaNotice: string | null;
}

export function renderProgramSummary(program: Program, now: Date): string {
  return renderSummary(program, {
    catalog,
    palette: lightColors,
    rulesLabel: `${SCORING_RULES_TEXT[program.scoringRules].name} rules`,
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
