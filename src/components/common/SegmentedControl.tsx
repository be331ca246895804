import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>(props: OptionControlProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const { colors, cardOutline, isDark } = useTheme();
  const selectedStyle = [{ backgroundColor: colors.selectedSegment }, !isDark && cardOutline];

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.segmentTrack }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text variant="control" color={isSelected ? 'primary' : 'secondaryText'} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.input },
  // Segments start from their labels' widths, so that a long label does not break on a narrow screen.
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.input - 3 },
  label: { textAlign: 'center' },
});
