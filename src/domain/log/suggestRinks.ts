import { normalizeText } from '../text/normalizeText';

const MAX_RINK_SUGGESTION_COUNT = 3;

/** Returns the earlier `rinks` that contain `text`, or the other rinks when `text` already names one. */
export function suggestRinks(rinks: string[], text: string): string[] {
  const typedKey = normalizeText(text);
  const keys = rinks.map(normalizeText);
  const isComplete = keys.includes(typedKey);
  return rinks
    .filter((_rink, index) => {
      const key = keys[index];
      return keys.indexOf(key) === index && (isComplete ? key !== typedKey : key.includes(typedKey));
    })
    .slice(0, MAX_RINK_SUGGESTION_COUNT);
}
