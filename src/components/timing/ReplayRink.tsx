import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { listPlacedEntries } from '../../domain/pattern/markers';
import { projectPoint } from '../../domain/pattern/projection';
import { listVisibleStrokes } from '../../domain/pattern/skatingPath';
import { useReplayRoutes } from '../../hooks/timing/useReplayRoutes';
import { selectPartnerView, selectStrokes, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { getFigureProjection, RinkFigure } from '../pattern/RinkFigure';
import { SkaterHighlight } from './SkaterHighlight';
import { SkaterTrail } from './SkaterTrail';

const WIDTH_TO_MARKER_RADIUS_RATIO = 90;

const Pattern = memo(function Pattern({ width, isFaded }: { width: number; isFaded: boolean }) {
  const strokes = useAppSelector(selectStrokes);
  const partnerView = useAppSelector(selectPartnerView);
  return <RinkFigure strokes={listVisibleStrokes(strokes, partnerView)} width={width} isFaded={isFaded} />;
});

const Markers = memo(function Markers({ width }: { width: number }) {
  const { colors } = useTheme();
  const strokes = useAppSelector(selectStrokes);
  const entries = useAppSelector(selectVisibleEntries);
  const partnerView = useAppSelector(selectPartnerView);
  const projection = getFigureProjection(width);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={width / 2}>
        {listPlacedEntries(strokes, entries, partnerView).map(({ entry, point }) => {
          const { x, y } = projectPoint(projection, point);
          return (
            <Circle
              key={entry.id}
              testID={`replay-marker-${entry.number}`}
              cx={x}
              cy={y}
              r={width / WIDTH_TO_MARKER_RADIUS_RATIO}
              fill={colors.text}
            />
          );
        })}
      </Svg>
    </View>
  );
});

function FittedRink({ width }: { width: number }): ReactElement {
  const routes = useReplayRoutes();
  const isPatternShared = useAppSelector(selectStrokes).every(({ partner }) => partner === 'both');
  const figureProjection = useMemo(() => getFigureProjection(width), [width]);
  const projection = useDerivedValue(() => figureProjection);

  return (
    <View accessible role="img" aria-label="The pattern on the rink" style={{ width, height: width / 2 }}>
      <Pattern width={width} isFaded={routes.length > 0} />
      {(isPatternShared ? routes.slice(0, 1) : routes).map((route) => (
        <SkaterTrail key={route.skater} route={route} width={width} />
      ))}
      <Markers width={width} />
      {routes.map((route) => (
        <SkaterHighlight key={route.skater} route={route} projection={projection} />
      ))}
    </View>
  );
}

/** The largest rink that fits its parent, with the replay drawn over its pattern. */
export function ReplayRink(): ReactElement {
  const [width, setWidth] = useState(0);

  return (
    <View
      testID="replay-rink"
      style={[StyleSheet.absoluteFill, styles.centered]}
      onLayout={({ nativeEvent: { layout } }) => setWidth(Math.min(layout.width, 2 * layout.height))}
    >
      {width > 0 && <FittedRink width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
