import { startMarkerDrag } from '../../../src/domain/pattern/tools/dragMarker';
import { listEntries } from '../../../src/domain/program/entries';
import { applyGesture, buildMarker, buildStraightLine, listMarkerPositions } from '../../builders/patternBuilders';
import { buildElement, buildProgram } from '../../builders/programBuilders';

const manStroke = buildStraightLine(10, 50, { y: 10, partner: 'man' });
const ladyStroke = buildStraightLine(10, 50, { y: 20, partner: 'lady' });

const buildCouple = (elementFields) =>
  buildProgram({ strokes: [manStroke, ladyStroke], elements: [buildElement(elementFields)] });

function dragMarker(program, samples, partnerView = 'both') {
  const [entry] = listEntries(program.elements);
  return applyGesture(program, (scene, point) => startMarkerDrag(scene, point, entry), samples, partnerView);
}

describe('dragging', () => {
  test('snaps to a nearby stroke', () => {
    expect(dragMarker(buildCouple({}), [[20, 11.5]]).elements[0].marker).toEqual(buildMarker(manStroke, 0.25));
  });

  test('leaves a marker free on open ice', () => {
    expect(dragMarker(buildCouple({}), [[30, 15]]).elements[0].marker).toEqual({
      kind: 'free',
      point: { x: 0.5, y: 0.5 },
    });
  });

  test('keeps the offset between the finger and a placed marker', () => {
    const program = buildCouple({ marker: buildMarker(manStroke, 0.25) });

    expect(
      listMarkerPositions(
        dragMarker(program, [
          [21, 10],
          [31, 10],
        ]),
      ),
    ).toEqual([[30, 10]]);
  });

  test('a tap does not move a placed marker', () => {
    const program = buildCouple({ marker: buildMarker(manStroke, 0.25) });

    expect(
      dragMarker(program, [
        [20, 10],
        [20.5, 10],
      ]),
    ).toBe(program);
  });

  test('does not snap the lady’s step to the man’s stroke', () => {
    expect(dragMarker(buildCouple({ partner: 'lady' }), [[20, 10]]).elements[0].marker.kind).toBe('free');
  });
});

describe('partner views', () => {
  test('a shared marker shows at the nearest point of the visible partner’s path', () => {
    expect(listMarkerPositions(buildCouple({ marker: buildMarker(manStroke, 0.25) }), 'lady')).toEqual([[20, 20]]);
  });

  test('a shared marker stays where it is if the visible partner has no path', () => {
    const program = { ...buildCouple({ marker: buildMarker(manStroke, 0.25) }), strokes: [manStroke] };

    expect(listMarkerPositions(program, 'lady')).toEqual([[20, 10]]);
  });

  test('the other partner’s step has no marker', () => {
    expect(listMarkerPositions(buildCouple({ partner: 'man', marker: buildMarker(manStroke, 0.25) }), 'lady')).toEqual(
      [],
    );
  });

  test('a step that was given to the lady shows on her path', () => {
    expect(listMarkerPositions(buildCouple({ partner: 'lady', marker: buildMarker(manStroke, 0.25) }))).toEqual([
      [20, 20],
    ]);
  });
});
