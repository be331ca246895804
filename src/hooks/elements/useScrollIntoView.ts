import { useEffect, useRef, useState } from 'react';

/** A jump of more than this many viewports is not animated, because the rows on the way are not rendered. */
const MAX_ANIMATED_VIEWPORT_COUNT = 2;
/** Native layout rounds the content's height to whole pixels. */
const ROUNDING_TOLERANCE = 2;

export interface ItemLayout {
  offset: number;
  length: number;
}

interface ScrollableList {
  scrollToOffset(target: { offset: number; animated: boolean }): void;
}

interface ScrollTracking {
  setScrollOffset(offset: number): void;
  setViewportHeight(height: number): void;
  setContentHeight(height: number): void;
}

/** Scrolls the list by the least distance that shows `target`, whenever `target` moves or the viewport resizes. */
export function useScrollIntoView(
  listRef: { readonly current: ScrollableList | null },
  target: ItemLayout | undefined,
): ScrollTracking {
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const { offset = 0, length = 0 } = target ?? {};
  // A scroll beyond the laid-out content is clamped, so a new row waits for its layout.
  const isLaidOut = target !== undefined && viewportHeight > 0 && offset + length <= contentHeight + ROUNDING_TOLERANCE;

  useEffect(() => {
    if (!isLaidOut) return;
    const scrollOffset = scrollOffsetRef.current;
    const nextOffset = Math.min(offset, Math.max(scrollOffset, offset + length - viewportHeight));
    const distance = Math.abs(nextOffset - scrollOffset);
    if (distance === 0) return;
    const animated = distance <= viewportHeight * MAX_ANIMATED_VIEWPORT_COUNT;
    listRef.current?.scrollToOffset({ offset: nextOffset, animated });
  }, [listRef, isLaidOut, offset, length, viewportHeight]);

  function setScrollOffset(scrollOffset: number): void {
    scrollOffsetRef.current = scrollOffset;
  }

  return { setScrollOffset, setViewportHeight, setContentHeight };
}
