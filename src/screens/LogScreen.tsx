import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BladeBanner } from '../components/blades/BladeBanner';
import { BladesTab } from '../components/blades/BladesTab';
import { IconButton } from '../components/common/IconButton';
import type { Option } from '../components/common/SegmentedControl';
import { SubTabs } from '../components/common/SubTabs';
import { TabScreen } from '../components/common/TabScreen';
import { SessionsTab } from '../components/log/SessionsTab';
import { StatsTab } from '../components/stats/StatsTab';

type LogView = 'sessions' | 'blades' | 'stats';

const VIEW_OPTIONS: Option<LogView>[] = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'blades', label: 'Blades' },
  { value: 'stats', label: 'Stats' },
];

/** The selected view is a route parameter, so that a blade notification can open Blades. */
export function LogScreen({ route }: { route: { params?: { view: LogView } } }): ReactElement {
  const navigation = useNavigation();
  const view = route.params?.view ?? 'sessions';

  function selectView(nextView: LogView): void {
    navigation.setParams({ view: nextView });
  }

  return (
    <TabScreen
      title="Log"
      tabs={<SubTabs label="Log views" options={VIEW_OPTIONS} value={view} onChange={selectView} />}
      actions={
        view === 'blades' && (
          <IconButton
            icon="add"
            iconSize={26}
            color="primary"
            label="Add blade set"
            onPress={() => navigation.navigate('BladeSetForm', {})}
          />
        )
      }
    >
      {view === 'sessions' && <SessionsTab banner={<BladeBanner onPress={() => selectView('blades')} />} />}
      {view === 'blades' && <BladesTab />}
      {view === 'stats' && <StatsTab />}
    </TabScreen>
  );
}
