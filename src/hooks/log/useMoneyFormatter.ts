import type Decimal from 'decimal.js';

import { formatMoney } from '../../domain/log/money';
import { useAppSelector } from '../../state/hooks';

/** Returns `formatMoney` with the user's currency symbol. */
export function useMoneyFormatter(): (amount: Decimal | string) => string {
  const currencySymbol = useAppSelector((state) => state.settings.currencySymbol);
  return (amount) => formatMoney(amount, currencySymbol);
}
