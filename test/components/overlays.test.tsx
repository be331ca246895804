import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import type { ReactElement } from 'react';
import { BackHandler, DeviceEventEmitter, Platform, StyleSheet, TextInput } from 'react-native';

import { ConfirmDialog } from '../../src/components/common/ConfirmDialog';
import { OverlayProviders } from '../../src/components/common/OverlayProviders';
import { Sheet } from '../../src/components/common/Sheet';
import { Text } from '../../src/components/common/Text';
import { useMessages } from '../../src/hooks/common/useMessages';
import { useScrollToFocusedInput } from '../../src/hooks/common/useScrollToFocusedInput';
import { fontAssets } from '../../src/theme/fontAssets';
import { lightColors } from '../../src/theme/tokens';
import { LANDSCAPE_TABLET_WINDOW, setWindowSize } from '../harness/renderApp';

function createSheet(title: string, onClose: () => void = jest.fn(), isVisible = true): ReactElement {
  return (
    <Sheet title={title} isVisible={isVisible} onClose={() => onClose()}>
      {null}
    </Sheet>
  );
}

function renderOverlays(content: ReactElement): void {
  render(content, { wrapper: OverlayProviders });
}

beforeAll(() => loadAsync(fontAssets));
afterEach(() => jest.restoreAllMocks());

test('the back button closes the upper sheet after the lower one renders again', () => {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    const callListener = listener as () => unknown;
    listeners.add(callListener);
    return { remove: () => void listeners.delete(callListener) };
  });
  const closeUpperSheet = jest.fn();
  const upperSheet = createSheet('Upper', closeUpperSheet);
  const createStack = (hasUpperSheet: boolean): ReactElement => (
    <>
      {createSheet('Lower')}
      {hasUpperSheet && upperSheet}
    </>
  );
  renderOverlays(createStack(false));
  screen.rerender(createStack(true));
  screen.rerender(createStack(true));

  [...listeners].at(-1)?.();

  expect(closeUpperSheet).toHaveBeenCalledTimes(1);
});

test('the VoiceOver escape gesture closes a sheet', () => {
  const onClose = jest.fn();
  renderOverlays(createSheet('Menu', onClose));

  fireEvent(screen.getByText('Menu'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the body of a sheet has the background colour that stops Android gestures', () => {
  renderOverlays(createSheet('Menu'));

  const { style } = screen.UNSAFE_getByType(BottomSheet).props;

  expect(StyleSheet.flatten(style).backgroundColor).toBe(lightColors.surface);
});

test('a dialog on an iPad is no wider than its card', () => {
  setWindowSize(LANDSCAPE_TABLET_WINDOW);

  renderOverlays(
    <ConfirmDialog title="Delete?" message="" confirmLabel="Delete" onConfirm={jest.fn()} onCancel={jest.fn()} />,
  );

  expect(screen.getByTestId('modal-surface-outer-layer')).toHaveStyle({ width: 400 });
});

describe('for TalkBack', () => {
  const createScreen = (isSheetVisible: boolean): ReactElement => (
    <>
      <Text>Programs</Text>
      {createSheet('Menu', jest.fn(), isSheetVisible)}
    </>
  );

  beforeEach(() => {
    jest.spyOn(Platform, 'select').mockImplementation((options: { android?: unknown }) => options.android);
  });

  test('an open sheet hides the screen', () => {
    renderOverlays(createScreen(true));

    expect(screen.queryByText('Programs')).toBeNull();
  });

  test('closing the sheet reveals the screen', () => {
    renderOverlays(createScreen(true));

    screen.rerender(createScreen(false));

    expect(screen.getByText('Programs')).toBeOnTheScreen();
  });
});

test('the focused field scrolls into view when iOS shrinks the viewport before the keyboard shows', () => {
  const measureLayout = (_content: unknown, onMeasure: (...frame: number[]) => void): void => onMeasure(0, 500, 0, 50);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
  const scrollToOffset = jest.fn();
  const { result } = renderHook(() => useScrollToFocusedInput(scrollToOffset));
  result.current.contentRef.current = {} as never;
  result.current.handleViewportLayout({ nativeEvent: { layout: { height: 300 } } } as never);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(scrollToOffset).toHaveBeenLastCalledWith(290);
});

test('a tap dismisses a toast', async () => {
  const { result } = renderHook(useMessages, { wrapper: OverlayProviders });
  act(() => result.current.showMessage('Session saved'));

  fireEvent.press(await screen.findByRole('alert'));
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.queryByText('Session saved')).toBeNull();
});
