import type { FileStore, PickedFile, Pickers } from '../../src/services/files';

const DOCUMENTS_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

export interface FakeFileStore extends FileStore {
  /** The content of every file, by URI. */
  files: Map<string, string | Uint8Array>;
  /** Puts a file in the cache as a picker would. */
  createPickedFile(name: string, content?: string | Uint8Array): PickedFile;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, string | Uint8Array>();
  let mediaCount = 0;

  const listNames = (directoryUri: string): string[] =>
    [...files.keys()].filter((uri) => uri.startsWith(directoryUri)).map((uri) => uri.slice(directoryUri.length));

  function readFile(uri: string): string | Uint8Array {
    const content = files.get(uri);
    if (content === undefined) throw new Error(`no file exists at uri ${uri}`);
    return content;
  }

  function moveFile(sourceUri: string, targetUri: string): string {
    const content = readFile(sourceUri);
    files.delete(sourceUri);
    files.set(targetUri, content);
    return targetUri;
  }

  function writeCacheFile(fileName: string, content: string | Uint8Array): string {
    files.set(CACHE_URI + fileName, content);
    return CACHE_URI + fileName;
  }

  return {
    files,
    writeCacheFile,
    createPickedFile: (name, content = '') => ({ uri: writeCacheFile(name, content), name, sizeBytes: content.length }),
    async storeMedia(file) {
      mediaCount += 1;
      const path = `media/${mediaCount}`;
      moveFile(file.uri, DOCUMENTS_URI + path);
      return path;
    },
    getMediaUri: (path) => DOCUMENTS_URI + path,
    hasMedia: (path) => files.has(DOCUMENTS_URI + path),
    listMediaPaths: () => listNames(DOCUMENTS_URI),
    deleteMedia: (path) => void files.delete(DOCUMENTS_URI + path),
    renameCacheFile: async (uri, fileName) => moveFile(uri, CACHE_URI + fileName),
    listCacheFileNames: () => listNames(CACHE_URI),
    deleteCacheFile: (fileName) => void files.delete(CACHE_URI + fileName),
    async readText(uri) {
      const content = readFile(uri);
      return typeof content === 'string' ? content : new TextDecoder('utf-8', { ignoreBOM: true }).decode(content);
    },
  };
}

export interface FakePickers extends Pickers {
  /** What every picker returns: a file, null for a cancellation, or an error to reject with. */
  nextResult: PickedFile | Error | null;
}

export function createFakePickers(): FakePickers {
  async function pickFile(): Promise<PickedFile | null> {
    if (pickers.nextResult instanceof Error) throw pickers.nextResult;
    return pickers.nextResult;
  }
  const pickers: FakePickers = { nextResult: null, pickImage: pickFile, pickAudio: pickFile, pickDocument: pickFile };
  return pickers;
}
