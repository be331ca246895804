import { parseDecimal } from '../text/parseDecimal';
import { DEFAULT_TEMPO_BPM, type LimitedTempo, limitTempo } from './tempo';

/** Reads a typed tempo such as "120", "96,5" or "104 bpm", rounded and clamped. Throws `RefusalError` for other text. */
export function parseTempo(text: string): LimitedTempo {
  return limitTempo(parseDecimal(text.replace(/bpm\s*$/i, ''), String(DEFAULT_TEMPO_BPM)).toNumber());
}
