import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { type FileStore, MEDIA_DIRECTORY_NAME } from '../files';

/** iOS selects an audio decoder by extension. Any other suffix is user text, which is not safe in a file URI. */
const MEDIA_EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;

function listFileNames(directory: Directory): string[] {
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => file.name);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export function createExpoFileStore(): FileStore {
  const mediaDirectory = new Directory(Paths.document, MEDIA_DIRECTORY_NAME);

  return {
    async storeMedia({ uri }) {
      const extension = MEDIA_EXTENSION_PATTERN.exec(uri)?.[0] ?? '';
      const path = `${MEDIA_DIRECTORY_NAME}/${randomUUID()}${extension}`;
      mediaDirectory.create({ idempotent: true });
      await new File(uri).move(new File(Paths.document, path));
      return path;
    },
    getMediaUri: (path) => new File(Paths.document, path).uri,
    hasMedia: (path) => new File(Paths.document, path).exists,
    listMediaPaths: () => listFileNames(mediaDirectory).map((fileName) => `${MEDIA_DIRECTORY_NAME}/${fileName}`),
    deleteMedia: (path) => deleteFile(new File(Paths.document, path)),
    writeCacheFile(fileName, content) {
      const file = new File(Paths.cache, fileName);
      file.write(content);
      return file.uri;
    },
    async renameCacheFile(uri, fileName) {
      const target = new File(Paths.cache, fileName);
      await new File(uri).move(target, { overwrite: true });
      return target.uri;
    },
    listCacheFileNames: () => listFileNames(Paths.cache),
    deleteCacheFile: (fileName) => deleteFile(new File(Paths.cache, fileName)),
    readText: (uri) => new File(uri).text(),
  };
}
