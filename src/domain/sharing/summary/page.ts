/** A4 in PostScript points. */
export const PAGE_WIDTH_PT = 595;
export const PAGE_HEIGHT_PT = 842;
export const PAGE_MARGIN_PT = 35;

const PIXELS_PER_POINT = 96 / 72;

/** The printable area in CSS pixels. */
export const CONTENT_WIDTH_PX = Math.floor((PAGE_WIDTH_PT - 2 * PAGE_MARGIN_PT) * PIXELS_PER_POINT);
export const CONTENT_HEIGHT_PX = Math.floor((PAGE_HEIGHT_PT - 2 * PAGE_MARGIN_PT) * PIXELS_PER_POINT);
