import { memoizeByCatalog } from '../catalog/memoizeByCatalog';
import type { Catalog, ElementCode } from '../catalog/types';
import { EDGE_CALLS, ROTATION_CALLS, type Partner } from '../program/types';
import { normalizeText } from '../text/normalizeText';
import { formatCode, listSigns, type CodeMarks } from './formatElement';

/** What one word of notation, such as `3Lze<` or `SyTwM3`, stands for. A null level means that none was written. */
export interface Spelling {
  code: ElementCode;
  marks: CodeMarks;
  /** `man` or `lady` for one half of an element with a level for each partner. */
  partner: Partner;
}

/** Folds what people vary when they type a code: case, accents, hyphens and dashes. */
export function createCodeKey(text: string): string {
  return normalizeText(text).replace(/[-\u2010-\u2015\u2212]/g, '');
}

function listMarks(code: ElementCode): CodeMarks[] {
  const edgeCalls = [null, ...EDGE_CALLS.filter((call) => code.calls.includes(call))];
  const rotationCalls = [null, ...ROTATION_CALLS.filter((call) => code.calls.includes(call))];
  const vCalls = code.calls.includes('V') ? [false, true] : [false];
  return [null, ...code.levels].flatMap((level) =>
    edgeCalls.flatMap((edgeCall) =>
      rotationCalls.flatMap((rotationCall) => vCalls.map((hasVCall) => ({ level, edgeCall, rotationCall, hasVCall }))),
    ),
  );
}

function listNames(code: ElementCode): { name: string; partner: Partner }[] {
  if (!code.partnerParts) return [code.code, ...code.aliases].map((name) => ({ name, partner: 'both' }));
  return [
    { name: code.partnerParts.lady.code, partner: 'lady' },
    { name: code.partnerParts.man.code, partner: 'man' },
  ];
}

/**
 * Every valid word is listed in advance, about 2,000 in all. A look-up therefore never has to guess where a code ends
 * and its signs begin, as in `1Sq` (1S with q), `StSq` and `FO1Sq1`.
 */
export const getSpellingsByKey = memoizeByCatalog((catalog) => {
  const spellingsByKey = new Map<string, Spelling[]>();
  for (const code of catalog.codes) {
    const marksList = listMarks(code);
    for (const { name, partner } of listNames(code)) {
      const nameKey = createCodeKey(name);
      for (const marks of marksList) {
        const signs = listSigns(marks).map((sign) => sign.toLowerCase());
        // Two signs are accepted in either order: `3Lze<` and `3Lz<e`.
        for (const key of new Set([nameKey + signs.join(''), nameKey + signs.reverse().join('')])) {
          spellingsByKey.set(key, [...(spellingsByKey.get(key) ?? []), { code, marks, partner }]);
        }
      }
    }
  }
  return spellingsByKey;
});

/** Returns what `word` can stand for, in any discipline. */
export function findSpellings(catalog: Catalog, word: string): Spelling[] {
  return getSpellingsByKey(catalog).get(createCodeKey(word)) ?? [];
}

/** Formats `spelling` as a whole element. One partner's half gives its level to both. */
export function formatSpelling({ code, marks }: Spelling): string {
  return formatCode(code, { ...marks, manLevel: marks.level });
}
