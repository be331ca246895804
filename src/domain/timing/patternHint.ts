import type { ProgramEntry } from '../program/entries';
import type { Stroke } from '../program/types';

export interface PatternHint {
  title: string;
  message: string;
}

/** Returns what the user must do before the replay can follow the visible `strokes` and `entries`, or null. */
export function getPatternHint(strokes: Stroke[], entries: ProgramEntry[]): PatternHint | null {
  if (strokes.length === 0) return { title: 'No pattern yet', message: 'Draw it in Pattern to watch the replay.' };
  if (entries.length > 0 && entries.every(({ members }) => members[0].marker === null)) {
    return { title: 'No markers yet', message: 'Tap Autoplace in Pattern to place them.' };
  }
  return null;
}
