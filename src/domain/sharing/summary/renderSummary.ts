import { getCode, usesCouplesValue } from '../../catalog/codes';
import type { Catalog } from '../../catalog/types';
import { formatDate } from '../../log/calendar';
import { hasPartners } from '../../program/disciplines';
import { PARTNER_LABELS } from '../../program/labels';
import type { Partner, Program } from '../../program/types';
import { formatScore } from '../../scoring/formatScore';
import { scoreProgram } from '../../scoring/scoreProgram';
import type { ProgramScore } from '../../scoring/types';
import { createTableRows, renderTable } from './elementTable';
import { createMarkup, type Markup } from './markup';
import { type Block, joinBlocks, splitIntoPages } from './pagination';
import { createRinkBlock } from './rinkFigure';
import { type Palette, renderStyleSheet } from './styleSheet';
import { type Column, listColumns, MISSING_VALUE_SIGN, OVERRIDE_SIGN } from './tableColumns';
import { createTitleBlock } from './titleBlock';

export interface SummaryContext {
  catalog: Catalog;
  palette: Palette;
  /** The name of the program's rule set. */
  rulesLabel: string;
  /** The season of the catalogue's base values. */
  season: string;
  /** A calendar date, yyyy-MM-dd. */
  printDate: string;
}

function renderCaption({ discipline, strokes }: Program, partnerView: Partner): Markup {
  if (strokes.length === 0) return createMarkup`<h2>Pattern</h2>Not drawn yet`;
  const startKey = createMarkup`<span><i class="key start"></i>Start</span>`;
  if (partnerView !== 'both') return createMarkup`<h2>${PARTNER_LABELS[partnerView]}’s pattern</h2>${startKey}`;
  if (!hasPartners(discipline)) return createMarkup`<h2>Pattern</h2>${startKey}`;
  return createMarkup`<h2>Both patterns</h2><span><i class="key"></i>Man or together</span>
    <span><i class="key lady"></i>Lady</span>${startKey}`;
}

function formatFootnote({ elements, discipline }: Program, score: ProgramScore, context: SummaryContext): string {
  const { catalog, rulesLabel, season } = context;
  const codes = elements.map(({ codeId }) => getCode(catalog, codeId));
  const olderSeason = codes.find((code) => code.season !== null && code.season !== season)?.season;
  const isuScore = scoreProgram(catalog, elements, 'isu').score;
  const hasOverride = [...score.elementScores.values()].some(({ isOverridden }) => isOverridden);

  const sentences = [
    `Scoring: ${rulesLabel}.`,
    !isuScore.equals(score.score) && `Under ISU rules the total is ${formatScore(isuScore)}.`,
    `Base values are the ISU’s for the ${season} season${olderSeason ? `, or ${olderSeason} for some elements` : ''}.`,
    codes.some((code) => usesCouplesValue(code, discipline)) &&
      'Pattern dances and choreographic elements use the couples value.',
    hasOverride && `${OVERRIDE_SIGN}\u00a0Base value entered by hand.`,
    score.missingValueCount > 0 && `${MISSING_VALUE_SIGN}\u00a0No published base value, so it counts as 0.`,
  ];
  return sentences.filter((sentence) => sentence !== false).join(' ');
}

/** The table's rows are consecutive, so a page has at most one table. */
function renderBlocks(blocks: Block[], columns: Column[]): Markup[] {
  const rows = blocks.filter(({ isTableRow }) => isTableRow);
  return blocks.flatMap((block) => {
    if (!block.isTableRow) return block.markup;
    return block === rows[0] ? renderTable(columns, rows) : [];
  });
}

/** Returns the HTML document from which the PDF summary is printed. It loads no font, image or script. */
export function renderSummary(program: Program, context: SummaryContext): string {
  const { catalog, palette, rulesLabel, printDate } = context;
  const score = scoreProgram(catalog, program.elements, program.scoringRules);
  const columns = listColumns(catalog, program, score);
  const createFigure = (partnerView: Partner): Block =>
    createRinkBlock(catalog, program, partnerView, renderCaption(program, partnerView));
  const hasPartnerPatterns = hasPartners(program.discipline) && program.strokes.length > 0;

  const pages = splitIntoPages([
    createTitleBlock(program, score, rulesLabel),
    createFigure('both'),
    ...createTableRows(catalog, program, { columns, score, footnote: formatFootnote(program, score, context) }),
    ...(hasPartnerPatterns ? [joinBlocks([createFigure('man'), createFigure('lady')])] : []),
  ]);
  const sections = pages.map(
    (blocks, index) => createMarkup`<section class="page"><div class="page-header"><span class="brand">Rinktrace</span>
      <span class="name">${index === 0 ? 'Program summary' : program.name}</span><span>${formatDate(printDate)}</span>
      ${pages.length > 1 && createMarkup`<span>Page ${index + 1} of ${pages.length}</span>`}</div>
      ${renderBlocks(blocks, columns)}</section>`,
  );
  return createMarkup`<!doctype html><html lang="en-GB"><head><meta charset="utf-8"><title>${program.name}</title>
    ${renderStyleSheet(palette)}</head><body>${sections}</body></html>`.source;
}
