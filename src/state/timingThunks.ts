import { RefusalError } from '../domain/RefusalError';
import { MAX_MUSIC_BYTES, MAX_MUSIC_MEGABYTES, MAX_TIME_MS } from '../domain/timing/limits';
import { setMusic } from '../domain/timing/music';
import type { AudioPlayer } from '../services/audioPlayer';
import type { PickedFile } from '../services/files';
import { selectProgram } from './editorSelectors';
import { editProgram } from './editorThunks';
import type { AppThunk } from './store';

/** Resolves to the duration of the audio at `uri`, which also proves that it decodes. Rejects with a `RefusalError`. */
async function measureDurationMs(audioPlayer: AudioPlayer, uri: string, title: string): Promise<number> {
  const result = await audioPlayer.load({ owner: 'replay', uri, title, isLooping: false });
  if (result === 'superseded') {
    throw new RefusalError('The music was not added, because something else started playing. Choose it again');
  }
  const { durationMs } = audioPlayer.getStatus();
  const isDecoded = result === 'loaded' && durationMs > 0 && durationMs <= MAX_TIME_MS;
  if (!isDecoded) throw new RefusalError('That file could not be played. Choose an MP3, M4A or WAV file');
  return durationMs;
}

/**
 * Stores `file` and makes it the open program's music. Rejects with a `RefusalError` if the file is too large or
 * undecodable or the import is interrupted, leaving the program unchanged.
 */
export function importMusic(file: PickedFile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { audioPlayer, fileStore } }) => {
    if (file.sizeBytes > MAX_MUSIC_BYTES) {
      throw new RefusalError(
        `That file is over ${MAX_MUSIC_MEGABYTES} MB. Choose a smaller one, such as an MP3 or M4A`,
      );
    }
    const { id, name } = selectProgram(getState());

    function assertProgramOpen(): void {
      if (selectProgram(getState()).id === id) return;
      throw new RefusalError(`The music was not added to “${name}”, because another program was opened`);
    }

    const path = await fileStore.storeMedia(file);
    try {
      assertProgramOpen();
      const durationMs = await measureDurationMs(audioPlayer, fileStore.getMediaUri(path), name);
      assertProgramOpen();
      dispatch(editProgram((program) => setMusic(program, { path, name: file.name, durationMs })));
    } catch (error) {
      fileStore.deleteMedia(path);
      throw error;
    }
  };
}
