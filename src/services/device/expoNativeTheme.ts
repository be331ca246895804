import { Appearance } from 'react-native';

import type { NativeTheme } from '../services';

export function createExpoNativeTheme(): NativeTheme {
  return {
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
