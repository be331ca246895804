import { useState } from 'react';

import { useReplay } from '../../context/ReplayContext';
import type { ProgramEntry } from '../../domain/program/entries';
import { selectProgram, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';

/** A mark that the user asked to set out of turn. */
export type MarkRequest = { kind: 'firstBeat' } | { kind: 'entry'; entryId: string };

/** What the pane's main control acts on next. */
export type TimingTarget =
  | { kind: 'music' | 'firstBeat' | 'none'; entry?: undefined }
  | { kind: 'mark'; entry: ProgramEntry; isRequested: boolean }
  | { kind: 'length'; entry: ProgramEntry };

/**
 * The target derives from the program unless a request overrides it, so undoing a mark or a length makes its entry the
 * target again. A request that no longer applies is ignored.
 */
export function useTimingTarget(): { target: TimingTarget; requestMark(request: MarkRequest | null): void } {
  const { source, musicStatus } = useReplay();
  const timingMode = useAppSelector((state) => selectProgram(state).timingMode);
  const entries = useAppSelector(selectVisibleEntries);
  const [request, requestMark] = useState<MarkRequest | null>(null);

  function findBeatBasedTarget(): TimingTarget {
    if (request?.kind === 'firstBeat' && source === 'music') return { kind: 'firstBeat' };
    const entry = entries.find(({ members }) => members[0].lengthBeats === null);
    return entry ? { kind: 'length', entry } : { kind: 'none' };
  }

  function findTimeBasedTarget(): TimingTarget {
    if (musicStatus !== 'available') return { kind: 'music' };
    const requestedEntry = request?.kind === 'entry' ? entries.find(({ id }) => id === request.entryId) : undefined;
    const entry = requestedEntry ?? entries.find(({ members }) => members[0].startMs === null);
    return entry ? { kind: 'mark', entry, isRequested: requestedEntry !== undefined } : { kind: 'none' };
  }

  return { target: timingMode === 'beat' ? findBeatBasedTarget() : findTimeBasedTarget(), requestMark };
}
