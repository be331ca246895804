import { RefusalError } from '../RefusalError';
import { formatCount } from '../text/formatCount';
import type { Program } from './types';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_ELEMENT_COUNT = 1_000;
export const MAX_STROKE_COUNT = 1_000;
export const MAX_POINT_COUNT = 100_000;
export const MIN_GOE = -5;
export const MAX_GOE = 5;

export const NOTE_LIMIT_MESSAGE = `A note holds up to ${formatCount(MAX_NOTE_LENGTH, 'character')}`;

/** Throws a `RefusalError` that names the first size limit that `program` exceeds. */
export function assertWithinLimits({ strokes, elements }: Pick<Program, 'strokes' | 'elements'>): void {
  if (elements.length > MAX_ELEMENT_COUNT) {
    throw new RefusalError(`A program holds up to ${formatCount(MAX_ELEMENT_COUNT, 'element')}`);
  }
  if (strokes.length > MAX_STROKE_COUNT) {
    throw new RefusalError(`A pattern holds up to ${formatCount(MAX_STROKE_COUNT, 'line')}. Erase some to make room`);
  }
  if (strokes.reduce((pointCount, stroke) => pointCount + stroke.points.length, 0) > MAX_POINT_COUNT) {
    throw new RefusalError(`A pattern holds up to ${formatCount(MAX_POINT_COUNT, 'point')}. Erase a line to make room`);
  }
  if (elements.some((element) => element.note.length > MAX_NOTE_LENGTH)) {
    throw new RefusalError(NOTE_LIMIT_MESSAGE);
  }
}
