import type { ItemLayout } from '../../hooks/elements/useScrollIntoView';
import type { EntryOutline } from '../../state/elementSelectors';
import { typography } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../common/Text';

/** Rows have computed heights, so the list can scroll to any of 1,000 entries without measuring those before it. */
export interface RowHeights {
  element: number;
  groupHeader: number;
}

export function getRowHeights(fontScale: number): RowHeights {
  const scale = Math.min(MAX_FONT_SCALE, Math.max(1, fontScale));
  return {
    element: Math.ceil(17 + (typography.cardTitle.lineHeight + typography.secondary.lineHeight) * scale),
    groupHeader: Math.ceil(12 + typography.caption.lineHeight * scale),
  };
}

export function listEntryLayouts(entries: EntryOutline[], heights: RowHeights): ItemLayout[] {
  let nextOffset = 0;
  return entries.map(({ memberIds }) => {
    const offset = nextOffset;
    const length = memberIds.length * heights.element + (memberIds.length > 1 ? heights.groupHeader : 0);
    nextOffset += length;
    return { offset, length };
  });
}
