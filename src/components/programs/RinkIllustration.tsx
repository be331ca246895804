import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { RinkFigure } from '../pattern/RinkFigure';

const WIDTH = 256;

/** An empty rink with a dotted tracing, for the empty program list. */
export function RinkIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <RinkFigure strokes={[]} width={WIDTH}>
      <Path
        d="M128 64C116 34 88 18 62 18C34 18 18 40 18 64C18 92 38 110 66 110C104 110 138 88 160 56C176 32 194 20 210 20C220 20 228 26 233 35"
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="0.5 7"
      />
      <Circle cx={233} cy={35} r={5} fill={colors.primary} />
    </RinkFigure>
  );
}
