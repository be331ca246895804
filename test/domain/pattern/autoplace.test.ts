import {
  autoplaceAllEntries,
  autoplaceEntries,
  autoplaceEntry,
  shiftMarker,
} from '../../../src/domain/pattern/autoplace';
import { listEntries } from '../../../src/domain/program/entries';
import { buildMarker, buildStraightLine, createPoint, listMarkerPositions } from '../../builders/patternBuilders';
import { buildElement, buildProgram } from '../../builders/programBuilders';

const line = buildStraightLine(10, 50);
const manStroke = buildStraightLine(10, 50, { y: 10, partner: 'man' });
const ladyStroke = buildStraightLine(10, 50, { y: 20, partner: 'lady' });

const buildPattern = (strokes, elementFields) =>
  buildProgram({ strokes, elements: elementFields.map((fields) => buildElement(fields)) });

function listAutoplacedPositions(strokes, elementFields, partnerView = 'both') {
  return listMarkerPositions(autoplaceEntries(buildPattern(strokes, elementFields), partnerView));
}

test('spreads entries evenly by drawn length, in drawing order, ignoring gaps', () => {
  const strokes = [buildStraightLine(35, 50, { y: 5 }), buildStraightLine(10, 35, { y: 25 })];

  expect(listAutoplacedPositions(strokes, [{}, {}, {}])).toEqual([
    [45, 5],
    [15, 25],
    [25, 25],
  ]);
});

test('gives a group one marker', () => {
  const member = { groupId: 'group', groupKind: 'combo' };

  expect(listAutoplacedPositions([line], [member, member])).toEqual([[30, 15]]);
});

test('keeps a placed marker and spreads the rest on either side of it', () => {
  expect(listAutoplacedPositions([line], [{}, { marker: buildMarker(line, 0.25) }, {}, {}])).toEqual([
    [15, 15],
    [20, 15],
    [30, 15],
    [40, 15],
  ]);
});

test('treats a free marker as lying at the nearest point of the path', () => {
  const marker = { kind: 'free', point: createPoint([40, 25]) };

  expect(listAutoplacedPositions([line], [{ marker }, {}])).toEqual([
    [40, 25],
    [45, 15],
  ]);
});

test.each([
  ['both', [manStroke, ladyStroke], 10],
  ['both', [ladyStroke], 20],
  ['lady', [manStroke, ladyStroke], 20],
])('in the %s view, puts a shared entry on the first available path (case %#)', (partnerView, strokes, expectedY) => {
  expect(listAutoplacedPositions(strokes, [{}], partnerView)).toEqual([[30, expectedY]]);
});

test('spreads each partner’s steps along that partner’s path', () => {
  const steps = [{ partner: 'man' }, { partner: 'lady' }, { partner: 'lady' }, { partner: 'lady' }];

  expect(listAutoplacedPositions([manStroke, ladyStroke], steps)).toEqual([
    [30, 10],
    [20, 20],
    [30, 20],
    [40, 20],
  ]);
});

test('leaves the hidden partner’s steps in the tray', () => {
  const program = buildPattern([manStroke, ladyStroke], [{ partner: 'lady' }]);

  expect(autoplaceEntries(program, 'man').elements[0].marker).toBeNull();
});

test('refuses without a visible stroke', () => {
  expect(() => autoplaceEntries(buildPattern([ladyStroke], [{}]), 'man')).toThrow('Draw a pattern first');
});

test('placing all again moves placed markers', () => {
  const program = buildPattern([line], [{ marker: buildMarker(line, 0.1) }]);

  expect(listMarkerPositions(autoplaceAllEntries(program, 'both'))).toEqual([[30, 15]]);
});

test('placing one entry leaves room for the others', () => {
  const program = buildPattern([line], [{}, {}, {}]);

  expect(listMarkerPositions(autoplaceEntry(program, listEntries(program.elements)[0], 'both'))).toEqual([[20, 15]]);
});

test('shifting a marker carries it on to the next stroke', () => {
  const program = buildPattern([line, buildStraightLine(10, 50, { y: 25 })], [{ marker: buildMarker(line, 1) }]);

  expect(listMarkerPositions(shiftMarker(program, listEntries(program.elements)[0], 'both', 2))).toEqual([[12, 25]]);
});
