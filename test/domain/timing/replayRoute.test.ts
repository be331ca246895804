import { listEntries } from '../../../src/domain/program/entries';
import type { Marker, Partner, Point, Program } from '../../../src/domain/program/types';
import { createReplayRoutes, getReplayFrame } from '../../../src/domain/timing/replayRoute';
import { createTimeline } from '../../../src/domain/timing/timeline';
import { buildElement, buildProgram, buildStroke } from '../../builders/programBuilders';

const toPoints = (...pairs: [number, number][]): Point[] => pairs.map(([x, y]) => ({ x, y }));
const onStroke = (strokeId: string, pointIndex: number): Marker => ({ kind: 'stroke', strokeId, pointIndex });
const offStroke = (x: number, y: number): Marker => ({ kind: 'free', point: { x, y } });
const near = (x: number, y: number): unknown => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

/** Runs left to right along y = 0.5, loops round, and crosses itself downwards at (0.5, 0.5). */
const CROSSING_POINTS = toPoints([0.1, 0.5], [0.8, 0.5], [0.8, 0.1], [0.5, 0.1], [0.5, 0.9]);
const LINE = buildStroke({ id: 'line' });

/** Returns the position of each highlight. The music lasts 10 s. */
function getHighlights(overrides: Partial<Program>, positionMs: number, partnerView: Partner = 'both'): Point[] {
  const program = buildProgram({ musicDurationMs: 10_000, ...overrides });
  const timeline = createTimeline(program, listEntries(program.elements, partnerView), 'music');
  return createReplayRoutes(program, partnerView, timeline).map(
    ({ path, keyframes }) => getReplayFrame(path, keyframes, positionMs).point,
  );
}

describe('along one stroke', () => {
  const program = { strokes: [LINE], elements: [buildElement({ startMs: 2000, marker: onStroke('line', 0.5) })] };

  test.each([
    ['starts at the start of the pattern', 0, 0.1],
    ['glides evenly towards a marker', 1000, 0.3],
    ['reaches a marker at its time', 2000, 0.5],
    ['reaches the end of the pattern when the music ends', 10_000, 0.9],
  ])('the highlight %s', (_, positionMs, expectedX) => {
    expect(getHighlights(program, positionMs)).toEqual([near(expectedX, 0.5)]);
  });
});

test('the highlight reaches the end of the pattern when the last step ends', () => {
  const elements = [buildElement({ startBeat: 0, lengthBeats: 4, marker: onStroke('line', 0) })];

  expect(getHighlights({ timingMode: 'beat', strokes: [LINE], elements }, 2000)).toEqual([near(0.9, 0.5)]);
});

test('the highlight glides across the gap between two strokes', () => {
  const strokes = [
    buildStroke({ points: toPoints([0.1, 0.5], [0.3, 0.5]) }),
    buildStroke({ points: toPoints([0.7, 0.5], [0.9, 0.5]) }),
  ];

  expect(getHighlights({ strokes }, 5000)).toEqual([near(0.5, 0.5)]);
});

test('the highlight leaves the path to reach a free marker at its time', () => {
  const elements = [buildElement({ startMs: 4000, marker: offStroke(0.4, 0.8) })];

  expect(getHighlights({ strokes: [LINE], elements }, 4000)).toEqual([near(0.4, 0.8)]);
});

test('the highlight reaches markers whose times are out of order', () => {
  const elements = [
    buildElement({ startMs: 6000, marker: onStroke('line', 0.25) }),
    buildElement({ startMs: 3000, marker: onStroke('line', 0.75) }),
  ];

  expect(getHighlights({ strokes: [LINE], elements }, 6000)).toEqual([near(0.3, 0.5)]);
});

describe('at a crossing', () => {
  const strokes = [buildStroke({ id: 'loop', points: CROSSING_POINTS })];
  const corner = buildElement({ startMs: 5000, marker: onStroke('loop', 3) });

  test('a free marker before the loop is on the first pass', () => {
    const elements = [buildElement({ startMs: 2000, marker: offStroke(0.5, 0.5) }), corner];

    expect(getHighlights({ strokes, elements }, 1000)).toEqual([near(0.3, 0.5)]);
  });

  test('a free marker after the loop is on the second pass', () => {
    const elements = [corner, buildElement({ startMs: 7000, marker: offStroke(0.5, 0.5) })];

    expect(getHighlights({ strokes, elements }, 6000)).toEqual([near(0.5, 0.3)]);
  });

  test('a shared marker on the man’s stroke takes the lady along her second pass', () => {
    const couple: Partial<Program> = {
      discipline: 'couples_dance',
      strokes: [
        buildStroke({ id: 'his', partner: 'man', points: toPoints([0.4, 0.4], [0.6, 0.6]) }),
        buildStroke({ id: 'loop', partner: 'lady', points: CROSSING_POINTS }),
      ],
      elements: [{ ...corner, partner: 'lady' }, buildElement({ startMs: 7000, marker: onStroke('his', 0.5) })],
    };

    expect(getHighlights(couple, 6000, 'lady')).toEqual([near(0.5, 0.3)]);
  });
});

describe('with partners', () => {
  const couple: Partial<Program> = {
    discipline: 'couples_dance',
    strokes: [
      buildStroke({ id: 'his', partner: 'man', points: toPoints([0.1, 0.4], [0.9, 0.4]) }),
      buildStroke({ partner: 'lady', points: toPoints([0.1, 0.6], [0.9, 0.6]) }),
    ],
    elements: [buildElement({ startMs: 2000, marker: onStroke('his', 0.5) })],
  };

  test('each overlaid partner passes a shared marker on their own path', () => {
    expect(getHighlights(couple, 2000)).toEqual([near(0.5, 0.4), near(0.5, 0.6)]);
  });

  test('one partner’s view has one highlight', () => {
    expect(getHighlights(couple, 2000, 'lady')).toEqual([near(0.5, 0.6)]);
  });
});

test('a program without strokes has no highlight', () => {
  expect(getHighlights({ elements: [buildElement({ startMs: 0, marker: offStroke(0.5, 0.5) })] }, 0)).toEqual([]);
});
