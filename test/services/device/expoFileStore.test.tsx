import { Directory, Paths } from 'expo-file-system';

import { createExpoFileStore } from '../../../src/services/device/expoFileStore';
import type { FileStore, PickedFile } from '../../../src/services/files';
import { createFakeFileStore } from '../../fakes/fakeFiles';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// jest-expo backs expo-file-system with Expo's own in-memory native module.
afterEach(() => [Paths.document, Paths.cache].forEach((root) => root.list().forEach((entry) => entry.delete())));

function createPickedFile(fileStore: FileStore, name: string): PickedFile {
  return { uri: fileStore.writeCacheFile(name, 'audio'), name, sizeBytes: 5 };
}

describe.each([
  ['the Expo file store', createExpoFileStore],
  ['the fake file store', createFakeFileStore],
])('%s', (_name, createFileStore) => {
  test('lists no media on first launch', () => {
    expect(createFileStore().listMediaPaths()).toEqual([]);
  });

  test('stores media under a relative path in the media directory', async () => {
    const fileStore = createFileStore();

    const path = await fileStore.storeMedia(createPickedFile(fileStore, 'waltz.mp3'));

    expect(path).toMatch(/^media\/[^/]+$/);
    expect(fileStore.listMediaPaths()).toEqual([path]);
  });

  test('moves the content of stored media out of the cache', async () => {
    const fileStore = createFileStore();

    const path = await fileStore.storeMedia(createPickedFile(fileStore, 'waltz.mp3'));

    expect(await fileStore.readText(fileStore.getMediaUri(path))).toBe('audio');
    expect(fileStore.listCacheFileNames()).toEqual([]);
  });

  test('keeps two media files that were picked under one name', async () => {
    const fileStore = createFileStore();

    await fileStore.storeMedia(createPickedFile(fileStore, 'waltz.mp3'));
    await fileStore.storeMedia(createPickedFile(fileStore, 'waltz.mp3'));

    expect(fileStore.listMediaPaths()).toHaveLength(2);
  });

  test('reports deleted media as missing', async () => {
    const fileStore = createFileStore();
    const path = await fileStore.storeMedia(createPickedFile(fileStore, 'waltz.mp3'));

    fileStore.deleteMedia(path);

    expect(fileStore.hasMedia(path)).toBe(false);
  });

  test('ignores the deletion of a cache file that the system has purged', () => {
    expect(() => createFileStore().deleteCacheFile('purged.wav')).not.toThrow();
  });

  test('reads UTF-8 bytes back as text', async () => {
    const fileStore = createFileStore();

    const uri = fileStore.writeCacheFile('Boléro 2.json', new TextEncoder().encode('Boléro ⛸'));

    expect(await fileStore.readText(uri)).toBe('Boléro ⛸');
  });

  test('overwrites the target of a rename', async () => {
    const fileStore = createFileStore();
    fileStore.writeCacheFile('Short.pdf', 'old');

    const uri = await fileStore.renameCacheFile(fileStore.writeCacheFile('printed.pdf', 'new'), 'Short.pdf');

    expect(await fileStore.readText(uri)).toBe('new');
    expect(fileStore.listCacheFileNames()).toEqual(['Short.pdf']);
  });
});

describe('only the Expo file store', () => {
  test('keeps the extension by which iOS selects a decoder', async () => {
    const fileStore = createExpoFileStore();

    expect(await fileStore.storeMedia(createPickedFile(fileStore, 'waltz.m4a'))).toMatch(/\.m4a$/);
  });

  test('drops a suffix that is not an extension', async () => {
    const fileStore = createExpoFileStore();

    expect(await fileStore.storeMedia(createPickedFile(fileStore, 'waltz v1.2 [cut]'))).toMatch(/^media\/[\w-]+$/);
  });

  test("leaves other modules' directories out of the cache listing", () => {
    new Directory(Paths.cache, 'DocumentPicker').create();

    expect(createExpoFileStore().listCacheFileNames()).toEqual([]);
  });
});
