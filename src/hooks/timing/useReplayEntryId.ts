import { use } from 'react';

import { ReplayEntryIdContext } from '../../context/ReplayContext';

/** Returns the id of the entry that the replay most recently reached, or null. */
export function useReplayEntryId(): string | null {
  return use(ReplayEntryIdContext);
}
