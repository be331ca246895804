import type { ProgramEntry } from '../program/entries';
import type { Stroke } from '../program/types';

export interface PatternHint {
  title: string;
  /** For a window that shows the Pattern pane too. */
  message: string;
  /** For the button that opens the Pattern pane. */
  actionLabel: string;
}

const NO_STROKES_HINT: PatternHint = {
  title: 'No pattern yet',
  message: 'Draw it in Pattern to watch the replay.',
  actionLabel: 'Draw the pattern',
};

const NO_MARKERS_HINT: PatternHint = {
  title: 'No markers yet',
  message: 'Tap Autoplace in Pattern to place them.',
  actionLabel: 'Place markers',
};

/**
 * Returns what the user must do before the replay can follow the visible `strokes` and `entries`, or null. Without
 * entries it returns null, because adding them comes first.
 */
export function getPatternHint(strokes: Stroke[], entries: ProgramEntry[]): PatternHint | null {
  if (entries.length === 0) return null;
  if (strokes.length === 0) return NO_STROKES_HINT;
  return entries.every(({ members }) => members[0].marker === null) ? NO_MARKERS_HINT : null;
}
