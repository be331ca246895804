import type { ReactElement } from 'react';

import { useReplay } from '../../context/ReplayContext';
import { catalog } from '../../data/catalog';
import { formatEntry } from '../../domain/notation/formatElement';
import { formatStartTime } from '../../domain/timing/formatTiming';
import { setFirstBeatTime, setStartTime } from '../../domain/timing/marks';
import { useMessages } from '../../hooks/common/useMessages';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import type { MusicPicker } from '../../hooks/timing/useMusicPicker';
import type { TimingTarget } from '../../hooks/timing/useTimingTarget';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { CompletionBanner } from './CompletionBanner';
import { HeroButton } from './HeroButton';
import { LengthKeypad } from './LengthKeypad';
import { MarkButton } from './MarkButton';

interface TimingActionProps {
  target: TimingTarget;
  musicPicker: MusicPicker;
  isCompact: boolean;
  /** Called when the user finishes or abandons a mark that they requested. */
  onEndRequest(): void;
}

/** The control under the list: whatever the program needs next. */
export function TimingAction({ target, musicPicker, isCompact, onEndRequest }: TimingActionProps): ReactElement | null {
  const { musicStatus, timeline } = useReplay();
  const editProgram = useEditProgram();
  const { showMessage } = useMessages();

  function markEntry(entryId: string, positionMs: number): void {
    editProgram((program) => setStartTime(program, entryId, positionMs));
    onEndRequest();
  }

  /** The button stays until the user is done, because the keypad would replace it under a finger that is still tapping. */
  function markFirstBeat(positionMs: number): void {
    if (editProgram((program) => setFirstBeatTime(program, positionMs))) {
      showMessage(`Beat 1 falls at ${formatStartTime(positionMs)}`);
    }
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
          onMark={(positionMs) => markEntry(target.entry.id, positionMs)}
        >
          {target.isRequested && (
            <IconButton icon="close" variant="raised" label="Cancel marking" onPress={onEndRequest} />
          )}
        </MarkButton>
      );
    case 'firstBeat':
      return (
        <MarkButton targetName="beat 1" isCompact={isCompact} onMark={markFirstBeat}>
          <Button variant="tonal" label="Done" onPress={onEndRequest} />
        </MarkButton>
      );
    case 'length':
      return <LengthKeypad entry={target.entry} />;
    case 'none':
      return timeline.cues.length === 0 ? null : <CompletionBanner isCompact={isCompact} />;
  }
}
