import { useMemo } from 'react';

import { useReplay } from '../../context/ReplayContext';
import { createReplayRoutes, type ReplayRoute } from '../../domain/timing/replayRoute';
import { selectPartnerView, selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';

/** Returns no routes while the replay is inactive, so that ordinary editing computes none. */
export function useReplayRoutes(): ReplayRoute[] {
  const { timeline, isActive } = useReplay();
  const program = useAppSelector(selectProgram);
  const partnerView = useAppSelector(selectPartnerView);
  return useMemo(
    () => (isActive ? createReplayRoutes(program, partnerView, timeline) : []),
    [isActive, program, partnerView, timeline],
  );
}
