import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BladeWear } from '../../domain/blades/bladeWear';
import { formatShortDate } from '../../domain/log/calendar';
import { useMessages } from '../../hooks/common/useMessages';
import { useToday } from '../../hooks/common/useToday';
import { editBladeSet } from '../../state/bladeThunks';
import { useAppDispatch } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';
import { BladeSetHeading } from './BladeSetHeading';
import { GrindHistory } from './GrindHistory';
import { WearMeter } from './WearMeter';

export function BladeSetCard({ wear }: { wear: BladeWear }): ReactElement {
  const { id: bladeSetId, name, isRetired } = wear.bladeSet;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showMessage, tryAction } = useMessages();
  const today = useToday();
  const latestGrind = wear.history.at(0)?.grind;

  function reactivateSet(): void {
    if (tryAction(() => dispatch(editBladeSet(bladeSetId, { isRetired: false })))) showMessage(`${name} back in use`);
  }

  function openForm(): void {
    navigation.navigate('BladeSetForm', { bladeSetId });
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      label={`Edit ${name}`}
      color="secondaryText"
      onPress={openForm}
      style={styles.editButton}
    />
  );

  return (
    <Card style={styles.card}>
      {/* A larger target for the edit button, which is the one that screen readers reach. */}
      <Touchable role="none" accessible={false} onPress={openForm}>
        <BladeSetHeading
          wear={wear}
          subtitle={latestGrind ? `Last grind ${formatShortDate(latestGrind.date, today)}` : 'No grind recorded yet'}
        />
      </Touchable>
      {isRetired ? (
        <View style={layoutStyles.row}>
          <Button
            label="Bring back"
            aria-label={`Bring back ${name}`}
            variant="outlined"
            isCompact
            onPress={reactivateSet}
            style={layoutStyles.fill}
          />
          {editButton}
        </View>
      ) : (
        <>
          <WearMeter wear={wear} label={`Wear on ${name}`} accessory={editButton} />
          <Button
            label="Record grind"
            aria-label={`Record grind for ${name}`}
            variant={wear.state === 'none' ? 'tonal' : 'filled'}
            onPress={() => navigation.navigate('GrindForm', { bladeSetId })}
          />
        </>
      )}
      {latestGrind && <GrindHistory wear={wear} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  editButton: { marginRight: -10 },
});
