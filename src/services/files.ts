/** The directory under documents that holds music and pictures. Android's backup rules exclude it by this name. */
export const MEDIA_DIRECTORY_NAME = 'media';

export interface PickedFile {
  /** A copy in the purgeable cache. */
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Each method resolves to null on cancellation and rejects when the system denies or fails the request. */
export interface Pickers {
  /** Resolves to a downscaled JPEG. */
  pickImage(): Promise<PickedFile | null>;
  pickAudio(): Promise<PickedFile | null>;
  pickDocument(): Promise<PickedFile | null>;
}

export interface FileStore {
  /** Moves `file` into the documents directory under a unique name and resolves to its relative path. */
  storeMedia(file: PickedFile): Promise<string>;
  getMediaUri(path: string): string;
  hasMedia(path: string): boolean;
  listMediaPaths(): string[];
  deleteMedia(path: string): void;
  /** Writes or overwrites `fileName` in the cache and returns its URI. */
  writeCacheFile(fileName: string, content: string | Uint8Array): string;
  /** Moves the file at `uri` to `fileName` in the cache, overwriting it, and resolves to the new URI. */
  renameCacheFile(uri: string, fileName: string): Promise<string>;
  listCacheFileNames(): string[];
  deleteCacheFile(fileName: string): void;
  /** Decodes the file as UTF-8. */
  readText(uri: string): Promise<string>;
}
