import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useTheme } from '../../context/ThemeContext';
import { type ColorName, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  filled: { fill: 'primary', content: 'onPrimary', border: 'transparent' },
  tonal: { fill: 'primaryContainer', content: 'primary', border: 'transparent' },
  outlined: { fill: 'surface', content: 'text', border: 'border' },
  text: { fill: 'transparent', content: 'primary', border: 'transparent' },
  destructive: { fill: 'surface', content: 'error', border: 'border' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, variant = 'filled', isCompact, isBusy, disabled, style, ...touchableProps } = props;
  const { colors } = useTheme();
  const { fill, content, border } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <Text variant={isCompact ? 'control' : 'row'} weight="semibold" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: spacing.md, borderRadius: radii.input },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
