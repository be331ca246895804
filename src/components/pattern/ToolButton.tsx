import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useWindowLayout } from '../../hooks/common/useWindowLayout';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable, type TouchableProps } from '../common/Touchable';
import { EraserIcon } from './EraserIcon';

const ICON_SIZE = 22;

interface ToolButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName | 'eraser';
  label: string;
  isSelected?: boolean;
  /** Colours the button without the pill, for a setting that is in effect beside the active tool. */
  isTinted?: boolean;
}

export function ToolButton({ icon, label, isSelected, isTinted, ...touchableProps }: ToolButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const color = isSelected || isTinted ? 'primary' : 'secondaryText';

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      {...touchableProps}
      style={[styles.button, isShort && styles.gridButton]}
    >
      <View style={[styles.pill, isSelected && { backgroundColor: colors.primaryContainer }]}>
        {icon === 'eraser' ? (
          <EraserIcon size={ICON_SIZE} color={color} />
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={color} />
        )}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
  gridButton: { flexGrow: 0, width: '33.3%' },
  pill: { width: 50, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  label: { fontSize: 11 },
});
