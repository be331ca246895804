import { listPlacedEntries } from '../../src/domain/pattern/markers';
import { fitRink, projectPoint } from '../../src/domain/pattern/projection';
import { convertFromMeters, convertToMeters } from '../../src/domain/pattern/rink';
import { listVisibleStrokes } from '../../src/domain/pattern/skatingPath';
import { listEntries } from '../../src/domain/program/entries';
import { buildStroke } from './programBuilders';

/** Ten screen points to the metre, with the rink's corner at the origin. */
export const TEST_PROJECTION = fitRink({ width: 600, height: 300 });

let createdIdCount = 0;
export const createTestId = () => `created-${(createdIdCount += 1)}`;

export const createPoint = ([x, y]) => convertFromMeters({ x, y });
export const createPosition = (meters) => projectPoint(TEST_PROJECTION, createPoint(meters));

/** Returns `point` as `[x, y]` in metres, to the centimetre. */
export function roundToMeters(point) {
  const { x, y } = convertToMeters(point);
  return [x, y].map((value) => Math.round(value * 100) / 100);
}

/** Builds a stroke through `vertices`, each `[x, y]` in metres. */
export function buildLine(vertices, overrides = {}) {
  return buildStroke({ points: vertices.map(createPoint), ...overrides });
}

/** Builds a stroke along the long axis from `startX` to `endX` metres. */
export function buildStraightLine(startX, endX, { y = 15, ...overrides } = {}) {
  return buildLine(
    [startX, endX].map((x) => [x, y]),
    overrides,
  );
}

export function buildMarker(stroke, pointIndex) {
  return { kind: 'stroke', strokeId: stroke.id, pointIndex };
}

export function listStrokeEnds({ strokes }) {
  return strokes.map(({ points }) => [roundToMeters(points[0])[0], roundToMeters(points.at(-1))[0]]);
}

function createScene({ strokes, elements }, partnerView = 'both') {
  return {
    strokes: listVisibleStrokes(strokes, partnerView),
    placedEntries: listPlacedEntries(strokes, listEntries(elements, partnerView), partnerView),
    partnerView,
    scale: TEST_PROJECTION.scale,
  };
}

export function listMarkerPositions(program, partnerView = 'both') {
  return createScene(program, partnerView).placedEntries.map(({ point }) => roundToMeters(point));
}

/** Runs the gesture that `startGesture(scene, startPoint)` returns through `samples` in metres, and applies it. */
export function applyGesture(program, startGesture, samples, partnerView = 'both') {
  const gesture = startGesture(createScene(program, partnerView), createPoint(samples[0]));
  for (const sample of samples) gesture.addSample(createPoint(sample));
  return gesture.apply(program, createTestId);
}

/** Returns the largest change of direction between two neighbouring segments, in degrees. */
export function getSharpestTurn(points) {
  const vertices = points.map(convertToMeters);
  const headings = vertices.slice(1).map(({ x, y }, index) => Math.atan2(y - vertices[index].y, x - vertices[index].x));
  const turns = headings.slice(1).map((heading, index) => Math.acos(Math.cos(heading - headings[index])));
  return (Math.max(0, ...turns) * 180) / Math.PI;
}

/** Returns `sampleCount + 1` positions in metres on a circle, from `startDegrees` to `endDegrees`. */
export function createArc([x, y], radius, startDegrees, endDegrees, sampleCount) {
  return Array.from({ length: sampleCount + 1 }, (_, index) => {
    const angle = ((startDegrees + ((endDegrees - startDegrees) * index) / sampleCount) * Math.PI) / 180;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}
