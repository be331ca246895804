import type { Program } from '../../src/domain/program/types';
import { insertProgram } from '../../src/services/database/repositories/programRepository';
import { editProgram, openProgram } from '../../src/state/editorThunks';
import { setSelectedElementId } from '../../src/state/slices/editorSlice';
import { createReplayController } from '../../src/state/timingReplayController';
import { buildElement, buildProgram } from '../builders/programBuilders';
import { createTestStore } from '../harness/createTestStore';

const MUSIC = { musicPath: 'media/song', musicName: 'Song.m4a', musicDurationMs: 160_000 };
const MUSIC_URI = 'file:///documents/media/song';
const METRONOME_TRACK = { owner: 'metronome', uri: 'file:///cache/loop.wav', title: '', isLooping: true } as const;

async function connectController(overrides: Partial<Program>, hasMusicFile = true) {
  const { services, database, store } = await createTestStore();
  const program = buildProgram(overrides);
  insertProgram(database, program);
  store.dispatch(openProgram(program.id));
  if (hasMusicFile) services.fileStore.files.set(MUSIC_URI, 'audio');
  const controller = createReplayController(services, store);
  return {
    controller,
    disconnect: controller.connect(),
    player: services.audioPlayer,
    fileStore: services.fileStore,
    store,
  };
}

test('connecting loads nothing, so a playing metronome continues', async () => {
  const { player } = await connectController(MUSIC);

  expect(player.calls).toEqual([]);
});

test('a beat-based program without music plays its bars and a one-bar count-in', async () => {
  const { controller, player } = await connectController({ timingMode: 'beat', bars: 8 });

  await controller.play();

  expect(player.getStatus()).toMatchObject({ isPlaying: true, track: { uri: expect.stringContaining('120-4-9') } });
});

test('playing from an element starts the music at its mark', async () => {
  const elements = [buildElement({ id: 'axel', startMs: 33_800 })];
  const { controller, player } = await connectController({ ...MUSIC, elements });

  await controller.playFromEntry('axel');

  expect(player.positionMs).toBe(33_800);
});

test('playing from a step with the metronome starts one bar before it', async () => {
  const elements = [buildElement({ id: 'step', startBeat: 8 })];
  const { controller, player } = await connectController({ timingMode: 'beat', elements });

  await controller.playFromEntry('step');

  // The step is at 6 s of the track, whose first 2 s are the count-in.
  expect(player.positionMs).toBe(4000);
});

test('playing from a step after the last bar is refused', async () => {
  const elements = [buildElement({ id: 'step', startBeat: 8 })];
  const { controller } = await connectController({ timingMode: 'beat', bars: 2, elements });

  await expect(controller.playFromEntry('step')).rejects.toThrow('starts after the replay ends');
});

test('playing after the track has ended starts again', async () => {
  const { controller, player } = await connectController(MUSIC);
  await controller.seek(1);

  await controller.play();

  expect(player.positionMs).toBe(0);
});

test('playing clears the selection', async () => {
  const { controller, store } = await connectController({ ...MUSIC, elements: [buildElement({ id: 'axel' })] });
  store.dispatch(setSelectedElementId('axel'));

  await controller.play();

  expect(store.getState().editor.selectedElementId).toBeNull();
});

test('resuming keeps the position', async () => {
  const { controller, player } = await connectController(MUSIC);
  await controller.seek(0.25);

  await controller.play();

  expect(player.positionMs).toBe(40_000);
});

test('repeat that is set before playing loops the track', async () => {
  const { controller, player } = await connectController(MUSIC);
  controller.setRepeating(true);

  await controller.play();

  expect(player.getStatus().track?.isLooping).toBe(true);
});

test('a missing file is reported before anything plays', async () => {
  const { controller } = await connectController(MUSIC, false);

  expect(controller.state.get().unavailablePath).toBe(MUSIC.musicPath);
});

test('a beat-based program with undecodable music plays the metronome', async () => {
  const { controller, player } = await connectController({ ...MUSIC, timingMode: 'beat' });
  player.unavailableUris.add(MUSIC_URI);

  await controller.play();

  expect(player.getStatus()).toMatchObject({ isPlaying: true, track: { uri: expect.stringContaining('click-track') } });
});

test('changing the tempo stops a replay to the metronome', async () => {
  const { controller, player, store } = await connectController({ timingMode: 'beat' });
  await controller.play();

  store.dispatch(editProgram((program) => ({ ...program, tempoBpm: 100 })));

  expect(player.getStatus().isPlaying).toBe(false);
});

test('playing after the metronome took the player loads the music again', async () => {
  const { controller, player } = await connectController(MUSIC);
  await controller.play();
  await player.load(METRONOME_TRACK);

  await controller.play();

  expect(player.getStatus().track?.uri).toBe(MUSIC_URI);
});

test('playing after an import loaded another file loads the program’s music again', async () => {
  const { controller, player } = await connectController(MUSIC);
  await controller.play();
  await player.load({ owner: 'replay', uri: 'file:///documents/media/imported', title: '', isLooping: false });

  await controller.play();

  expect(player.getStatus().track?.uri).toBe(MUSIC_URI);
});

test('disconnecting while the track loads plays nothing', async () => {
  const { controller, disconnect, player } = await connectController(MUSIC);

  const playing = controller.play();
  disconnect();
  await playing;

  expect(player.calls).not.toContain('play');
});

test('disconnecting leaves the metronome playing', async () => {
  const { disconnect, player } = await connectController(MUSIC);
  await player.load(METRONOME_TRACK);
  player.play();

  disconnect();

  expect(player.getStatus().isPlaying).toBe(true);
});

test('playing tries again after the click track could not be written', async () => {
  const { controller, player, fileStore } = await connectController({ ...MUSIC, timingMode: 'beat' });
  await controller.play();
  controller.setPreferredSource('metronome');
  jest.spyOn(fileStore, 'writeCacheFile').mockImplementationOnce(() => {
    throw new Error('disk full');
  });
  await expect(controller.play()).rejects.toThrow('disk full');

  await controller.play();

  expect(player.getStatus().isPlaying).toBe(true);
});
