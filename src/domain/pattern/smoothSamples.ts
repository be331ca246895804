import { findFractionalIndex, getDistance, interpolatePolyline, interpolateVector, type Vector } from './geometry';

// Sizes in screen points.
const CUSP_ARM_LENGTH = 7;
const RESAMPLING_SPACING = 2;
const BLUR_SIGMA = 5.5;
const MAX_SAMPLE_SHIFT = 1.5;

/** A turn of more than 100 degrees between two arms is a cusp. */
const CUSP_MAX_COSINE = Math.cos((100 * Math.PI) / 180);
const CORNER_CUTTING_PASS_COUNT = 2;

function createGaussianKernel(sigma: number): number[] {
  const radius = Math.ceil(2.5 * sigma);
  const weights = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-(((index - radius) / sigma) ** 2) / 2),
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / totalWeight);
}

const SAMPLE_KERNEL = createGaussianKernel(1.2);
const CURVE_KERNEL = createGaussianKernel(BLUR_SIGMA / RESAMPLING_SPACING);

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

/** Point reflection beyond each end keeps the end and its direction. */
function blurValues(values: number[], kernel: number[]): number[] {
  const lastIndex = values.length - 1;
  const getExtendedValue = (index: number): number => {
    if (index < 0) return 2 * values[0] - getExtendedValue(-index);
    return index > lastIndex ? 2 * values[lastIndex] - getExtendedValue(2 * lastIndex - index) : values[index];
  };
  const radius = (kernel.length - 1) / 2;
  const paddedValues = Array.from({ length: values.length + 2 * radius }, (_, index) =>
    getExtendedValue(index - radius),
  );
  return values.map((_, index) => {
    let sum = 0;
    for (let tap = 0; tap < kernel.length; tap += 1) sum += kernel[tap] * paddedValues[index + tap];
    return sum;
  });
}

/** Blurs `vertices` and adds the blurred residual back, which restores the size of small loops but not the jitter. */
function removeJitter(vertices: Vector[], kernel: number[]): Vector[] {
  const [xValues, yValues] = [vertices.map(({ x }) => x), vertices.map(({ y }) => y)].map((values) => {
    const blurredValues = blurValues(values, kernel);
    const residuals = values.map((value, index) => value - blurredValues[index]);
    return blurValues(residuals, kernel).map((residual, index) => blurredValues[index] + residual);
  });
  return xValues.map((x, index) => ({ x, y: yValues[index] }));
}

/** Filters from sample to sample, which catches the jitter of a fast finger. The limit protects sparse samples. */
function removeSampleJitter(samples: Vector[]): Vector[] {
  return removeJitter(samples, SAMPLE_KERNEL).map((filtered, index) =>
    interpolateVector(samples[index], filtered, Math.min(1, MAX_SAMPLE_SHIFT / getDistance(samples[index], filtered))),
  );
}

function smoothSection(samples: Vector[]): Vector[] {
  let curve = removeSampleJitter(samples);
  for (let pass = 0; pass < CORNER_CUTTING_PASS_COUNT; pass += 1) curve = cutCorners(curve);
  return removeJitter(resampleEvenly(curve), CURVE_KERNEL);
}

/** Returns a smooth, evenly spaced polyline through two or more touch `samples` that keeps their ends and cusps. */
export function smoothSamples(samples: Vector[]): Vector[] {
  return splitAtCusps(samples).flatMap((section, index) => smoothSection(section).slice(index === 0 ? 0 : 1));
}
