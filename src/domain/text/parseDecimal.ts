import Decimal from 'decimal.js';

import { RefusalError } from '../RefusalError';

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
/** Thousands separators that the other separator, or their own repetition, makes unambiguous. */
const COMMA_GROUPED = /^\d{1,3}((,\d{3})+\.\d*|(,\d{3}){2,})$/;
const POINT_GROUPED = /^\d{1,3}(\.\d{3})+,\d*$/;

function removeGrouping(text: string): string {
  if (COMMA_GROUPED.test(text)) return text.replaceAll(',', '');
  if (POINT_GROUPED.test(text)) return text.replaceAll('.', '');
  return text;
}

/**
 * Parses a typed non-negative number with a decimal point or comma. Throws a `RefusalError` naming the cause for blank,
 * negative, ambiguous ("1,234") or non-numeric `text`; the message suggests `example`.
 */
export function parseDecimal(text: string, example = '7.5'): Decimal {
  const trimmedText = text.normalize('NFKC').trim();
  if (/^[-\u2212\u2013]\s*[\d.,]/.test(trimmedText)) throw new RefusalError('This cannot be negative');
  if (AMBIGUOUS_COMMA.test(trimmedText)) {
    throw new RefusalError(
      `“${trimmedText}” could mean ${trimmedText.replace(',', '')} or ${trimmedText.replace(',', '.')}. Type it without the comma`,
    );
  }

  const numberText = removeGrouping(trimmedText);
  if (!PLAIN_NUMBER.test(numberText)) throw new RefusalError(`Enter a number, such as ${example}`);
  return new Decimal(numberText.replace(',', '.'));
}
