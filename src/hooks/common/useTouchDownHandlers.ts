import { useRef } from 'react';

interface TouchDownHandlers {
  onPressIn(): void;
  onPress(): void;
}

/** Returns `Pressable` props that call `listener` at touch-down, or at a press with no touch, as TalkBack sends. */
export function useTouchDownHandlers(listener: () => void): TouchDownHandlers {
  const hasTouchedDown = useRef(false);
  return {
    onPressIn() {
      hasTouchedDown.current = true;
      listener();
    },
    onPress() {
      if (!hasTouchedDown.current) listener();
      hasTouchedDown.current = false;
    },
  };
}
