import { randomUUID } from 'expo-crypto';
import { del, get, keys, set } from 'idb-keyval';

import { type FileStore, MEDIA_DIRECTORY_NAME } from '../../src/services/files';

const MEDIA_PREFIX = `${MEDIA_DIRECTORY_NAME}/`;
const MISSING_FILE_URI = 'data:,';

async function readStoredMedia(): Promise<Map<string, string>> {
  const paths = (await keys<string>()).filter((key) => key.startsWith(MEDIA_PREFIX));
  const urisByPath = new Map<string, string>();
  for (const path of paths) {
    const blob = await get<Blob>(path);
    if (blob) urisByPath.set(path, URL.createObjectURL(blob));
  }
  return urisByPath;
}

function revokeUri(uris: Map<string, string>, key: string): void {
  const uri = uris.get(key);
  if (uri !== undefined) URL.revokeObjectURL(uri);
  uris.delete(key);
}

/** Files are blob URLs. Media is copied to IndexedDB so that it survives a reload; the cache does not. */
export async function createPreviewFileStore(): Promise<FileStore> {
  const mediaUris = await readStoredMedia();
  const cacheUris = new Map<string, string>();

  function writeCacheBlob(fileName: string, content: BlobPart, type?: string): string {
    revokeUri(cacheUris, fileName);
    const uri = URL.createObjectURL(new Blob([content], { type }));
    cacheUris.set(fileName, uri);
    return uri;
  }

  return {
    async storeMedia(file) {
      const blob = await (await fetch(file.uri)).blob();
      const path = MEDIA_PREFIX + randomUUID();
      await set(path, blob);
      mediaUris.set(path, URL.createObjectURL(blob));
      return path;
    },
    getMediaUri: (path) => mediaUris.get(path) ?? MISSING_FILE_URI,
    hasMedia: (path) => mediaUris.has(path),
    listMediaPaths: () => [...mediaUris.keys()],
    deleteMedia(path) {
      revokeUri(mediaUris, path);
      void del(path);
    },
    writeCacheFile: (fileName, content) => writeCacheBlob(fileName, content as BlobPart),
    async renameCacheFile(uri, fileName) {
      const blob = await (await fetch(uri)).blob();
      URL.revokeObjectURL(uri);
      return writeCacheBlob(fileName, blob, blob.type);
    },
    listCacheFileNames: () => [...cacheUris.keys()],
    deleteCacheFile: (fileName) => revokeUri(cacheUris, fileName),
    readText: async (uri) => (await fetch(uri)).text(),
  };
}
