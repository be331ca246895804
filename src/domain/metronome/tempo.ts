export const SIGNATURES = ['2/4', '3/4', '4/4'] as const;
export type Signature = (typeof SIGNATURES)[number];

export const MIN_TEMPO_BPM = 60;
export const MAX_TEMPO_BPM = 250;
export const DEFAULT_TEMPO_BPM = 120;
export const DEFAULT_SIGNATURE: Signature = '4/4';

export const BEATS_PER_BAR: Record<Signature, number> = { '2/4': 2, '3/4': 3, '4/4': 4 };

/** Rounds `tempoBpm` to an integer and clamps it to the metronome's range. */
export function clampTempo(tempoBpm: number): number {
  return Math.min(MAX_TEMPO_BPM, Math.max(MIN_TEMPO_BPM, Math.round(tempoBpm)));
}
