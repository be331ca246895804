import { createBounds, intersectsBounds, type Size } from './geometry';
import type { PlacedEntry } from './markers';
import { createOccupancyGrid } from './occupancyGrid';
import { projectPoint, type RinkProjection } from './projection';

/** More numbers than this in one view are unreadable, and their views take too long to render. */
export const MAX_NUMBERED_MARKER_COUNT = 120;

// Sizes in screen points.
const CULLING_SIZE = 96;
const MIN_NUMBER_SPACING = 36;

export interface MarkerPartition {
  numberedEntries: PlacedEntry[];
  /** Drawn without a number, and not draggable. */
  dotEntries: PlacedEntry[];
}

/**
 * Limits the numbered markers. Above the limit, markers outside the view are omitted. If too many remain, the
 * earliest that have room and the one of `selectedEntryId` keep their numbers, and the others become dots.
 */
export function partitionMarkers(
  placedEntries: PlacedEntry[],
  selectedEntryId: string | null,
  projection: RinkProjection,
  viewSize: Size,
): MarkerPartition {
  if (placedEntries.length <= MAX_NUMBERED_MARKER_COUNT) return { numberedEntries: placedEntries, dotEntries: [] };

  const viewBounds = { minX: 0, minY: 0, maxX: viewSize.width, maxY: viewSize.height };
  const entriesInView = placedEntries.filter(({ point }) =>
    intersectsBounds(viewBounds, createBounds(projectPoint(projection, point), CULLING_SIZE, CULLING_SIZE)),
  );
  if (entriesInView.length <= MAX_NUMBERED_MARKER_COUNT) return { numberedEntries: entriesInView, dotEntries: [] };

  const grid = createOccupancyGrid();
  const partition: MarkerPartition = { numberedEntries: [], dotEntries: [] };
  for (const placedEntry of entriesInView) {
    const bounds = createBounds(projectPoint(projection, placedEntry.point), MIN_NUMBER_SPACING, MIN_NUMBER_SPACING);
    const hasRoom = partition.numberedEntries.length < MAX_NUMBERED_MARKER_COUNT && grid.isFree(bounds);
    if (hasRoom) grid.add(bounds);
    if (hasRoom || placedEntry.entry.id === selectedEntryId) partition.numberedEntries.push(placedEntry);
    else partition.dotEntries.push(placedEntry);
  }
  return partition;
}
