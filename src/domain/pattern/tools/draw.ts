import simplify from 'simplify-js';

import { isVisibleInView } from '../../program/disciplines';
import type { Point, Program, Stroke } from '../../program/types';
import { getDistance, getFalloffWeight, type Vector } from '../geometry';
import { projectPoint, type RinkProjection, unprojectPosition } from '../projection';
import { createStoredPoint } from '../rink';
import { isContinuation, listVisibleStrokes } from '../skatingPath';
import { smoothSamples } from '../smoothSamples';
import { TAP_SLOP } from './toolGesture';

// Sizes in screen points.
const SIMPLIFY_TOLERANCE = 0.04;
const BRIDGE_RADIUS = 28;
const BRIDGE_BLEND_LENGTH = 60;

/** The break between a stroke and the next one that the same partner skates. */
interface Gap {
  previous: Stroke;
  start: Point;
  end: Point;
}

function listGaps(strokes: Stroke[]): Gap[] {
  return strokes.flatMap((previous, index) => {
    const next = strokes.slice(index + 1).find(({ partner }) => isVisibleInView(partner, previous.partner));
    if (!next || isContinuation(previous, next)) return [];
    return [{ previous, start: previous.points[previous.points.length - 1], end: next.points[0] }];
  });
}

/** Returns the gap whose two sides are nearest to the ends of `curve`, with `curve` turned to run across it. */
function findBridge(gaps: Gap[], curve: Vector[], projection: RinkProjection): { gap: Gap; curve: Vector[] } | null {
  let bridge = null;
  let smallestError = Infinity;
  for (const directedCurve of [curve, [...curve].reverse()]) {
    for (const gap of gaps) {
      const startError = getDistance(directedCurve[0], projectPoint(projection, gap.start));
      const endError = getDistance(directedCurve[curve.length - 1], projectPoint(projection, gap.end));
      if (Math.max(startError, endError) > BRIDGE_RADIUS || startError + endError >= smallestError) continue;
      smallestError = startError + endError;
      bridge = { gap, curve: directedCurve };
    }
  }
  return bridge;
}

/** Bends the evenly spaced `curve` so that it starts at `target`, leaving its other end where it is. */
function attachStart(curve: Vector[], target: Vector): Vector[] {
  const blendCount = Math.min(curve.length - 1, BRIDGE_BLEND_LENGTH / getDistance(curve[0], curve[1]));
  return curve.map(({ x, y }, index) => {
    const weight = getFalloffWeight(index, blendCount);
    return { x: x + (target.x - curve[0].x) * weight, y: y + (target.y - curve[0].y) * weight };
  });
}

function createStrokePoints(curve: Vector[], projection: RinkProjection): Point[] {
  return simplify(curve, SIMPLIFY_TOLERANCE, true).map((position) =>
    createStoredPoint(unprojectPosition(projection, position)),
  );
}

function isTap(samples: Vector[]): boolean {
  return samples.every((sample) => getDistance(samples[0], sample) <= TAP_SLOP);
}

/**
 * Adds the stroke traced by `samples`, which are view positions under `projection`. It goes last, unless it bridges a
 * gap in the visible pattern: then it is joined to both sides and goes between them. A tap adds nothing.
 */
export function addDrawnStroke(
  program: Program,
  samples: Vector[],
  projection: RinkProjection,
  fields: Omit<Stroke, 'points'>,
): Program {
  if (isTap(samples)) return program;
  const curve = smoothSamples(samples);
  const bridge = findBridge(listGaps(listVisibleStrokes(program.strokes, fields.partner)), curve, projection);
  if (bridge === null) {
    return { ...program, strokes: [...program.strokes, { ...fields, points: createStrokePoints(curve, projection) }] };
  }

  const { previous, start, end } = bridge.gap;
  const reversedCurve = attachStart(bridge.curve, projectPoint(projection, start)).reverse();
  const attachedCurve = attachStart(reversedCurve, projectPoint(projection, end)).reverse();
  const stroke = { ...fields, points: [start, ...createStrokePoints(attachedCurve, projection).slice(1, -1), end] };
  return { ...program, strokes: program.strokes.flatMap((other) => (other === previous ? [other, stroke] : [other])) };
}
