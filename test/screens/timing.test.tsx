import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Program } from '../../src/domain/program/types';
import { readProgram } from '../../src/services/database/repositories/programRepository';
import type { Services } from '../../src/services/services';
import { buildElement, buildProgram, buildStroke } from '../builders/programBuilders';
import { LANDSCAPE_TABLET_WINDOW, press, renderEditor, setWindowSize, typeText } from '../harness/renderApp';

const MUSIC = { musicPath: 'media/song', musicName: 'Song.m4a', musicDurationMs: 160_000 };

async function renderTiming(overrides: Partial<Program>, { hasMusicFile = true } = {}) {
  const program = buildProgram(overrides);
  const { services, database } = await renderEditor(program, {
    pane: 'Timing',
    prepare({ services: { fileStore } }) {
      if (hasMusicFile) fileStore.files.set(fileStore.getMediaUri(MUSIC.musicPath), 'audio');
    },
  });
  return { services, readStoredProgram: () => readProgram(database, program.id) };
}

async function playAndPauseAt({ audioPlayer }: Services, positionMs: number): Promise<void> {
  await press('Play');
  await press('Pause');
  await act(() => audioPlayer.seek(positionMs));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test.each([
  ['Add elements', 'Elements', {}],
  ['Draw the pattern', 'Pattern', { elements: [buildElement()] }],
  ['Place markers', 'Pattern', { elements: [buildElement()], strokes: [buildStroke()] }],
])('"%s" opens the %s pane', async (label, pane, overrides) => {
  await renderTiming(overrides);

  await press(label);

  expect(screen.getByRole('tab', { name: pane })).toBeSelected();
});

describe('a time-based program', () => {
  const buildJumps = (startMs: number | null = null): Partial<Program> => ({
    ...MUSIC,
    elements: [buildElement({ codeId: '2A', startMs }), buildElement({ codeId: '3T' })],
  });

  test('Mark stamps the position at touch-down, ticks and names the next element', async () => {
    const { services, readStoredProgram } = await renderTiming(buildJumps());
    await press('Play');
    services.audioPlayer.positionMs = 16_240;

    fireEvent(screen.getByRole('button', { name: 'Mark 2A' }), 'pressIn');

    expect(readStoredProgram().elements[0].startMs).toBe(16_240);
    expect(services.haptics.tickCount).toBe(1);
    expect(screen.getByRole('button', { name: 'Mark 3T' })).toBeVisible();
  });

  test('a screen reader’s press, which has no touch-down, also marks', async () => {
    const { services, readStoredProgram } = await renderTiming(buildJumps());
    await press('Play');
    services.audioPlayer.positionMs = 5000;

    await press('Mark 2A');

    expect(readStoredProgram().elements[0].startMs).toBe(5000);
  });

  test('the Mark button starts the music that has not played yet, and marks nothing', async () => {
    const { services, readStoredProgram } = await renderTiming(buildJumps());

    await press('Play to mark 2A');

    expect(services.audioPlayer.getStatus().isPlaying).toBe(true);
    expect(readStoredProgram().elements[0].startMs).toBeNull();
  });

  test('a pause one frame after the start counts as the start', async () => {
    const { services } = await renderTiming(buildJumps());

    await playAndPauseAt(services, 17);

    expect(screen.getByRole('button', { name: 'Play to mark 2A' })).toBeVisible();
  });

  test('Mark stamps the position of a pause', async () => {
    const { services, readStoredProgram } = await renderTiming(buildJumps());
    await playAndPauseAt(services, 9000);

    await press('Mark 2A');

    expect(readStoredProgram().elements[0].startMs).toBe(9000);
  });

  test('a mark moves by 0.1 s', async () => {
    const { readStoredProgram } = await renderTiming(buildJumps(16_200));
    await press(/^Timing of 1/);

    await press('0.1 seconds later');

    expect(readStoredProgram().elements[0].startMs).toBe(16_300);
  });

  test('"Mark again" plays from before the old mark and makes it the next one', async () => {
    const { services } = await renderTiming(buildJumps(16_200));
    await press(/^Timing of 1/);

    await press('Mark again');

    expect(services.audioPlayer.positionMs).toBe(13_200);
    expect(screen.getByRole('button', { name: 'Mark 2A' })).toBeVisible();
  });

  test('missing music can be chosen again, keeping the marks', async () => {
    const { services, readStoredProgram } = await renderTiming(buildJumps(16_200), { hasMusicFile: false });
    expect(screen.getByText('Music file unavailable')).toBeVisible();
    services.pickers.nextResult = services.fileStore.createPickedFile('Song.m4a', 'audio');

    await press('Choose music again');

    expect(screen.queryByText('Music file unavailable')).toBeNull();
    expect(readStoredProgram().elements[0].startMs).toBe(16_200);
  });

  test('a failed picker is explained, with a link to settings', async () => {
    const { services } = await renderTiming({});
    services.pickers.nextResult = new Error('permission denied');

    await press('Choose music');
    await press('Open settings');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  test('changing the timing mode clears the marks only after confirmation', async () => {
    const { readStoredProgram } = await renderTiming(buildJumps(16_200));
    await press(/^Timing settings/);
    await press('Beat-based', 'radio');
    expect(readStoredProgram().elements[0].startMs).toBe(16_200);

    await press('Change and clear');

    expect(readStoredProgram()).toMatchObject({ timingMode: 'beat', elements: [{ startMs: null }, { startMs: null }] });
  });
});

describe('a beat-based program', () => {
  const buildDance = (): Partial<Program> => ({
    discipline: 'solo_dance_uk',
    timingMode: 'beat',
    elements: ['RFO', 'LFI', 'RFI'].map((codeId) => buildElement({ codeId })),
  });

  test('one tap a step enters the beats, halves included', async () => {
    await renderTiming(buildDance());

    for (const length of ['4 beats', '1½ beats', '½ beat']) await press(length);

    expect(screen.getByRole('button', { name: 'Timing of 3, RFI, Bar 2, beat 2½, ½ beat' })).toBeVisible();
  });

  test('the bar count can be fitted to the entered steps', async () => {
    const { readStoredProgram } = await renderTiming(buildDance());
    for (const length of ['4 beats', '3 beats', '1 beat']) await press(length);

    await press('Use 2 bars');

    expect(readStoredProgram().bars).toBe(2);
  });

  test('a refused bar count stays in its field with the cause', async () => {
    await renderTiming(buildDance());
    await press(/^Timing settings/);

    typeText('Bars', '900');
    fireEvent(screen.getByLabelText('Bars'), 'submitEditing');

    expect(screen.getByText('Enter a whole number from 1 to 300')).toBeVisible();
    expect(screen.getByLabelText('Bars')).toHaveDisplayValue('900');
  });

  test('a stepper continues from the number that is being typed', async () => {
    const { readStoredProgram } = await renderTiming(buildDance());
    await press(/^Timing settings/);
    typeText('Bars', '7');

    await press('Increase Bars');

    expect(readStoredProgram().bars).toBe(8);
  });

  test('one partner’s finished steps are not reported as everything', async () => {
    const elements = [
      buildElement({ codeId: 'LFO', partner: 'man', startBeat: 0, lengthBeats: 4 }),
      buildElement({ codeId: 'RFO', partner: 'lady' }),
    ];
    await renderTiming({ discipline: 'couples_dance', timingMode: 'beat', elements });

    await press('Man', 'radio');

    expect(screen.getByText('The man’s part is timed')).toBeVisible();
  });

  test('a small window reports missing music in the transport', async () => {
    await renderTiming({ ...buildDance(), ...MUSIC }, { hasMusicFile: false });

    setWindowSize({ width: 320, height: 568 });

    expect(screen.getByRole('button', { name: 'Timing settings, Music unavailable, using metronome' })).toBeVisible();
  });

  test('beat 1 is marked against the music', async () => {
    const { services, readStoredProgram } = await renderTiming({ ...buildDance(), ...MUSIC });
    await press(/^Timing settings/);
    await press('Play and mark beat 1');
    services.audioPlayer.positionMs = 4350;

    await press('Mark beat 1');

    expect(readStoredProgram().firstBeatMs).toBe(4350);
  });

  test('missing music falls back to the metronome and says so', async () => {
    const { services } = await renderTiming({ ...buildDance(), ...MUSIC }, { hasMusicFile: false });

    await press('Play');

    expect(services.audioPlayer.getStatus().track?.uri).toContain('click-track');
    expect(screen.getByText('Using the metronome.')).toBeVisible();
  });
});

describe('a replay', () => {
  const program = { ...MUSIC, strokes: [buildStroke()], elements: [buildElement({ startMs: 1000 })] };

  test('continues through a change of pane and a rotation', async () => {
    const { services } = await renderTiming(program);
    await press('Play');

    await press('Elements', 'tab');
    setWindowSize(LANDSCAPE_TABLET_WINDOW);

    expect(services.audioPlayer.getStatus().isPlaying).toBe(true);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('keeps its controls in view when a tablet is turned upright', async () => {
    await renderTiming(program);
    await press('Pattern', 'tab');
    setWindowSize(LANDSCAPE_TABLET_WINDOW);
    await press('Play');

    setWindowSize({ width: 820, height: 1180 });

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('stops when the editor closes', async () => {
    const { services } = await renderTiming(program);
    await press('Play');

    await press('Back');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(services.audioPlayer.getStatus().isPlaying).toBe(false);
  });
});

describe('a paused replay on a sideways tablet', () => {
  const getHighlightedRowLabels = (): string[] =>
    screen
      .getAllByRole('button', { name: /^(\d|Timing of)/, selected: true })
      .map(({ props }) => props.accessibilityLabel);

  async function renderPausedReplay(): Promise<void> {
    const elements = [buildElement({ codeId: '2A', startMs: 1000 }), buildElement({ codeId: '3T', startMs: 5000 })];
    const { services } = await renderTiming({ ...MUSIC, elements });
    setWindowSize(LANDSCAPE_TABLET_WINDOW);
    await playAndPauseAt(services, 6000);
  }

  test('highlights its entry in the Elements and Timing panes', async () => {
    await renderPausedReplay();

    expect(getHighlightedRowLabels()).toEqual([expect.stringContaining('3T'), 'Timing of 2, 3T, 0:05.0']);
  });

  test('yields the highlight of the Elements pane to a newly added element', async () => {
    await renderPausedReplay();

    typeText('Type codes', '3Lz');
    fireEvent(screen.getByLabelText('Type codes'), 'submitEditing');

    expect(getHighlightedRowLabels()).toEqual([expect.stringContaining('3Lz'), 'Timing of 2, 3T, 0:05.0']);
  });
});
