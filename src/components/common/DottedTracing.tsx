import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import type { Vector } from '../../domain/pattern/geometry';

interface DottedTracingProps {
  pathData: string;
  /** The last position of `pathData`, which is drawn as a solid dot. */
  endPosition: Vector;
}

/** SVG content for an illustration. */
export function DottedTracing({ pathData, endPosition }: DottedTracingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={pathData}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="0.5 7"
      />
      <Circle cx={endPosition.x} cy={endPosition.y} r={5} fill={colors.primary} />
    </>
  );
}
