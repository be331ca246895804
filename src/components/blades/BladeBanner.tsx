import type { ReactElement } from 'react';

import { listWornSets } from '../../domain/blades/bladeWear';
import { formatWearAlert } from '../../domain/blades/wearText';
import { formatCount } from '../../domain/text/formatCount';
import { useWearList } from '../../hooks/blades/useWearList';
import { Banner } from '../common/Banner';
import { STATE_APPEARANCE } from './stateAppearance';

/** Names the most worn set while any set is `warned` or `due`. */
export function BladeBanner({ onPress }: { onPress(): void }): ReactElement | null {
  const wornSets = listWornSets(useWearList());
  if (wornSets.length === 0) return null;

  const [mostWornSet, ...otherSets] = wornSets;
  const { title, body } = formatWearAlert(mostWornSet);
  const othersText = formatCount(otherSets.length, 'more set needs', 'more sets need');
  return (
    <Banner
      icon="snow"
      tone={STATE_APPEARANCE[mostWornSet.state].tone}
      title={title}
      message={otherSets.length === 0 ? body : `${body}\n${othersText} attention`}
      action={{ label: 'View', onPress }}
    />
  );
}
