import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Replay } from '../../context/ReplayContext';
import { useServices } from '../../context/ServicesContext';
import { getAudioSource, getMusicStatus } from '../../domain/timing/music';
import { countStartedCues, createTimeline, listCurrentEntryIds } from '../../domain/timing/timeline';
import { selectProgram, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { createReplayController } from '../../state/timingReplayController';
import { useAudioStatus } from '../audio/useAudioStatus';
import { usePlaybackPosition } from '../audio/usePlaybackPosition';
import { useSharedValueState } from './useSharedValueState';

/** The interpolated position can advance by a frame after a stop has returned the player to 0. */
const START_TOLERANCE_MS = 100;
/** The sentinel count of started cues while the replay is paused at its start. */
const INACTIVE_CUE_COUNT = -1;

/** Owns the open program's replay, which stops when the calling component unmounts. */
export function useReplaySession(): Replay {
  const services = useServices();
  const store = useAppStore();
  const [controller] = useState(() => createReplayController(services, store));
  useEffect(() => controller.connect(), [controller]);

  const { preferredSource, unavailablePath, isRepeating, isLoading } = useSyncExternalStore(
    controller.state.subscribe,
    controller.state.get,
  );
  const { isPlaying } = useAudioStatus('replay');
  const positionMs = usePlaybackPosition('replay');
  const program = useAppSelector(selectProgram);
  const entries = useAppSelector(selectVisibleEntries);

  const musicStatus = getMusicStatus(program, unavailablePath);
  const source = getAudioSource(program, musicStatus, preferredSource);
  const timeline = useMemo(() => createTimeline(program, entries, source), [program, entries, source]);
  const startTimesMs = useMemo(() => timeline.cues.map(({ startMs }) => startMs), [timeline]);

  const startedCueCount = useSharedValueState(
    useDerivedValue(() =>
      isPlaying || positionMs.get() > START_TOLERANCE_MS
        ? countStartedCues(startTimesMs, positionMs.get())
        : INACTIVE_CUE_COUNT,
    ),
    INACTIVE_CUE_COUNT,
  );
  const isActive = startedCueCount !== INACTIVE_CUE_COUNT;

  return {
    controller,
    positionMs,
    timeline,
    source,
    musicStatus,
    isPlaying,
    isActive,
    isRepeating,
    isLoading,
    currentEntryIds: isActive ? listCurrentEntryIds(entries, timeline.cues.slice(0, startedCueCount)) : [],
  };
}
