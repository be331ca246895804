import { estimateLabelWidth } from '../../pattern/labelLayout';
import type { Markup } from './markup';
import { CONTENT_HEIGHT_PX } from './page';

// iOS prints through WebKit, which neither repeats a table's header nor keeps a row whole across a page break. The
// summary therefore breaks its own pages, from heights that err on the tall side.

export const BODY_FONT_PX = 11;
export const LINE_HEIGHT_PX = 14;
export const TABLE_HEADER_HEIGHT_PX = 28;
export const PAGE_HEADER_HEIGHT_PX = 26;

const LABEL_FONT_PX = 12;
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

export function estimateLineCount(text: string, widthPx: number, fontPx = BODY_FONT_PX): number {
  return Math.ceil((estimateLabelWidth(text) * REGULAR_WIDTH_RATIO * fontPx) / LABEL_FONT_PX / widthPx);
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
