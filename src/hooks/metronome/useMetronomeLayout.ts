import { useWindowDimensions } from 'react-native';

import { useWindowLayout } from '../common/useWindowLayout';

const MIN_COLUMNS_WIDTH = 800;
const MIN_PINNED_HEIGHT = 800;
const MIN_TABLET_WIDTH = 600;
const MIN_REGULAR_WIDTH = 360;

interface MetronomeLayout {
  /** `columns` puts the dances beside the controls, `pinned` scrolls them under the controls, `page` scrolls both. */
  arrangement: 'columns' | 'pinned' | 'page';
  dialSize: number;
}

function getDialSize(width: number, isShort: boolean): number {
  if (isShort || width < MIN_REGULAR_WIDTH) return 204;
  return width >= MIN_TABLET_WIDTH ? 380 : 252;
}

export function useMetronomeLayout(): MetronomeLayout {
  const { width, height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const dialSize = getDialSize(width, isShort);
  if (width > height && width >= MIN_COLUMNS_WIDTH) return { arrangement: 'columns', dialSize };
  return { arrangement: height >= MIN_PINNED_HEIGHT ? 'pinned' : 'page', dialSize };
}
