import { MAX_MUSIC_BYTES } from '../../src/domain/timing/limits';
import { insertProgram, readProgram } from '../../src/services/database/repositories/programRepository';
import { openProgram } from '../../src/state/editorThunks';
import { importMusic } from '../../src/state/timingThunks';
import { buildProgram } from '../builders/programBuilders';
import { createTestStore } from '../harness/createTestStore';

async function openEmptyProgram() {
  const { services, database, store } = await createTestStore();
  const program = buildProgram();
  insertProgram(database, program);
  store.dispatch(openProgram(program.id));
  const file = services.fileStore.createPickedFile('Song.m4a', 'audio');
  return { services, database, store, file, readStoredProgram: () => readProgram(database, program.id) };
}

test('importMusic stores the relative path, name and duration', async () => {
  const { store, file, readStoredProgram } = await openEmptyProgram();

  await store.dispatch(importMusic({ ...file, sizeBytes: MAX_MUSIC_BYTES }));

  expect(readStoredProgram()).toMatchObject({ musicPath: 'media/1', musicName: 'Song.m4a', musicDurationMs: 160_000 });
});

test('importMusic refuses a file over 200 MB', async () => {
  const { store, file } = await openEmptyProgram();

  await expect(store.dispatch(importMusic({ ...file, sizeBytes: MAX_MUSIC_BYTES + 1 }))).rejects.toThrow('over 200 MB');
});

test('importMusic refuses an undecodable file and keeps no copy', async () => {
  const { services, store, file } = await openEmptyProgram();
  services.audioPlayer.unavailableUris.add(services.fileStore.getMediaUri('media/1'));

  await expect(store.dispatch(importMusic(file))).rejects.toThrow('could not be played');
  expect(services.fileStore.listMediaPaths()).toEqual([]);
});

test('importMusic names the cause when other audio interrupts it', async () => {
  const { services, store, file } = await openEmptyProgram();
  jest.spyOn(services.audioPlayer, 'load').mockResolvedValueOnce('superseded');

  await expect(store.dispatch(importMusic(file))).rejects.toThrow('something else started playing');
});

test('importMusic leaves the player to a program that was opened during the copy', async () => {
  const { services, database, store, file } = await openEmptyProgram();
  const otherProgram = buildProgram({ id: 'other' });
  insertProgram(database, otherProgram);

  const importResult = store.dispatch(importMusic(file));
  store.dispatch(openProgram(otherProgram.id));

  await expect(importResult).rejects.toThrow('another program was opened');
  expect(services.audioPlayer.calls).toEqual([]);
});
