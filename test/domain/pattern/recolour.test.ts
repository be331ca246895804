import { startRecolour } from '../../../src/domain/pattern/tools/recolour';
import {
  applyGesture,
  buildLine,
  buildMarker,
  buildStraightLine,
  listMarkerPositions,
  listStrokeEnds,
} from '../../builders/patternBuilders';
import { buildElement, buildProgram } from '../../builders/programBuilders';

const BLUE = '#2F5FD0';
const ORANGE = '#D9660B';
const BRUSH_ALONG = [
  [20, 15.5],
  [25, 14.5],
  [30, 15.5],
  [35, 15],
];

const recolour = (program, colour, samples, partnerView = 'both') =>
  applyGesture(program, (scene, point) => startRecolour(scene, point, colour), samples, partnerView);
const listColours = ({ strokes }) => strokes.map(({ colour }) => colour);

test('a tap recolours the whole of the nearest stroke', () => {
  const program = buildProgram({ strokes: [buildStraightLine(10, 50), buildStraightLine(10, 50, { y: 17 })] });

  expect(listColours(recolour(program, ORANGE, [[30, 16.5]]))).toEqual([BLUE, ORANGE]);
});

test('brushing from just after the start of a line leaves no stub', () => {
  const program = recolour(buildProgram({ strokes: [buildStraightLine(19.5, 50)] }), ORANGE, BRUSH_ALONG);

  expect(listColours(program)).toEqual([ORANGE, BLUE]);
});

test('brushing highlights only the part that it covers', () => {
  const program = recolour(buildProgram({ strokes: [buildStraightLine(10, 50)] }), ORANGE, BRUSH_ALONG);

  expect(listStrokeEnds(program)).toEqual([
    [10, 20],
    [20, 35],
    [35, 50],
  ]);
  expect(listColours(program)).toEqual([BLUE, ORANGE, BLUE]);
});

test('brushing leaves a crossing line alone', () => {
  const crossingLine = buildLine([
    [25, 5],
    [25, 25],
  ]);
  const program = buildProgram({ strokes: [buildStraightLine(10, 50), crossingLine] });

  expect(recolour(program, ORANGE, BRUSH_ALONG).strokes.at(-1)).toBe(crossingLine);
});

test('brushing in the stroke’s own colour changes nothing', () => {
  const program = buildProgram({ strokes: [buildStraightLine(10, 50)] });

  expect(recolour(program, BLUE, BRUSH_ALONG)).toBe(program);
});

test('restoring a highlight’s colour joins the line again, with its marker where it was', () => {
  const stroke = buildStraightLine(10, 50);
  const program = buildProgram({ strokes: [stroke], elements: [buildElement({ marker: buildMarker(stroke, 0.75) })] });

  const restoredProgram = recolour(recolour(program, ORANGE, BRUSH_ALONG), BLUE, [[27, 15]]);

  expect(listStrokeEnds(restoredProgram)).toEqual([[10, 50]]);
  expect(listMarkerPositions(restoredProgram)).toEqual([[40, 15]]);
});

test('leaves a hidden stroke alone', () => {
  const program = buildProgram({ strokes: [buildStraightLine(10, 50, { partner: 'man' })] });

  expect(recolour(program, ORANGE, [[30, 15]], 'lady')).toBe(program);
});
