import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedFile, Pickers } from '../files';

const MAX_IMAGE_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** Measures the cached copy, because an Android document provider may report no size. */
function describeFile(uri: string, name: string): PickedFile {
  return { uri, name, sizeBytes: new File(uri).size };
}

/** Resolves to the URI of a JPEG copy whose longer edge is at most `MAX_IMAGE_EDGE_PIXELS`. */
async function saveDownscaledJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_IMAGE_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_IMAGE_EDGE_PIXELS } : { height: MAX_IMAGE_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The native bitmaps would otherwise stay allocated until the next garbage collection.
  image.release();
  context.release();
  return savedImage.uri;
}

async function pickImage(): Promise<PickedFile | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (result.canceled) return null;
  const [asset] = result.assets;
  return describeFile(await saveDownscaledJpeg(asset), asset.fileName ?? 'Picture');
}

async function pickDocumentOfType(type: string): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ type, copyToCacheDirectory: true });
  if (result.canceled) return null;
  const [{ uri, name }] = result.assets;
  return describeFile(uri, name);
}

/** Both system pickers run outside the app's process, so neither needs a permission. */
export function createExpoPickers(): Pickers {
  return {
    pickImage,
    pickAudio: () => pickDocumentOfType('audio/*'),
    // Mail and drive apps label JSON attachments with arbitrary MIME types.
    pickDocument: () => pickDocumentOfType('*/*'),
  };
}
