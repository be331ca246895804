import type { Stroke } from '../../program/types';
import { type Interval, mergeIntervals, slicePolyline } from '../geometry';
import { formatPathData } from '../pathData';

export interface StrokeParts {
  stroke: Stroke;
  /** Disjoint, ascending intervals of the stroke's point indexes. */
  intervals: Interval[];
}

/** The parts of strokes that a gesture has passed over, by stroke id. */
export type StrokeSelection = Map<string, StrokeParts & { pathData: string }>;

export function addToSelection(selection: StrokeSelection, stroke: Stroke, addedIntervals: Interval[]): void {
  const intervals = mergeIntervals([...(selection.get(stroke.id)?.intervals ?? []), ...addedIntervals]);
  const pathData = intervals.map((interval) => formatPathData(slicePolyline(stroke.points, interval))).join('');
  selection.set(stroke.id, { stroke, intervals, pathData });
}

export function getSelectionPathData(selection: StrokeSelection): string {
  return [...selection.values()].map(({ pathData }) => pathData).join('');
}
