import { type ReactElement, useState } from 'react';

import { TIMING_MODE_LABELS } from '../../domain/program/labels';
import type { TimingMode } from '../../domain/program/types';
import { clearTiming, hasTiming, setTimingMode } from '../../domain/timing/timingMode';
import { useMessages } from '../../hooks/common/useMessages';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet, type SheetVisibility } from '../common/Sheet';
import { TIMING_MODE_OPTIONS } from '../programs/programOptions';
import { MusicSettings, type MusicSettingsProps } from './MusicSettings';
import { RhythmSettings } from './RhythmSettings';

const START_NOUNS: Record<TimingMode, string> = { time: 'marks', beat: 'beats' };

function TimingSettings(musicProps: MusicSettingsProps): ReactElement {
  const editProgram = useEditProgram();
  const { showMessage } = useMessages();
  const { timingMode, elements } = useAppSelector(selectProgram);
  const [requestedMode, setRequestedMode] = useState<TimingMode | null>(null);
  const startNoun = START_NOUNS[timingMode];

  function changeMode(nextMode: TimingMode): void {
    setRequestedMode(null);
    editProgram((program) => setTimingMode(program, nextMode));
  }

  function clearAllTiming(): void {
    if (editProgram((program) => clearTiming(program))) showMessage(`All ${startNoun} cleared. Undo brings them back`);
  }

  return (
    <>
      <SegmentedControl
        label="Timing mode"
        options={TIMING_MODE_OPTIONS}
        value={timingMode}
        onChange={(mode) => setRequestedMode(mode === timingMode ? null : mode)}
      />
      {timingMode === 'beat' && <RhythmSettings />}
      <MusicSettings {...musicProps} />
      {elements.some(hasTiming) && (
        <Button variant="destructive" isCompact label={`Clear all ${startNoun}`} onPress={clearAllTiming} />
      )}
      {requestedMode !== null && (
        <ConfirmDialog
          title={`Change to ${TIMING_MODE_LABELS[requestedMode].toLowerCase()}?`}
          message={`This clears any ${startNoun} that you have set. The pattern, elements and music stay.`}
          confirmLabel="Change and clear"
          isDestructive
          onConfirm={() => changeMode(requestedMode)}
          onCancel={() => setRequestedMode(null)}
        />
      )}
    </>
  );
}

export function TimingSettingsSheet(props: MusicSettingsProps & SheetVisibility): ReactElement {
  const { isVisible, onClose, ...musicProps } = props;
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Timing settings">
      <TimingSettings {...musicProps} />
    </Sheet>
  );
}
