import { addDays, differenceInMilliseconds, format, startOfDay } from 'date-fns';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAppStateChange } from './useAppStateChange';

/** Returns the local calendar date as yyyy-MM-dd. It updates at midnight and on returning to the foreground. */
export function useToday(): string {
  const { clock } = useServices();
  const readToday = useCallback(() => format(clock.getNow(), 'yyyy-MM-dd'), [clock]);
  const [today, setToday] = useState(readToday);

  useAppStateChange('active', () => setToday(readToday()));
  useEffect(() => {
    const now = clock.getNow();
    const delayMs = differenceInMilliseconds(startOfDay(addDays(now, 1)), now) + 1000;
    const timer = setTimeout(() => setToday(readToday()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, readToday, today]);

  return today;
}
