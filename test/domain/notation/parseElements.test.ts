import { createCatalog } from '../../../src/domain/catalog/createCatalog';
import { MAX_TYPED_TEXT_LENGTH, parseElements } from '../../../src/domain/notation/parseElements';
import { formatNotation, parseNotation } from '../../builders/notationBuilders';

const normalizeNotation = (text, discipline) => formatNotation(parseNotation(text, discipline));

test('reads a level and a call', () => {
  expect(parseNotation('CCoSp3V')).toMatchObject([{ codeId: 'CCoSp', level: 3, hasVCall: true, goe: 0 }]);
});

test('reads level B as 0', () => {
  expect(parseNotation('StSqB')).toMatchObject([{ level: 0 }]);
});

test.each([
  ['3Lz+3T', 'single', 'combo'],
  ['3F+2A+SEQ', 'single', 'sequence'],
  ['RoLi4+SlLi4', 'couples_dance', 'combo_lift'],
])('%s in %s is one %s', (text, discipline, groupKind) => {
  const members = parseNotation(text, discipline);

  expect(members).toMatchObject(Array(2).fill({ groupKind, groupId: members[0].groupId }));
});

test('keeps two adjacent combinations apart', () => {
  expect(normalizeNotation('3Lz+3T 3F+2T')).toBe('3Lz+3T, 3F+2T');
});

test('reads both partners’ levels into one element', () => {
  expect(parseNotation('SyTwW4+SyTwM3', 'couples_dance')).toMatchObject([{ level: 4, manLevel: 3, groupId: null }]);
});

test('a lone x marks every member of the entry before it', () => {
  expect(parseNotation('2A 3F+2T x 2A').map((element) => element.isSecondHalf)).toEqual([false, true, true, false]);
});

test('picks the ChSp of the discipline', () => {
  expect(parseNotation('ChSp1', 'solo_dance_uk')).toMatchObject([{ codeId: 'ChSp-dance' }]);
});

test.each([
  ['every separator', '3Lz+3T, 2A;FCSp4 StSq3\r\n3F+2A+SEQ x,', '3Lz+3T, 2A, FCSp4, StSq3, 3F+2A+SEQ x'],
  ['any letter case', '3LZ+3t ccospbv 3f+2a+seq X', '3Lz+3T, CCoSpBV, 3F+2A+SEQ x'],
  ['codes that look like a code with a call', '1sq ssp2 stsq2 lsp2 csp2', '1Sq, SSp2, StSq2, LSp2, CSp2'],
  ['spaces around a plus sign', '3Lz + 3T+ 2T', '3Lz+3T+2T'],
  ['hyphens between jumps', '3Lz-Eu-3S', '3Lz+Eu+3S'],
  ['a missing level', 'FCSp ChSq', 'FCSp1, ChSq1'],
  ['the old name of the Euler', '3Lz+1Eu+3S', '3Lz+Eu+3S'],
  ['a failed combination', '3F+COMBO', '3F'],
  ['a failed sequence', '3A+SEQ+REP', '3A+REP'],
  ['signs in the other order', '3Lz<e CCoSpV3', '3Lze<, CCoSp3V'],
  ['a call after a space', '3Lz < CCoSp3 V', '3Lz<, CCoSp3V'],
  ['an attached or bracketed x', '2Ax 3F+2A+SEQx 3Lo (x)', '2A x, 3F+2A+SEQ x, 3Lo x'],
  ['punctuated list numbers', '1. 3Lz 2) 2A\n3.3F\n(4) 1A #5 2T', '3Lz, 2A, 3F, 1A, 2T'],
  ['bare list numbers on their own lines', '1 3Lz\n2\t2A\n10 FCSp4', '3Lz, 2A, FCSp4'],
  ['bare list numbers on one line', '1 3Lz 2 2A 3 FCSp4', '3Lz, 2A, FCSp4'],
  ['list numbers a line above their codes', '1\n3Lz\n\n2\n2A', '3Lz, 2A'],
  ['list numbers joined by a hyphen', '1-3Lz 2-FCSp4', '3Lz, FCSp4'],
  ['a suffix after a space', '3F+2A SEQ x, 3Lo rep', '3F+2A+SEQ x, 3Lo+REP'],
  ['bullets, quotes and a full stop', '• 3Lz\n- “2A”\n* 4A.', '3Lz, 2A, 4A'],
  ['invisible and full-width characters', '\ufeff３Ｌｚ\u00a0＋\u200b3T ×', '3Lz+3T x'],
  ['a protocol row', '7 3Lz+2T 7.92 x 0.59 1 1 +2 - 8.51', '3Lz+2T x'],
  ['a protocol row with an Info column', '3 3F! ! 5.30 -0.53 -1 -1 4.77\n4 3A< F 6.40 -3.20 -5 3.20', '3F!, 3A<'],
  ['a protocol row with decimal commas', '2 2A 3,30 0,33 3,63', '2A'],
])('tolerates %s', (_title, text, expectedNotation) => {
  expect(normalizeNotation(text)).toBe(expectedNotation);
});

test.each([
  ['a line of steps', 'LFO RFI-Pr LFO3 LFO-Tw1.5', 'LFO, RFI-Pr, LFO3, LFO-Tw1.5'],
  ['missing, extra and long hyphens', 'rfipr LFO-3 XB–RFI', 'RFI-Pr, LFO3, XB-RFI'],
  ['aliases', 'RFI-Run LFO-OpMo LFO-Tw', 'RFI-Pr, LFO-OpCSt, LFO-Tw1'],
  ['the step numbers of a chart', '3 LFO\n4a CR-RFO3\n4b. LBO', 'LFO, CR-RFO3, LBO'],
  ['key points', '1GW2+kpYNNY TA1SqB+kpNTNN', '1GW2, TA1SqB'],
  ['the man’s half first', 'SyTwM3+SyTwW4', 'SyTwW4+SyTwM3'],
])('tolerates %s in dance', (_title, text, expectedNotation) => {
  expect(normalizeNotation(text, 'couples_dance')).toBe(expectedNotation);
});

test.each([
  ['a misspelt code', '2A FCPs4', 'single', '“FCPs4” is not a code. Did you mean FCSp4?'],
  ['a typing error that ends in x', '3Lx', 'single', '“3Lx” is not a code. Did you mean 3Lo or 3Lz?'],
  ['a code of another discipline', '3LzTh', 'single', '“3LzTh” is not a code for Singles. Did you mean 3Lz'],
  ['a name in place of a code', 'triple lutz', 'single', '“triple” is not a code. Did you mean 3Lz?'],
  ['a level after a space', 'FCSp 4 2A', 'single', '“4” is not a code. Did you mean FCSp4?'],
  ['a level written with an L', 'FCSpL4', 'single', '“FCSpL4” is not a code. Did you mean FCSp4?'],
  ['a level on the last line', 'FCSp\n1', 'single', '“1” is not a code'],
  ['a repeat count', '3Lz, 2 x 2A', 'single', '“2” is not a code'],
  ['a rotation count before a space', '3 Lz', 'single', '“Lz” is not a code. Did you mean 3Lz?'],
  ['a call that the code lacks', 'CSp4V', 'single', '“CSp4V” is not a code. Did you mean CSp4?'],
  ['an alias with a space', 'RFI-Sl Ch', 'couples_dance', '“RFI-Sl” is not a code. Did you mean RFI-SlCh?'],
  ['an Axel in dance', '2A LFO', 'couples_dance', '“2A” is not a code for Couples dance'],
  ['one partner’s half alone', 'SyTwW4', 'couples_dance', 'one part for each partner, like SyTwW4+SyTwM4'],
  ['halves of different elements', 'OFTW3+SyTwM2', 'couples_dance', 'one part for each partner'],
  ['a fourth jump', '3Lz+3T+2T+2T', 'single', 'A combination holds up to 3 jumps'],
  ['a second-half spin', 'FCSp4 x', 'single', 'FCSp cannot take the second-half bonus'],
  ['a trailing plus sign', '3Lz+', 'single', '“3Lz+” is missing a code'],
  ['an x with nothing before it', 'x 2A', 'single', '“x” is missing a code'],
  ['separators alone', ' , ;\n', 'single', 'There is no code to add'],
])('refuses %s', (_title, text, discipline, message) => {
  expect(() => parseNotation(text, discipline)).toThrow(message);
});

test('refuses an ambiguous code and names its readings', () => {
  const records = ['ChSp', 'CHSp'].map((code) => ({ id: code, code, type: 'spin', disciplines: ['single'] }));

  expect(() => parseElements(createCatalog(records), 'chsp', 'single', () => 'id')).toThrow(
    '“chsp” could be ChSp or CHSp',
  );
});

test('shortens a long word in its refusal', () => {
  expect(() => parseNotation('z'.repeat(5_000))).toThrow(`“${'z'.repeat(24)}…” is not a code`);
});

test('accepts 1,000 elements', () => {
  expect(parseNotation('2A '.repeat(1_000))).toHaveLength(1_000);
});

test('refuses 1,001 elements', () => {
  expect(() => parseNotation('2A '.repeat(1_001))).toThrow('A program holds up to 1,000 elements');
});

test('refuses text past the length limit', () => {
  expect(() => parseNotation(' '.repeat(MAX_TYPED_TEXT_LENGTH + 1))).toThrow('up to 30,000 characters');
});
