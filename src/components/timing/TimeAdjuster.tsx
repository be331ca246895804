import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStartTime } from '../../domain/timing/formatTiming';
import { TIME_STEP_MS } from '../../domain/timing/limits';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

const STEP_SECONDS = TIME_STEP_MS / 1000;

interface TimeAdjusterProps {
  timeMs: number;
  onChange(timeMs: number): void;
}

export function TimeAdjuster({ timeMs, onChange }: TimeAdjusterProps): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <Button
        variant="outlined"
        isCompact
        label={`−${STEP_SECONDS} s`}
        aria-label={`${STEP_SECONDS} seconds earlier`}
        disabled={timeMs === 0}
        onPress={() => onChange(timeMs - TIME_STEP_MS)}
      />
      <Text variant="screenTitle" isFigure aria-live="polite" maxFontSizeMultiplier={1.1} style={styles.time}>
        {formatStartTime(timeMs)}
      </Text>
      <Button
        variant="outlined"
        isCompact
        label={`+${STEP_SECONDS} s`}
        aria-label={`${STEP_SECONDS} seconds later`}
        onPress={() => onChange(timeMs + TIME_STEP_MS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1, textAlign: 'center' },
});
