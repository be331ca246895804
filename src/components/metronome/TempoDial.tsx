import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../domain/metronome/tempo';
import { useDialGesture } from '../../hooks/metronome/useDialGesture';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DialFace, THUMB_SIZE } from './DialFace';

/** The arc is open at the bottom, so the dial needs only this part of its square. */
const HEIGHT_RATIO = 0.89;
const FIGURE_RATIO = 0.25;
const MIN_REGULAR_SIZE = 240;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TempoDialProps {
  size: number;
  tempoBpm: number;
  presetName: string | undefined;
  onPreview(tempoBpm: number): void;
  onCommit(tempoBpm: number): void;
  onPressTempo(): void;
}

/** The tempo as a draggable arc, with the figure in its centre and a stepper in each lower corner. */
export function TempoDial(props: TempoDialProps): ReactElement {
  const { size, tempoBpm, presetName, onPreview, onCommit, onPressTempo } = props;
  const radius = (size - THUMB_SIZE) / 2;
  const height = size * HEIGHT_RATIO;
  const fontSize = size * FIGURE_RATIO;
  const { gesture, fraction } = useDialGesture({ tempoBpm, center: size / 2, radius, onPreview, onCommit });

  return (
    <View style={[styles.container, { maxWidth: size + 2 * MIN_TOUCH_SIZE }]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS derives its adjustable trait from this prop alone, not from role="slider".
          accessibilityRole="adjustable"
          aria-label="Tempo"
          aria-valuemin={MIN_TEMPO_BPM}
          aria-valuemax={MAX_TEMPO_BPM}
          aria-valuenow={tempoBpm}
          aria-valuetext={`${tempoBpm} beats per minute`}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onCommit(tempoBpm + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={[styles.dial, { width: size, height }]}
        >
          <DialFace size={size} radius={radius} fraction={fraction} />
        </View>
      </GestureDetector>
      <Touchable
        aria-label="Type a tempo"
        onPress={onPressTempo}
        style={[styles.readout, { top: size / 2 - fontSize * 0.72, width: size * 0.54 }]}
      >
        <Text weight="bold" isFigure allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.12 }}>
          {tempoBpm}
        </Text>
        <View style={styles.unit}>
          <Text variant="section" maxFontSizeMultiplier={1.2}>
            BPM
          </Text>
          <Icon name="pencil" size={12} color="secondaryText" />
        </View>
        {presetName !== undefined && (
          <Text
            variant={size < MIN_REGULAR_SIZE ? 'caption' : 'control'}
            color="primary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.1}
            style={styles.name}
          >
            {presetName}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="remove"
        label="Slower"
        variant="tonal"
        disabled={tempoBpm === MIN_TEMPO_BPM}
        onPress={() => onCommit(tempoBpm - 1)}
        style={[styles.stepper, styles.slower]}
      />
      <IconButton
        icon="add"
        label="Faster"
        variant="tonal"
        disabled={tempoBpm === MAX_TEMPO_BPM}
        onPress={() => onCommit(tempoBpm + 1)}
        style={[styles.stepper, styles.faster]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignSelf: 'center', alignItems: 'center' },
  dial: { overflow: 'hidden' },
  readout: { position: 'absolute', alignItems: 'center' },
  unit: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { maxWidth: '88%', marginTop: 4, textAlign: 'center' },
  stepper: { position: 'absolute', bottom: 0 },
  slower: { left: 0 },
  faster: { right: 0 },
});
