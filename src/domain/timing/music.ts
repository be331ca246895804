import type { Program } from '../program/types';

export interface Music {
  path: string;
  name: string;
  durationMs: number;
}

/** Keeps every mark and the position of beat 1, since the file may be the same music chosen again. */
export function setMusic(program: Program, { path, name, durationMs }: Music): Program {
  return { ...program, musicPath: path, musicName: name, musicDurationMs: Math.round(durationMs) };
}

/** Keeps every mark. */
export function removeMusic(program: Program): Program {
  return { ...program, musicPath: null, musicName: null, musicDurationMs: null, firstBeatMs: 0 };
}
