import { startErase } from '../../../src/domain/pattern/tools/erase';
import {
  applyGesture,
  buildLine,
  buildMarker,
  buildStraightLine,
  listMarkerPositions,
  listStrokeEnds,
} from '../../builders/patternBuilders';
import { buildElement, buildProgram } from '../../builders/programBuilders';

const erase = (program, mode, samples, partnerView = 'both') =>
  applyGesture(program, (scene) => startErase(scene, mode), samples, partnerView);

const SWIPE_ACROSS = [
  [30, 10],
  [30, 20],
];

describe('whole line', () => {
  test('erases a stroke that lies between two touch samples, and no other', () => {
    const strokes = [buildStraightLine(10, 50), buildStraightLine(10, 50, { y: 25 })];

    expect(erase(buildProgram({ strokes }), 'whole', SWIPE_ACROSS).strokes).toEqual([strokes[1]]);
  });

  test.each([
    ['beside', [30, 16.3], 0],
    ['beside', [30, 16.5], 1],
    ['beyond', [51.3, 15], 0],
    ['beyond', [51.5, 15], 1],
  ])('reaches 14 screen points: a tap %s the line at %j m leaves %d strokes', (_side, sample, strokeCount) => {
    expect(erase(buildProgram({ strokes: [buildStraightLine(10, 50)] }), 'whole', [sample]).strokes).toHaveLength(
      strokeCount,
    );
  });

  test('leaves a hidden stroke alone', () => {
    const strokes = [buildStraightLine(10, 50, { partner: 'lady' }), buildStraightLine(10, 50, { partner: 'man' })];

    expect(erase(buildProgram({ strokes }), 'whole', SWIPE_ACROSS, 'man').strokes).toEqual([strokes[0]]);
  });

  test('leaves the markers of an erased stroke where they were', () => {
    const stroke = buildStraightLine(10, 50);
    const program = buildProgram({
      strokes: [stroke],
      elements: [buildElement({ marker: buildMarker(stroke, 0.25) })],
    });

    expect(listMarkerPositions(erase(program, 'whole', SWIPE_ACROSS))).toEqual([[20, 15]]);
  });
});

describe('part', () => {
  test('cuts out what is under the finger and keeps the pieces in order', () => {
    const program = buildProgram({ strokes: [buildStraightLine(10, 50), buildStraightLine(12, 20, { y: 25 })] });

    expect(listStrokeEnds(erase(program, 'part', SWIPE_ACROSS))).toEqual([
      [10, 28.6],
      [31.4, 50],
      [12, 20],
    ]);
  });

  test('follows a swipe along the line', () => {
    const program = buildProgram({ strokes: [buildStraightLine(10, 50)] });

    expect(
      listStrokeEnds(
        erase(program, 'part', [
          [20, 15],
          [25, 15],
          [40, 15],
        ]),
      ),
    ).toEqual([
      [10, 18.6],
      [41.4, 50],
    ]);
  });

  test('removes a short remnant at the end of a stroke', () => {
    const program = buildProgram({ strokes: [buildStraightLine(10, 50)] });

    expect(listStrokeEnds(erase(program, 'part', [[48, 15]]))).toEqual([[10, 46.6]]);
  });

  test('removes the tip of a cusp whose two sides are cut', () => {
    const program = buildProgram({
      strokes: [
        buildLine([
          [10, 15],
          [32.3, 15],
          [10, 15.5],
        ]),
      ],
    });

    expect(erase(program, 'part', SWIPE_ACROSS).strokes).toHaveLength(2);
  });

  test('moves a marker beyond the cut to the second piece', () => {
    const stroke = buildStraightLine(10, 50);
    const program = buildProgram({
      strokes: [stroke],
      elements: [buildElement({ marker: buildMarker(stroke, 0.75) })],
    });

    const { strokes, elements } = erase(program, 'part', SWIPE_ACROSS);

    expect(elements[0].marker.strokeId).toBe(strokes[1].id);
  });
});
