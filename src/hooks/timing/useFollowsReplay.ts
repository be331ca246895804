import { useState } from 'react';

import { useReplay } from '../../context/ReplayContext';

/**
 * Returns whether a pane should show the replay. A change of `paneState` during a pause means that the user is editing,
 * so the result is false until the replay plays or a seek reaches another entry.
 */
export function useFollowsReplay(paneState: unknown): boolean {
  const { isPlaying, currentEntryIds } = useReplay();
  const replayKey = [isPlaying, ...currentEntryIds].join();
  const [snapshot, setSnapshot] = useState({ replayKey, paneState });

  if (snapshot.replayKey !== replayKey) setSnapshot({ replayKey, paneState });
  return isPlaying || snapshot.paneState === paneState;
}
