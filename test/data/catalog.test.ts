import { z } from 'zod';

import { catalog, VALUES_SEASON } from '../../src/data/catalog';
import codeRecords from '../../src/data/element-codes.json';
import { getCode } from '../../src/domain/catalog/codes';
import { ELEMENT_TYPES } from '../../src/domain/catalog/types';
import { getSpellingsByKey } from '../../src/domain/notation/spellings';
import { DISCIPLINES, LEVELS } from '../../src/domain/program/types';

const levelKeySchema = z.enum(['none', '0', '1', '2', '3', '4']);
const baseValuesSchema = z.partialRecord(levelKeySchema, z.string().regex(/^\d+\.\d\d$/));
const goeStepsSchema = z.partialRecord(levelKeySchema, z.string().regex(/^\d+\.\d+$/));

const recordSchema = z.strictObject({
  id: z.string().min(1),
  code: z.string().regex(/^[\w.-]+$/),
  description: z.string().min(1),
  type: z.enum(ELEMENT_TYPES),
  disciplines: z.array(z.enum(DISCIPLINES)).min(1),
  aliases: z.array(z.string()).optional(),
  keywords: z.string().optional(),
  levels: z.array(z.literal(LEVELS)).optional(),
  season: z
    .string()
    .regex(/^\d{4}\/\d\d$/)
    .optional(),
  baseValues: baseValuesSchema.optional(),
  calls: z.array(z.enum(['q', '<', '<<', 'e', '!', 'V'])).optional(),
  callValues: z.partialRecord(z.enum(['<', '<<', 'e', 'e<', 'e<<', 'V']), baseValuesSchema).optional(),
  goeSteps: goeStepsSchema.optional(),
  negativeGoeSteps: goeStepsSchema.optional(),
  partnerElement: z.strictObject({ manCodeId: z.string(), description: z.string() }).optional(),
});

const listCodes = (discipline) => catalog.codes.filter((code) => code.disciplines.includes(discipline));

test('every record of element-codes.json has the documented shape', () => {
  expect(z.array(recordSchema).safeParse(codeRecords).error?.issues).toBeUndefined();
});

test('holds 247 base codes, 6 further solo codes and 483 unscored steps', () => {
  const scoredCount = codeRecords.filter((record) => record.baseValues || record.levels).length;

  expect([scoredCount, codeRecords.length - scoredCount]).toEqual([247 + 6, 483]);
});

test('gives every record its own id', () => {
  expect(new Set(codeRecords.map((record) => record.id)).size).toBe(codeRecords.length);
});

test('gives every record its own description', () => {
  expect(new Set(codeRecords.map((record) => record.description)).size).toBe(codeRecords.length);
});

test('names a season exactly where it has base values', () => {
  expect(codeRecords.filter((record) => Boolean(record.season) !== Boolean(record.baseValues))).toEqual([]);
});

test('VALUES_SEASON is the newest season in the data', () => {
  const seasons = codeRecords.flatMap((record) => record.season ?? []);

  expect(seasons.sort().at(-1)).toBe(VALUES_SEASON);
});

test('has a value at every level for each call that lowers it', () => {
  const incompleteCodes = catalog.codes.filter((code) =>
    code.calls
      .filter((call) => call !== 'q' && call !== '!')
      .some((call) => String(Object.keys(code.callValues[call] ?? {})) !== String(Object.keys(code.baseValues))),
  );

  expect(incompleteCodes).toEqual([]);
});

test('gives both partners the same base values, as the finder shows only one row of them', () => {
  const partnerParts = catalog.codes.flatMap((code) => code.partnerParts ?? []);

  expect(partnerParts.map(({ man }) => man.baseValues)).toEqual(partnerParts.map(({ lady }) => lady.baseValues));
});

test.each(DISCIPLINES)('no two spellings in %s differ only by case or hyphens', (discipline) => {
  const ambiguousKeys = [...getSpellingsByKey(catalog)]
    .filter(([, spellings]) => spellings.filter(({ code }) => code.disciplines.includes(discipline)).length > 1)
    .map(([key]) => key);

  expect(ambiguousKeys).toEqual([]);
});

test('joins the two halves of the twizzles into one code', () => {
  expect(getCode(catalog, 'SyTwW+SyTwM')).toMatchObject({
    description: 'Synchronised twizzles',
    partnerParts: { lady: { code: 'SyTwW' }, man: { code: 'SyTwM' } },
  });
});

test('values ChSp differently in singles and in dance', () => {
  const findValue = (discipline) => listCodes(discipline).find(({ code }) => code === 'ChSp').baseValues[1];

  expect([findValue('single'), findValue('couples_dance')]).toEqual(['3.50', '1.10']);
});

test.each([
  ['LFO-Spiral', 'step', ['single', 'pairs', 'couples_dance', 'solo_dance_uk']],
  ['Kilian', 'step', ['pairs', 'couples_dance']],
  ['CR-RFO3', 'dance_step', ['couples_dance', 'solo_dance_uk']],
])('%s is an unscored %s in %j', (codeId, type, disciplines) => {
  expect(getCode(catalog, codeId)).toMatchObject({ type, disciplines, isScored: false });
});

test('solo dance has published values only for pattern dances and four choreographic elements', () => {
  const valuedCodes = listCodes('solo_dance_uk').filter((code) => code.season !== null && code.type !== 'pattern');

  expect(valuedCodes.map(({ code }) => code).sort()).toEqual(['ChSl', 'ChSp', 'ChSt', 'ChTw']);
});

test('solo dance offers its own elements at levels B to 4, without values', () => {
  const unvaluedCodes = listCodes('solo_dance_uk').filter((code) => code.isScored && code.season === null);

  expect(unvaluedCodes.map(({ code, levels }) => [code, levels])).toEqual(
    ['SpEe', 'CrEe', 'SeEe', 'IBEe', 'SoTw', 'DSp', 'CiSt', 'DiSt', 'MiSt', 'SeSt', 'OFT'].map((code) => [
      code,
      LEVELS,
    ]),
  );
});
