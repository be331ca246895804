import { listContinuousRuns } from '../../../src/domain/pattern/skatingPath';
import { startNudge } from '../../../src/domain/pattern/tools/nudge';
import {
  applyGesture,
  buildLine,
  buildMarker,
  buildStraightLine,
  createArc,
  getSharpestTurn,
  listMarkerPositions,
  roundToMeters,
} from '../../builders/patternBuilders';
import { buildElement, buildProgram } from '../../builders/programBuilders';

const nudge = (program, start, end, partnerView = 'both') =>
  applyGesture(program, startNudge, [start, end], partnerView);
const getPeak = ({ strokes }) => Math.max(...strokes[0].points.map((point) => roundToMeters(point)[1]));
const buildStraightProgram = () => buildProgram({ strokes: [buildStraightLine(5, 55)] });

test('drags the nearest point within 40 screen points by the finger’s movement', () => {
  expect(getPeak(nudge(buildStraightProgram(), [30, 18.9], [30, 21.9]))).toBe(18);
});

test('grabs nothing beyond 40 screen points', () => {
  const program = buildStraightProgram();

  expect(nudge(program, [30, 19.1], [30, 22])).toBe(program);
});

test('a tap changes nothing', () => {
  const program = buildStraightProgram();

  expect(nudge(program, [30, 15], [30, 15])).toEqual(program);
});

test('bends a two-point stroke without a kink', () => {
  expect(getSharpestTurn(nudge(buildStraightProgram(), [30, 15], [30, 24]).strokes[0].points)).toBeLessThan(10);
});

test('forms no spike after twelve nudges of the same point', () => {
  let program = buildProgram({ strokes: [buildStraightLine(8, 52, { y: 3 })] });

  for (let y = 3; y < 27; y += 2) program = nudge(program, [30, y], [30, y + 2]);

  expect(getSharpestTurn(program.strokes[0].points)).toBeLessThan(25);
});

test('a drag along the line does not fold it back', () => {
  const xValues = nudge(buildStraightProgram(), [28, 15], [35, 15]).strokes[0].points.map(({ x }) => x);

  expect(xValues).toEqual([...xValues].sort((first, second) => first - second));
});

test('moves only the grabbed pass where a stroke crosses itself', () => {
  const stroke = buildLine([
    [10, 15],
    [40, 15],
    [40, 5],
    [30, 5],
    [30, 25],
  ]);

  const { points } = nudge(buildProgram({ strokes: [stroke] }), [29.5, 15], [29.5, 17]).strokes[0];

  expect(points.slice(-3)).toEqual(stroke.points.slice(-3));
  expect(points.length).toBeGreaterThan(stroke.points.length);
});

test('shares the point objects that do not move', () => {
  const stroke = buildLine(createArc([30, 15], 12, 0, 300, 300));

  const { points } = nudge(buildProgram({ strokes: [stroke] }), [18, 15], [17, 15]).strokes[0];

  expect(points.filter((point) => stroke.points.includes(point)).length).toBeGreaterThan(220);
});

test('keeps a line unbroken across a change of colour', () => {
  const program = buildProgram({
    strokes: [buildStraightLine(5, 31), buildStraightLine(31, 55, { colour: '#D9660B' })],
  });

  expect(listContinuousRuns(nudge(program, [30, 15], [30, 19]).strokes)).toHaveLength(1);
});

test('a marker at the grabbed point follows, and a distant one stays', () => {
  const stroke = buildStraightLine(5, 55);
  const elements = [0.5, 0.9].map((pointIndex) => buildElement({ marker: buildMarker(stroke, pointIndex) }));

  const program = nudge(buildProgram({ strokes: [stroke], elements }), [30, 15], [30, 18]);

  expect(listMarkerPositions(program)).toEqual([
    [30, 18],
    [50, 15],
  ]);
});

test('leaves a hidden stroke alone', () => {
  const program = buildProgram({ strokes: [buildStraightLine(5, 55, { partner: 'lady' })] });

  expect(nudge(program, [30, 15], [30, 18], 'man')).toBe(program);
});
