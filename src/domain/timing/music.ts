import type { Program, ProgramDetails } from '../program/types';
import type { AudioSource } from './timeline';

export interface Music {
  path: string;
  name: string;
  durationMs: number;
}

export type MusicStatus = 'none' | 'available' | 'unavailable';

/** Keeps every mark and the position of beat 1, since the file may be the same music chosen again. */
export function setMusic(program: Program, { path, name, durationMs }: Music): Program {
  return { ...program, musicPath: path, musicName: name, musicDurationMs: Math.round(durationMs) };
}

/** Keeps every mark. */
export function removeMusic(program: Program): Program {
  return { ...program, musicPath: null, musicName: null, musicDurationMs: null, firstBeatMs: 0 };
}

export function getMusicStatus({ musicPath }: ProgramDetails, unavailablePath: string | null): MusicStatus {
  if (musicPath === null) return 'none';
  return musicPath === unavailablePath ? 'unavailable' : 'available';
}

/** A beat-based program falls back to the metronome. A time-based one has only its music, available or not. */
export function getAudioSource(
  details: ProgramDetails,
  status: MusicStatus,
  preferredSource: AudioSource,
): AudioSource {
  if (details.timingMode === 'time') return 'music';
  return status === 'available' ? preferredSource : 'metronome';
}
