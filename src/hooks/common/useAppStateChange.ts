import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `state`. iOS's `inactive` counts as `background`: the app can be killed from it. */
export function useAppStateChange(state: 'active' | 'background', listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextState) => {
      if ((nextState === 'active') === (state === 'active')) callListener();
    });
    return () => subscription.remove();
  }, [state]);
}
