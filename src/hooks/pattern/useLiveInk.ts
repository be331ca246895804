import { useEffect, useState } from 'react';
import { type DerivedValue, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Vector } from '../../domain/pattern/geometry';
import { addInkSample, createLiveInk, type LiveInk } from '../../domain/pattern/liveInk';
import { projectPoint, type RinkProjection, unprojectPosition } from '../../domain/pattern/projection';
import { clampToRink } from '../../domain/pattern/rink';
import { addDrawnStroke } from '../../domain/pattern/tools/draw';
import { selectPartnerView } from '../../state/editorSelectors';
import { useAppStore } from '../../state/hooks';
import { setSelectedElementId } from '../../state/slices/editorSlice';
import { useEditProgram } from '../programs/useEditProgram';

/** Full chunks go to this many paths in rotation, so the one that changes holds a small share of the stroke. */
export const INK_SLOT_COUNT = 16;
const EMPTY_SLOTS: string[] = Array(INK_SLOT_COUNT).fill('');

/** Path data in view positions. */
export interface InkPaths {
  /** The only path that changes with every sample. Its length is bounded. */
  tailPath: SharedValue<string>;
  slotPaths: SharedValue<string[]>;
  /** Finished strokes that React has not rendered yet. */
  releasedInks: SharedValue<{ inkNumber: number; path: string }[]>;
}

/** Every method is a worklet. */
export interface InkControls {
  startInk(position: Vector): void;
  extendInk(position: Vector): void;
  releaseInk(): void;
  discardInk(): void;
}

/** Builds the stroke in progress on the UI thread, and adds it to the program on release. */
export function useLiveInk(liveProjection: DerivedValue<RinkProjection>): InkControls & { inkPaths: InkPaths } {
  const store = useAppStore();
  const editProgram = useEditProgram();
  const ink = useSharedValue<LiveInk | null>(null);
  const closedChunkCount = useSharedValue(0);
  const releaseCount = useSharedValue(0);
  const tailPath = useSharedValue('');
  const slotPaths = useSharedValue(EMPTY_SLOTS);
  const releasedInks = useSharedValue<{ inkNumber: number; path: string }[]>([]);
  const [committedInkNumber, setCommittedInkNumber] = useState(0);

  // Released ink goes only after the render that shows its stroke, so the line never disappears in between.
  useEffect(() => {
    scheduleOnUI(() => {
      releasedInks.set(releasedInks.get().filter(({ inkNumber }) => inkNumber > committedInkNumber));
    });
  }, [committedInkNumber, releasedInks]);

  function commitInk(samples: Vector[], projection: RinkProjection, inkNumber: number): void {
    const state = store.getState();
    const style = { partner: selectPartnerView(state), colour: state.patternTools.colour };
    store.dispatch(setSelectedElementId(null));
    editProgram((program, createId) => addDrawnStroke(program, samples, projection, { id: createId(), ...style }));
    setCommittedInkNumber(inkNumber);
  }

  function clampPosition(position: Vector): Vector {
    'worklet';
    const projection = liveProjection.get();
    return projectPoint(projection, clampToRink(unprojectPosition(projection, position)));
  }

  function startInk(position: Vector): void {
    'worklet';
    ink.set(createLiveInk(clampPosition(position)));
  }

  function extendInk(position: Vector): void {
    'worklet';
    const currentInk = ink.get();
    const update = currentInk && addInkSample(currentInk, clampPosition(position));
    if (!update) return;
    tailPath.set(update.tailPath);
    const { closedChunk } = update;
    if (closedChunk === null) return;
    const slotIndex = closedChunkCount.get() % INK_SLOT_COUNT;
    slotPaths.set(slotPaths.get().map((path, index) => (index === slotIndex ? path + closedChunk : path)));
    closedChunkCount.set(closedChunkCount.get() + 1);
  }

  function discardInk(): void {
    'worklet';
    ink.set(null);
    tailPath.set('');
    slotPaths.set(EMPTY_SLOTS);
  }

  function releaseInk(): void {
    'worklet';
    const samples = ink.get()?.samples;
    if (!samples) return;
    const inkNumber = releaseCount.get() + 1;
    releaseCount.set(inkNumber);
    releasedInks.set([...releasedInks.get(), { inkNumber, path: slotPaths.get().join('') + tailPath.get() }]);
    discardInk();
    scheduleOnRN(commitInk, samples, liveProjection.get(), inkNumber);
  }

  return { inkPaths: { tailPath, slotPaths, releasedInks }, startInk, extendInk, releaseInk, discardInk };
}
