import type { ColorName } from '../../theme/tokens';

/** Returns the colour of a grade or a change of score from its sign. */
export function getSignColor(value: number): ColorName {
  if (value === 0) return 'secondaryText';
  return value > 0 ? 'success' : 'error';
}
