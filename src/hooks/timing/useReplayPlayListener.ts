import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Calls `listener` on each player event that finds a replay playing, without rendering the caller. */
export function useReplayPlayListener(listener: () => void): void {
  const { audioPlayer } = useServices();
  const handlePlayerEvent = useEffectEvent(() => {
    const { track, isPlaying } = audioPlayer.getStatus();
    if (isPlaying && track?.owner === 'replay') listener();
  });
  useEffect(() => audioPlayer.subscribe(() => handlePlayerEvent()), [audioPlayer]);
}
