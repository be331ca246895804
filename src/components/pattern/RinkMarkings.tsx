import { memo } from 'react';
import { Circle, G, Line, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { CORNER_RADIUS_METERS, RINK_LENGTH_METERS, RINK_MARKINGS, RINK_WIDTH_METERS } from '../../domain/pattern/rink';

const BOARDS = { width: RINK_LENGTH_METERS, height: RINK_WIDTH_METERS, rx: CORNER_RADIUS_METERS };

interface RinkMarkingsProps {
  /** The width of the thinnest line, in metres. */
  lineWidth: number;
  hasSurface: boolean;
}

/** The boards, lines, circles and spots, in rink metres. */
export const RinkMarkings = memo(function RinkMarkings({ lineWidth, hasSurface }: RinkMarkingsProps) {
  const { colors } = useTheme();
  const toneColors = { red: colors.rinkRedLine, blue: colors.rinkBlueLine };

  return (
    <G fill="none" strokeWidth={lineWidth}>
      {hasSurface && <Rect {...BOARDS} fill={colors.rinkSurface} />}
      {RINK_MARKINGS.lines.map(({ x, minY, maxY, tone, isWide }) => (
        <Line
          key={x}
          x1={x}
          x2={x}
          y1={minY}
          y2={maxY}
          stroke={toneColors[tone]}
          strokeWidth={isWide ? 2 * lineWidth : lineWidth}
        />
      ))}
      {RINK_MARKINGS.circles.map(({ x, y, radius, tone }) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={radius} stroke={toneColors[tone]} />
      ))}
      {RINK_MARKINGS.spots.map(({ x, y, radius, tone }) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={radius} fill={toneColors[tone]} />
      ))}
      <Rect {...BOARDS} stroke={colors.rinkBorder} strokeWidth={1.6 * lineWidth} />
    </G>
  );
});
