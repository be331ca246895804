import { startMarkerDrag } from '../domain/pattern/tools/dragMarker';
import { startErase } from '../domain/pattern/tools/erase';
import { startNudge } from '../domain/pattern/tools/nudge';
import { startRecolour } from '../domain/pattern/tools/recolour';
import type { ToolGesture } from '../domain/pattern/tools/toolGesture';
import type { Point } from '../domain/program/types';
import { selectPartnerView, selectVisibleEntries } from './editorSelectors';
import { selectPlacedEntries, selectVisibleStrokes } from './patternSelectors';
import type { RootState } from './store';

export interface TouchStart {
  point: Point;
  /** Screen points per metre. */
  scale: number;
  /** The entry whose marker the touch drags, or null for the active tool. */
  entryId: string | null;
}

/** Returns the gesture that a touch starts, or null for the draw tool, whose ink stays on the UI thread. */
export function createToolGesture(state: RootState, { point, scale, entryId }: TouchStart): ToolGesture | null {
  const scene = {
    strokes: selectVisibleStrokes(state),
    placedEntries: selectPlacedEntries(state),
    partnerView: selectPartnerView(state),
    scale,
  };
  const entry = selectVisibleEntries(state).find(({ id }) => id === entryId);
  if (entry) return startMarkerDrag(scene, point, entry);

  const { tool, eraseMode, colour } = state.patternTools;
  switch (tool) {
    case 'nudge':
      return startNudge(scene, point);
    case 'erase':
      return startErase(scene, eraseMode);
    case 'colour':
      return startRecolour(scene, point, colour);
    case 'draw':
      return null;
  }
}
