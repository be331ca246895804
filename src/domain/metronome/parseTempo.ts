import { RefusalError } from '../RefusalError';
import { normalizeText } from '../text/normalizeText';
import { type LimitedTempo, limitTempo, MAX_TEMPO_BPM, MIN_TEMPO_BPM } from './tempo';

/** Reads a typed tempo such as "120", "96,5" or "104 bpm", rounded and clamped. Throws `RefusalError` for other text. */
export function parseTempo(text: string): LimitedTempo {
  const match = /^(\d+(?:[.,]\d*)?) ?(?:bpm)?$/.exec(normalizeText(text));
  if (match === null) throw new RefusalError(`Enter the tempo as a number from ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM}`);
  return limitTempo(Number(match[1].replace(',', '.')));
}
