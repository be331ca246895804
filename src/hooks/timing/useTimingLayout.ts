import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampValue } from '../../domain/pattern/geometry';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';

/** These two heights apply at a font scale of 1. */
const MIN_REGULAR_HEIGHT = 740;
const CONTROLS_HEIGHT = 300;
const MIN_RINK_HEIGHT = 96;

interface TimingLayout {
  /** The full-size controls would leave too little height for the list. */
  isCompact: boolean;
  /** A third of the height that the header and the controls leave, or less if the width limits it. */
  rinkHeight: number;
}

export function useTimingLayout(): TimingLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const textScale = Math.max(1, fontScale);
  const maxRinkHeight = Math.min(width, MAX_CONTENT_WIDTH) / 2 - spacing.lg;
  return {
    isCompact: safeHeight < MIN_REGULAR_HEIGHT * textScale,
    rinkHeight: clampValue((safeHeight - CONTROLS_HEIGHT * textScale) / 3, MIN_RINK_HEIGHT, maxRinkHeight),
  };
}
