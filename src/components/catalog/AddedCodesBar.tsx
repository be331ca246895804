import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { ElementCode } from '../../domain/catalog/types';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

/** The most recent codes that fit on one line of a small phone. */
const LISTED_CODE_COUNT = 3;

interface AddedCodesBarProps {
  addedCodes: ElementCode[];
  onDone(): void;
}

export function AddedCodesBar({ addedCodes, onDone }: AddedCodesBarProps): ReactElement {
  const { colors } = useTheme();
  const hasAdded = addedCodes.length > 0;
  const recentCodes = addedCodes.slice(-LISTED_CODE_COUNT).map(({ code }) => code);

  return (
    <View style={[layoutStyles.row, styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {hasAdded && <Icon name="checkmark-circle" size={24} color="success" />}
      <View accessible role="status" aria-live="polite" style={layoutStyles.fill}>
        <Text variant="control">{hasAdded ? `${addedCodes.length} added` : 'Tap a code to add it'}</Text>
        {hasAdded && (
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="head">
            {(addedCodes.length > LISTED_CODE_COUNT ? '… ' : '') + recentCodes.join(', ')}
          </Text>
        )}
      </View>
      <Button label="Done" variant={hasAdded ? 'filled' : 'tonal'} isCompact onPress={onDone} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderTopWidth: 1 },
  button: { minWidth: 88 },
});
