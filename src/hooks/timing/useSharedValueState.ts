import { useState } from 'react';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors `sharedValue` in React state. Derive a value that changes rarely, because each change renders. */
export function useSharedValueState(sharedValue: DerivedValue<number>, initialValue: number): number {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(
    () => sharedValue.get(),
    (nextValue, previousValue) => {
      if (nextValue !== previousValue) scheduleOnRN(setValue, nextValue);
    },
  );
  return value;
}
