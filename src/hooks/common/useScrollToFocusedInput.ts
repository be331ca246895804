import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, TextInput, type View } from 'react-native';

/** Room for the error line under a field. */
const CLEARANCE = 40;

interface FocusedInputScrolling {
  /** Attach to a non-collapsible view that wraps the scrolled content. */
  contentRef: RefObject<View | null>;
  /** Attach to the viewport, which shrinks when the keyboard opens. */
  handleViewportLayout(event: LayoutChangeEvent): void;
}

export function useScrollToFocusedInput(scrollToOffset: (offset: number) => void): FocusedInputScrolling {
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function revealFocusedInput(): void {
    if (contentRef.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollToOffset(Math.max(0, y + height + CLEARANCE - viewportHeightRef.current));
    });
  }

  // iOS shrinks the viewport before it reports the keyboard as visible, and Android does so afterwards.
  const handleKeyboardShow = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  function handleViewportLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    if (Keyboard.isVisible()) revealFocusedInput();
  }

  return { contentRef, handleViewportLayout };
}
