export const SIGNATURES = ['2/4', '3/4', '4/4'] as const;
export type Signature = (typeof SIGNATURES)[number];

export const MIN_TEMPO_BPM = 60;
export const MAX_TEMPO_BPM = 250;
export const DEFAULT_TEMPO_BPM = 120;
export const DEFAULT_SIGNATURE: Signature = '4/4';

export const BEATS_PER_BAR: Record<Signature, number> = { '2/4': 2, '3/4': 3, '4/4': 4 };

/** Rounds `tempoBpm` to an integer and clamps it to the metronome's range. */
export function clampTempo(tempoBpm: number): number {
  'worklet';
  return Math.min(MAX_TEMPO_BPM, Math.max(MIN_TEMPO_BPM, Math.round(tempoBpm)));
}

export interface Rhythm {
  tempoBpm: number;
  signature: Signature;
}

export function isSameRhythm(first: Rhythm, second: Rhythm): boolean {
  return first.tempoBpm === second.tempoBpm && first.signature === second.signature;
}

export function formatRhythm({ tempoBpm, signature }: Rhythm): string {
  return `${tempoBpm} BPM · ${signature}`;
}

export function getBeatDurationMs(tempoBpm: number): number {
  'worklet';
  return 60_000 / tempoBpm;
}

export interface LimitedTempo {
  tempoBpm: number;
  /** Tells the user that the request was outside the range. Null when it was inside. */
  notice: string | null;
}

/** Applies `clampTempo` to a tempo that the user asked for. */
export function limitTempo(requestedBpm: number): LimitedTempo {
  const tempoBpm = clampTempo(requestedBpm);
  if (tempoBpm === Math.round(requestedBpm)) return { tempoBpm, notice: null };
  const limit = tempoBpm === MAX_TEMPO_BPM ? 'fastest' : 'slowest';
  return { tempoBpm, notice: `Tempo set to ${tempoBpm} BPM, the ${limit} available` };
}
