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
import { CONTENT_WIDTH_PX } from './page';
import { type Block, estimateLineCount, LINE_HEIGHT_PX, splitIntoPages } from './pagination';
import { createRinkBlock } from './rinkFigure';
import { type Palette, renderStyleSheet } from './styleSheet';
import { type Column, listColumns, MISSING_VALUE_SIGN, OVERRIDE_SIGN } from './tableColumns';
import { createTitleBlock } from './titleBlock';

export interface SummaryContext {
  catalog: Catalog;
  palette: Palette;
  /** The name of the program's rule set. */
  rulesLabel: string;
  /** A sentence that names the season of the base values. */
  seasonNote: string;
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

function createFootnoteBlock(program: Program, score: ProgramScore, context: SummaryContext): Block {
  const { catalog, rulesLabel, seasonNote } = context;
  const isuScore = scoreProgram(catalog, program.elements, 'isu').score;
  const elementScores = [...score.elementScores.values()];
  const text = [
    `Scoring: ${rulesLabel}.`,
    !isuScore.equals(score.score) && `Under ISU rules the total is ${formatScore(isuScore)}.`,
    seasonNote,
    program.elements.some(({ codeId }) => usesCouplesValue(getCode(catalog, codeId), program.discipline)) &&
      'Pattern dances and choreographic elements use the couples value.',
    elementScores.some(({ isOverridden }) => isOverridden) && `${OVERRIDE_SIGN} Base value entered by hand.`,
    score.missingValueCount > 0 && `${MISSING_VALUE_SIGN} No published base value, so it counts as 0.`,
  ]
    .filter((sentence) => sentence !== false)
    .join(' ');
  const heightPx = (estimateLineCount(text, CONTENT_WIDTH_PX) + 1) * LINE_HEIGHT_PX;
  return { markup: createMarkup`<footer>${text}</footer>`, heightPx, isTableRow: false };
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

  const pages = [
    ...splitIntoPages([
      createTitleBlock(program, score, rulesLabel),
      createFigure('both'),
      ...createTableRows(catalog, program, score, columns),
      createFootnoteBlock(program, score, context),
    ]),
    ...(hasPartnerPatterns ? [[createFigure('man'), createFigure('lady')]] : []),
  ];
  const sections = pages.map(
    (blocks, index) => createMarkup`<section class="page"><div class="page-header"><span class="brand">Rinktrace</span>
      <span class="name">${index === 0 ? 'Program summary' : program.name}</span><span>${formatDate(printDate)}</span>
      ${pages.length > 1 && createMarkup`<span>Page ${index + 1} of ${pages.length}</span>`}</div>
      ${renderBlocks(blocks, columns)}</section>`,
  );
  return createMarkup`<!doctype html><html lang="en-GB"><head><meta charset="utf-8"><title>${program.name}</title>
    ${renderStyleSheet(palette)}</head><body>${sections}</body></html>`.source;
}
