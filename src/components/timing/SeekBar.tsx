import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useReplay } from '../../context/ReplayContext';
import { useTheme } from '../../context/ThemeContext';
import { useReplayCommand } from '../../hooks/timing/useReplayCommand';
import { Slider } from '../common/Slider';

const ACCESSIBILITY_STEP_MS = 5000;
/** Marks closer together than this part of the track would merge into a solid bar, so such a program shows no ticks. */
const MIN_MEAN_TICK_SPACING = 0.04;
const TICK_WIDTH = 2;
const TICK_HEIGHT = 14;

export function SeekBar({ valueText }: { valueText: string }): ReactElement {
  const { colors } = useTheme();
  const { positionMs, timeline } = useReplay();
  const runCommand = useReplayCommand();
  const durationMs = Math.max(1, timeline.durationMs);
  const fraction = useDerivedValue(() => Math.min(1, positionMs.get() / durationMs));
  const cues = timeline.cues.filter(({ startMs }) => startMs <= durationMs);
  const spanMs = (cues.at(-1)?.startMs ?? 0) - (cues[0]?.startMs ?? 0);
  const showsTicks = spanMs / durationMs >= MIN_MEAN_TICK_SPACING * (cues.length - 1);

  return (
    <Slider
      testID="seek-bar"
      label="Replay position"
      valueText={valueText}
      fraction={fraction}
      accessibilityStep={ACCESSIBILITY_STEP_MS / durationMs}
      onCommit={(nextFraction) => runCommand((controller) => controller.seek(nextFraction))}
    >
      {showsTicks &&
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
