import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Option, OptionControlProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DescribedOption<Value> extends Option<Value> {
  icon: IconName;
  description: string;
}

interface OptionCardsProps<Value> extends OptionControlProps<Value> {
  options: readonly DescribedOption<Value>[];
  hint?: string;
}

/** A radio group drawn as cards, two to a row. */
export function OptionCards<Value extends string>(props: OptionCardsProps<Value>): ReactElement {
  const { label, hint, options, value, onChange } = props;
  const { colors } = useTheme();

  return (
    <FieldFrame label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const borderColor = isSelected ? colors.primary : colors.border;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              accessibilityHint={option.description}
              onPress={() => onChange(option.value)}
              style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
            >
              <View style={styles.iconRow}>
                <IconTile icon={option.icon} size={36} />
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'primary' : 'disabled'}
                />
              </View>
              <Text variant="row" weight="semibold">
                {option.label}
              </Text>
              <Text variant="secondary">{option.description}</Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexBasis: '40%', padding: spacing.md, borderRadius: radii.card, borderWidth: 1.5 },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
});
