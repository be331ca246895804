import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { formatDotPathData } from '../../domain/pattern/pathData';
import type { Point } from '../../domain/program/types';
import { LINE_PROPS } from './StrokeLines';

// Sizes in screen points.
const DOT_SIZE = 6;
const OUTLINE_SIZE = 8.5;

interface MarkerDotsProps {
  points: Point[];
  /** Screen points per metre. */
  scale: number;
}

/** Markers that have no room for a number, in rink metres. */
export const MarkerDots = memo(function MarkerDots({ points, scale }: MarkerDotsProps) {
  const { colors } = useTheme();
  const pathData = formatDotPathData(points);
  return (
    <G {...LINE_PROPS}>
      <Path d={pathData} fill="none" stroke={colors.rinkSurface} strokeWidth={OUTLINE_SIZE / scale} />
      <Path d={pathData} fill="none" stroke={colors.text} strokeWidth={DOT_SIZE / scale} />
    </G>
  );
});
