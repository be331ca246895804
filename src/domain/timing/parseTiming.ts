import { BEATS_PER_BAR, type Signature } from '../metronome/tempo';
import { RefusalError } from '../RefusalError';
import { parseDecimal } from '../text/parseDecimal';
import { formatBeats } from './formatTiming';
import { BEAT_STEP, MAX_BAR_COUNT, MAX_LENGTH_BEATS, MIN_BAR_COUNT } from './limits';

/** A half as dance charts write it: "1½" or "1 1/2". */
const TRAILING_HALF = /(\s*½|(^|\s+)1\/2)$/;

function parseBeats(text: string, minimum: number, maximum: number): number {
  const beats = parseDecimal(text.trim().replace(TRAILING_HALF, '.5'), '1.5').toNumber();
  if (beats % BEAT_STEP !== 0) throw new RefusalError('Use whole or half beats, such as 2 or 1.5');
  if (beats < minimum || beats > maximum) {
    throw new RefusalError(`Enter ${formatBeats(minimum)} to ${formatBeats(maximum)}`);
  }
  return beats;
}

// Each parser throws a `RefusalError` that names the cause.

export function parseLengthBeats(text: string): number {
  return parseBeats(text, BEAT_STEP, MAX_LENGTH_BEATS);
}

export function parseBeatInBar(text: string, signature: Signature): number {
  return parseBeats(text, 1, BEATS_PER_BAR[signature] + BEAT_STEP);
}

/** Parses a bar count or a bar number. */
export function parseBars(text: string): number {
  const bars = parseDecimal(text, '16').toNumber();
  if (!Number.isInteger(bars) || bars < MIN_BAR_COUNT || bars > MAX_BAR_COUNT) {
    throw new RefusalError(`Enter a whole number from ${MIN_BAR_COUNT} to ${MAX_BAR_COUNT}`);
  }
  return bars;
}
