import { addInkSample, createLiveInk, SAMPLES_PER_CHUNK } from '../../../src/domain/pattern/liveInk';
import { listContinuousRuns } from '../../../src/domain/pattern/skatingPath';
import { addDrawnStroke } from '../../../src/domain/pattern/tools/draw';
import {
  buildStraightLine,
  createArc,
  createPosition,
  getSharpestTurn,
  listStrokeEnds,
  roundToMeters,
  TEST_PROJECTION,
} from '../../builders/patternBuilders';
import { buildProgram } from '../../builders/programBuilders';

function drawStroke(samples, program = buildProgram(), partner = 'both') {
  return addDrawnStroke(program, samples.map(createPosition), TEST_PROJECTION, {
    id: 'drawn',
    partner,
    colour: '#D6336C',
  });
}

const drawPoints = (samples) => drawStroke(samples).strokes[0].points;

describe('finishing a stroke', () => {
  test('a tap draws nothing', () => {
    expect(
      drawStroke([
        [30, 15],
        [30.3, 15.2],
      ]).strokes,
    ).toEqual([]);
  });

  test('keeps both ends', () => {
    const points = drawPoints(createArc([30, 15], 8, 180, 0, 20));

    expect([points[0], points.at(-1)].map(roundToMeters)).toEqual([
      [22, 15],
      [38, 15],
    ]);
  });

  test.each([0.2, 1])('removes 1-point jitter from samples %d m apart', (spacing) => {
    const samples = Array.from({ length: 41 }, (_, index) => [
      10 + index * spacing,
      15 + 0.1 * Math.sin((index * 3 * Math.PI) / 4),
    ]);

    const deviations = drawPoints(samples).map((point) => Math.abs(roundToMeters(point)[1] - 15));

    expect(Math.max(...deviations)).toBeLessThan(0.02);
  });

  test('removes the long waves of an unsteady hand', () => {
    const samples = Array.from({ length: 161 }, (_, index) => [
      10 + index / 4,
      15 + 0.15 * Math.sin((index * Math.PI) / 10),
    ]);

    const deviations = drawPoints(samples).map((point) => Math.abs(roundToMeters(point)[1] - 15));

    expect(Math.max(...deviations)).toBeLessThan(0.03);
  });

  test('keeps the lobes of a shallow serpentine', () => {
    const samples = Array.from({ length: 161 }, (_, index) => [
      10 + index / 4,
      15 + 0.6 * Math.sin((index * Math.PI) / 10),
    ]);

    const deviations = drawPoints(samples).map((point) => Math.abs(roundToMeters(point)[1] - 15));

    expect(Math.max(...deviations)).toBeGreaterThan(0.55);
  });

  test('rounds the sparse samples of a fast swipe', () => {
    expect(getSharpestTurn(drawPoints(createArc([30, 15], 10, 0, 270, 7)))).toBeLessThan(10);
  });

  test('keeps the cusp of a three turn', () => {
    const points = drawPoints([...createArc([27, 15], 3, 180, 0, 30), ...createArc([33, 15], 3, 180, 0, 30).slice(1)]);

    expect(points.map(roundToMeters)).toContainEqual([30, 15]);
    expect(getSharpestTurn(points)).toBeGreaterThan(140);
  });

  test('keeps a loop that is 16 points across', () => {
    const points = drawPoints([[26, 15], [28, 15], ...createArc([30, 14.2], 0.8, 90, -270, 20), [32, 15], [34, 15]]);

    const loopHeight = 15 - Math.min(...points.map((point) => roundToMeters(point)[1]));
    expect(loopHeight).toBeGreaterThan(1.4);
  });

  test('stores coordinates to five decimals', () => {
    expect(JSON.stringify(drawPoints(createArc([30, 15], 7, 0, 200, 30)))).not.toMatch(/\.\d{6}/);
  });
});

describe('bridging a gap', () => {
  const createGap = (overrides = {}) =>
    buildProgram({ strokes: [buildStraightLine(10, 25, overrides), buildStraightLine(35, 50, overrides)] });
  const bridgeSamples = [
    [26, 16],
    [30, 19],
    [34, 16],
  ];

  test('puts the stroke between the pieces', () => {
    expect(listStrokeEnds(drawStroke(bridgeSamples, createGap()))).toEqual([
      [10, 25],
      [25, 35],
      [35, 50],
    ]);
  });

  test('makes one unbroken line', () => {
    expect(listContinuousRuns(drawStroke(bridgeSamples, createGap()).strokes)).toHaveLength(1);
  });

  test('turns a stroke that was drawn backwards', () => {
    expect(listStrokeEnds(drawStroke([...bridgeSamples].reverse(), createGap()))[1]).toEqual([25, 35]);
  });

  test('appends a stroke that reaches only one side', () => {
    expect(
      drawStroke(
        [
          [26, 16],
          [30, 25],
        ],
        createGap(),
      ).strokes[2].id,
    ).toBe('drawn');
  });

  test('ignores a gap in the hidden partner’s path', () => {
    expect(drawStroke(bridgeSamples, createGap({ partner: 'man' }), 'lady').strokes[2].id).toBe('drawn');
  });
});

describe('live ink', () => {
  function addSamples(sampleCount) {
    const ink = createLiveInk({ x: 100, y: 100 });
    return Array.from({ length: sampleCount }, (_, index) => addInkSample(ink, { x: 110 + (index % 2) * 10, y: 100 }));
  }

  test('the tail does not grow with the stroke', () => {
    const getLongestTail = (sampleCount) => Math.max(...addSamples(sampleCount).map(({ tailPath }) => tailPath.length));

    expect(getLongestTail(5000)).toBe(getLongestTail(2 * SAMPLES_PER_CHUNK));
  });

  test('the tail starts where the closed chunk ends', () => {
    const { closedChunk, tailPath } = addSamples(SAMPLES_PER_CHUNK).find((update) => update.closedChunk !== null);

    expect(closedChunk).toMatch(/ 115 100$/);
    expect(tailPath).toMatch(/^M115 100L/);
  });

  test('a resting finger adds no samples', () => {
    expect(addInkSample(createLiveInk({ x: 5, y: 5 }), { x: 5.5, y: 5 })).toBeNull();
  });
});
