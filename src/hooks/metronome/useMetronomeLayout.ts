import { useWindowDimensions } from 'react-native';

import { useWindowLayout } from '../common/useWindowLayout';

const MIN_PINNED_HEIGHT = 800;
const MIN_TABLET_WIDTH = 600;
const MIN_REGULAR_WIDTH = 360;

export interface MetronomeLayout {
  /** The card stays in place and the dances scroll under it. Otherwise the whole page scrolls. */
  isCardPinned: boolean;
  /** The card's controls are beside the dial rather than below it. */
  isSideways: boolean;
  dialSize: number;
}

function getUprightDialSize(width: number): number {
  if (width < MIN_REGULAR_WIDTH) return 196;
  return width < MIN_TABLET_WIDTH ? 252 : 380;
}

export function useMetronomeLayout(): MetronomeLayout {
  const { width, height } = useWindowDimensions();
  const { hasThreePanes } = useWindowLayout();
  if (hasThreePanes) return { isCardPinned: true, isSideways: true, dialSize: 280 };
  if (width > height) return { isCardPinned: false, isSideways: true, dialSize: 216 };
  return { isCardPinned: height >= MIN_PINNED_HEIGHT, isSideways: false, dialSize: getUprightDialSize(width) };
}
