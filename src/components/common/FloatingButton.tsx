import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { layoutStyles } from './layoutStyles';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  label: string;
  onPress(): void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  const { accentShadow } = useTheme();
  return (
    <View style={[layoutStyles.column, styles.anchor]}>
      <Button label={label} icon="add" onPress={onPress} style={[styles.button, accentShadow]} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', bottom: 0, alignItems: 'flex-end', padding: spacing.lg, pointerEvents: 'box-none' },
  button: { minHeight: 54, paddingHorizontal: 20, borderRadius: radii.pill },
});
