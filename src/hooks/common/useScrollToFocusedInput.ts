import { type RefObject, useRef } from 'react';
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

  function handleViewportLayout(event: LayoutChangeEvent): void {
    if (!Keyboard.isVisible() || contentRef.current === null) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollToOffset(Math.max(0, y + height + CLEARANCE - viewportHeight));
    });
  }

  return { contentRef, handleViewportLayout };
}
