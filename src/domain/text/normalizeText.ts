/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Folds case, accents and whitespace, so that search terms and unique names compare as users read them. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[øłđßæœ]/g, (letter) => PLAIN_SPELLINGS[letter])
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
