import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTimers, getDialTempo, typeTempo } from '../harness/metronomeActions';
import { launchApp, press, renderApp, setWindowSize, typeText } from '../harness/renderApp';

async function renderMetronome() {
  const { services } = await renderApp();
  await press('Metronome', 'tab');
  return services;
}

async function renderPlayingMetronome() {
  const services = await renderMetronome();
  await press('Start');
  services.audioPlayer.calls.length = 0;
  return services;
}

test('dragging the dial to its top sets the middle tempo', async () => {
  await renderMetronome();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('tempo-dial'), [
      { state: State.BEGAN, x: 15, y: 126 },
      { state: State.ACTIVE, x: 48, y: 48 },
      { x: 126, y: 15 },
      { state: State.END, x: 126, y: 15 },
    ]),
  );

  expect(getDialTempo()).toBe(155);
});

test('a screen reader adjusts the dial by one', async () => {
  await renderMetronome();

  fireEvent(screen.getByRole('adjustable', { name: 'Tempo' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(getDialTempo()).toBe(119);
});

test('a tempo that is not a number stays in the field with its error', async () => {
  await renderMetronome();

  await typeTempo('fast');

  expect(screen.getByText('Enter a number, such as 120')).toBeOnTheScreen();
  expect(screen.getByLabelText('Beats per minute')).toHaveDisplayValue('fast');
});

test('a dance found by its other name sets the tempo', async () => {
  await renderMetronome();
  await press('Find a dance');
  typeText('Search dances', '14 step');

  fireEvent.press(within(screen.getByLabelText('Dances')).getByRole('button', { name: /^Fourteenstep/ }));

  expect(getDialTempo()).toBe(112);
});

test('the last dance is remembered after a restart', async () => {
  const services = await renderMetronome();
  await press('Dutch Waltz, 138 BPM, 3/4');

  screen.unmount();
  await launchApp(services);
  await press('Metronome', 'tab');

  expect(screen.getByRole('button', { name: 'Type a tempo' })).toHaveTextContent(/^138.*Dutch Waltz$/);
});

test('quick tempo changes load one track, at the final tempo', async () => {
  const { audioPlayer } = await renderPlayingMetronome();

  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await press('Faster');
    await advanceTimers(100);
  }
  await advanceTimers(1000);

  expect(audioPlayer.calls).toEqual(['pause', 'load', 'seek', 'play']);
  expect(audioPlayer.getStatus().track.title).toBe('Metronome · 123 BPM · 4/4');
});

test('stopping cancels a pending tempo change', async () => {
  const { audioPlayer } = await renderPlayingMetronome();
  await press('Faster');

  await press('Stop');
  await advanceTimers(1000);

  expect(audioPlayer.calls).toEqual(['pause']);
});

test('a play from the Lock Screen takes up settings that changed while stopped', async () => {
  const { audioPlayer } = await renderPlayingMetronome();
  await press('Stop');
  await press('3/4', 'radio');

  act(() => audioPlayer.emitStatus({ isPlaying: true }));
  await advanceTimers(1000);

  expect(audioPlayer.getStatus().track.title).toBe('Metronome · 120 BPM · 3/4');
});

test('a pause from the Lock Screen shows as stopped', async () => {
  const { audioPlayer } = await renderPlayingMetronome();

  act(() => audioPlayer.emitStatus({ isPlaying: false }));

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('replay taking the player shows as stopped', async () => {
  const { audioPlayer } = await renderPlayingMetronome();

  await act(async () => {
    await audioPlayer.load({ owner: 'replay', uri: 'file:///documents/media/1', title: 'Short', isLooping: false });
    audioPlayer.play();
  });

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('rotation leaves it playing', async () => {
  const { audioPlayer } = await renderPlayingMetronome();

  setWindowSize({ width: 844, height: 390 });
  await advanceTimers(1000);

  expect(audioPlayer.calls).toEqual([]);
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('rotation keeps a half-typed tempo', async () => {
  await renderMetronome();
  await press('Type a tempo');
  typeText('Beats per minute', '13');

  setWindowSize({ width: 844, height: 390 });

  expect(screen.getByLabelText('Beats per minute')).toHaveDisplayValue('13');
});

test('another tab can stop it', async () => {
  const { audioPlayer } = await renderPlayingMetronome();
  await press('Programs', 'tab');

  await press('Stop metronome');

  expect(audioPlayer.getStatus().isPlaying).toBe(false);
});

test('a failed write of the click track is shown', async () => {
  const { fileStore } = await renderMetronome();
  fileStore.writeCacheFile = () => {
    throw new Error('ENOSPC');
  };

  await press('Start');

  expect(await screen.findByText(/^The metronome could not play/)).toBeOnTheScreen();
});
