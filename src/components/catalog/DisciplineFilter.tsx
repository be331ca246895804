import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { DISCIPLINE_LABELS } from '../../domain/program/labels';
import { type Discipline, DISCIPLINES } from '../../domain/program/types';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface DisciplineFilterProps {
  discipline: Discipline | null;
  onChange(discipline: Discipline | null): void;
}

function formatDiscipline(discipline: Discipline | null): string {
  return discipline === null ? 'All disciplines' : DISCIPLINE_LABELS[discipline];
}

/** A pill for the end of the search field, and the sheet of choices that it opens. */
export function DisciplineFilter({ discipline, onChange }: DisciplineFilterProps): ReactElement {
  const { colors } = useTheme();
  const [isChoosing, setIsChoosing] = useState(false);

  function openChoices(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  function chooseDiscipline(option: Discipline | null): void {
    setIsChoosing(false);
    onChange(option);
  }

  return (
    <>
      <Touchable aria-label={`Discipline, ${formatDiscipline(discipline)}`} onPress={openChoices} style={styles.target}>
        <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]}>
          <Text variant="caption" color="primary" numberOfLines={1} style={styles.label}>
            {formatDiscipline(discipline)}
          </Text>
          <Icon name="chevron-down" size={13} color="primary" />
        </View>
      </Touchable>
      <Sheet title="Show codes for" isVisible={isChoosing} onClose={() => setIsChoosing(false)}>
        <View role="radiogroup" style={styles.options}>
          {[null, ...DISCIPLINES].map((option) => (
            <ListRow
              key={option ?? 'all'}
              role="radio"
              aria-checked={option === discipline}
              title={formatDiscipline(option)}
              accessory={option === discipline ? <Icon name="checkmark" color="primary" /> : null}
              onPress={() => chooseDiscipline(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '48%', justifyContent: 'center', marginRight: -spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  options: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
