import { type ClickTrack, renderClickTrack } from '../domain/metronome/clickTrack';
import { BEATS_PER_BAR } from '../domain/metronome/tempo';
import type { FileStore } from './files';

const FILE_NAME_PREFIX = 'click-track-';

/**
 * Writes `clickTrack` as the only click track in the cache and returns its URI. Throws if the write fails.
 * The previous track's file is deleted, so load the result at once.
 */
export function cacheClickTrack(fileStore: FileStore, clickTrack: ClickTrack): string {
  for (const fileName of fileStore.listCacheFileNames()) {
    if (fileName.startsWith(FILE_NAME_PREFIX)) fileStore.deleteCacheFile(fileName);
  }
  // The name identifies the content, so the player never sees different audio under one URI.
  const { tempoBpm, signature, barCount } = clickTrack;
  const fileName = `${FILE_NAME_PREFIX}${tempoBpm}-${BEATS_PER_BAR[signature]}-${barCount}.wav`;
  return fileStore.writeCacheFile(fileName, renderClickTrack(clickTrack));
}
