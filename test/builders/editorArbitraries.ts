import fc from 'fast-check';

import { catalog } from '../../src/data/catalog';
import { createDefaultElement } from '../../src/domain/catalog/codes';
import { appendElements } from '../../src/domain/elements/appendElements';
import { setBaseValue, setGoe, updateElement } from '../../src/domain/elements/elementEdits';
import { deleteElement, joinNextEntry } from '../../src/domain/elements/groupEdits';
import { parseElements } from '../../src/domain/notation/parseElements';
import { autoplaceEntries } from '../../src/domain/pattern/autoplace';
import { fitRink } from '../../src/domain/pattern/projection';
import { SWATCHES } from '../../src/domain/pattern/swatches';
import { addDrawnStroke } from '../../src/domain/pattern/tools/draw';
import { startErase } from '../../src/domain/pattern/tools/erase';
import { startNudge } from '../../src/domain/pattern/tools/nudge';
import { hasPartners } from '../../src/domain/program/disciplines';
import { listEntries } from '../../src/domain/program/entries';
import { DISCIPLINES, PARTNERS, type Program, SCORING_RULES, TIMING_MODES } from '../../src/domain/program/types';
import { RefusalError } from '../../src/domain/RefusalError';
import { setLengthBeats } from '../../src/domain/timing/beats';
import { setStartTime } from '../../src/domain/timing/marks';
import { buildProgram } from './programBuilders';

type Edit = (program: Program) => Program;

const PROJECTION = fitRink({ width: 600, height: 300 });
let idCount = 0;
const createId = (): string => `edited-${(idCount += 1)}`;

const index = fc.nat(1000);
const partner = fc.constantFrom(...PARTNERS);
const viewPosition = fc.record({ x: fc.integer({ min: -20, max: 620 }), y: fc.integer({ min: -20, max: 320 }) });
export const userText = fc.string({ unit: 'grapheme' });

function pickItem<Item>(items: Item[], itemIndex: number): Item {
  if (items.length === 0) throw new RefusalError('items is empty');
  return items[itemIndex % items.length];
}

const drawStroke = fc
  .tuple(fc.array(viewPosition, { minLength: 2, maxLength: 4 }), partner, fc.constantFrom(...SWATCHES))
  .map(([samples, owner, { colour }]): Edit => (program) => {
    const fields = { id: createId(), colour, partner: hasPartners(program.discipline) ? owner : 'both' } as const;
    return addDrawnStroke(program, samples, PROJECTION, fields);
  });

const dragTool = fc.tuple(index, index, fc.boolean()).map(([strokeIndex, pointIndex, isErasing]): Edit => (program) => {
  const scene = { strokes: program.strokes, placedEntries: [], partnerView: 'both' as const, scale: PROJECTION.scale };
  const point = pickItem(pickItem(program.strokes, strokeIndex).points, pointIndex);
  const gesture = isErasing ? startErase(scene, 'part') : startNudge(scene, point);
  gesture.addSample(point);
  gesture.addSample({ x: point.x + 0.1, y: point.y - 0.1 });
  return gesture.apply(program, createId);
});

const addElement = fc.tuple(index, partner).map(([codeIndex, view]): Edit => (program) => {
  const codes = catalog.codes.filter(({ disciplines }) => disciplines.includes(program.discipline));
  return appendElements(catalog, program, [createDefaultElement(pickItem(codes, codeIndex), createId())], view);
});

const typeEntry = fc
  .constantFrom('3Lze+3T<', '3F+Eu+3S+SEQ x', '2A+2T+2Lo', 'RoLi4+SlLi3', 'SyTwW4+SyTwM2', 'CCoSp3V')
  .map((text): Edit => (program) => {
    return appendElements(catalog, program, parseElements(catalog, text, program.discipline, createId), 'both');
  });

const elementEdit = fc.oneof(
  fc.integer({ min: -5, max: 5 }).map(
    (goe) =>
      (program, { id }) =>
        setGoe(program, id, goe),
  ),
  userText.map(
    (note) =>
      (program, { id }) =>
        updateElement(catalog, program, id, { note }),
  ),
  fc.nat(300_000).map(
    (startMs) =>
      (program, { id }) =>
        setStartTime(program, id, startMs),
  ),
  fc.integer({ min: 1, max: 12 }).map(
    (halfBeats) =>
      (program, { id }) =>
        setLengthBeats(program, id, halfBeats / 2),
  ),
  fc.constantFrom(
    (program, { id }) => updateElement(catalog, program, id, { rotationCall: '<', isRepeat: true }),
    (program, { id, level }) => setBaseValue(catalog, program, id, level, '7.25'),
    (program, { id }) => joinNextEntry(catalog, program, id, createId),
    (program, { id }) => deleteElement(program, id),
  ),
);

const editEntry = fc.tuple(index, elementEdit).map(([entryIndex, edit]): Edit => (program) => {
  return edit(program, pickItem(listEntries(program.elements), entryIndex).members[0]);
});

const autoplace = fc.constant<Edit>((program) => autoplaceEntries(program, 'both'));

function applyEdit(program: Program, edit: Edit): Program {
  try {
    return edit(program);
  } catch (error) {
    if (error instanceof RefusalError) return program;
    throw error;
  }
}

const details = fc.record({
  name: fc.string({ unit: 'grapheme', maxLength: 10 }).map((text) => `P${text}`.trim()),
  discipline: fc.constantFrom(...DISCIPLINES),
  timingMode: fc.constantFrom(...TIMING_MODES),
  scoringRules: fc.constantFrom(...SCORING_RULES),
  tempoBpm: fc.integer({ min: 60, max: 250 }),
});

/** A program that the editor's own functions built. A refused edit leaves it unchanged, as on screen. */
export const editedProgram: fc.Arbitrary<Program> = fc
  .tuple(
    details,
    fc.array(fc.oneof(drawStroke, dragTool, addElement, typeEntry, editEntry, editEntry, autoplace), {
      maxLength: 40,
      size: 'max',
    }),
  )
  .map(([overrides, edits]) => edits.reduce(applyEdit, buildProgram(overrides)));
