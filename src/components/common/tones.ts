import type { ColorName } from '../../theme/tokens';

export const TONE_COLORS = {
  primary: { fill: 'primaryContainer', content: 'primary' },
  neutral: { fill: 'background', content: 'secondaryText' },
  success: { fill: 'successContainer', content: 'success' },
  warning: { fill: 'warningContainer', content: 'warning' },
  error: { fill: 'errorContainer', content: 'error' },
} satisfies Record<string, Record<'fill' | 'content', ColorName>>;

export type Tone = keyof typeof TONE_COLORS;
