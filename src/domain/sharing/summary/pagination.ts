import { estimateLabelWidth } from '../../pattern/labelLayout';
import { createMarkup, type Markup } from './markup';
import { CONTENT_HEIGHT_PX } from './page';

// iOS prints through WebKit, which neither repeats a table's header nor keeps a row whole across a page break. The
// summary therefore breaks its own pages, from overestimated heights.

export const BODY_FONT_PX = 11;
export const LINE_HEIGHT_PX = 14;
export const TABLE_HEADER_HEIGHT_PX = 28;
export const PAGE_HEADER_HEIGHT_PX = 26;

const LABEL_FONT_PX = 12;
const LABEL_FRAME_PX = estimateLabelWidth('');
/** `estimateLabelWidth` measures semibold text generously. Regular text in the system fonts is narrower. */
const REGULAR_WIDTH_RATIO = 0.88;
const PAGE_RESERVE_PX = 24;

/** Content that stays together on one page. */
export interface Block {
  markup: Markup;
  heightPx: number;
  /** Table rows need a table and its header around them on each page. */
  isTableRow: boolean;
}

/** Wraps `text` at spaces, and within a word that is wider than `widthPx`. */
export function estimateLineCount(text: string, widthPx: number, fontPx = BODY_FONT_PX): number {
  const scale = (REGULAR_WIDTH_RATIO * fontPx) / LABEL_FONT_PX;
  let lineCount = 0;
  let freeWidthPx = 0;
  for (const word of text.match(/\S+\s*/g) ?? []) {
    const wordWidthPx = (estimateLabelWidth(word) - LABEL_FRAME_PX) * scale;
    if (wordWidthPx > freeWidthPx) {
      const wordLineCount = Math.ceil(wordWidthPx / widthPx);
      lineCount += wordLineCount;
      freeWidthPx = wordLineCount * widthPx;
    }
    freeWidthPx -= wordWidthPx;
  }
  return lineCount;
}

/** Keeps `blocks`, which are all table rows or all not, on one page. */
export function joinBlocks(blocks: Block[]): Block {
  return {
    markup: createMarkup`${blocks.map(({ markup }) => markup)}`,
    heightPx: blocks.reduce((heightPx, block) => heightPx + block.heightPx, 0),
    isTableRow: blocks[0].isTableRow,
  };
}

function getRequiredHeight(previousBlock: Block | undefined, block: Block): number {
  return block.heightPx + (block.isTableRow && !previousBlock?.isTableRow ? TABLE_HEADER_HEIGHT_PX : 0);
}

export function splitIntoPages(blocks: Block[]): Block[][] {
  const pageHeightPx = CONTENT_HEIGHT_PX - PAGE_HEADER_HEIGHT_PX - PAGE_RESERVE_PX;
  const pages: Block[][] = [];
  let freeHeightPx = 0;

  for (const block of blocks) {
    if (getRequiredHeight(pages.at(-1)?.at(-1), block) > freeHeightPx) {
      pages.push([]);
      freeHeightPx = pageHeightPx;
    }
    const page = pages[pages.length - 1];
    freeHeightPx -= getRequiredHeight(page.at(-1), block);
    page.push(block);
  }
  return pages;
}
