import { RefusalError } from '../domain/RefusalError';
import { MAX_MUSIC_BYTES, MAX_MUSIC_MEGABYTES, MAX_TIME_MS } from '../domain/timing/limits';
import { setMusic } from '../domain/timing/music';
import type { PickedFile } from '../services/files';
import { selectProgram } from './editorSelectors';
import { editProgram } from './editorThunks';
import type { AppThunk } from './store';

/**
 * Stores `file` and makes it the open program's music. It is loaded first, for its duration and to prove that it
 * decodes. Rejects with a `RefusalError` for a file that is too large or undecodable, leaving the program unchanged.
 */
export function importMusic(file: PickedFile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { audioPlayer, fileStore } }) => {
    if (file.sizeBytes > MAX_MUSIC_BYTES) {
      throw new RefusalError(
        `That file is over ${MAX_MUSIC_MEGABYTES} MB. Choose a smaller one, such as an MP3 or M4A`,
      );
    }
    const { id, name } = selectProgram(getState());
    const path = await fileStore.storeMedia(file);
    const uri = fileStore.getMediaUri(path);
    const result = await audioPlayer.load({ owner: 'replay', uri, title: name, isLooping: false });
    const { durationMs } = audioPlayer.getStatus();

    const isDecoded = result === 'loaded' && durationMs > 0 && durationMs <= MAX_TIME_MS;
    if (isDecoded && selectProgram(getState()).id === id) {
      dispatch(editProgram((program) => setMusic(program, { path, name: file.name, durationMs })));
      return;
    }
    fileStore.deleteMedia(path);
    if (!isDecoded && result !== 'superseded') {
      throw new RefusalError('That file could not be played. Choose an MP3, M4A or WAV file');
    }
  };
}
