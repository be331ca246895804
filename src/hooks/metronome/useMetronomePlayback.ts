import { useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';
import { isSameRhythm, type Rhythm } from '../../domain/metronome/tempo';
import { createMetronomePlayback } from '../../state/metronomePlayback';
import { useAudioStatus } from '../audio/useAudioStatus';
import { useMessages } from '../common/useMessages';

const RHYTHM_DEBOUNCE_MS = 200;
const FAILURE_MESSAGE = 'The metronome could not play. End any call, check that you have free space, then try again';

export interface MetronomeControls {
  /** True while the metronome plays or is about to. */
  isRunning: boolean;
  /** The rhythm that can be heard, or null in silence. */
  audibleRhythm: Rhythm | null;
  togglePlayback(): void;
}

/** Plays `rhythm` on request, and follows its changes while playing. */
export function useMetronomePlayback(rhythm: Rhythm): MetronomeControls {
  const services = useServices();
  const { showError } = useMessages();
  const [playback] = useState(() => createMetronomePlayback(services));
  const { isLoading, loadedRhythm } = useSyncExternalStore(playback.state.subscribe, playback.state.get);
  const { isPlaying } = useAudioStatus('metronome');
  const isRunning = isPlaying || isLoading;

  // Nothing plays during a load, so a change that arrives then waits for it, and changes never overlap.
  const isOutdated = isPlaying && (loadedRhythm === null || !isSameRhythm(loadedRhythm, rhythm));
  useEffect(() => {
    if (!isOutdated) return;
    const timer = setTimeout(
      () => playback.changeRhythm(rhythm).catch((error) => showError(error, FAILURE_MESSAGE)),
      RHYTHM_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [isOutdated, rhythm, playback, showError]);

  function togglePlayback(): void {
    if (isRunning) playback.stop();
    else playback.start(rhythm).catch((error) => showError(error, FAILURE_MESSAGE));
  }

  return { isRunning, audibleRhythm: isPlaying ? loadedRhythm : null, togglePlayback };
}
