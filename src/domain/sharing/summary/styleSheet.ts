import { CELL_PADDING_PX, EMPTY_HEIGHT_PX, TOTAL_HEIGHT_PX } from './elementTable';
import { createMarkup, type Markup } from './markup';
import { CONTENT_WIDTH_PX, PAGE_MARGIN_PT } from './page';
import { BODY_FONT_PX, LINE_HEIGHT_PX, PAGE_HEADER_HEIGHT_PX, TABLE_HEADER_HEIGHT_PX } from './pagination';
import { CAPTION_HEIGHT_PX, JUDGES_HEIGHT_PX } from './rinkFigure';
import { DETAIL_LINE_HEIGHT_PX, SCORE_CARD_WIDTH_PX, TITLE_FONT_PX, TITLE_LINE_HEIGHT_PX } from './titleBlock';

/** The theme's light colours, which are the ones for paper. */
export type Palette = Record<
  | 'surface'
  | 'text'
  | 'secondaryText'
  | 'border'
  | 'primary'
  | 'primaryContainer'
  | 'rinkSurface'
  | 'rinkBorder'
  | 'rinkBlueLine'
  | 'rinkRedLine',
  string
>;

/** The body has a fixed width because iOS scales a wider document down to the page, which matches it to Chromium. */
export function renderStyleSheet(palette: Palette): Markup {
  return createMarkup`<style>
@page { size: A4; margin: ${PAGE_MARGIN_PT}pt }
* { box-sizing: border-box; margin: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { width: ${CONTENT_WIDTH_PX}px; margin: 0 auto; color: ${palette.text}; overflow-wrap: anywhere;
  font: ${BODY_FONT_PX}px/${LINE_HEIGHT_PX}px -apple-system, Roboto, Helvetica, Arial, sans-serif }
.page + .page { break-before: page; page-break-before: always }
.page-header, th, figcaption h2, .judges, .score-card h2 { font-size: 8.5px; font-weight: 700; letter-spacing: .06em;
  text-transform: uppercase; color: ${palette.secondaryText} }
.page-header { display: flex; gap: 12px; height: ${PAGE_HEADER_HEIGHT_PX}px; white-space: nowrap }
.page-header .brand { color: ${palette.primary} }
.page-header .name { flex: 1; overflow: hidden; text-overflow: ellipsis }

header { display: flex; align-items: center; justify-content: space-between; gap: 20px; padding-bottom: 14px }
h1 { font-size: ${TITLE_FONT_PX}px; line-height: ${TITLE_LINE_HEIGHT_PX}px; letter-spacing: -.02em }
.details { margin-top: 4px; font-size: 12px; line-height: ${DETAIL_LINE_HEIGHT_PX}px; color: ${palette.secondaryText} }
.details b { color: ${palette.primary} }
.score-card { flex: none; width: ${SCORE_CARD_WIDTH_PX}px; padding: 9px 14px; border-radius: 12px; text-align: right;
  background: ${palette.primaryContainer}; font-size: 10px }
.score-card strong { display: block; font-size: 28px; line-height: 32px; color: ${palette.primary} }

figcaption { display: flex; align-items: center; gap: 14px; height: ${CAPTION_HEIGHT_PX}px; font-size: 10px;
  color: ${palette.secondaryText} }
figcaption h2 { flex: 1; color: ${palette.text}; font-size: 10px }
.key { display: inline-block; width: 18px; margin-right: 5px; vertical-align: middle; border-top: 2px solid }
.key.lady { border-top-style: dashed }
.key.start { width: 9px; height: 9px; border: 2px solid; border-radius: 50% }
.judges { height: ${JUDGES_HEIGHT_PX}px; margin-top: -6px; margin-bottom: 6px; text-align: center }
svg { display: block; fill: none; stroke-linecap: round; stroke-linejoin: round }
svg text { font-size: 12px; font-weight: 700; text-anchor: middle; fill: ${palette.text} }
.ice { fill: ${palette.rinkSurface} }
.boards { stroke: ${palette.rinkBorder} }
.red { stroke: ${palette.rinkRedLine} }
.blue { stroke: ${palette.rinkBlueLine} }
.spot { fill: ${palette.rinkRedLine} }
circle.start { fill: ${palette.surface}; stroke-width: 2.6 }
.label rect { fill: ${palette.surface}; stroke: ${palette.border} }
.marker circle { fill: ${palette.text}; stroke: ${palette.surface}; stroke-width: 1.5 }
.marker text { fill: ${palette.surface} }
.marker.lady circle { fill: ${palette.surface}; stroke: ${palette.text} }
.marker.lady text { fill: ${palette.text} }

table { width: 100%; table-layout: fixed; border-spacing: 0; font-variant-numeric: tabular-nums }
th { height: ${TABLE_HEADER_HEIGHT_PX}px; padding: 0 ${CELL_PADDING_PX}px 5px; text-align: left; vertical-align: bottom;
  white-space: nowrap; border-bottom: 1.5px solid ${palette.text} }
td { padding: ${CELL_PADDING_PX}px; vertical-align: top }
.entry td { border-top: 1px solid ${palette.border} }
td.code, td.score { font-weight: 700 }
.centre { text-align: center; white-space: nowrap }
.figure { text-align: right; white-space: nowrap }
.badge { float: left; min-width: 17px; margin: -1.5px 0; padding: .5px 2px; border: 1px solid ${palette.text};
  border-radius: 9px; font-size: 9px; font-weight: 700; text-align: center; white-space: nowrap;
  background: ${palette.text}; color: ${palette.surface} }
.badge.lady { background: ${palette.surface}; color: ${palette.text} }
.note td { padding-top: 0; font-style: italic; color: ${palette.secondaryText} }
.empty td { height: ${EMPTY_HEIGHT_PX}px; text-align: center; vertical-align: middle; color: ${palette.secondaryText} }
.total td { height: ${TOTAL_HEIGHT_PX}px; vertical-align: middle; font-weight: 700;
  border-top: 1.5px solid ${palette.text}; background: ${palette.primaryContainer} }
.total .score { font-size: 13px; color: ${palette.primary} }
.footnote td { padding: 7px 0; font-size: 9.5px; color: ${palette.secondaryText} }
</style>`;
}
