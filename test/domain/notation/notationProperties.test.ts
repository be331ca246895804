import fc from 'fast-check';

import { catalog } from '../../../src/data/catalog';
import { assertValidElements } from '../../../src/domain/catalog/assertValidElements';
import { allowsRepeat, allowsSecondHalf, isEuler } from '../../../src/domain/catalog/codes';
import { createElement } from '../../../src/domain/program/createProgram';
import { DISCIPLINES, EDGE_CALLS, ROTATION_CALLS } from '../../../src/domain/program/types';
import { RefusalError } from '../../../src/domain/RefusalError';
import { formatNotation, parseNotation } from '../../builders/notationBuilders';

const MUTATION_COUNT = 2_000;
const INSERTED_TEXTS = [...'+<!qexVB014.,;-()*# \n\t\0é⛸', '+SEQ', '+REP', '+kpYN', ' 5.90 ', '\ud83d', '__proto__'];

const createFlagArbitrary = (isAllowed) => (isAllowed ? fc.boolean() : fc.constant(false));
const createLevelArbitrary = (levels) => (levels.length > 0 ? fc.constantFrom(...levels) : fc.constant(null));
const createCallArbitrary = (code, calls) =>
  fc.constantFrom(null, ...calls.filter((call) => code.calls.includes(call)));

function createFieldsArbitrary(codes) {
  return fc.constantFrom(...codes).chain((code) =>
    fc.record({
      codeId: fc.constant(code.id),
      level: createLevelArbitrary(code.levels),
      manLevel: createLevelArbitrary(code.partnerParts?.man.levels ?? []),
      rotationCall: createCallArbitrary(code, ROTATION_CALLS),
      edgeCall: createCallArbitrary(code, EDGE_CALLS),
      hasVCall: createFlagArbitrary(code.calls.includes('V')),
      isRepeat: createFlagArbitrary(allowsRepeat(code)),
    }),
  );
}

function createEntryArbitrary(codes, discipline, groupKind, minLength, maxLength) {
  const membersArbitrary = fc.array(createFieldsArbitrary(codes), { minLength, maxLength });
  return fc.tuple(membersArbitrary, fc.boolean(), fc.uuid()).map(([members, isLate, groupId]) =>
    members.map((fields) => {
      const isSecondHalf = isLate && allowsSecondHalf(catalog.codesById.get(fields.codeId), discipline);
      return createElement({ id: 'element', ...fields, isSecondHalf, groupKind, groupId: groupKind && groupId });
    }),
  );
}

function createProgramArbitrary(discipline) {
  const codes = catalog.codes.filter((code) => code.disciplines.includes(discipline));
  const jumps = codes.filter((code) => code.type === 'jump' && !isEuler(code));
  const lifts = codes.filter((code) => code.type === 'lift');
  const entryArbitraries = [
    [codes, null, 1, 1],
    [jumps, 'combo', 2, 3],
    [jumps, 'sequence', 2, 3],
    [lifts, 'combo_lift', 2, 2],
  ]
    .filter(([memberCodes]) => memberCodes.length > 0)
    .map(([memberCodes, ...shape]) => createEntryArbitrary(memberCodes, discipline, ...shape));
  return fc
    .array(fc.oneof(...entryArbitraries), { minLength: 1, maxLength: 8 })
    .map((entries) => ({ discipline, elements: entries.flat() }));
}

const programArbitrary = fc.oneof(...DISCIPLINES.map(createProgramArbitrary));

const mutationArbitrary = fc.record({
  offset: fc.nat(),
  deletedLength: fc.nat(3),
  insertedText: fc.oneof(fc.constantFrom('', ...INSERTED_TEXTS), fc.string({ unit: 'binary', maxLength: 3 })),
});

function applyMutation(text, { offset, deletedLength, insertedText }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertedText + text.slice(index + deletedLength);
}

function omitIds(elements) {
  return elements.map((element) => ({ ...element, id: null, groupId: null }));
}

test.each([
  ['as formatted', (text) => text],
  ['in lower case', (text) => text.toLowerCase()],
  ['in upper case', (text) => text.toUpperCase()],
])('parsing formatted elements %s returns them', (_title, changeCase) => {
  fc.assert(
    fc.property(programArbitrary, ({ discipline, elements }) => {
      expect(omitIds(parseNotation(changeCase(formatNotation(elements)), discipline))).toEqual(omitIds(elements));
    }),
    { numRuns: 500 },
  );
});

test('mutated text gives valid elements or a refusal', () => {
  const mutationsArbitrary = fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(programArbitrary, mutationsArbitrary, ({ discipline, elements }, mutations) => {
      let parsedElements;
      try {
        parsedElements = parseNotation(mutations.reduce(applyMutation, formatNotation(elements)), discipline);
      } catch (error) {
        expect(error).toBeInstanceOf(RefusalError);
        return;
      }
      expect(() => assertValidElements(catalog, parsedElements, discipline)).not.toThrow();
    }),
    { numRuns: MUTATION_COUNT },
  );
});
