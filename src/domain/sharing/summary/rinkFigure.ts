import type { Catalog } from '../../catalog/types';
import { formatEntry } from '../../notation/formatElement';
import { listDirectionArrows, listStartStrokes } from '../../pattern/directionMarks';
import { LABEL_HEIGHT, type LabelBox, layoutLabels, MARKER_RADIUS } from '../../pattern/labelLayout';
import { listPlacedEntries, type PlacedEntry } from '../../pattern/markers';
import { getDashArray, getStrokePathData } from '../../pattern/pathData';
import { fitRink, formatSvgTransform, projectPoint } from '../../pattern/projection';
import { CORNER_RADIUS_METERS, RINK_LENGTH_METERS, RINK_MARKINGS, RINK_WIDTH_METERS } from '../../pattern/rink';
import { listVisibleStrokes } from '../../pattern/skatingPath';
import { listEntries } from '../../program/entries';
import type { Partner, Point, Program, Stroke } from '../../program/types';
import { createMarkup, type Markup } from './markup';
import { CONTENT_WIDTH_PX } from './page';
import type { Block } from './pagination';

/** The figure is laid out in screen points at this size, then scaled down to the page. */
const VIEW_SIZE = { width: 880, height: 440 };
const PROJECTION = fitRink(VIEW_SIZE, MARKER_RADIUS + 2);
const LINE_WIDTH = 2.6;
const START_RING_RADIUS = 6;

const FIGURE_HEIGHT_PX = (CONTENT_WIDTH_PX * VIEW_SIZE.height) / VIEW_SIZE.width;
export const CAPTION_HEIGHT_PX = 24;
export const JUDGES_HEIGHT_PX = 18;

function renderMarkings(): Markup {
  const boards = createMarkup`width="${RINK_LENGTH_METERS}" height="${RINK_WIDTH_METERS}" rx="${CORNER_RADIUS_METERS}"`;
  const width = 1 / PROJECTION.scale;
  const lines = RINK_MARKINGS.lines.map(
    ({ x, minY, maxY, tone, isWide }) =>
      createMarkup`<path class="${tone}" d="M${x} ${minY}V${maxY}" stroke-width="${isWide ? 2 * width : width}"/>`,
  );
  const circles = RINK_MARKINGS.circles.map(
    ({ x, y, radius, tone }) => createMarkup`<circle class="${tone}" cx="${x}" cy="${y}" r="${radius}"/>`,
  );
  const spots = RINK_MARKINGS.spots.map(
    ({ x, y, radius, tone }) => createMarkup`<circle class="spot ${tone}" cx="${x}" cy="${y}" r="${radius}"/>`,
  );
  return createMarkup`<g stroke-width="${width}"><rect class="ice" ${boards}/>${lines}${circles}${spots}
    <rect class="boards" ${boards} stroke-width="${1.6 * width}"/></g>`;
}

function renderPattern(strokes: Stroke[], markerPoints: Point[]): Markup {
  const lineWidth = LINE_WIDTH / PROJECTION.scale;
  const lines = strokes.map(({ partner, colour, points }) => {
    const dashes = partner === 'lady' && createMarkup` stroke-dasharray="${getDashArray(lineWidth).join(' ')}"`;
    return createMarkup`<path class="line" d="${getStrokePathData(points)}" stroke="${colour}"${dashes}/>`;
  });
  const arrows = listDirectionArrows(strokes, PROJECTION.scale, markerPoints).map(
    ({ stroke, pathData }) => createMarkup`<path class="arrow" d="${pathData}" stroke="${stroke.colour}"/>`,
  );
  return createMarkup`<g stroke-width="${lineWidth}">${lines}${arrows}</g>`;
}

function renderStartRing({ colour, points }: Stroke): Markup {
  const { x, y } = projectPoint(PROJECTION, points[0]);
  return createMarkup`<circle class="start" cx="${x}" cy="${y}" r="${START_RING_RADIUS}" stroke="${colour}"/>`;
}

function renderLabel(text: string, { offset, width }: LabelBox): Markup {
  return createMarkup`<g class="label" transform="translate(${offset.x} ${offset.y})">
    <rect x="${-width / 2}" y="${-LABEL_HEIGHT / 2}" width="${width}" height="${LABEL_HEIGHT}" rx="${LABEL_HEIGHT / 2}"/>
    <text y="4.3">${text}</text></g>`;
}

function renderMarkers(
  catalog: Catalog,
  placedEntries: PlacedEntry[],
  strokes: Stroke[],
  hasLabels: boolean,
): Markup[] {
  const requests = placedEntries.map(({ entry, point }) => ({ point, text: formatEntry(catalog, entry.members) }));
  const labelBoxes = hasLabels ? layoutLabels(requests, strokes, PROJECTION) : [];

  return placedEntries.map(({ entry, point }, index) => {
    const { x, y } = projectPoint(PROJECTION, point);
    const labelBox = labelBoxes.at(index) ?? null;
    return createMarkup`<g transform="translate(${x} ${y})">${labelBox && renderLabel(requests[index].text, labelBox)}
      <g class="marker ${entry.partner}"><circle r="${MARKER_RADIUS - 1}"/><text y="4.3">${entry.number}</text></g></g>`;
  });
}

/** The rink as `partnerView` shows it on screen, with the judges along the bottom. */
export function createRinkBlock(catalog: Catalog, program: Program, partnerView: Partner, caption: Markup): Block {
  const strokes = listVisibleStrokes(program.strokes, partnerView);
  const placedEntries = listPlacedEntries(program.strokes, listEntries(program.elements, partnerView), partnerView);
  const markerPoints = placedEntries.map(({ point }) => point);
  const hasMarkersOf = (partner: Partner): boolean => placedEntries.some(({ entry }) => entry.partner === partner);
  // Where two partners' steps run side by side, a label is ambiguous. Each partner's own figure has them.
  const hasLabels = partnerView !== 'both' || !(hasMarkersOf('man') && hasMarkersOf('lady'));

  const markup = createMarkup`<figure><figcaption>${caption}</figcaption>
    <svg width="${CONTENT_WIDTH_PX}" height="${FIGURE_HEIGHT_PX}" viewBox="0 0 ${VIEW_SIZE.width} ${VIEW_SIZE.height}">
      <g transform="${formatSvgTransform(PROJECTION)}">${renderMarkings()}${renderPattern(strokes, markerPoints)}</g>
      ${listStartStrokes(strokes).map(renderStartRing)}${renderMarkers(catalog, placedEntries, strokes, hasLabels)}
    </svg><div class="judges">Judges</div></figure>`;
  return { markup, heightPx: CAPTION_HEIGHT_PX + FIGURE_HEIGHT_PX + JUDGES_HEIGHT_PX, isTableRow: false };
}
