import { use } from 'react';

import { ReplayEntryIdContext } from '../../context/ReplayContext';

/** Returns the id of the entry that is under way, or null. Of two partners' steps, it is the first in the list. */
export function useReplayEntryId(): string | null {
  return use(ReplayEntryIdContext);
}
