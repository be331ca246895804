import { act, fireEvent, screen } from '@testing-library/react-native';

import { press, typeText } from './renderApp';

export async function typeTempo(text) {
  await press('Type a tempo');
  typeText('Beats per minute', text);
  await press('Set tempo');
}

export function getDialTempo() {
  return screen.getByRole('adjustable', { name: 'Tempo' }).props['aria-valuenow'];
}

export async function openBpmCalculator() {
  await press('Tools', 'tab');
  await press('BPM calculator', 'tab');
}

/** Touches the pad `tapCount` times, advancing the monotonic clock by `intervalMs` before each. */
export function tapBeats(services, tapCount, intervalMs) {
  const pad = screen.getByRole('button', { name: 'Tap the beat' });
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    services.clock.monotonicMs += intervalMs;
    fireEvent(pad, 'pressIn');
    fireEvent.press(pad);
  }
}

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
