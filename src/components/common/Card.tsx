import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** Removes the padding and clips the children, for a group of rows. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps): ReactElement {
  const { colors, cardOutline } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.surface }, cardOutline, isFlush && styles.flush, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  flush: { padding: 0, overflow: 'hidden' },
});
