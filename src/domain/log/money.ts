import Decimal from 'decimal.js';

import { RefusalError } from '../RefusalError';
import { parseDecimal } from '../text/parseDecimal';

const DECIMAL_PLACES = 2;
const COST_LIMIT = 1_000_000;
/** Tested on the text, because the value of "1.500", which can mean 1500, has only one decimal place. */
const EXCESS_DECIMAL_PLACES = /[.,]\d{3,}\s*$/;

/** Parses a typed cost into decimal text with two places, or null for blank `text`. Throws a `RefusalError`. */
export function parseCost(text: string, currencySymbol: string): string | null {
  if (text.trim() === '') return null;

  const numberText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(currencySymbol.normalize('NFKC').toLowerCase(), '')
    .replace(/[£$€¥]/, '');
  const cost = parseDecimal(numberText, '7.50');
  if (cost.gte(COST_LIMIT)) throw new RefusalError('Enter a cost under a million');
  if (EXCESS_DECIMAL_PLACES.test(numberText)) throw new RefusalError('Use at most two decimal places, such as 7.50');
  return cost.toFixed(DECIMAL_PLACES);
}

/** Formats `amount` as "£1,234.50". A symbol that ends in a letter or a point is followed by a space: "CHF 7.50". */
export function formatMoney(amount: Decimal | string, currencySymbol: string): string {
  const figure = new Decimal(amount).toFixed(DECIMAL_PLACES, Decimal.ROUND_HALF_UP).replace(/\B(?=(\d{3})+\.)/g, ',');
  return /[a-zà-ž.]$/i.test(currencySymbol) ? `${currencySymbol}\u00a0${figure}` : `${currencySymbol}${figure}`;
}
