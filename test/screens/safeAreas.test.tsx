import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { press, renderApp } from '../harness/renderApp';

const NAVIGATION_BAR_WIDTH = 48;

/** Sums the right padding of the views and scrollers around `element`. */
function sumRightPadding(element: typeof screen.root | null): number {
  if (element === null) return 0;
  const { style, contentContainerStyle } = typeof element.type === 'string' ? element.props : {};
  return (StyleSheet.flatten([style, contentContainerStyle]).paddingRight ?? 0) + sumRightPadding(element.parent);
}

beforeEach(async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 24, right: NAVIGATION_BAR_WIDTH, bottom: 0, left: 0 });
  await renderApp({ windowSize: { width: 640, height: 360 } });
});

test.each([
  ['field', 'Name'],
  ['footer', 'Create program'],
])('a form’s %s clears a sideways phone’s navigation bar', async (_part, label) => {
  await press('Create a program');

  expect(sumRightPadding(screen.getByLabelText(label))).toBe(NAVIGATION_BAR_WIDTH);
});
