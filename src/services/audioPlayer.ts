export type AudioOwner = 'metronome' | 'replay';

export interface AudioTrack {
  owner: AudioOwner;
  uri: string;
  /** Shown on the Lock Screen. */
  title: string;
  isLooping: boolean;
}

export interface AudioStatus {
  /** The track of the latest `load`, or null before the first one and after a failed one. */
  track: AudioTrack | null;
  isPlaying: boolean;
  durationMs: number;
}

export const EMPTY_AUDIO_STATUS: AudioStatus = { track: null, isPlaying: false, durationMs: 0 };

/** `superseded`: a later `load` replaced this one. `unavailable`: the file is missing or cannot be decoded. */
export type AudioLoadResult = 'loaded' | 'superseded' | 'unavailable';

/** The app's single player. Loading a track stops the previous one, whichever owner it had. */
export interface AudioPlayer {
  /** Leaves the track paused at position 0. */
  load(track: AudioTrack): Promise<AudioLoadResult>;
  /** Does nothing until a track has loaded. Throws if the system refuses audio, as iOS does during a call. */
  play(): void;
  pause(): void;
  /** A track that has ended stays paused at its end: seek before playing it again. */
  seek(positionMs: number): Promise<void>;
  setLooping(isLooping: boolean): void;
  /** A synchronous native read: call it on touch-down or a few times a second, never per frame. */
  getPositionMs(): number;
  /** Returns the same object until the status changes. */
  getStatus(): AudioStatus;
  /** Reports every seek and status change, including a pause from the Lock Screen or a call, and a track's end. */
  subscribe(listener: () => void): () => void;
}
