import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createExpoPickers } from '../../../src/services/device/expoPickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 1234;
  },
}));

const CANCELLATION = { canceled: true, assets: null } as const;
const pickers = createExpoPickers();

function stubPickedImage(width: number, height: number) {
  const image = { saveAsync: jest.fn(async () => ({ uri: 'file:///cache/small.jpg' })), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/large.heic', width, height }] });
  return { context, image };
}

test('resolves to null when the document picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLATION);

  expect(await pickers.pickDocument()).toBeNull();
});

test('resolves to null when the image picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLATION);

  expect(await pickers.pickImage()).toBeNull();
});

test.each([
  ['pickDocument', '*/*'],
  ['pickAudio', 'audio/*'],
] as const)('%s requests a cached copy of type %s', async (method, type) => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLATION);

  await pickers[method]();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type, copyToCacheDirectory: true });
});

test('measures a document whose provider reports no size', async () => {
  const asset = { uri: 'file:///cache/a.json', name: 'Short.json', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickers.pickDocument()).toEqual({ uri: asset.uri, name: asset.name, sizeBytes: 1234 });
});

test.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('downscales the longer edge of a %i × %i image', async (width, height, expectedSize) => {
  const { context } = stubPickedImage(width, height);

  await pickers.pickImage();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  const { context } = stubPickedImage(800, 600);

  await pickers.pickImage();

  expect(context.resize).not.toHaveBeenCalled();
});

test('returns a JPEG copy of a HEIC image', async () => {
  const { image } = stubPickedImage(800, 600);

  const file = await pickers.pickImage();

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(file?.uri).toBe('file:///cache/small.jpg');
});

test('rejects when the system denies the picker', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('permission denied'));

  await expect(pickers.pickImage()).rejects.toThrow('permission denied');
});
