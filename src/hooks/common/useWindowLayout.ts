import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_HEIGHT = 480;
/** Half of a split screen can be wider than it is high, yet too narrow for the sideways layout. */
const MIN_SIDEWAYS_WIDTH = 560;

interface WindowLayout {
  /** A tablet held sideways, which shows the editor's three panes at once. */
  hasThreePanes: boolean;
  /** A phone held sideways, where height is scarce. */
  isShort: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return {
    hasThreePanes: isLandscape && height >= MIN_TABLET_SIDE,
    isShort: width >= MIN_SIDEWAYS_WIDTH && height < MIN_REGULAR_HEIGHT,
  };
}
