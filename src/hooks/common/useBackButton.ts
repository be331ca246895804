import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button while `isEnabled`. The latest subscriber wins, so a render must not subscribe again. */
export function useBackButton(isEnabled: boolean, listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      callListener();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
