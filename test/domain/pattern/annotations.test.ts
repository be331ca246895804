import { listDirectionArrows, listStartStrokes } from '../../../src/domain/pattern/directionMarks';
import { layoutLabels } from '../../../src/domain/pattern/labelLayout';
import { buildLine, buildStraightLine, createPoint, TEST_PROJECTION } from '../../builders/patternBuilders';

const createRequests = (positions) => positions.map((meters) => ({ point: createPoint(meters), text: 'CCoSp4' }));

describe('labels', () => {
  test('a label beside the boards turns inwards', () => {
    expect(layoutLabels(createRequests([[58, 15]]), [], TEST_PROJECTION)[0].offset.x).toBeLessThan(0);
  });

  test('a label avoids the neighbouring marker', () => {
    expect(
      layoutLabels(
        createRequests([
          [30, 15],
          [34, 15],
        ]),
        [],
        TEST_PROJECTION,
      )[0].offset.x,
    ).toBeLessThan(0);
  });

  test('a label avoids the line where it can', () => {
    const [box] = layoutLabels(createRequests([[30, 15]]), [buildStraightLine(10, 50)], TEST_PROJECTION);

    expect(box.offset.y).not.toBe(0);
  });

  test('crowded markers lose labels until the rink is zoomed', () => {
    const requests = createRequests(Array.from({ length: 12 }, (_, index) => [20 + 2 * index, 15]));

    expect(layoutLabels(requests, [], TEST_PROJECTION)).toContain(null);
    expect(layoutLabels(requests, [], { ...TEST_PROJECTION, scale: 60 })).not.toContain(null);
  });
});

describe('direction marks', () => {
  test('an arrow points along the stroke', () => {
    const [arrow] = listDirectionArrows([buildStraightLine(40, 20)], 10);

    expect(arrow.pathData).toBe('M30.7 14.55L30 15L30.7 15.45');
  });

  test('an arrow moves out from under a marker', () => {
    const [arrow] = listDirectionArrows([buildStraightLine(20, 40)], 10, [createPoint([30, 15])]);

    expect(arrow.pathData).toContain('L33.2 15L');
  });

  test('an arrow moves off a cusp', () => {
    const stroke = buildLine([
      [20, 15],
      [30, 15],
      [22, 21],
    ]);

    expect(listDirectionArrows([stroke], 10)[0].pathData).toContain('L27.44 16.92L');
  });

  test('a change of colour adds no arrow', () => {
    expect(listDirectionArrows([buildStraightLine(20, 30), buildStraightLine(30, 40)], 10)).toHaveLength(1);
  });

  test('a shared path has one start', () => {
    const strokes = [buildStraightLine(10, 20), buildStraightLine(30, 40, { partner: 'lady' })];

    expect(listStartStrokes(strokes)).toEqual([strokes[0]]);
  });

  test('separate paths have a start each', () => {
    const strokes = ['man', 'man', 'lady'].map((partner) => buildStraightLine(10, 20, { partner }));

    expect(listStartStrokes(strokes)).toEqual([strokes[0], strokes[2]]);
  });
});
