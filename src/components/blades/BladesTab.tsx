import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { listWornSets } from '../../domain/blades/bladeWear';
import { useWearList } from '../../hooks/blades/useWearList';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../common/Illustration';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { BladeSetCard } from './BladeSetCard';
import { NotificationNotice } from './NotificationNotice';

export function BladesTab(): ReactElement {
  const navigation = useNavigation();
  const wearList = useWearList();
  const activeSets = wearList.filter(({ bladeSet }) => !bladeSet.isRetired);
  const retiredSets = wearList.filter(({ bladeSet }) => bladeSet.isRetired);

  return (
    <ScrollView contentContainerStyle={layoutStyles.content}>
      {listWornSets(wearList).length > 0 && <NotificationNotice />}
      {activeSets.length === 0 && (
        <EmptyState
          illustration={<Illustration icon="snow-outline" />}
          title="No blades in use"
          message="Add a set, or bring one back, so that your sessions count towards its next grind."
          action={{ label: 'Add a blade set', icon: 'add', onPress: () => navigation.navigate('BladeSetForm', {}) }}
        />
      )}
      {[...activeSets, ...retiredSets].map((wear) => (
        <BladeSetCard key={wear.bladeSet.id} wear={wear} />
      ))}
      {activeSets.some(({ grindCount }) => grindCount === 0) && (
        <Text variant="secondary">
          Each session you log adds its length to its blades. Record your last grind, even if it was weeks ago, and the
          count starts from there.
        </Text>
      )}
    </ScrollView>
  );
}
