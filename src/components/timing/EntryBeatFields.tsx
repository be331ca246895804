import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BEATS_PER_BAR } from '../../domain/metronome/tempo';
import type { ProgramElement } from '../../domain/program/types';
import {
  getStartBeat,
  inferStartBeat,
  offsetLengthBeats,
  offsetStartBeat,
  setLengthBeats,
  setStartBeat,
} from '../../domain/timing/beats';
import { type BarPosition, getBarPosition } from '../../domain/timing/formatTiming';
import { BEAT_STEP } from '../../domain/timing/limits';
import { parseBars, parseBeatInBar, parseLengthBeats } from '../../domain/timing/parseTiming';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { NumberField } from './NumberField';

/** The start and length of the entry whose first member is `step`. */
export function EntryBeatFields({ step }: { step: ProgramElement }): ReactElement {
  const { id, startBeat, lengthBeats } = step;
  const editProgram = useEditProgram();
  const signature = useAppSelector((state) => selectProgram(state).signature);
  const position = startBeat === null ? null : getBarPosition(startBeat, signature);

  function changePosition(changes: Partial<BarPosition>): void {
    editProgram((program) => {
      const currentPosition = getBarPosition(inferStartBeat(program, id), signature);
      return setStartBeat(program, id, getStartBeat({ ...currentPosition, ...changes }, signature));
    });
  }

  function submitLength(nextLengthBeats: number): void {
    editProgram((program) => setLengthBeats(program, id, nextLengthBeats));
  }

  function moveStart(offsetBeats: number): void {
    editProgram((program) => offsetStartBeat(program, id, offsetBeats));
  }

  return (
    <>
      <View style={styles.row}>
        <NumberField
          label="Start bar"
          value={position?.bar ?? null}
          onSubmit={(text) => changePosition({ bar: parseBars(text) })}
          onStep={(direction) => moveStart(direction * BEATS_PER_BAR[signature])}
          style={layoutStyles.fill}
        />
        <NumberField
          label="Start beat"
          value={position?.beat ?? null}
          allowsHalves
          onSubmit={(text) => changePosition({ beat: parseBeatInBar(text, signature) })}
          onStep={(direction) => moveStart(direction * BEAT_STEP)}
          style={layoutStyles.fill}
        />
      </View>
      <NumberField
        label="Length in beats"
        hint="The later steps move to fit."
        value={lengthBeats}
        allowsHalves
        onSubmit={(text) => submitLength(parseLengthBeats(text))}
        onStep={(direction) => editProgram((program) => offsetLengthBeats(program, id, direction * BEAT_STEP))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
