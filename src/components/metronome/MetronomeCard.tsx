import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type LimitedTempo, type Rhythm, SIGNATURES } from '../../domain/metronome/tempo';
import { useMessages } from '../../hooks/common/useMessages';
import { useMetronomeActions } from '../../hooks/metronome/useMetronomeActions';
import type { MetronomeLayout } from '../../hooks/metronome/useMetronomeLayout';
import type { MetronomeControls } from '../../hooks/metronome/useMetronomePlayback';
import { radii, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { SegmentedControl } from '../common/SegmentedControl';
import { BeatIndicator } from './BeatIndicator';
import { TempoDial } from './TempoDial';
import { TempoEntrySheet } from './TempoEntrySheet';

const SIGNATURE_OPTIONS = SIGNATURES.map((signature) => ({ value: signature, label: signature }));
const INDICATOR_HEIGHT_RATIO = 0.19;
/** The width that the steppers need beside the dial. */
const STEPPERS_WIDTH = 68;

interface MetronomeCardProps {
  rhythm: Rhythm;
  presetName: string | undefined;
  controls: MetronomeControls;
  layout: MetronomeLayout;
}

export function MetronomeCard({ rhythm, presetName, controls, layout }: MetronomeCardProps): ReactElement {
  const { isRunning, audibleRhythm, togglePlayback } = controls;
  const { isSideways, dialSize } = layout;
  const { previewTempo, setTempo, setSignature } = useMetronomeActions();
  const { showMessage } = useMessages();
  const [isTyping, setIsTyping] = useState(false);

  function applyTypedTempo({ tempoBpm, notice }: LimitedTempo): void {
    setIsTyping(false);
    if (notice !== null) showMessage(notice);
    setTempo(tempoBpm);
  }

  return (
    <Card style={[styles.card, isSideways && styles.sidewaysCard]}>
      <View style={isSideways && { width: dialSize + STEPPERS_WIDTH }}>
        <TempoDial
          size={dialSize}
          tempoBpm={rhythm.tempoBpm}
          presetName={presetName}
          onPreview={previewTempo}
          onCommit={setTempo}
          onPressTempo={() => setIsTyping(true)}
        />
      </View>
      <View style={[styles.controls, isSideways && layoutStyles.fill]}>
        <BeatIndicator
          signature={rhythm.signature}
          audibleRhythm={audibleRhythm}
          height={dialSize * INDICATOR_HEIGHT_RATIO}
        />
        <SegmentedControl
          label="Time signature"
          options={SIGNATURE_OPTIONS}
          value={rhythm.signature}
          onChange={setSignature}
        />
        <Button
          label={isRunning ? 'Stop' : 'Start'}
          icon={isRunning ? 'stop' : 'play'}
          onPress={togglePlayback}
          style={styles.toggle}
        />
      </View>
      <TempoEntrySheet
        isVisible={isTyping}
        tempoBpm={rhythm.tempoBpm}
        onSubmit={applyTypedTempo}
        onClose={() => setIsTyping(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.hero },
  sidewaysCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  controls: { gap: spacing.md },
  toggle: { minHeight: 54 },
});
