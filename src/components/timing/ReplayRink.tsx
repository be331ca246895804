import { memo, type ReactElement, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { listPlacedEntries } from '../../domain/pattern/markers';
import { projectPoint } from '../../domain/pattern/projection';
import { listVisibleStrokes } from '../../domain/pattern/skatingPath';
import { useReplayRoutes } from '../../hooks/timing/useReplayRoutes';
import { selectPartnerView, selectStrokes, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectPatternHint } from '../../state/timingSelectors';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { getFigureProjection, RinkFigure } from '../pattern/RinkFigure';
import { SkaterHighlight } from './SkaterHighlight';
import { SkaterTrail } from './SkaterTrail';

/** The rink's width divided by a marker's radius. */
const MARKER_RATIO = 90;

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
              r={width / MARKER_RATIO}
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

/** The largest rink that fits the size that `style` gives it, with the replay drawn over its pattern. */
export function ReplayRink({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const hint = useAppSelector(selectPatternHint);
  const [width, setWidth] = useState(0);

  return (
    <View
      testID="replay-rink"
      style={style}
      onLayout={({ nativeEvent: { layout } }) => setWidth(Math.min(layout.width, 2 * layout.height))}
    >
      <View style={[StyleSheet.absoluteFill, styles.centered]}>{width > 0 && <FittedRink width={width} />}</View>
      {hint && (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Card style={[styles.hint, { maxWidth: 0.8 * width }]}>
            <Text variant="control">{hint.title}</Text>
            <Text variant="secondary" style={styles.message}>
              {hint.message}
            </Text>
          </Card>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  hint: { alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  message: { textAlign: 'center' },
});
