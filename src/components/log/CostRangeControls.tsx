import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type DateRange, formatRange, getPeriodRange, isSameRange } from '../../domain/log/calendar';
import { useToday } from '../../hooks/common/useToday';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ChipStrip } from './ChipStrip';
import { DateField } from './DateField';

const DATE_PATTERN = 'd MMM yyyy';
/** Fits the longest date at the default text size. Narrower fields wrap into a column. */
const MIN_DATE_FIELD_WIDTH = 144;

interface CostRangeControlsProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** Chooses an inclusive date range. Moving one end past the other takes the other with it. */
export function CostRangeControls({ range, onChange }: CostRangeControlsProps): ReactElement {
  const today = useToday();
  const dateFieldStyle = { flexGrow: 1, flexBasis: MIN_DATE_FIELD_WIDTH * useWindowDimensions().fontScale };
  const { firstDate, lastDate } = range;
  const shortcuts = [
    { label: 'This month', shortcutRange: getPeriodRange('month', today) },
    { label: 'Last month', shortcutRange: getPeriodRange('month', today, -1) },
    { label: 'This year', shortcutRange: getPeriodRange('year', today) },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          color="primary"
          label="Previous month"
          onPress={() => onChange(getPeriodRange('month', firstDate, -1))}
        />
        <Text variant="cardTitle" role="heading" aria-live="polite" style={styles.title}>
          {formatRange(range, today)}
        </Text>
        <IconButton
          icon="chevron-forward"
          color="primary"
          label="Next month"
          onPress={() => onChange(getPeriodRange('month', lastDate, 1))}
        />
      </View>
      <View style={styles.dates}>
        <DateField
          label="From"
          pattern={DATE_PATTERN}
          value={firstDate}
          onChange={(date) => onChange({ firstDate: date, lastDate: date > lastDate ? date : lastDate })}
          style={dateFieldStyle}
        />
        <DateField
          label="To"
          pattern={DATE_PATTERN}
          value={lastDate}
          onChange={(date) => onChange({ firstDate: date < firstDate ? date : firstDate, lastDate: date })}
          style={dateFieldStyle}
        />
      </View>
      <ChipStrip>
        {shortcuts.map(({ label, shortcutRange }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isSameRange(range, shortcutRange)}
            onPress={() => onChange(shortcutRange)}
          />
        ))}
      </ChipStrip>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  title: { flex: 1, textAlign: 'center' },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
