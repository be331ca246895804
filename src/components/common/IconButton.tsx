import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { type ColorName, MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  plain: { fill: 'transparent', content: 'text' },
  raised: { fill: 'surface', content: 'text' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  filled: { fill: 'primary', content: 'onPrimary' },
} satisfies Record<string, Record<string, ColorName>>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, variant = 'plain', color, iconSize, style, ...touchableProps } = props;
  const { colors, cardOutline } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, { backgroundColor: colors[fill] }, variant === 'raised' && cardOutline, style]}
    >
      <Icon name={icon} size={iconSize} color={props.disabled ? 'disabled' : (color ?? content)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
