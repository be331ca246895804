import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { getDashArray } from '../../domain/pattern/pathData';
import { projectPoint, type RinkProjection } from '../../domain/pattern/projection';
import { RINK_CENTER } from '../../domain/pattern/rink';
import type { ToolFrame } from '../../domain/pattern/tools/toolGesture';
import type { ToolDisplay } from '../../hooks/pattern/useToolGesture';
import { getDisplayColour } from '../../theme/swatches';
import { AnimatedLine, LINE_WIDTH } from './AnimatedLine';
import { FADED_OPACITY } from './StrokeLines';
import { SvgLayer } from './SvgLayer';

interface ToolCursorProps {
  radius: number;
  frame: SharedValue<ToolFrame>;
  projection: RinkProjection;
}

function ToolCursor({ radius, frame, projection }: ToolCursorProps): ReactElement {
  const { colors } = useTheme();
  const center = radius + 1;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = projectPoint(projection, frame.get().cursorPoint ?? RINK_CENTER);
    return { transform: [{ translateX: x - center }, { translateY: y - center }] };
  });

  return (
    <Animated.View testID="tool-cursor" style={[styles.cursor, positionStyle]}>
      <Svg width={2 * center} height={2 * center}>
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill={colors.primary}
          fillOpacity={0.12}
          stroke={colors.primary}
          strokeDasharray={[3, 3]}
        />
        <Circle cx={center} cy={center} r={radius / 9} fill={colors.primary} />
      </Svg>
    </Animated.View>
  );
}

/** The lines and the cursor of a nudge, erase or colour gesture in progress. */
export function ToolLayer({ preview, frame, projection }: ToolDisplay & { projection: RinkProjection }): ReactElement {
  const { colors, isDark } = useTheme();
  const lineWidth = LINE_WIDTH / projection.scale;

  return (
    <>
      {preview.lines && (
        <SvgLayer projection={projection}>
          {preview.lines.map(({ colour, isDashed }, index) => (
            <AnimatedLine
              key={index}
              stroke={colour === null ? colors.rinkSurface : getDisplayColour(colour, isDark)}
              strokeOpacity={colour === null ? 1 - FADED_OPACITY : 1}
              strokeWidth={colour === null ? 1.5 * lineWidth : lineWidth}
              strokeDasharray={isDashed ? getDashArray(lineWidth) : undefined}
              getPathData={() => {
                'worklet';
                return frame.get().linePaths?.[index] ?? '';
              }}
            />
          ))}
        </SvgLayer>
      )}
      {preview.cursorRadius !== undefined && (
        <ToolCursor radius={preview.cursorRadius} frame={frame} projection={projection} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', left: 0, top: 0 },
});
