import { useMemo, useState } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';

import {
  isWithinTapSlop,
  type ToolFrame,
  type ToolGesture,
  type ToolPreview,
} from '../../domain/pattern/tools/toolGesture';
import type { Point, Program } from '../../domain/program/types';
import { selectProgram, selectSelectedEntryId } from '../../state/editorSelectors';
import type { ProgramEdit } from '../../state/editorThunks';
import { useAppStore } from '../../state/hooks';
import { createToolGesture, type TouchStart } from '../../state/patternGestures';
import { selectUnplacedEntries } from '../../state/patternSelectors';
import { setSelectedElementId } from '../../state/slices/editorSlice';
import { setPlacingEntryId } from '../../state/slices/patternToolsSlice';
import type { AppStore } from '../../state/store';
import { useEditProgram } from '../programs/useEditProgram';

export interface ToolDisplay {
  preview: ToolPreview;
  frame: SharedValue<ToolFrame>;
}

export interface ToolControls {
  startTool(touchStart: TouchStart): void;
  moveTool(point: Point): void;
  endTool(isCancelled: boolean): void;
}

interface ActiveTouch extends TouchStart, ToolDisplay {
  gesture: ToolGesture;
  program: Program;
  isTap: boolean;
}

function createToolControls(
  store: AppStore,
  editProgram: (edit: ProgramEdit) => boolean,
  setDisplay: (display: ToolDisplay | null) => void,
): ToolControls {
  let touch: ActiveTouch | null = null;

  function completeTouch({ gesture, program, entryId, isTap }: ActiveTouch): void {
    const state = store.getState();
    // Another finger can press Undo during the touch, and the gesture describes the program that it started on.
    if (selectProgram(state) !== program) return;
    editProgram(gesture.apply);
    if (selectUnplacedEntries(state).some(({ id }) => id === entryId)) {
      // With no selection, the tray returns for the next entry.
      store.dispatch(setPlacingEntryId(null));
      store.dispatch(setSelectedElementId(null));
    } else if (isTap) {
      store.dispatch(setSelectedElementId(entryId === selectSelectedEntryId(state) ? null : entryId));
    }
  }

  return {
    startTool(touchStart) {
      const state = store.getState();
      const gesture = createToolGesture(state, touchStart);
      if (gesture === null) return;
      // A new shared value holds this gesture's first frame by the time its preview mounts.
      const frame = makeMutable(gesture.addSample(touchStart.point));
      const preview = gesture.getPreview();
      touch = { ...touchStart, gesture, frame, preview, program: selectProgram(state), isTap: true };
      setDisplay({ preview, frame });
    },
    moveTool(point) {
      if (touch === null) return;
      touch.isTap &&= isWithinTapSlop(touch.point, point, touch.scale);
      touch.frame.set(touch.gesture.addSample(point));
      const preview = touch.gesture.getPreview();
      if (preview === touch.preview) return;
      touch.preview = preview;
      setDisplay({ preview, frame: touch.frame });
    },
    endTool(isCancelled) {
      if (touch !== null && !isCancelled) completeTouch(touch);
      touch = null;
      setDisplay(null);
    },
  };
}

/** Runs nudge, erase, colour and marker drags. Samples reach the screen through `display.frame`, without a render. */
export function useToolGesture(): ToolControls & { display: ToolDisplay | null } {
  const store = useAppStore();
  const editProgram = useEditProgram();
  const [display, setDisplay] = useState<ToolDisplay | null>(null);
  const controls = useMemo(() => createToolControls(store, editProgram, setDisplay), [store, editProgram]);
  return { ...controls, display };
}
