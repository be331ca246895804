import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useReplay } from '../../context/ReplayContext';
import { useTheme } from '../../context/ThemeContext';
import { useReplayCommand } from '../../hooks/timing/useReplayCommand';
import { Slider } from '../common/Slider';

const ACCESSIBILITY_STEP_MS = 5000;
/** More ticks than this would merge into a solid bar. */
const MAX_TICK_COUNT = 20;
const TICK_WIDTH = 2;
const TICK_HEIGHT = 14;

export function SeekBar({ valueText }: { valueText: string }): ReactElement {
  const { colors } = useTheme();
  const { positionMs, timeline } = useReplay();
  const runCommand = useReplayCommand();
  const durationMs = Math.max(1, timeline.durationMs);
  const fraction = useDerivedValue(() => Math.min(1, positionMs.get() / durationMs));
  const cues = timeline.cues.filter(({ startMs }) => startMs <= durationMs);

  return (
    <Slider
      testID="seek-bar"
      label="Replay position"
      valueText={valueText}
      fraction={fraction}
      accessibilityStep={ACCESSIBILITY_STEP_MS / durationMs}
      onCommit={(nextFraction) => runCommand((controller) => controller.seek(nextFraction))}
    >
      {cues.length <= MAX_TICK_COUNT &&
        cues.map(({ entryId, startMs }) => (
          <View
            key={entryId}
            style={[styles.tick, { left: `${(100 * startMs) / durationMs}%`, backgroundColor: colors.text }]}
          />
        ))}
    </Slider>
  );
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    top: '50%',
    width: TICK_WIDTH,
    height: TICK_HEIGHT,
    marginLeft: -TICK_WIDTH / 2,
    marginTop: -TICK_HEIGHT / 2,
    borderRadius: TICK_WIDTH / 2,
  },
});
