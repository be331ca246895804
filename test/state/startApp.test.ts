import { insertProgram } from '../../src/services/database/repositories/programRepository';
import { startApp } from '../../src/state/startApp';
import { buildProgram } from '../builders/programBuilders';
import { createTestStore } from '../harness/createTestStore';

test('deletes only the media files that no program refers to', async () => {
  const { services, database } = await createTestStore();
  const { fileStore } = services;
  const storeMedia = (name: string) => fileStore.storeMedia(fileStore.createPickedFile(name));
  const musicPath = await storeMedia('music.m4a');
  const backgroundPath = await storeMedia('diagram.jpg');
  await storeMedia('replaced.jpg');
  insertProgram(database, buildProgram({ musicPath, backgroundPath }));

  await startApp(services);

  expect(fileStore.listMediaPaths()).toEqual([musicPath, backgroundPath]);
});

test.each(['listMediaPaths', 'deleteMedia'] as const)('opens the app when %s fails', async (methodName) => {
  const { services } = await createTestStore();
  await services.fileStore.storeMedia(services.fileStore.createPickedFile('replaced.jpg'));
  jest.spyOn(services.fileStore, methodName).mockImplementation(() => {
    throw new Error('permission denied');
  });

  await expect(startApp(services)).resolves.toHaveProperty('dispatch');
});
