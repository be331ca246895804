import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { RinkProjection } from '../../domain/pattern/projection';

export function PatternPane(_props: { renderOverlay?(projection: SharedValue<RinkProjection>): ReactNode }): null {
  return null;
}
