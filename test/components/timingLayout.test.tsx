import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useTimingLayout } from '../../src/hooks/timing/useTimingLayout';

test.each([
  ['a tall phone', false, { height: 844, top: 47, bottom: 34, fontScale: 1 }],
  ['a phone whose system bars take the spare height', true, { height: 780, top: 24, bottom: 48, fontScale: 1 }],
  ['a tall phone with large text', true, { height: 844, top: 47, bottom: 34, fontScale: 1.3 }],
])('on %s, isCompact is %s', (_device, expected, { height, top, bottom, fontScale }) => {
  Dimensions.set({ window: { width: 390, height, scale: 2, fontScale } });

  const { result } = renderHook(useTimingLayout, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ top, bottom, left: 0, right: 0 }}>{children}</SafeAreaInsetsContext>
    ),
  });

  expect(result.current.isCompact).toBe(expected);
});
