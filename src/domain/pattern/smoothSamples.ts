import { findFractionalIndex, getDistance, interpolatePolyline, interpolateVector, type Vector } from './geometry';

// Sizes in screen points.
const CUSP_ARM_LENGTH = 7;
const RESAMPLING_SPACING = 2;
const BLUR_SIGMA = 5.5;

/** A turn of more than 100 degrees between two arms is a cusp. */
const CUSP_MAX_COSINE = Math.cos((100 * Math.PI) / 180);
const CORNER_CUTTING_PASS_COUNT = 2;
const BLUR_RADIUS = Math.ceil((2.5 * BLUR_SIGMA) / RESAMPLING_SPACING);

const BLUR_KERNEL = (() => {
  const weights = Array.from({ length: 2 * BLUR_RADIUS + 1 }, (_, index) =>
    Math.exp(-((((index - BLUR_RADIUS) * RESAMPLING_SPACING) / BLUR_SIGMA) ** 2) / 2),
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / totalWeight);
})();

function findArmEnd(samples: Vector[], index: number, step: 1 | -1): Vector | undefined {
  let endIndex = index + step;
  while (samples[endIndex] && getDistance(samples[index], samples[endIndex]) < CUSP_ARM_LENGTH) endIndex += step;
  return samples[endIndex];
}

/** Returns the cosine of the turn at `index`: 1 for straight on, -1 for a reversal. */
function getTurnCosine(samples: Vector[], index: number): number {
  const [previous, current, next] = [findArmEnd(samples, index, -1), samples[index], findArmEnd(samples, index, 1)];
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
  return startIndexes.map((start, position) => samples.slice(start, (cusps[position]?.index ?? samples.length) + 1));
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

/** A Gaussian blur. Point reflection beyond each end keeps the end and its direction. */
function blurValues(values: number[]): number[] {
  const lastIndex = values.length - 1;
  const getExtendedValue = (index: number): number => {
    if (index < 0) return 2 * values[0] - getExtendedValue(-index);
    return index > lastIndex ? 2 * values[lastIndex] - getExtendedValue(2 * lastIndex - index) : values[index];
  };
  const paddedValues = Array.from({ length: values.length + 2 * BLUR_RADIUS }, (_, index) =>
    getExtendedValue(index - BLUR_RADIUS),
  );
  return values.map((_, index) => {
    let sum = 0;
    for (let tap = 0; tap < BLUR_KERNEL.length; tap += 1) sum += BLUR_KERNEL[tap] * paddedValues[index + tap];
    return sum;
  });
}

/** Adds the blurred residual back to the blur, which restores the size of small loops but not the jitter. */
function removeJitter(values: number[]): number[] {
  const blurredValues = blurValues(values);
  const residuals = blurValues(values.map((value, index) => value - blurredValues[index]));
  return blurredValues.map((value, index) => value + residuals[index]);
}

function smoothSection(samples: Vector[]): Vector[] {
  let curve = samples;
  for (let pass = 0; pass < CORNER_CUTTING_PASS_COUNT; pass += 1) curve = cutCorners(curve);
  const vertices = resampleEvenly(curve);
  const yValues = removeJitter(vertices.map(({ y }) => y));
  return removeJitter(vertices.map(({ x }) => x)).map((x, index) => ({ x, y: yValues[index] }));
}

/** Returns a smooth, evenly spaced polyline through two or more touch `samples` that keeps their ends and cusps. */
export function smoothSamples(samples: Vector[]): Vector[] {
  return splitAtCusps(samples).flatMap((section, index) => smoothSection(section).slice(index === 0 ? 0 : 1));
}
