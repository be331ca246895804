import type { ReactElement } from 'react';

import { Banner } from '../common/Banner';

/** Tells the user that a form opened with the values of an earlier process, such as an old date. */
export function RecoveredDraftBanner({ recordName }: { recordName: string }): ReactElement {
  return <Banner icon="refresh-outline" title={`Your unsaved ${recordName} is back`} message="Check it, then save." />;
}
