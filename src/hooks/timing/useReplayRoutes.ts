import { useMemo } from 'react';

import { useReplay } from '../../context/ReplayContext';
import { createReplayRoutes, type ReplayRoute } from '../../domain/timing/replayRoute';
import { selectPartnerView, selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { useFollowsReplay } from './useFollowsReplay';

/** Returns no routes while the replay is inactive or the strokes are edited in a pause, so that drawing computes none. */
export function useReplayRoutes(): ReplayRoute[] {
  const { timeline, isActive } = useReplay();
  const program = useAppSelector(selectProgram);
  const partnerView = useAppSelector(selectPartnerView);
  const needsRoutes = useFollowsReplay(program.strokes) && isActive;
  return useMemo(
    () => (needsRoutes ? createReplayRoutes(program, partnerView, timeline) : []),
    [needsRoutes, program, partnerView, timeline],
  );
}
