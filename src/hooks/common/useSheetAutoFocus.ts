import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { MOTION_DURATION_MS } from '../../theme/tokens';

/** Covers a sheet's first layout and its slide. */
const FOCUS_DELAY_MS = 2 * MOTION_DURATION_MS;

/** Returns a ref for an input in a `Sheet`, and focuses it once the sheet is open, so the keyboard does not resize it mid-slide. */
export function useSheetAutoFocus(isEnabled: boolean): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);
  return inputRef;
}
