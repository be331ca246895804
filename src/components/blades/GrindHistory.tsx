import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { BladeWear } from '../../domain/blades/bladeWear';
import type { BladeSet } from '../../domain/log/types';
import { formatCount } from '../../domain/text/formatCount';
import { useGrindHistory } from '../../hooks/blades/useGrindHistory';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { GrindRow } from './GrindRow';

interface FullHistoryProps {
  bladeSet: BladeSet;
  onOpenGrind(grindId: string): void;
}

function FullHistory({ bladeSet, onOpenGrind }: FullHistoryProps): ReactElement {
  const history = useGrindHistory(bladeSet);
  return (
    <FlatList
      data={history}
      keyExtractor={({ grind }) => grind.id}
      renderItem={({ item, index }) => <GrindRow entry={item} hasDivider={index > 0} onPress={onOpenGrind} />}
      initialNumToRender={16}
      contentContainerStyle={styles.fullList}
    />
  );
}

/** The latest grinds of a set, and a sheet that lists them all. */
export function GrindHistory({ wear: { bladeSet, history, grindCount } }: { wear: BladeWear }): ReactElement {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openGrind(grindId: string): void {
    setIsSheetVisible(false);
    navigation.navigate('GrindForm', { bladeSetId: bladeSet.id, grindId });
  }

  return (
    <View style={styles.history}>
      <Text variant="section" role="heading" style={styles.heading}>
        Grind history
      </Text>
      {history.map((entry, index) => (
        <GrindRow key={entry.grind.id} entry={entry} hasDivider={index > 0} onPress={openGrind} />
      ))}
      {grindCount > history.length && (
        <Button
          label={`Show all ${formatCount(grindCount, 'grind')}`}
          variant="text"
          isCompact
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <Sheet
        title={`Grinds · ${bladeSet.name}`}
        size="full"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <FullHistory bladeSet={bladeSet} onOpenGrind={openGrind} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  history: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  heading: { marginBottom: spacing.xs },
  fullList: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
