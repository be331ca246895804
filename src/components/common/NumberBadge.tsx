import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Text } from './Text';

export const NUMBER_BADGE_SIZE = 24;

interface NumberBadgeProps {
  number: number;
  isHighlighted?: boolean;
}

/** An entry's number, as it appears in the lists and on the rink. */
export function NumberBadge({ number, isHighlighted }: NumberBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: isHighlighted ? colors.primary : colors.text }]}>
      <Text variant="caption" weight="bold" color="surface" isFigure maxFontSizeMultiplier={1.15}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: NUMBER_BADGE_SIZE,
    height: NUMBER_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
