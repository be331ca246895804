import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type DerivedValue, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getRinkSize, type RinkProjection } from '../../domain/pattern/projection';
import { getViewTransform } from '../../domain/pattern/viewport';
import { useCanvasGesture } from '../../hooks/pattern/useCanvasGesture';
import { useLiveInk } from '../../hooks/pattern/useLiveInk';
import { useMarkerLayout } from '../../hooks/pattern/useMarkerLayout';
import type { RinkViewport } from '../../hooks/pattern/useRinkViewport';
import type { ToolControls, ToolDisplay } from '../../hooks/pattern/useToolGesture';
import { useAppSelector } from '../../state/hooks';
import { selectHasBackground, selectPlacedEntries, selectVisibleStrokes } from '../../state/patternSelectors';
import type { RootState } from '../../state/store';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { EmptyRinkHint } from './EmptyRinkHint';
import { InkLayer } from './InkLayer';
import { JudgesLabel } from './JudgesLabel';
import { MarkerLayer } from './MarkerLayer';
import { PatternLayer } from './PatternLayer';
import { RinkSurface } from './RinkSurface';
import { ToolLayer } from './ToolLayer';

export interface RinkOverlayProps {
  /** Draws non-interactive content over the rink, positioned from the canvas's top left. */
  renderOverlay?(projection: DerivedValue<RinkProjection>): ReactNode;
}

interface RinkCanvasProps extends RinkOverlayProps {
  viewport: RinkViewport;
  toolControls: ToolControls;
  display: ToolDisplay | null;
  backgroundOpacity: SharedValue<number>;
}

function selectIsRinkEmpty(state: RootState): boolean {
  const itemCount = selectVisibleStrokes(state).length + selectPlacedEntries(state).length;
  return itemCount === 0 && !selectHasBackground(state);
}

export function RinkCanvas(props: RinkCanvasProps): ReactElement {
  const { viewport, toolControls, display, backgroundOpacity, renderOverlay } = props;
  const { fit, projection, liveProjection, isZoomed, resetViewport } = viewport;
  const { inkPaths, ...inkControls } = useLiveInk(liveProjection);
  const { markers, dotPoints } = useMarkerLayout(viewport);
  const gesture = useCanvasGesture(viewport, markers, inkControls, toolControls);
  const isEmpty = useAppSelector(selectIsRinkEmpty);

  // The outer view follows the fingers on the UI thread. The inner view cancels the zoom that React has already drawn,
  // in the same commit as the drawing, so the two threads never disagree on screen.
  const liveZoomStyle = useAnimatedStyle(() => ({
    transform: getViewTransform(fit, liveProjection.get(), fit.center),
  }));
  const drawnZoomStyle = { transform: getViewTransform(projection, fit, fit.center) };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={layoutStyles.fill}>
          <View style={styles.layers}>
            <Animated.View style={[StyleSheet.absoluteFill, liveZoomStyle]}>
              <RinkSurface fit={fit} backgroundOpacity={backgroundOpacity} />
              <View style={[StyleSheet.absoluteFill, drawnZoomStyle]}>
                <PatternLayer
                  projection={projection}
                  markers={markers}
                  dotPoints={dotPoints}
                  strokes={display?.preview.strokes}
                  fadedStrokeIds={display?.preview.fadedStrokeIds}
                />
                <JudgesLabel projection={projection} />
                {display && <ToolLayer {...display} projection={projection} />}
                <MarkerLayer
                  markers={markers}
                  projection={projection}
                  display={display?.preview.movingEntries ? display : null}
                />
              </View>
            </Animated.View>
            {isEmpty && !isZoomed && display === null && (
              <EmptyRinkHint inkPaths={inkPaths} rinkWidth={getRinkSize(fit).width} />
            )}
            <InkLayer {...inkPaths} />
            {renderOverlay?.(liveProjection)}
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon="scan-outline"
        label="Fit the whole rink"
        variant="raised"
        disabled={!isZoomed}
        onPress={resetViewport}
        style={styles.resetButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layers: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  resetButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
