import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { catalog } from '../../data/catalog';
import { formatEntry } from '../../domain/notation/formatElement';
import { layoutLabels } from '../../domain/pattern/labelLayout';
import { projectPoint, type RinkProjection } from '../../domain/pattern/projection';
import { RINK_CENTER } from '../../domain/pattern/rink';
import type { ToolFrame } from '../../domain/pattern/tools/toolGesture';
import type { ProgramEntry } from '../../domain/program/entries';
import type { ToolDisplay } from '../../hooks/pattern/useToolGesture';
import { selectSelectedEntryId } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectPlacedEntries, selectVisibleStrokes } from '../../state/patternSelectors';
import { RinkMarker } from './RinkMarker';

interface MovingAnchorProps {
  frame: SharedValue<ToolFrame>;
  /** The index into the frame's `markerPoints`. */
  index: number;
  projection: RinkProjection;
  children: ReactNode;
}

function MovingAnchor({ frame, index, projection, children }: MovingAnchorProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = projectPoint(projection, frame.get().markerPoints?.[index] ?? RINK_CENTER);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[styles.anchor, positionStyle]}>{children}</Animated.View>;
}

interface MarkerLayerProps {
  projection: RinkProjection;
  display: ToolDisplay | null;
}

export const MarkerLayer = memo(function MarkerLayer({ projection, display }: MarkerLayerProps) {
  const { scale, isRotated } = projection;
  const strokes = useAppSelector(selectVisibleStrokes);
  const placedEntries = useAppSelector(selectPlacedEntries);
  const selectedEntryId = useAppSelector(selectSelectedEntryId);
  const labels = useMemo(() => {
    const requests = placedEntries.map(({ entry, point }) => ({ point, text: formatEntry(catalog, entry.members) }));
    const boxes = layoutLabels(requests, strokes, { scale, isRotated });
    return new Map(placedEntries.map(({ entry }, index) => [entry.id, { ...requests[index], box: boxes[index] }]));
  }, [placedEntries, strokes, scale, isRotated]);

  const movingEntries = display?.preview.movingEntries ?? [];
  const movingEntryIds = new Set(movingEntries.map(({ entry }) => entry.id));

  function renderMarker(entry: ProgramEntry): ReactElement {
    const label = labels.get(entry.id);
    const text = label?.text ?? formatEntry(catalog, entry.members);
    return <RinkMarker entry={entry} text={text} labelBox={label?.box} isHighlighted={entry.id === selectedEntryId} />;
  }

  return (
    <>
      {placedEntries.map(({ entry, point }) => {
        if (movingEntryIds.has(entry.id)) return null;
        const { x, y } = projectPoint(projection, point);
        return (
          <View key={entry.id} style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}>
            {renderMarker(entry)}
          </View>
        );
      })}
      {display &&
        movingEntries.map(({ entry }, index) => (
          <MovingAnchor key={entry.id} frame={display.frame} index={index} projection={projection}>
            {renderMarker(entry)}
          </MovingAnchor>
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0 },
});
