import { useMemo } from 'react';

import { catalog } from '../../data/catalog';
import { formatEntry } from '../../domain/notation/formatElement';
import { type LabelBox, layoutLabels } from '../../domain/pattern/labelLayout';
import { partitionMarkers } from '../../domain/pattern/markerDensity';
import type { ProgramEntry } from '../../domain/program/entries';
import type { Point } from '../../domain/program/types';
import { selectSelectedEntryId } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectPlacedEntries, selectVisibleStrokes } from '../../state/patternSelectors';
import type { RinkViewport } from './useRinkViewport';

export interface NumberedMarker {
  entryId: string;
  number: number;
  text: string;
  point: Point;
  labelBox: LabelBox | null;
}

interface MarkerLayout {
  markers: NumberedMarker[];
  dotPoints: Point[];
}

export function createNumberedMarker({ id, number, members }: ProgramEntry, point: Point): NumberedMarker {
  return { entryId: id, number, text: formatEntry(catalog, members), point, labelBox: null };
}

/** Returns the markers that the viewport shows, with their labels. Labels are omitted while any marker is a dot. */
export function useMarkerLayout({ projection, size }: RinkViewport): MarkerLayout {
  const { scale, isRotated } = projection;
  const strokes = useAppSelector(selectVisibleStrokes);
  const placedEntries = useAppSelector(selectPlacedEntries);
  const selectedEntryId = useAppSelector(selectSelectedEntryId);
  const { numberedEntries, dotEntries } = useMemo(
    () => partitionMarkers(placedEntries, selectedEntryId, projection, size),
    [placedEntries, selectedEntryId, projection, size],
  );
  const hasLabels = dotEntries.length === 0;

  const markers = useMemo(() => {
    const unlabelledMarkers = numberedEntries.map(({ entry, point }) => createNumberedMarker(entry, point));
    if (!hasLabels) return unlabelledMarkers;
    const labelBoxes = layoutLabels(unlabelledMarkers, strokes, { scale, isRotated });
    return unlabelledMarkers.map((marker, index) => ({ ...marker, labelBox: labelBoxes[index] }));
  }, [numberedEntries, hasLabels, strokes, scale, isRotated]);
  const dotPoints = useMemo(() => dotEntries.map(({ point }) => point), [dotEntries]);

  return { markers, dotPoints };
}
