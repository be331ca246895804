import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseTempo } from '../../domain/metronome/parseTempo';
import { clampTempo, SIGNATURES } from '../../domain/metronome/tempo';
import { clampValue } from '../../domain/pattern/geometry';
import type { ProgramDetails } from '../../domain/program/types';
import { MAX_BAR_COUNT, MIN_BAR_COUNT } from '../../domain/timing/limits';
import { parseBars } from '../../domain/timing/parseTiming';
import { useMessages } from '../../hooks/common/useMessages';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { DancePresetSheet } from '../metronome/DancePresetSheet';
import { NumberField } from './NumberField';

const SIGNATURE_OPTIONS = SIGNATURES.map((signature) => ({ value: signature, label: signature }));

/** The tempo, signature and bar count of a beat-based program. */
export function RhythmSettings(): ReactElement {
  const editProgram = useEditProgram();
  const { showMessage } = useMessages();
  const { tempoBpm, signature, bars } = useAppSelector(selectProgram);
  const [arePresetsVisible, setArePresetsVisible] = useState(false);

  function changeRhythm(changes: Partial<Pick<ProgramDetails, 'tempoBpm' | 'signature' | 'bars'>>): void {
    editProgram((program) => ({ ...program, ...changes }));
  }

  function stepTempo(direction: 1 | -1): void {
    editProgram((program) => ({ ...program, tempoBpm: clampTempo(program.tempoBpm + direction) }));
  }

  function stepBars(direction: 1 | -1): void {
    editProgram((program) => ({
      ...program,
      bars: clampValue(program.bars + direction, MIN_BAR_COUNT, MAX_BAR_COUNT),
    }));
  }

  function submitTempo(text: string): void {
    const tempo = parseTempo(text);
    changeRhythm({ tempoBpm: tempo.tempoBpm });
    if (tempo.notice !== null) showMessage(tempo.notice);
  }

  return (
    <>
      <View style={styles.row}>
        <NumberField
          label="Tempo (BPM)"
          value={tempoBpm}
          onSubmit={submitTempo}
          onStep={stepTempo}
          style={layoutStyles.fill}
        />
        <NumberField
          label="Bars"
          value={bars}
          onSubmit={(text) => changeRhythm({ bars: parseBars(text) })}
          onStep={stepBars}
          style={layoutStyles.fill}
        />
      </View>
      <Section title="Time signature">
        <SegmentedControl
          label="Time signature"
          options={SIGNATURE_OPTIONS}
          value={signature}
          onChange={(nextSignature) => changeRhythm({ signature: nextSignature })}
        />
      </Section>
      <Button
        variant="tonal"
        isCompact
        icon="list-outline"
        label="Use a dance preset"
        onPress={() => setArePresetsVisible(true)}
      />
      <DancePresetSheet
        isVisible={arePresetsVisible}
        onClose={() => setArePresetsVisible(false)}
        onSelect={(preset) => changeRhythm({ tempoBpm: preset.tempoBpm, signature: preset.signature })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
