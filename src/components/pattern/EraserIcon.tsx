import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/tokens';
import { LINE_PROPS } from './StrokeLines';

/** Drawn to match the outlined Ionicons, which have no eraser. */
export function EraserIcon({ size, color }: { size: number; color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        {...LINE_PROPS}
        d="M8 20.5 3.2 15.7a1.5 1.5 0 0 1 0-2.1L12.9 3.9a1.5 1.5 0 0 1 2.1 0l5.8 5.8a1.5 1.5 0 0 1 0 2.1L12.1 20.5M8 20.5H21M7.6 9.2l7.9 7.9"
        stroke={colors[color]}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
