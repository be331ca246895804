import { RefusalError } from '../domain/RefusalError';
import { assertFileSize, type FileKind } from '../domain/sharing/fileEnvelope';
import type { FileStore, PickedFile } from './files';
import type { ShareRequest, Sharing } from './sharing';

/** Creates a file only if the device can share, then opens the system sheet. Every known cause is a `RefusalError`. */
export async function shareNewFile(
  sharing: Sharing,
  request: Omit<ShareRequest, 'uri'>,
  createFile: () => Promise<string> | string,
): Promise<void> {
  if (!(await sharing.isAvailable())) {
    throw new RefusalError('No app on this device can receive the file. Set up mail or a cloud drive, then try again.');
  }
  const uri = await createFile();
  await sharing.shareFile({ ...request, uri }).catch((cause: unknown) => {
    throw new RefusalError('Sharing did not open. Check that mail or a cloud drive is set up, then try again.', {
      cause,
    });
  });
}

/** Refuses a `file` that is too large for `kind` without reading it. */
export async function readPickedFile(fileStore: FileStore, kind: FileKind, file: PickedFile): Promise<string> {
  assertFileSize(kind, file.sizeBytes);
  return fileStore.readText(file.uri).catch((cause: unknown) => {
    throw new RefusalError('This file could not be read as text. Choose a Rinktrace file, ending in .json.', { cause });
  });
}
