import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { DancePreset } from '../../domain/metronome/dancePreset';
import { spacing } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface DancePresetRowProps {
  preset: DancePreset;
  isSelected: boolean;
  hasDivider: boolean;
  showsAlternativeNames?: boolean;
  onSelect(preset: DancePreset): void;
}

export const DancePresetRow = memo(function DancePresetRow(props: DancePresetRowProps): ReactElement {
  const { preset, isSelected, hasDivider, showsAlternativeNames, onSelect } = props;
  const { name, alternativeNames, tempoBpm, signature } = preset;
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'text';

  return (
    <Touchable
      aria-label={`${name}, ${tempoBpm} BPM, ${signature}`}
      aria-selected={isSelected}
      onPress={() => onSelect(preset)}
      style={[
        layoutStyles.row,
        styles.row,
        hasDivider && { borderTopWidth: 1, borderColor: colors.border },
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <View style={layoutStyles.fill}>
        <Text variant="row" color={color}>
          {name}
        </Text>
        {showsAlternativeNames && alternativeNames.length > 0 && (
          <Text variant="secondary">Also called {alternativeNames.join(', ')}</Text>
        )}
      </View>
      <Text variant="secondary" isFigure>
        {signature}
      </Text>
      <Text variant="row" weight="bold" color={color} isFigure style={styles.tempo}>
        {tempoBpm}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tempo: { minWidth: 32, textAlign: 'right' },
});
