import { useDerivedValue } from 'react-native-reanimated';

import { useReplay } from '../../context/ReplayContext';
import { BEATS_PER_BAR, getBeatDurationMs } from '../../domain/metronome/tempo';
import { formatCount } from '../../domain/text/formatCount';
import { formatClockTime } from '../../domain/timing/formatTiming';
import { selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { useSharedValueState } from './useSharedValueState';

/** Returns the replay's position as "0:58 / 2:40" or "Bar 5 / 32". It renders once a second or once a bar. */
export function useReplayClockText(): string {
  const { positionMs, timeline, source, isActive } = useReplay();
  const { timingMode, tempoBpm, signature, bars } = useAppSelector(selectProgram);
  const { startMs, durationMs } = timeline;
  const unitMs = timingMode === 'time' ? 1000 : BEATS_PER_BAR[signature] * getBeatDurationMs(tempoBpm);
  const elapsedUnitCount = useSharedValueState(
    useDerivedValue(() => Math.floor((positionMs.get() - startMs) / unitMs)),
    0,
  );

  if (timingMode === 'time') return `${formatClockTime(elapsedUnitCount * unitMs)} / ${formatClockTime(durationMs)}`;
  if (!isActive) return formatCount(bars, 'bar');
  if (elapsedUnitCount < 0) return source === 'metronome' ? 'Count-in' : 'Intro';
  return elapsedUnitCount < bars ? `Bar ${elapsedUnitCount + 1} / ${bars}` : 'End';
}
