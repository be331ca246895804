import type { ReactElement, ReactNode } from 'react';

import { ReplayContext, ReplayEntryIdContext, useReplay } from '../../context/ReplayContext';
import { useFollowsReplay } from '../../hooks/timing/useFollowsReplay';
import { useReplaySession } from '../../hooks/timing/useReplaySession';
import { useAppSelector } from '../../state/hooks';

function ReplayEntryIdProvider({ children }: { children: ReactNode }): ReactElement {
  const [currentEntryId = null] = useReplay().currentEntryIds;
  const followsReplay = useFollowsReplay(useAppSelector((state) => state.editor.selectedElementId));
  return <ReplayEntryIdContext value={followsReplay ? currentEntryId : null}>{children}</ReplayEntryIdContext>;
}

/** Shares one replay between the editor's panes. It stops when this unmounts. */
export function ReplayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ReplayContext value={useReplaySession()}>
      <ReplayEntryIdProvider>{children}</ReplayEntryIdProvider>
    </ReplayContext>
  );
}
