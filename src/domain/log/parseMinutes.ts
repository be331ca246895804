import { RefusalError } from '../RefusalError';
import { parseDecimal } from '../text/parseDecimal';

/** Parses typed whole minutes, such as "45" or "45 min". Returns null for blank `text`. Throws a `RefusalError`. */
export function parseMinutes(text: string): number | null {
  if (text.trim() === '') return null;
  const minutes = parseDecimal(text.replace(/m(in(ute)?s?)?\.?\s*$/i, ''), '45');
  if (!minutes.isInteger()) throw new RefusalError('Use whole minutes, such as 45');
  return minutes.toNumber();
}
