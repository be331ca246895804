import fc from 'fast-check';

import type { Program } from '../../../src/domain/program/types';
import { renderProgramSummary } from '../../../src/state/sharingThunks';
import { editedProgram } from '../../builders/editorArbitraries';
import { parseNotation } from '../../builders/notationBuilders';
import { buildElement, buildProgram, buildStroke } from '../../builders/programBuilders';
import { buildPlacedProgram } from '../../builders/sharingBuilders';

function renderHtml(program: Program): string {
  return renderProgramSummary(program, new Date(2027, 2, 15));
}

/** Returns the document's text, with one space in place of each run of tags. */
function renderText(overrides: Partial<Program>): string {
  return renderHtml(buildProgram(overrides)).replace(/(\s*<[^>]*>\s*)+/g, ' ');
}

function countMatches(html: string, text: string): number {
  return html.split(text).length - 1;
}

const combination = parseNotation('3Lz+3T').map((element, index) => ({ ...element, goe: 3 - index }));

test('heads a beat-based program with its name, discipline and rhythm', () => {
  const text = renderText({ name: 'Waltz', timingMode: 'beat', tempoBpm: 138, signature: '3/4', bars: 16 });

  expect(text).toContain('Waltz Singles · Beat-based · 138 BPM · 3/4 · 16 bars');
});

test('lists the number, code, description, time, level, GOE, base value, score and note of an element', () => {
  const elements = [buildElement({ codeId: 'FCSp', level: 4, goe: 2, startMs: 61_500, note: 'Eight turns' })];

  expect(renderText({ elements })).toContain('1 FCSp4 Flying camel spin 1:01.5 4 +2 3.80 4.56 Eight turns');
});

test('shows the bar, beat and length of a step', () => {
  const elements = [buildElement({ codeId: 'LFO', startBeat: 5.5, lengthBeats: 1.5 })];

  expect(renderText({ discipline: 'solo_dance_uk', timingMode: 'beat', elements })).toContain('Bar 2, beat 2½ 1½');
});

test.each([
  ['simple', '+3/+2 10.10 12.71'],
  ['isu', 'loop +3 10.10 11.87'],
] as const)('grades a combination as the %s rules do', (scoringRules, expectedText) => {
  expect(renderText({ scoringRules, elements: combination })).toContain(expectedText);
});

test('names the rule set and season beside the total', () => {
  expect(renderText({ scoringRules: 'isu', elements: combination })).toContain('11.87 ISU 2026/27 rules');
});

test('gives the ISU total when the simple one differs', () => {
  expect(renderText({ elements: combination })).toContain('Under ISU rules the total is 11.87');
});

test('marks an overridden base value', () => {
  expect(renderText({ elements: [buildElement({ baseValueOverrides: { none: '4' } })] })).toContain('*4.00');
});

test('explains a missing base value', () => {
  const text = renderText({ discipline: 'solo_dance_uk', elements: parseNotation('CiSt2', 'solo_dance_uk') });

  expect(text).toContain('No published base value');
});

test('says that an empty program has no elements', () => {
  expect(renderText({})).toContain('No elements yet');
});

test('escapes the name, the music name and notes', () => {
  const markup = '<img src="x">';

  const html = renderHtml(
    buildProgram({ name: markup, musicName: markup, elements: [buildElement({ note: markup })] }),
  );

  expect(html).not.toContain('<img');
  expect(countMatches(html, '&#60;img src=&#34;x&#34;&#62;')).toBe(4);
});

test('draws a stroke in its colour with direction arrows', () => {
  const html = renderHtml(buildProgram({ strokes: [buildStroke({ colour: '#D9660B' })] }));

  expect(html).toMatch(/class="line"[^>]*#D9660B.*class="arrow"[^>]*#D9660B/s);
});

test('draws one marker for each element or group', () => {
  expect(countMatches(renderHtml(buildPlacedProgram()), 'class="marker')).toBe(2);
});

test('draws partners overlaid and then each alone', () => {
  const strokes = [buildStroke({ partner: 'man' }), buildStroke({ partner: 'lady' })];

  const figures = renderHtml(buildProgram({ discipline: 'pairs', strokes }))
    .split('<figure>')
    .slice(1);

  expect(figures.map((figure) => countMatches(figure, 'class="line"'))).toEqual([2, 1, 1]);
});

test('repeats the table header on each page of a 60-step dance', () => {
  const elements = parseNotation('LFO RFI-Pr '.repeat(30), 'solo_dance_uk');

  const pages = renderHtml(buildProgram({ discipline: 'solo_dance_uk', elements }))
    .split('class="page"')
    .slice(1);

  expect(pages.map((page) => countMatches(page, '<thead>'))).toEqual([1, 1]);
});

test('prints every word of a note that is longer than a page', () => {
  expect(countMatches(renderText({ elements: [buildElement({ note: 'knee '.repeat(2000) })] }), 'knee')).toBe(2000);
});

test('every coordinate of an edited program is a number', () => {
  fc.assert(
    fc.property(editedProgram, (program) => {
      expect(renderHtml(program)).not.toMatch(/NaN|Infinity|undefined/);
    }),
    { numRuns: 40 },
  );
});
