import fc from 'fast-check';

import { autoplaceAllEntries } from '../../../src/domain/pattern/autoplace';
import { getMarkerPoint } from '../../../src/domain/pattern/markers';
import { getDistanceMeters, isInsideRink } from '../../../src/domain/pattern/rink';
import { findNearestLocation, projectOntoSegment } from '../../../src/domain/pattern/strokeSearch';
import { startMarkerDrag } from '../../../src/domain/pattern/tools/dragMarker';
import { addDrawnStroke } from '../../../src/domain/pattern/tools/draw';
import { startErase } from '../../../src/domain/pattern/tools/erase';
import { startNudge } from '../../../src/domain/pattern/tools/nudge';
import { startRecolour } from '../../../src/domain/pattern/tools/recolour';
import { listEntries } from '../../../src/domain/program/entries';
import {
  applyGesture,
  buildLine,
  buildMarker,
  createPoint,
  createPosition,
  createTestId,
  TEST_PROJECTION,
} from '../../builders/patternBuilders';
import { buildElement, buildProgram } from '../../builders/programBuilders';

const createMeters = (minimum, maximum) =>
  fc.integer({ min: minimum * 10, max: maximum * 10 }).map((value) => value / 10);

/** Touches that also stray up to 10 m outside the boards. */
const samplesArbitrary = fc.array(fc.tuple(createMeters(-10, 70), createMeters(-10, 40)), {
  minLength: 1,
  maxLength: 8,
});

const EDITS = {
  draw: (program, samples) =>
    addDrawnStroke(program, samples.map(createPosition), TEST_PROJECTION, {
      id: createTestId(),
      partner: 'both',
      colour: '#2F5FD0',
    }),
  nudge: (program, samples) => applyGesture(program, startNudge, samples),
  eraseWhole: (program, samples) => applyGesture(program, (scene) => startErase(scene, 'whole'), samples),
  erasePart: (program, samples) => applyGesture(program, (scene) => startErase(scene, 'part'), samples),
  recolour: (program, samples) =>
    applyGesture(program, (scene, point) => startRecolour(scene, point, '#D9660B'), samples),
  dragMarker: (program, samples) =>
    applyGesture(program, (scene, point) => startMarkerDrag(scene, point, listEntries(program.elements)[0]), samples),
  autoplace: (program) => (program.strokes.length > 0 ? autoplaceAllEntries(program, 'both') : program),
};

const editedProgramArbitrary = fc
  .array(fc.tuple(fc.constantFrom('draw', ...Object.keys(EDITS)), samplesArbitrary), { minLength: 4, maxLength: 12 })
  .map((edits) =>
    edits.reduce(
      (program, [name, samples]) => EDITS[name](program, samples),
      buildProgram({ elements: [buildElement(), buildElement()] }),
    ),
  );

/** A stroke whose x only increases, so that x gives the order along it, with markers anywhere on it. */
const markedLineArbitrary = fc
  .tuple(
    fc.array(createMeters(12, 18), { minLength: 2, maxLength: 40 }),
    fc.array(fc.nat(1000), { minLength: 1, maxLength: 6 }),
  )
  .map(([yValues, positions]) => {
    const lastIndex = yValues.length - 1;
    const stroke = buildLine(yValues.map((y, index) => [5 + (50 * index) / lastIndex, y]));
    const elements = positions.map((position) =>
      buildElement({ marker: buildMarker(stroke, (lastIndex * position) / 1000) }),
    );
    return buildProgram({ strokes: [stroke], elements });
  });

const splitArbitrary = fc.tuple(
  markedLineArbitrary,
  fc.constantFrom('erasePart', 'recolour'),
  fc.array(fc.tuple(createMeters(5, 55), createMeters(12, 18)), { minLength: 1, maxLength: 4 }),
);

function listMarkerPoints({ strokes, elements }) {
  return elements.filter(({ marker }) => marker !== null).map(({ marker }) => getMarkerPoint(strokes, marker));
}

test('points and markers stay inside the rink after any edits', () => {
  fc.assert(
    fc.property(editedProgramArbitrary, (program) => {
      const points = [...program.strokes.flatMap((stroke) => stroke.points), ...listMarkerPoints(program)];
      expect(points.filter((point) => !isInsideRink(point))).toEqual([]);
    }),
  );
});

test('every stroke has its own id and at least two points after any edits', () => {
  fc.assert(
    fc.property(editedProgramArbitrary, ({ strokes }) => {
      expect(new Set(strokes.filter(({ points }) => points.length >= 2).map(({ id }) => id)).size).toBe(strokes.length);
    }),
  );
});

test('splitting a stroke preserves the order along it', () => {
  fc.assert(
    fc.property(splitArbitrary, ([program, name, samples]) => {
      const xValues = EDITS[name](program, samples).strokes.flatMap(({ points }) =>
        points.map(({ x }) => x.toFixed(5)),
      );
      expect(xValues).toEqual([...xValues].sort());
    }),
  );
});

test('splitting a stroke moves no marker by more than a millimetre', () => {
  fc.assert(
    fc.property(splitArbitrary, ([program, name, samples]) => {
      const splitPoints = listMarkerPoints(EDITS[name](program, samples));
      const shifts = listMarkerPoints(program).map((point, index) => getDistanceMeters(point, splitPoints[index]));
      expect(Math.max(...shifts)).toBeLessThan(0.001);
    }),
  );
});

test('the indexed search finds the same distance as testing every segment', () => {
  fc.assert(
    fc.property(markedLineArbitrary, samplesArbitrary, ({ strokes }, [sample]) => {
      const { points } = strokes[0];
      const target = createPoint(sample);
      const distances = points
        .slice(1)
        .map((end, index) => projectOntoSegment(points[index], end, target).distanceMeters);
      expect(findNearestLocation(strokes, target).distanceMeters).toBe(Math.min(...distances));
    }),
  );
});
