import { type Bounds, intersectsBounds } from './geometry';

/** In screen points. */
const CELL_SIZE = 64;
const MAX_ROW_COUNT = 4096;

/** A spatial index of occupied rectangles. */
export interface OccupancyGrid {
  add(bounds: Bounds): void;
  isFree(bounds: Bounds): boolean;
}

function listCellKeys({ minX, minY, maxX, maxY }: Bounds): number[] {
  const keys: number[] = [];
  for (let column = Math.floor(minX / CELL_SIZE); column * CELL_SIZE <= maxX; column += 1) {
    for (let row = Math.floor(minY / CELL_SIZE); row * CELL_SIZE <= maxY; row += 1) {
      keys.push(column * MAX_ROW_COUNT + row);
    }
  }
  return keys;
}

export function createOccupancyGrid(): OccupancyGrid {
  const cells = new Map<number, Bounds[]>();
  return {
    add: (bounds) => listCellKeys(bounds).forEach((key) => cells.set(key, [...(cells.get(key) ?? []), bounds])),
    isFree: (bounds) =>
      listCellKeys(bounds).every((key) => !cells.get(key)?.some((occupied) => intersectsBounds(occupied, bounds))),
  };
}
