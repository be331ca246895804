import fc from 'fast-check';

import { EDGE_CALLS, LEVELS, PARTNERS, ROTATION_CALLS } from '../../src/domain/program/types';
import { buildElement, buildStroke } from './programBuilders';

const coordinate = fc.integer({ min: 0, max: 100_000 }).map((value) => value / 100_000);
const point = fc.record({ x: coordinate, y: coordinate }, { noNullPrototype: true });
const index = fc.nat(20);

const strokeFields = fc.record({
  partner: fc.constantFrom(...PARTNERS),
  colour: fc.constantFrom('#2F5FD0', '#D6336C'),
  points: fc.array(point, { minLength: 2, maxLength: 12 }),
});

const elementFields = fc.record({
  level: fc.constantFrom(null, ...LEVELS),
  goe: fc.integer({ min: -5, max: 5 }),
  rotationCall: fc.constantFrom(null, ...ROTATION_CALLS),
  edgeCall: fc.constantFrom(null, ...EDGE_CALLS),
  isRepeat: fc.boolean(),
  baseValueOverrides: fc.constantFrom({}, { 2: '7.50' }),
  marker: fc.option(point.map((markerPoint) => ({ kind: 'free', point: markerPoint }))),
  startMs: fc.option(fc.nat(300_000)),
  startBeat: fc.option(fc.nat(400).map((halfBeatCount) => halfBeatCount / 2)),
  note: fc.string({ unit: 'grapheme' }),
});

function createListEdits(listName, fields, buildItem) {
  const editList = (edit) => (program) => ({ ...program, [listName]: edit(program[listName]) });
  return [
    fc.tuple(index, fields).map(([at, values]) => editList((items) => items.toSpliced(at, 0, buildItem(values)))),
    fc
      .tuple(index, fields)
      .map(([at, values]) =>
        editList((items) =>
          items.map((item, itemIndex) => (itemIndex === at % items.length ? { ...item, ...values } : item)),
        ),
      ),
    index.map((at) => editList((items) => items.toSpliced(at % items.length, 1))),
    index.map((at) => editList((items) => [...items.slice(at % items.length), ...items.slice(0, at % items.length)])),
  ];
}

/** An edit of any stored part of a program: it inserts, updates, removes or reorders, or changes the details. */
export const programEdit = fc.oneof(
  ...createListEdits('strokes', strokeFields, buildStroke),
  ...createListEdits('elements', elementFields, buildElement),
  fc
    .record({ name: fc.string({ unit: 'grapheme', minLength: 1 }), tempoBpm: fc.integer({ min: 60, max: 250 }) })
    .map((details) => (program) => ({ ...program, ...details })),
);
