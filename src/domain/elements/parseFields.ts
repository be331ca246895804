import { MAX_BASE_VALUE } from '../catalog/assertValidElements';
import { MAX_NOTE_LENGTH, NOTE_LIMIT_MESSAGE } from '../program/limits';
import { RefusalError } from '../RefusalError';
import { formatScore } from '../scoring/formatScore';
import { formatCount } from '../text/formatCount';
import { parseDecimal } from '../text/parseDecimal';

/** Returns a typed base value as decimal text, or null for blank `text`. Throws a `RefusalError` naming the cause. */
export function parseBaseValue(text: string): string | null {
  if (text.trim() === '') return null;
  const baseValue = parseDecimal(text, '3.50');
  if (baseValue.greaterThan(MAX_BASE_VALUE)) throw new RefusalError(`Enter a base value up to ${MAX_BASE_VALUE}`);
  if (baseValue.decimalPlaces() > 2) throw new RefusalError('Use up to two decimal places, such as 3.25');
  return formatScore(baseValue);
}

/** Returns `text`, or throws a `RefusalError` that says by how much it exceeds the limit. */
export function parseNote(text: string): string {
  const excessLength = text.length - MAX_NOTE_LENGTH;
  if (excessLength > 0) {
    throw new RefusalError(`${NOTE_LIMIT_MESSAGE}. Shorten it by ${formatCount(excessLength, 'character')}`);
  }
  return text;
}
