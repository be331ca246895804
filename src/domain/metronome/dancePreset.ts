import { normalizeText } from '../text/normalizeText';
import type { Rhythm } from './tempo';

export interface DancePreset extends Rhythm {
  name: string;
  alternativeNames: string[];
}

function splitWords(text: string): string[] {
  return normalizeText(text).split(/[ ,.\-\u2010-\u2014]+/);
}

/** Returns the presets that match every word of `query` by name, alternative name, tempo or signature. */
export function searchDancePresets(presets: DancePreset[], query: string): DancePreset[] {
  const queryWords = splitWords(query);
  return presets.filter(({ name, alternativeNames, tempoBpm, signature }) => {
    // Names are compared without spaces and hyphens, so "chacha" and "fox trot" both match.
    const names = [name, ...alternativeNames].map((spelling) => splitWords(spelling).join(''));
    return names.some((spelling) =>
      queryWords.every((word) => spelling.includes(word) || word === String(tempoBpm) || word === signature),
    );
  });
}
