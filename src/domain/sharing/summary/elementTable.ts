import type { Catalog } from '../../catalog/types';
import { formatElement } from '../../notation/formatElement';
import { listEntries, type ProgramEntry } from '../../program/entries';
import type { Program } from '../../program/types';
import { formatScore } from '../../scoring/formatScore';
import type { ProgramScore } from '../../scoring/types';
import { createMarkup, type Markup } from './markup';
import { CONTENT_WIDTH_PX } from './page';
import { type Block, estimateLineCount, joinBlocks, LINE_HEIGHT_PX } from './pagination';
import { type Column, DESCRIPTION_HEADING, NUMBER_WIDTH_PX } from './tableColumns';

export const CELL_PADDING_PX = 4;
export const TOTAL_HEIGHT_PX = 32;
export const EMPTY_HEIGHT_PX = 64;
const ROW_FRAME_PX = 2 * CELL_PADDING_PX + 1;

/** One line of a note, cut at a space where it is too long to fit a page. */
const NOTE_PARAGRAPH = /\S.{0,1200}(?=\s|$)|\S.{0,1200}/gu;

function createEntryRow(columns: Column[], entry: ProgramEntry): Block {
  const cells = columns.map((column) => ({ ...column, text: column.formatCell(entry) }));
  const lineCounts = cells.map(({ text, widthPx, className }) =>
    className === 'code' || className === 'text' ? estimateLineCount(text, widthPx - 2 * CELL_PADDING_PX) : 1,
  );
  const markup = createMarkup`<tr class="entry"><td><span class="badge ${entry.partner}">${entry.number}</span></td>
    ${cells.map(({ className, text }) => createMarkup`<td class="${className}">${text}</td>`)}</tr>`;
  return { markup, heightPx: Math.max(...lineCounts) * LINE_HEIGHT_PX + ROW_FRAME_PX, isTableRow: true };
}

/** A note runs from the description's column to the right margin. In a group, it starts with its element's code. */
function createNoteRows(catalog: Catalog, columns: Column[], { members }: ProgramEntry): Block[] {
  const startIndex = columns.findIndex(({ heading }) => heading === DESCRIPTION_HEADING);
  const noteColumns = columns.slice(startIndex);
  const noteWidthPx = noteColumns.reduce((widthPx, column) => widthPx + column.widthPx, -2 * CELL_PADDING_PX);

  return members
    .filter(({ note }) => note.trim() !== '')
    .map((member) => (members.length > 1 ? `${formatElement(catalog, member)}: ${member.note}` : member.note))
    .flatMap((note) => note.match(NOTE_PARAGRAPH) ?? [])
    .map((text) => ({
      markup: createMarkup`<tr class="note"><td colspan="${startIndex + 1}"></td>
        <td colspan="${noteColumns.length}" dir="auto">${text}</td></tr>`,
      heightPx: estimateLineCount(text, noteWidthPx) * LINE_HEIGHT_PX + CELL_PADDING_PX,
      isTableRow: true,
    }));
}

function createTotalRow(columns: Column[], { baseValue, score }: ProgramScore): Block {
  const markup = createMarkup`<tr class="total"><td colspan="${columns.length - 1}">Total element score</td>
    <td class="figure">${formatScore(baseValue)}</td><td class="figure score">${formatScore(score)}</td></tr>`;
  return { markup, heightPx: TOTAL_HEIGHT_PX, isTableRow: true };
}

function createFootnoteRow(columns: Column[], footnote: string): Block {
  const markup = createMarkup`<tr class="footnote"><td colspan="${columns.length + 1}">${footnote}</td></tr>`;
  return { markup, heightPx: (estimateLineCount(footnote, CONTENT_WIDTH_PX) + 1) * LINE_HEIGHT_PX, isTableRow: true };
}

function createEmptyRow(columns: Column[]): Block {
  const markup = createMarkup`<tr class="empty"><td colspan="${columns.length + 1}">No elements yet</td></tr>`;
  return { markup, heightPx: EMPTY_HEIGHT_PX, isTableRow: true };
}

/** A note's first paragraph stays with its entry, and the total and the footnote stay with the last row. */
export function createTableRows(
  catalog: Catalog,
  { elements }: Program,
  { columns, score, footnote }: { columns: Column[]; score: ProgramScore; footnote: string },
): Block[] {
  const rows = listEntries(elements).flatMap((entry) => {
    const noteRows = createNoteRows(catalog, columns, entry);
    return [joinBlocks([createEntryRow(columns, entry), ...noteRows.slice(0, 1)]), ...noteRows.slice(1)];
  });
  const lastRows = [
    rows.at(-1) ?? createEmptyRow(columns),
    ...(score.entryScores.size > 0 ? [createTotalRow(columns, score)] : []),
    createFootnoteRow(columns, footnote),
  ];
  return [...rows.slice(0, -1), joinBlocks(lastRows)];
}

export function renderTable(columns: Column[], rows: Block[]): Markup {
  const headings = columns.map(
    ({ heading, className, widthPx }) =>
      createMarkup`<th class="${className}" style="width:${widthPx}px">${heading}</th>`,
  );
  return createMarkup`<table><thead><tr><th style="width:${NUMBER_WIDTH_PX}px">No.</th>${headings}</tr></thead>
    <tbody>${rows.map(({ markup }) => markup)}</tbody></table>`;
}
