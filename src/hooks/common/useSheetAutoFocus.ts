import { useEffect, useEffectEvent } from 'react';

import { MOTION_DURATION_MS } from '../../theme/tokens';

/** Covers a sheet's first layout and its slide. */
const FOCUS_DELAY_MS = 2 * MOTION_DURATION_MS;

/** Calls `focusInput` once the enclosing `Sheet` is open, so that the keyboard does not resize it while it slides. */
export function useSheetAutoFocus(focusInput: () => void): void {
  const callFocusInput = useEffectEvent(focusInput);
  useEffect(() => {
    const timer = setTimeout(() => callFocusInput(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
