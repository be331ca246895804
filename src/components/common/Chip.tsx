import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
}

/** A selectable pill. It is drawn 36 points high inside a full-size touch target. */
export function Chip({ label, isSelected = false, style, ...touchableProps }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable aria-label={label} aria-selected={isSelected} {...touchableProps} style={[styles.target, style]}>
      <View style={[styles.pill, pillColors]}>
        <Text variant="control" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
