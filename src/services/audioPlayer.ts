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

/** `superseded`: a later `load` replaced this one. `unavailable`: the file is missing or cannot be decoded. */
export type AudioLoadResult = 'loaded' | 'superseded' | 'unavailable';

/** The app's single player. Loading a track stops the previous one, whichever owner it had. */
export interface AudioPlayer {
  /** Leaves the track paused at position 0. */
  load(track: AudioTrack): Promise<AudioLoadResult>;
  play(): void;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  setLooping(isLooping: boolean): void;
  /** A synchronous native read: call it on touch-down or a few times a second, never per frame. */
  getPositionMs(): number;
  /** Returns the same object until the status changes. */
  getStatus(): AudioStatus;
  /** Reports every status change, including a pause from the Lock Screen or a call, and the end of a track. */
  subscribe(listener: () => void): () => void;
}
