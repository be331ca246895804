/** The text of one element or group, such as `3F+2A+SEQ`. */
export interface EntryText {
  text: string;
  /** The word before it on its line, which lets an error offer `FCSp4` for `FCSp 4`. */
  previousWord: string;
}

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const LINE_BREAK = /[\r\n\u2028\u2029]/;
const ITEM_SEPARATOR = /[,;]/;

const PROTOCOL_FIGURE = /^\d+[.,]\d\d$/;
const PROTOCOL_COLUMN = /^([-+−]?\d+([.,]\d+)?|[-–—x])$/i;
const FALL_MARK = /^Fx?$/;

const BULLET = /^[-–—•·*]$/;
const LIST_NUMBER_PREFIX = /^(#\d+[.):]?|\(?\d+[ab]?\)|\d+[.:](?!\d+$))/;
const STEP_NUMBER = /^\d+[ab][.:]?$/;
const SIGN = /^(<|<<|q|e|!|v|x)$/i;

/**
 * Cuts a protocol row, such as `7 3F! ! 5.83 x -0.53 -1 -1 -1 5.30`, at its base value. Only the second-half mark is
 * kept from the columns of figures. Any other line is returned whole.
 */
function dropProtocolColumns(words: string[]): string[] {
  const figureIndex = words.findIndex((word) => PROTOCOL_FIGURE.test(word));
  const columns = words.slice(figureIndex);
  if (figureIndex < 1 || !columns.every((word) => PROTOCOL_COLUMN.test(word))) return words;
  return [
    ...words.slice(0, figureIndex).filter((word) => !FALL_MARK.test(word)),
    ...columns.filter((word) => SIGN.test(word)),
  ];
}

/** Returns the line's items, which commas and semicolons separate, each as a list of words. */
function splitItems(line: string): string[][] {
  return dropProtocolColumns(line.trim().split(/\s+/))
    .join(' ')
    .replace(/ ?\+ ?/g, '+')
    .split(ITEM_SEPARATOR)
    .map((item) => item.split(' ').filter((word) => word !== ''));
}

/** Attaches a sign that stands alone to its element, unless it only repeats one, as a protocol's Info column does. */
function appendSign(entry: EntryText, sign: string): void {
  const isRepeated = sign.toLowerCase() !== 'x' && entry.text.replace(/\+(SEQ|REP)|Eu/gi, '').includes(sign);
  if (!isRepeated) entry.text += sign;
}

/**
 * Splits typed or pasted text into entries, without list numbers, bullets and protocol figures.
 * A number without punctuation is a list number only before a code, where it opens an item or continues the count.
 * `hasStepNumbers` also drops a dance chart's `4a`, which in other disciplines is an Axel.
 */
export function splitEntries(text: string, hasStepNumbers: boolean): EntryText[] {
  const lines = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/×/g, 'x').split(LINE_BREAK);
  const entries: EntryText[] = [];
  let listNumber = NaN;

  for (const words of lines.flatMap(splitItems)) {
    words.forEach((word, index) => {
      const isNumber = /^\d+$/.test(word) || (hasStepNumbers && STEP_NUMBER.test(word));
      if (isNumber && index < words.length - 1 && (index === 0 || parseInt(word, 10) === listNumber + 1)) {
        listNumber = parseInt(word, 10);
        return;
      }
      const entryText = word.replace(LIST_NUMBER_PREFIX, '').replace(/\.$/, '');
      const previousEntry = entries.at(-1);
      if (entryText === '' || BULLET.test(entryText)) return;
      if (previousEntry && SIGN.test(entryText)) appendSign(previousEntry, entryText);
      else entries.push({ text: entryText, previousWord: words[index - 1] ?? '' });
    });
  }
  return entries;
}
