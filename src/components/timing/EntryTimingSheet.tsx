import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '../../data/catalog';
import { formatEntry } from '../../domain/notation/formatElement';
import type { ProgramEntry } from '../../domain/program/entries';
import { TIMING_FLAG_LABELS, type TimingFlag } from '../../domain/timing/flags';
import { setStartTime } from '../../domain/timing/marks';
import { clearTiming, hasTiming } from '../../domain/timing/timingMode';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectProgram, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectTimingFlags } from '../../state/timingSelectors';
import { spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { EntryBeatFields } from './EntryBeatFields';
import { TimeAdjuster } from './TimeAdjuster';

const FLAG_ADVICE: Record<TimingFlag, string> = {
  outOfOrder: 'It starts before the one above it. Change its start, or reorder the list in Elements.',
  afterLastBar: 'Move it earlier, or add bars in the timing settings.',
  afterMusic: 'Move it earlier, or choose longer music.',
};

interface EntryTimingProps {
  /** False for a time-based program whose music is not available. */
  canPlay: boolean;
  onPlay(entryId: string): void;
  /** Makes the entry the target of the Mark button. */
  onMark(entry: ProgramEntry): void;
  onClose(): void;
}

function EntryTiming({
  entry,
  canPlay,
  onPlay,
  onMark,
  onClose,
}: EntryTimingProps & { entry: ProgramEntry }): ReactElement {
  const editProgram = useEditProgram();
  const isBeatBased = useAppSelector((state) => selectProgram(state).timingMode === 'beat');
  const flag = useAppSelector(selectTimingFlags).get(entry.id);
  const [step] = entry.members;
  const isTimed = hasTiming(step);

  const createClosingHandler = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <>
      {flag && <Banner tone="warning" icon="warning" title={TIMING_FLAG_LABELS[flag]} message={FLAG_ADVICE[flag]} />}
      {isBeatBased && <EntryBeatFields step={step} />}
      {step.startMs !== null && (
        <TimeAdjuster
          timeMs={step.startMs}
          onChange={(startMs) => editProgram((program) => setStartTime(program, entry.id, startMs))}
        />
      )}
      {!isBeatBased && !isTimed && (
        <Text color="secondaryText">Not marked yet. {canPlay ? 'Tap Mark as it starts.' : 'Choose music first.'}</Text>
      )}
      <View style={styles.buttons}>
        {isTimed && (
          <Button
            variant="destructive"
            icon="close-circle-outline"
            label="Clear"
            onPress={createClosingHandler(() => editProgram((program) => clearTiming(program, entry.id)))}
            style={styles.button}
          />
        )}
        {!isBeatBased && (
          <Button
            variant={isTimed ? 'tonal' : 'filled'}
            icon="flag-outline"
            label={isTimed ? 'Mark again' : 'Mark this next'}
            disabled={!canPlay}
            onPress={createClosingHandler(() => onMark(entry))}
            style={styles.button}
          />
        )}
        {isTimed && (
          <Button
            icon="play"
            label="Play from here"
            disabled={!canPlay}
            onPress={createClosingHandler(() => onPlay(entry.id))}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

/** A null `entryId` hides the sheet. */
export function EntryTimingSheet({ entryId, ...props }: EntryTimingProps & { entryId: string | null }): ReactElement {
  const entry = useAppSelector(selectVisibleEntries).find(({ id }) => id === entryId);
  return (
    <Sheet
      isVisible={entry !== undefined}
      onClose={props.onClose}
      title={entry ? `${entry.number}. ${formatEntry(catalog, entry.members)}` : ''}
    >
      {entry && <EntryTiming entry={entry} {...props} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1 },
});
