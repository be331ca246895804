import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { GrindHistoryEntry } from '../../domain/blades/bladeWear';
import { formatHours } from '../../domain/blades/wearText';
import { formatDate } from '../../domain/log/calendar';
import { spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface GrindRowProps {
  entry: GrindHistoryEntry;
  hasDivider: boolean;
  onPress(grindId: string): void;
}

export function GrindRow({ entry: { grind, minutesBefore }, hasDivider, onPress }: GrindRowProps): ReactElement {
  const { colors } = useTheme();
  const dateText = formatDate(grind.date);
  const hours = formatHours(minutesBefore);
  const hasHours = minutesBefore > 0;

  return (
    <Touchable
      aria-label={hasHours ? `Grind on ${dateText}, after ${hours} hours` : `Grind on ${dateText}`}
      accessibilityHint={grind.note}
      onPress={() => onPress(grind.id)}
      style={[styles.row, hasDivider && styles.divider, { borderColor: colors.border }]}
    >
      <View style={layoutStyles.fill}>
        <Text weight="medium">{dateText}</Text>
        {grind.note !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {grind.note}
          </Text>
        )}
      </View>
      {hasHours && (
        <Text variant="secondary" isFigure>
          after {hours} h
        </Text>
      )}
      <Icon name="chevron-forward" size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 52, paddingVertical: spacing.sm },
  divider: { borderTopWidth: 1 },
});
