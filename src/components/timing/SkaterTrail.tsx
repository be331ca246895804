import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { formatSvgTransform } from '../../domain/pattern/projection';
import type { ReplayRoute } from '../../domain/timing/replayRoute';
import { findChunkIndex, getTrail } from '../../domain/timing/replayTrail';
import { useReplayFrame } from '../../hooks/timing/useReplayFrame';
import { getDisplayColour } from '../../theme/swatches';
import { getFigureProjection } from '../pattern/RinkFigure';
import { LINE_PROPS } from '../pattern/StrokeLines';
import { SKATER_STYLES } from './skaterStyles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Longer than any chunk, so that the dash offset alone decides how much of a chunk shows. */
const DASH_LENGTH_METERS = 2500;
const DASH_ARRAY = [DASH_LENGTH_METERS, DASH_LENGTH_METERS];
const EMPTY_PATH_DATA = 'M0 0';

interface SkaterTrailProps {
  route: ReplayRoute;
  /** The width of the `RinkFigure` under the trail. */
  width: number;
}

/**
 * The part of the route that the skater has travelled. A change to any path redraws its whole SVG, so the finished
 * chunks and the chunk in progress have one each.
 */
export function SkaterTrail({ route, width }: SkaterTrailProps): ReactElement {
  const { isDark } = useTheme();
  const { colour, lineWidth } = SKATER_STYLES[route.skater];
  const projection = getFigureProjection(width);
  const trail = getTrail(route.path);
  const frame = useReplayFrame(route);
  const chunkIndex = useDerivedValue(() => findChunkIndex(trail, frame.get().distance));

  const finishedProps = useAnimatedProps(() => ({
    d: trail.chunks.slice(0, chunkIndex.get()).join('') || EMPTY_PATH_DATA,
  }));
  const currentProps = useAnimatedProps(() => {
    const { distance } = frame.get();
    const index = findChunkIndex(trail, distance);
    return { d: trail.chunks[index], strokeDashoffset: DASH_LENGTH_METERS - (distance - trail.startDistances[index]) };
  });

  const renderLayer = (path: ReactElement): ReactElement => (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={width / 2}>
        <G
          {...LINE_PROPS}
          transform={formatSvgTransform(projection)}
          stroke={getDisplayColour(colour, isDark)}
          strokeWidth={lineWidth / projection.scale}
        >
          {path}
        </G>
      </Svg>
    </View>
  );

  return (
    <>
      {renderLayer(<AnimatedPath fill="none" animatedProps={finishedProps} />)}
      {renderLayer(<AnimatedPath fill="none" strokeDasharray={DASH_ARRAY} animatedProps={currentProps} />)}
    </>
  );
}
