import type { BladeState } from '../../domain/log/types';
import type { ColorName } from '../../theme/tokens';
import type { Tone } from '../common/tones';

export const STATE_APPEARANCE = {
  none: { label: 'Sharp', tone: 'success', barColor: 'success' },
  warned: { label: 'Sharpen soon', tone: 'warning', barColor: 'warningFill' },
  due: { label: 'Grind due', tone: 'error', barColor: 'error' },
} satisfies Record<BladeState, { label: string; tone: Tone; barColor: ColorName }>;
