import type { Vector } from './geometry';

/** `sigma` is in array indexes. */
export function createGaussianKernel(sigma: number): number[] {
  const radius = Math.ceil(2.5 * sigma);
  const weights = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-(((index - radius) / sigma) ** 2) / 2),
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / totalWeight);
}

/** Point reflection beyond each end keeps the end and its direction. */
function getExtendedValue(values: number[], index: number): number {
  const lastIndex = values.length - 1;
  if (index < 0) return 2 * values[0] - getExtendedValue(values, -index);
  return index > lastIndex ? 2 * values[lastIndex] - getExtendedValue(values, 2 * lastIndex - index) : values[index];
}

/** Convolves two or more `values` with a symmetric `kernel`. */
export function blurValues(values: number[], kernel: number[]): number[] {
  const radius = (kernel.length - 1) / 2;
  const createPadding = (startIndex: number): number[] =>
    Array.from({ length: radius }, (_, offset) => getExtendedValue(values, startIndex + offset));
  const paddedValues = createPadding(-radius).concat(values, createPadding(values.length));
  return values.map((value, index) => {
    let sum = kernel[radius] * value;
    for (let tap = 0, left = index, right = index + 2 * radius; tap < radius; tap += 1, left += 1, right -= 1) {
      sum += kernel[tap] * (paddedValues[left] + paddedValues[right]);
    }
    return sum;
  });
}

/** Blurs `vertices` and adds the blurred residual back, which restores the size of small loops but not the jitter. */
export function filterPolyline(vertices: Vector[], kernel: number[]): Vector[] {
  const [xValues, yValues] = [vertices.map(({ x }) => x), vertices.map(({ y }) => y)].map((values) => {
    const blurredValues = blurValues(values, kernel);
    const residuals = values.map((value, index) => value - blurredValues[index]);
    return blurValues(residuals, kernel).map((residual, index) => blurredValues[index] + residual);
  });
  return xValues.map((x, index) => ({ x, y: yValues[index] }));
}
