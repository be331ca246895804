import { blurValues, createGaussianKernel, filterPolyline } from './gaussianFilter';
import {
  findFractionalIndex,
  getDistance,
  getFalloffWeight,
  interpolatePolyline,
  interpolateVector,
  type Vector,
} from './geometry';

// Sizes in screen points.
const CUSP_ARM_LENGTH = 7;
const RESAMPLING_SPACING = 2;
const BLUR_SIGMA = 5.5;
const MAX_SAMPLE_SHIFT = 1.5;
const COARSE_SPACING = 8;
/** A deviation from the coarse curve up to the first size is tremor. From the second size it is intended. */
const MAX_TREMOR_AMPLITUDE = 2;
const MIN_INTENDED_AMPLITUDE = 4;

/** A turn of more than 100 degrees between two arms is a cusp. */
const CUSP_MAX_COSINE = Math.cos((100 * Math.PI) / 180);
const CORNER_CUTTING_PASS_COUNT = 2;
/** The coarse vertices on each side of an intended deviation that keep their positions. */
const PROTECTED_VERTEX_COUNT = 3;

const SAMPLE_KERNEL = createGaussianKernel(1.2);
const CURVE_KERNEL = createGaussianKernel(BLUR_SIGMA / RESAMPLING_SPACING);

function findArmEnd(samples: Vector[], index: number, step: 1 | -1): Vector | undefined {
  let endIndex = index + step;
  while (samples[endIndex] && getDistance(samples[index], samples[endIndex]) < CUSP_ARM_LENGTH) endIndex += step;
  return samples[endIndex];
}

/** Returns the cosine of the turn at `index`: 1 for straight on, -1 for a reversal. */
function getTurnCosine(samples: Vector[], index: number): number {
  const previous = findArmEnd(samples, index, -1);
  const current = samples[index];
  const next = findArmEnd(samples, index, 1);
  if (!previous || !next) return 1;
  const dotProduct = (current.x - previous.x) * (next.x - current.x) + (current.y - previous.y) * (next.y - current.y);
  return dotProduct / (getDistance(previous, current) * getDistance(current, next));
}

/** Splits `samples` at the sharpest sample of each cusp. Neighbouring sections share that sample. */
function splitAtCusps(samples: Vector[]): Vector[][] {
  const cusps: { index: number; cosine: number }[] = [];
  let wasSharp = false;
  for (let index = 1; index < samples.length - 1; index += 1) {
    const cosine = getTurnCosine(samples, index);
    const isSharp = cosine < CUSP_MAX_COSINE;
    const lastCusp = cusps.at(-1);
    const isSameCusp = wasSharp && lastCusp && getDistance(samples[lastCusp.index], samples[index]) < CUSP_ARM_LENGTH;
    if (isSharp && !isSameCusp) cusps.push({ index, cosine });
    else if (isSharp && lastCusp && cosine < lastCusp.cosine) cusps[cusps.length - 1] = { index, cosine };
    wasSharp = isSharp;
  }
  const startIndexes = [0, ...cusps.map(({ index }) => index)];
  return startIndexes.map((start, cuspIndex) => samples.slice(start, (cusps[cuspIndex]?.index ?? samples.length) + 1));
}

/** Chaikin's algorithm. It rounds the widely spaced samples of a fast swipe into the curve that the live ink showed. */
function cutCorners(vertices: Vector[]): Vector[] {
  const cutVertices = [vertices[0]];
  for (let index = 1; index < vertices.length; index += 1) {
    const start = vertices[index - 1];
    const end = vertices[index];
    if (getDistance(start, end) < BLUR_SIGMA) cutVertices.push(interpolateVector(start, end, 0.5));
    else cutVertices.push(interpolateVector(start, end, 0.25), interpolateVector(start, end, 0.75));
  }
  cutVertices.push(vertices[vertices.length - 1]);
  return cutVertices;
}

function resampleEvenly(vertices: Vector[]): Vector[] {
  let length = 0;
  const distances = vertices.map((vertex, index) => (length += getDistance(vertices[Math.max(0, index - 1)], vertex)));
  const segmentCount = Math.max(1, Math.round(length / RESAMPLING_SPACING));
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    interpolatePolyline(vertices, findFractionalIndex(distances, (length * index) / segmentCount)),
  );
}

/** Filters from sample to sample, which catches the jitter of a fast finger. The limit protects sparse samples. */
function removeSampleJitter(samples: Vector[]): Vector[] {
  return filterPolyline(samples, SAMPLE_KERNEL).map((filtered, index) =>
    interpolateVector(samples[index], filtered, Math.min(1, MAX_SAMPLE_SHIFT / getDistance(samples[index], filtered))),
  );
}

/** Removes the long, shallow waves of an unsteady hand from an evenly spaced `curve`, except around tight turns. */
function removeTremor(curve: Vector[]): Vector[] {
  const segmentCount = Math.ceil(((curve.length - 1) * RESAMPLING_SPACING) / COARSE_SPACING);
  const indexStep = (curve.length - 1) / segmentCount;
  const coarseCurve = Array.from({ length: segmentCount + 1 }, (_, index) =>
    interpolatePolyline(curve, index * indexStep),
  );
  const filteredCurve = filterPolyline(coarseCurve, CURVE_KERNEL);
  const deviations = coarseCurve.map((vertex, index) => getDistance(vertex, filteredCurve[index]));
  const weights = deviations.map((_, index) => {
    const nearbyDeviations = deviations.slice(
      Math.max(0, index - PROTECTED_VERTEX_COUNT),
      index + PROTECTED_VERTEX_COUNT + 1,
    );
    const excess = Math.max(MAX_TREMOR_AMPLITUDE, ...nearbyDeviations) - MAX_TREMOR_AMPLITUDE;
    return getFalloffWeight(excess, MIN_INTENDED_AMPLITUDE - MAX_TREMOR_AMPLITUDE);
  });
  const shifts = blurValues(weights, SAMPLE_KERNEL).map((weight, index) => ({
    x: (filteredCurve[index].x - coarseCurve[index].x) * weight,
    y: (filteredCurve[index].y - coarseCurve[index].y) * weight,
  }));
  return curve.map(({ x, y }, index) => {
    const shift = interpolatePolyline(shifts, index / indexStep);
    return { x: x + shift.x, y: y + shift.y };
  });
}

function smoothSection(samples: Vector[]): Vector[] {
  let curve = removeSampleJitter(samples);
  for (let pass = 0; pass < CORNER_CUTTING_PASS_COUNT; pass += 1) curve = cutCorners(curve);
  return removeTremor(filterPolyline(resampleEvenly(curve), CURVE_KERNEL));
}

/** Returns a smooth, evenly spaced polyline through two or more touch `samples` that keeps their ends and cusps. */
export function smoothSamples(samples: Vector[]): Vector[] {
  return splitAtCusps(samples).flatMap((section, index) => smoothSection(section).slice(index === 0 ? 0 : 1));
}
