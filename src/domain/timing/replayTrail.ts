import { findFractionalIndex } from '../pattern/geometry';
import { memoizeByReference } from '../pattern/memoizeByReference';
import { formatPathData } from '../pattern/pathData';
import type { SkatingPath } from '../pattern/skatingPath';

const SEGMENTS_PER_CHUNK = 32;

/** A path cut into short chunks, so that a frame redraws only the chunk under the highlight. */
export interface Trail {
  /** The SVG path data of each chunk, in rink metres. No chunk spans a gap between strokes. */
  chunks: string[];
  /** The distance along the path at which each chunk starts. */
  startDistances: number[];
}

export const getTrail = memoizeByReference((path: SkatingPath): Trail => {
  const trail: Trail = { chunks: [], startDistances: [] };
  path.strokes.forEach(({ points }, strokeIndex) => {
    for (let index = 0; index < points.length - 1; index += SEGMENTS_PER_CHUNK) {
      trail.chunks.push(formatPathData(points.slice(index, index + SEGMENTS_PER_CHUNK + 1)));
      trail.startDistances.push(path.distances[path.firstPointIndexes[strokeIndex] + index]);
    }
  });
  return trail;
});

export function findChunkIndex(trail: Trail, distance: number): number {
  'worklet';
  return Math.floor(findFractionalIndex(trail.startDistances, distance));
}
