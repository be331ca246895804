import { Appearance } from 'react-native';

import { createExpoNativeTheme } from '../../../src/services/device/expoNativeTheme';

jest.mock('react-native', () => ({ Appearance: { setColorScheme: jest.fn() } }));

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('the appearance %s sets the colour scheme %s', (appearance, expectedScheme) => {
  createExpoNativeTheme().setAppearance(appearance);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
