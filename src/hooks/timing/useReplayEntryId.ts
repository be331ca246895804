import { use } from 'react';

import { ReplayEntryIdContext } from '../../context/ReplayContext';

/**
 * Returns the id of the entry that is under way. Of two partners' steps, it is the first in the list. It is null while
 * the replay is inactive, and after a selection during a pause.
 */
export function useReplayEntryId(): string | null {
  return use(ReplayEntryIdContext);
}
