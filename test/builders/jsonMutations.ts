import fc from 'fast-check';

import { setJsonValue } from './sharingBuilders';

const REPLACEMENT_VALUES = [
  ...[undefined, null, true, -1, 0, 0.5, 1, 4, 1e9, 1e308, [], [null], {}],
  ...['', '3T', 'LFO', 'man', 'pairs', 'beat', 'sequence', '<<', '__proto__', '<b>', '9999-12-31'],
];

function listEntries(node: unknown, path: string[] = []): [path: string, value: unknown][] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, value]) => [
    [[...path, key].join('.'), value] as [string, unknown],
    ...listEntries(value, [...path, key]),
  ]);
}

/** The JSON `text`, truncated, spliced, or with one value removed, replaced or copied from elsewhere in it. */
export function createMutatedJson(text: string): fc.Arbitrary<string> {
  const entries = listEntries(JSON.parse(text));
  const path = fc.constantFrom(...entries.map(([entryPath]) => entryPath));
  const offset = fc.nat(text.length - 1);
  const setValue = ([targetPath, value]: [string, unknown]): string => setJsonValue(text, targetPath, value);

  return fc.oneof(
    offset.map((end) => text.slice(0, end)),
    fc
      .tuple(offset, fc.string({ maxLength: 2 }))
      .map(([at, insert]) => text.slice(0, at) + insert + text.slice(at + 1)),
    { weight: 4, arbitrary: fc.tuple(path, fc.constantFrom(...REPLACEMENT_VALUES)).map(setValue) },
    { weight: 2, arbitrary: fc.tuple(path, fc.constantFrom(...entries.map(([, value]) => value))).map(setValue) },
  );
}
