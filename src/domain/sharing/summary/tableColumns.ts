import { getCode } from '../../catalog/codes';
import type { Catalog } from '../../catalog/types';
import { formatEntry } from '../../notation/formatElement';
import type { ProgramEntry } from '../../program/entries';
import { PARTNER_LABELS } from '../../program/labels';
import type { Program, ProgramElement } from '../../program/types';
import { formatGoe, formatLevel, formatScore } from '../../scoring/formatScore';
import { hasSingleGrade } from '../../scoring/scoreEntry';
import type { EntryScore, ProgramScore } from '../../scoring/types';
import { formatBeats, formatStart } from '../../timing/formatTiming';
import { CONTENT_WIDTH_PX } from './page';

export const NUMBER_WIDTH_PX = 32;
export const DESCRIPTION_HEADING = 'Description';
export const OVERRIDE_SIGN = '*';
export const MISSING_VALUE_SIGN = '†';

export interface Column {
  heading: string;
  className: 'code' | 'text' | 'centre' | 'figure' | 'figure score';
  widthPx: number;
  formatCell(entry: ProgramEntry): string;
}

function formatLevels(members: ProgramElement[]): string {
  return members
    .flatMap(({ level, manLevel }) => [level, manLevel])
    .filter((level) => level !== null)
    .map(formatLevel)
    .join('/');
}

function formatBaseValue({ baseValue, elementScores }: EntryScore): string {
  const overrideSign = elementScores.some(({ isOverridden }) => isOverridden) ? OVERRIDE_SIGN : '';
  const missingSign = elementScores.some(({ isValueMissing }) => isValueMissing) ? MISSING_VALUE_SIGN : '';
  return overrideSign + missingSign + formatScore(baseValue);
}

function listScoreColumns({ scoringRules }: Program, { entryScores }: ProgramScore): Column[] {
  const formatScored =
    (format: (entryScore: EntryScore, members: ProgramElement[]) => string) =>
    ({ id, members }: ProgramEntry): string => {
      const entryScore = entryScores.get(id);
      return entryScore === undefined ? '' : format(entryScore, members);
    };
  const formatGrades = ({ goe, elementScores }: EntryScore, [{ groupKind }]: ProgramElement[]): string =>
    (hasSingleGrade(groupKind, scoringRules) ? [{ goe }] : elementScores).map((part) => formatGoe(part.goe)).join('/');

  return [
    { heading: 'Level', className: 'centre', widthPx: 42, formatCell: ({ members }) => formatLevels(members) },
    { heading: 'GOE', className: 'centre', widthPx: 58, formatCell: formatScored(formatGrades) },
    { heading: 'Base', className: 'figure', widthPx: 52, formatCell: formatScored(formatBaseValue) },
    {
      heading: 'Score',
      className: 'figure score',
      widthPx: 52,
      formatCell: formatScored(({ score }) => formatScore(score)),
    },
  ];
}

function listTimingColumns(program: Program): Column[] {
  const isBeatBased = program.timingMode === 'beat';
  const startColumn: Column = {
    heading: isBeatBased ? 'Beat' : 'Time',
    className: 'text',
    widthPx: isBeatBased ? 100 : 54,
    formatCell: ({ members }) => formatStart(members[0], program) ?? '',
  };
  const lengthColumn: Column = {
    heading: 'Length',
    className: 'centre',
    widthPx: 50,
    formatCell: ({ members: [{ lengthBeats }] }) => (lengthBeats === null ? '' : formatBeats(lengthBeats)),
  };
  const hasLengths = isBeatBased && program.elements.some(({ lengthBeats }) => lengthBeats !== null);
  return hasLengths ? [startColumn, lengthColumn] : [startColumn];
}

/** Returns the columns after the number. A dance of unscored steps gives its score columns' width to the description. */
export function listColumns(catalog: Catalog, program: Program, score: ProgramScore): Column[] {
  const hasPartnerSteps = program.elements.some(({ partner }) => partner !== 'both');
  const hasOnlySteps = program.elements.length > 0 && score.entryScores.size === 0;

  const partnerColumn: Column = {
    heading: 'Skater',
    className: 'text',
    widthPx: 48,
    formatCell: ({ partner }) => PARTNER_LABELS[partner],
  };
  const codeColumn: Column = {
    heading: 'Code',
    className: 'code',
    widthPx: 118,
    formatCell: ({ members }) => formatEntry(catalog, members),
  };
  const leadingColumns = hasPartnerSteps ? [partnerColumn, codeColumn] : [codeColumn];
  const trailingColumns = [...listTimingColumns(program), ...(hasOnlySteps ? [] : listScoreColumns(program, score))];
  const descriptionColumn: Column = {
    heading: DESCRIPTION_HEADING,
    className: 'text',
    widthPx: [...leadingColumns, ...trailingColumns].reduce(
      (freeWidthPx, { widthPx }) => freeWidthPx - widthPx,
      CONTENT_WIDTH_PX - NUMBER_WIDTH_PX,
    ),
    formatCell: ({ members }) => members.map(({ codeId }) => getCode(catalog, codeId).description).join(' + '),
  };
  return [...leadingColumns, descriptionColumn, ...trailingColumns];
}
