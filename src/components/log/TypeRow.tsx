import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface TypeRowProps {
  name: string;
  isSelected: boolean;
  onSelect(): void;
  onRename(): void;
  onDelete(): void;
}

export function TypeRow({ name, isSelected, onSelect, onRename, onDelete }: TypeRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}>
      <Touchable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={onSelect}
        style={[layoutStyles.row, styles.choice]}
      >
        <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color={isSelected ? 'primary' : 'disabled'} />
        <Text variant="row" color={isSelected ? 'primary' : 'text'} style={layoutStyles.fill}>
          {name}
        </Text>
      </Touchable>
      <IconButton
        icon="create-outline"
        iconSize={20}
        color="secondaryText"
        label={`Rename ${name}`}
        onPress={onRename}
      />
      <IconButton
        icon="trash-outline"
        iconSize={20}
        color="secondaryText"
        label={`Delete ${name}`}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs, borderRadius: radii.input },
  choice: { flex: 1, minHeight: 52, paddingLeft: spacing.md, paddingVertical: spacing.xs },
});
