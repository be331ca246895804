import type { ReactElement } from 'react';

import { useReplay } from '../../context/ReplayContext';
import { catalog } from '../../data/catalog';
import { formatEntry } from '../../domain/notation/formatElement';
import { setFirstBeatTime, setStartTime } from '../../domain/timing/marks';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import type { MusicPicker } from '../../hooks/timing/useMusicPicker';
import { useReplayCommand } from '../../hooks/timing/useReplayCommand';
import type { TimingTarget } from '../../hooks/timing/useTimingTarget';
import type { ProgramEdit } from '../../state/editorThunks';
import { Banner } from '../common/Banner';
import { HeroButton } from './HeroButton';
import { LengthKeypad } from './LengthKeypad';
import { MarkButton } from './MarkButton';

interface TimingActionProps {
  target: TimingTarget;
  musicPicker: MusicPicker;
  isCompact: boolean;
  /** Called when a mark is set or abandoned. */
  onEndRequest(): void;
}

/** The control under the list: whatever the program needs next. */
export function TimingAction({ target, musicPicker, isCompact, onEndRequest }: TimingActionProps): ReactElement | null {
  const { musicStatus, timeline } = useReplay();
  const editProgram = useEditProgram();
  const runCommand = useReplayCommand();

  function applyMark(edit: ProgramEdit): void {
    editProgram(edit);
    onEndRequest();
  }

  switch (target.kind) {
    case 'music':
      return (
        <HeroButton
          icon="musical-notes"
          label={musicStatus === 'none' ? 'Choose music' : 'Choose music again'}
          isCompact={isCompact}
          isBusy={musicPicker.status === 'busy'}
          onPress={musicPicker.chooseMusic}
        />
      );
    case 'mark':
      return (
        <MarkButton
          targetName={formatEntry(catalog, target.entry.members)}
          isCompact={isCompact}
          onMark={(positionMs) => applyMark((program) => setStartTime(program, target.entry.id, positionMs))}
          onCancel={target.isRequested ? onEndRequest : undefined}
        />
      );
    case 'firstBeat':
      return (
        <MarkButton
          targetName="beat 1"
          isCompact={isCompact}
          onMark={(positionMs) => applyMark((program) => setFirstBeatTime(program, positionMs))}
          onCancel={onEndRequest}
        />
      );
    case 'length':
      return <LengthKeypad entry={target.entry} />;
    case 'none':
      if (timeline.cues.length === 0) return null;
      return (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title="Everything is timed"
          message={isCompact ? undefined : 'Tap a row to adjust it.'}
          action={{ label: 'Replay', onPress: () => runCommand(({ playFromStart }) => playFromStart()) }}
        />
      );
  }
}
