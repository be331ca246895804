import { useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';
import { type AudioOwner, type AudioStatus, EMPTY_AUDIO_STATUS } from '../../services/audioPlayer';

/** Returns the player's status while `owner` holds it, and an empty status otherwise. */
export function useAudioStatus(owner: AudioOwner): AudioStatus {
  const { audioPlayer } = useServices();
  return useSyncExternalStore(audioPlayer.subscribe, () => {
    const status = audioPlayer.getStatus();
    return status.track?.owner === owner ? status : EMPTY_AUDIO_STATUS;
  });
}
