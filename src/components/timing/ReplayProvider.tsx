import type { ReactElement, ReactNode } from 'react';

import { ReplayContext, ReplayEntryIdContext } from '../../context/ReplayContext';
import { useReplaySession } from '../../hooks/timing/useReplaySession';

/** Shares one replay between the editor's panes. It stops when this unmounts. */
export function ReplayProvider({ children }: { children: ReactNode }): ReactElement {
  const replay = useReplaySession();
  return (
    <ReplayContext value={replay}>
      <ReplayEntryIdContext value={replay.currentEntryIds[0] ?? null}>{children}</ReplayEntryIdContext>
    </ReplayContext>
  );
}
