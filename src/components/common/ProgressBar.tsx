import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { type ColorName, radii } from '../../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 100. */
  percent: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ label, percent, color = 'primary', height = 8 }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const clampedPercent = Math.min(100, Math.max(0, percent));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedPercent)}
      style={[styles.bar, { height, backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { height, width: `${clampedPercent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill, overflow: 'hidden' },
});
