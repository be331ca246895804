/** The text of one element or group, such as `3F+2A+SEQ`. */
export interface EntryText {
  text: string;
  /** A lone `x` follows it. */
  isSecondHalf: boolean;
  /** The words on either side, which let a refusal offer `FCSp4` for `FCSp 4`. */
  previousWord: string;
  nextWord: string;
}

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const LINE_BREAK = /[\r\n\u2028\u2029]/;
const ITEM_SEPARATOR = /[,;]/;
/** The hyphen of `3Lz-3T` or `3Lz-Eu-3S`. No step code has one before a jump's name. */
const JUMP_HYPHEN = /([^\s\d])[-–](?=\d[a-z]|eu)/gi;

const PROTOCOL_FIGURE = /^\d+[.,]\d\d$/;
const PROTOCOL_COLUMN = /^([-+−]?\d+([.,]\d+)?|[-–—x])$/i;
const FALL_MARK = 'F';

const BULLET = /^[-–—•·*]$/;
const STEP_NUMBER = /^\d+[ab][.:]?$/;
const LIST_NUMBER_PREFIX = /^(#\d+[.):]?|\(?\d+[ab]?\)|\d+[-–.:](?!\d+$))/;
const ENCLOSING_PUNCTUATION = /^["“'‘([]{1,3}|["”'’)\].]{1,3}$/g;
const CALL = /^(<|<<|q|e|!|v)$/i;
const SECOND_HALF_MARK = /^x$/i;
export const SUFFIX = /^(SEQ|REP|COMBO|kp[YNT]+)$/i;

function normalizeCharacters(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/×/g, 'x').replace(/[≪«]/g, '<<');
}

/** A protocol's Info column marks a fall, or repeats calls that the element's code already carries. */
function isInfoColumn(word: string, previousWord: string): boolean {
  return word.split(',').every((mark) => mark === FALL_MARK || (CALL.test(mark) && previousWord.includes(mark)));
}

/**
 * Reduces a protocol row, such as `7 3F! ! 5.83 x -0.53 -1 -1 -1 5.30`, to its number, code and second-half mark.
 * Any other line is returned whole.
 */
function dropProtocolColumns(words: string[]): string[] {
  const figureIndex = words.findIndex((word) => PROTOCOL_FIGURE.test(word));
  const columns = words.slice(figureIndex);
  if (figureIndex < 1 || !columns.every((word) => PROTOCOL_COLUMN.test(word))) return words;
  return [
    ...words.slice(0, figureIndex).filter((word, index) => index === 0 || !isInfoColumn(word, words[index - 1])),
    ...columns.filter((word) => SECOND_HALF_MARK.test(word)),
  ];
}

/** Returns the line's items, which commas and semicolons separate, each as a list of words. */
function splitItems(line: string): string[][] {
  return dropProtocolColumns(line.trim().split(/\s+/))
    .join(' ')
    .replace(/ ?\+ ?/g, '+')
    .replace(JUMP_HYPHEN, '$1+')
    .split(ITEM_SEPARATOR)
    .map((item) => item.split(' ').filter((word) => word !== ''));
}

/**
 * Splits typed or pasted text into entries, without list numbers, bullets and protocol figures.
 * A number without punctuation is a list number only before a code, where it opens an item or continues the count.
 * One that is a whole item must continue the count. The 2 of `2 x 2A` is not a list number.
 * `hasStepNumbers` also drops a dance chart's `4a`, which in other disciplines is an Axel.
 */
export function splitEntries(text: string, hasStepNumbers: boolean): EntryText[] {
  const entries: EntryText[] = [];
  let listNumber = 0;
  const items = normalizeCharacters(text)
    .split(LINE_BREAK)
    .flatMap(splitItems)
    .filter((words) => words.length > 0);

  for (const [itemIndex, words] of items.entries()) {
    for (const [index, word] of words.entries()) {
      const previousWord = words[index - 1] ?? '';
      const nextWord = words[index + 1] ?? '';
      const isNumber = /^\d+$/.test(word) || (hasStepNumbers && STEP_NUMBER.test(word));
      const continuesCount = parseInt(word, 10) === listNumber + 1;
      const isListPosition =
        nextWord === ''
          ? index === 0 && continuesCount && itemIndex < items.length - 1
          : !SECOND_HALF_MARK.test(nextWord) && (index === 0 || (continuesCount && listNumber > 0));
      if (isNumber && isListPosition) {
        listNumber = parseInt(word, 10);
        continue;
      }

      const bareWord = word.replace(LIST_NUMBER_PREFIX, '').replace(ENCLOSING_PUNCTUATION, '');
      if (bareWord === '' || BULLET.test(bareWord)) continue;

      const previousEntry = entries.at(-1);
      if (previousEntry && SECOND_HALF_MARK.test(bareWord)) previousEntry.isSecondHalf = true;
      else if (previousEntry && CALL.test(bareWord)) previousEntry.text += bareWord;
      else if (previousEntry && SUFFIX.test(bareWord)) previousEntry.text += `+${bareWord}`;
      else entries.push({ text: bareWord, isSecondHalf: false, previousWord, nextWord });
    }
  }
  return entries;
}
