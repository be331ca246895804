import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { ElementCode } from '../../domain/catalog/types';
import { formatLevel } from '../../domain/scoring/formatScore';
import { spacing } from '../../theme/tokens';
import { Text } from '../common/Text';

/** The base value of each level of `code`, in a row that wraps when the text is large. */
export function LevelValues({ code }: { code: ElementCode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {code.levels.map((level) => (
        <View
          key={level}
          accessible
          aria-label={`Level ${formatLevel(level)}, ${code.baseValues[level]}`}
          style={[styles.cell, { backgroundColor: colors.background }]}
        >
          <Text variant="caption" weight="medium" color="secondaryText">
            {formatLevel(level)}
          </Text>
          <Text variant="secondary" weight="semibold" color="text" isFigure>
            {code.baseValues[level]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: {
    flexGrow: 1,
    maxWidth: 116,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
});
