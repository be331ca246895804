import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Vector } from '../../domain/pattern/geometry';
import { projectPoint, type RinkProjection } from '../../domain/pattern/projection';
import { RINK_CENTER } from '../../domain/pattern/rink';
import type { ToolFrame } from '../../domain/pattern/tools/toolGesture';
import { createNumberedMarker, type NumberedMarker } from '../../hooks/pattern/useMarkerLayout';
import type { ToolDisplay } from '../../hooks/pattern/useToolGesture';
import { RinkMarker } from './RinkMarker';

/** Props compare by value, because each edit lays every marker out again and most come out the same. */
const StaticMarker = memo(function StaticMarker({ marker, x, y }: Vector & { marker: NumberedMarker }) {
  return (
    <View style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <RinkMarker marker={marker} />
    </View>
  );
}, isEqual);

interface MovingMarkerProps {
  marker: NumberedMarker;
  frame: SharedValue<ToolFrame>;
  /** The index into the frame's `markerPoints`. */
  index: number;
  projection: RinkProjection;
}

function MovingMarker({ marker, frame, index, projection }: MovingMarkerProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = projectPoint(projection, frame.get().markerPoints?.[index] ?? RINK_CENTER);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <RinkMarker marker={marker} />
    </Animated.View>
  );
}

interface MarkerLayerProps {
  markers: NumberedMarker[];
  projection: RinkProjection;
  /** The gesture in progress, if it moves any marker. */
  display: ToolDisplay | null;
}

export const MarkerLayer = memo(function MarkerLayer({ markers, projection, display }: MarkerLayerProps) {
  const movingEntries = display?.preview.movingEntries ?? [];
  const movingEntryIds = new Set(movingEntries.map(({ entry }) => entry.id));

  return (
    <>
      {markers
        .filter(({ entryId }) => !movingEntryIds.has(entryId))
        .map((marker) => (
          <StaticMarker key={marker.entryId} marker={marker} {...projectPoint(projection, marker.point)} />
        ))}
      {display &&
        movingEntries.map(({ entry, point }, index) => {
          const isFromTray = entry.members[0].marker === null;
          const marker = isFromTray
            ? createNumberedMarker(entry, point)
            : markers.find(({ entryId }) => entryId === entry.id);
          return (
            marker && (
              <MovingMarker
                key={entry.id}
                marker={marker}
                frame={display.frame}
                index={index}
                projection={projection}
              />
            )
          );
        })}
    </>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0 },
});
