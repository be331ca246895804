import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '../services';

export function createExpoHaptics(): Haptics {
  // A device without a vibrator rejects the call, which is no fault.
  return { tick: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined) };
}
