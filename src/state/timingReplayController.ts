import { listEntries } from '../domain/program/entries';
import type { Program } from '../domain/program/types';
import { RefusalError } from '../domain/RefusalError';
import { getAudioSource, getMusicStatus } from '../domain/timing/music';
import { type AudioSource, COUNT_IN_BAR_COUNT, createTimeline, type Timeline } from '../domain/timing/timeline';
import type { AudioLoadResult } from '../services/audioPlayer';
import { cacheClickTrack } from '../services/clickTrackCache';
import { createObservableState, type ObservableState } from '../services/observableState';
import type { Services } from '../services/services';
import { selectProgram } from './editorSelectors';
import { setSelectedElementId } from './slices/editorSlice';
import type { AppStore } from './store';

/** Within this distance of the track's end, playing starts again from the beginning. */
const END_TOLERANCE_MS = 100;

export interface ReplayState {
  /** What a beat-based program with music plays. */
  preferredSource: AudioSource;
  /** The music path that proved missing or undecodable. */
  unavailablePath: string | null;
  isRepeating: boolean;
  isLoading: boolean;
}

/** Plays the open program. A track loads on the first command that needs it, because loading stops the metronome. */
export interface ReplayController {
  state: Pick<ObservableState<ReplayState>, 'get' | 'subscribe'>;
  /** Follows the open program until the returned function is called, which stops the replay. */
  connect(): () => void;
  play(): Promise<void>;
  /** Plays from `leadInMs` before the entry starts, after the count-in if the source has one. */
  playFromEntry(entryId: string, leadInMs?: number): Promise<void>;
  playFromStart(): Promise<void>;
  pause(): void;
  /** Pauses, returns to the start and forgets the track. */
  stop(): void;
  /** Moves to `fraction` of the track, from 0 to 1. */
  seek(fraction: number): Promise<void>;
  setRepeating(isRepeating: boolean): void;
  setPreferredSource(source: AudioSource): void;
  /** Reads the player at this instant. */
  getPositionMs(): number;
}

interface TrackLoad {
  trackKey: string;
  uri: string;
  result: Promise<AudioLoadResult>;
}

/** Equal keys mean equal audio. */
function getTrackKey({ musicPath, tempoBpm, signature, bars }: Program, source: AudioSource): string {
  return source === 'music' ? `music ${musicPath}` : `metronome ${tempoBpm} ${signature} ${bars}`;
}

export function createReplayController({ audioPlayer, fileStore }: Services, store: AppStore): ReplayController {
  const state = createObservableState<ReplayState>({
    preferredSource: 'music',
    unavailablePath: null,
    isRepeating: false,
    isLoading: false,
  });
  let currentLoad: TrackLoad | null = null;
  let checkedMusicPath: string | null = null;

  const getProgram = (): Program => selectProgram(store.getState());
  const ownsPlayer = (): boolean => audioPlayer.getStatus().track?.owner === 'replay';
  const getPositionMs = (): number => (ownsPlayer() ? audioPlayer.getPositionMs() : 0);

  /** An import of music also loads as `replay`, so the owner does not identify the track. */
  function isCurrentLoad(load: TrackLoad | null): boolean {
    return load !== null && load === currentLoad && ownsPlayer() && audioPlayer.getStatus().track?.uri === load.uri;
  }

  function getSource(): AudioSource {
    const { unavailablePath, preferredSource } = state.get();
    return getAudioSource(getProgram(), getMusicStatus(getProgram(), unavailablePath), preferredSource);
  }

  function pause(): void {
    if (ownsPlayer()) audioPlayer.pause();
  }

  function stop(): void {
    currentLoad = null;
    pause();
    // A failed rewind is harmless, because the next command loads the track again.
    if (ownsPlayer()) audioPlayer.seek(0).catch(() => undefined);
  }

  function syncWithProgram(): void {
    const { musicPath } = getProgram();
    if (musicPath !== null && musicPath !== checkedMusicPath && !fileStore.hasMedia(musicPath)) {
      state.update({ unavailablePath: musicPath });
    }
    checkedMusicPath = musicPath;
    if (currentLoad !== null && currentLoad.trackKey !== getTrackKey(getProgram(), getSource())) stop();
  }

  /** Returns null if `source` is music and the program has none. Throws if the click track cannot be written. */
  function prepareTrackUri(source: AudioSource): string | null {
    const { musicPath, tempoBpm, signature, bars } = getProgram();
    if (source === 'music') return musicPath === null ? null : fileStore.getMediaUri(musicPath);
    return cacheClickTrack(fileStore, { tempoBpm, signature, barCount: COUNT_IN_BAR_COUNT + bars });
  }

  function startLoad(source: AudioSource): TrackLoad | null {
    const uri = prepareTrackUri(source);
    if (uri === null) return null;
    const { isRepeating } = state.get();
    const result = audioPlayer.load({ owner: 'replay', uri, title: getProgram().name, isLooping: isRepeating });
    state.update({ isLoading: true });
    return { trackKey: getTrackKey(getProgram(), source), uri, result };
  }

  /** Resolves to the timeline of the loaded track, or to null if the load was interrupted or there is nothing to play. */
  async function prepareTrack(): Promise<Timeline | null> {
    const source = getSource();
    if (!isCurrentLoad(currentLoad)) currentLoad = startLoad(source);
    const load = currentLoad;
    if (load === null) return null;
    const result = await load.result.finally(() => state.update({ isLoading: false }));
    if (load !== currentLoad || result === 'superseded') return null;

    const program = getProgram();
    if (result === 'loaded') return createTimeline(program, listEntries(program.elements), source);
    if (source === 'metronome') throw new Error(`the click track for "${load.trackKey}" could not be loaded`);
    currentLoad = null;
    state.update({ unavailablePath: program.musicPath });
    return getSource() === 'metronome' ? prepareTrack() : null;
  }

  /** Plays from the position that `getStartMs` returns, or from the current one if it returns null. */
  async function playFrom(getStartMs: (timeline: Timeline) => number | null): Promise<void> {
    const timeline = await prepareTrack();
    if (timeline === null) return;
    const load = currentLoad;
    const startMs = getStartMs(timeline);
    if (startMs !== null) await audioPlayer.seek(startMs);
    if (!isCurrentLoad(load)) return;
    audioPlayer.play();
    // A selected marker is highlighted too, and would read as the replay's position.
    store.dispatch(setSelectedElementId(null));
  }

  return {
    state,
    pause,
    stop,
    getPositionMs,
    connect() {
      stop();
      syncWithProgram();
      const unsubscribe = store.subscribe(syncWithProgram);
      return () => {
        unsubscribe();
        stop();
      };
    },
    play: () => playFrom(() => (getPositionMs() >= audioPlayer.getStatus().durationMs - END_TOLERANCE_MS ? 0 : null)),
    playFromStart: () => playFrom(() => 0),
    playFromEntry: (entryId, leadInMs = 0) =>
      playFrom(({ cues, countInMs, durationMs }) => {
        const startMs = (cues.find((cue) => cue.entryId === entryId)?.startMs ?? 0) - leadInMs;
        if (startMs >= durationMs) throw new RefusalError('This element starts after the replay ends');
        return Math.max(0, startMs - countInMs);
      }),
    async seek(fraction) {
      const timeline = await prepareTrack();
      if (timeline !== null) await audioPlayer.seek(fraction * timeline.durationMs);
    },
    setRepeating(isRepeating) {
      state.update({ isRepeating });
      if (ownsPlayer()) audioPlayer.setLooping(isRepeating);
    },
    setPreferredSource(preferredSource) {
      state.update({ preferredSource });
      syncWithProgram();
    },
  };
}
