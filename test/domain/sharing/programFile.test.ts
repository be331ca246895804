import { catalog } from '../../../src/data/catalog';
import {
  MAX_ELEMENT_COUNT,
  MAX_NOTE_LENGTH,
  MAX_POINT_COUNT,
  MAX_STROKE_COUNT,
} from '../../../src/domain/program/limits';
import { encodeProgramFile, parseProgramFile } from '../../../src/domain/sharing/programFile';
import { buildElement, buildProgram, buildStroke } from '../../builders/programBuilders';
import { buildPlacedProgram, createProgramText, MUSIC, setJsonValue } from '../../builders/sharingBuilders';

const program = buildPlacedProgram({ name: 'Boléro' });
const text = createProgramText(program);

function parseText(fileText: string) {
  return parseProgramFile(catalog, fileText);
}

function buildStrokes(strokeCount: number, pointCount: number) {
  const points = Array.from({ length: pointCount }, () => ({ x: 1 / 3, y: 2 / 3 }));
  return Array.from({ length: strokeCount }, () => buildStroke({ points }));
}

test('declares its format and version', () => {
  expect(JSON.parse(text)).toMatchObject({ format: 'rinktrace-program', formatVersion: 1 });
});

test('holds no device path', () => {
  expect(createProgramText(buildProgram({ ...MUSIC, backgroundPath: 'media/rink.jpg' }))).not.toContain('media/');
});

test.each([
  ['a byte-order mark', `\ufeff${text}`],
  ['indentation and CRLF', JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
  ['surrounding blank lines', `\n\n${text}\r\n`],
  ['escaped letters', text.replace('é', '\\u00e9')],
  ['an unknown field', setJsonValue(text, 'program.strokes.0.points.0.pressure', 1)],
])('reads the same program from a file with %s', (_description, savedText) => {
  expect(parseText(savedText)).toEqual(parseText(text));
});

test('keeps a replacement character that the user typed', () => {
  expect(parseText(createProgramText(buildProgram({ name: 'A\ufffd' }))).name).toBe('A\ufffd');
});

test('reopens a program that is at every limit of the editor', () => {
  const largestProgram = buildProgram({
    strokes: buildStrokes(MAX_STROKE_COUNT, MAX_POINT_COUNT / MAX_STROKE_COUNT),
    elements: Array.from({ length: MAX_ELEMENT_COUNT }, () => buildElement({ note: '白'.repeat(MAX_NOTE_LENGTH) })),
  });

  expect(parseText(createProgramText(largestProgram)).elements).toEqual(largestProgram.elements);
});

test('refuses to write a file that would be too large to open', () => {
  const note = '\u0001'.repeat(MAX_NOTE_LENGTH);
  const elements = Array.from({ length: MAX_ELEMENT_COUNT }, () => buildElement({ note }));

  expect(() => encodeProgramFile(buildProgram({ elements }))).toThrow('can be up to 50 MB');
});

test.each([
  ['an empty file', '', 'is empty'],
  ['a truncated file', text.slice(0, -40), 'incomplete or damaged'],
  ['the PDF summary', '%PDF-1.7', 'This is a PDF'],
  ['plain text', 'Dear coach', 'not a Rinktrace program file'],
  ['a file saved as UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le').toString(), 'UTF-8'],
  ['a file saved as Latin-1', Buffer.from(text, 'latin1').toString(), 'letters in this file are unreadable'],
  ['another app’s JSON', '{"name":"Short"}', 'another app'],
  ['JSON that is not an object', 'null', 'another app'],
  ['a backup', '{"format":"rinktrace-backup","formatVersion":1}', 'This is a backup'],
  ['a newer version', '{"format":"rinktrace-program","formatVersion":2}', 'newer version of Rinktrace'],
])('names the cause for %s', (_description, fileText, expectedMessage) => {
  expect(() => parseText(fileText)).toThrow(expectedMessage);
});

test.each([
  ['name', ' ', 'no valid value for the name'],
  ['tempoBpm', 251, 'the tempo is above 250'],
  ['strokes.0.colour', '"><script>', 'the colour of line 1'],
  ['strokes.0.points', [{ x: 0.5, y: 0.5 }], 'the shape of line 1'],
  ['strokes.0.points.1.x', 1.1, 'the shape of line 1'],
  ['strokes.0.partner', 'lady', 'a partner’s line'],
  ['strokes.1', program.strokes[0], 'one of its lines appears twice'],
  ['elements.2.id', program.elements[0].id, 'one of its elements appears twice'],
  ['elements.2.codeId', '6Zz', '“6Zz” is not a code that Rinktrace knows'],
  ['elements.2.codeId', '3Tw', '3Tw is not a code for Singles'],
  ['elements.2.level', null, 'FCSp does not have that level'],
  ['elements.2.goe', 6, 'The GOE of FCSp'],
  ['elements.2.goe', '2', 'the GOE of element 3'],
  ['elements.2.startBeat', 0.3, 'the start beat of element 3'],
  ['elements.2.baseValueOverrides', { 4: 'NaN' }, 'A base value runs from 0'],
  ['elements.2.note', 'a'.repeat(10_001), 'the note of element 3 is longer than 10,000 characters'],
  ['elements.1.groupId', 'other', 'needs at least 2 jumps'],
  ['elements.2.marker.strokeId', 'missing', 'the marker of element 3 is not on the pattern'],
  ['elements.2.marker.pointIndex', 1.5, 'the marker of element 3 is not on the pattern'],
  ['elements', Array(1001).fill(0), 'more than 1,000 items in the elements'],
  ['strokes', buildStrokes(2, 50_001), 'holds up to 100,000 points'],
])('refuses an invalid %s (case %#)', (path, value, expectedMessage) => {
  expect(() => parseText(setJsonValue(text, `program.${path}`, value))).toThrow(expectedMessage);
});
