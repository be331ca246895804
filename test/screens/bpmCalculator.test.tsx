import { screen } from '@testing-library/react-native';

import { getDialTempo, openBpmCalculator, tapBeats } from '../harness/metronomeActions';
import { press, renderApp } from '../harness/renderApp';

async function renderTaps(tapCount, intervalMs) {
  const { services } = await renderApp();
  await openBpmCalculator();
  tapBeats(services, tapCount, intervalMs);
  return services;
}

test('counts down to the fourth tap', async () => {
  await renderTaps(3, 500);

  expect(screen.getByText('1 more tap to go')).toBeOnTheScreen();
});

test('gives a haptic tick for each tap', async () => {
  const { haptics } = await renderTaps(3, 500);

  expect(haptics.tickCount).toBe(3);
});

test('counts a screen reader press, which has no touch-down', async () => {
  await renderTaps(0, 500);

  await press('Tap the beat');

  expect(screen.getByLabelText('1 of 4 taps')).toBeOnTheScreen();
});

test('Reset clears the taps', async () => {
  await renderTaps(4, 500);

  await press('Reset');

  expect(screen.getByLabelText('0 of 4 taps')).toBeOnTheScreen();
});

test('Send to metronome opens the metronome at the tapped tempo', async () => {
  await renderTaps(4, 600);

  await press('Send to metronome');

  expect(getDialTempo()).toBe(100);
});

test('Send to metronome says when it clamps', async () => {
  await renderTaps(4, 1500);

  await press('Send to metronome');

  expect(await screen.findByText('Tempo set to 60 BPM, the slowest available')).toBeOnTheScreen();
});
