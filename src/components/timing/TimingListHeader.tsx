import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReplay } from '../../context/ReplayContext';
import { hasPartners } from '../../domain/program/disciplines';
import type { TimingMode } from '../../domain/program/types';
import { selectProgram, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectPatternHint } from '../../state/timingSelectors';
import { spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { PartnerViewControl } from '../editor/PartnerViewControl';

const NO_TIMES_HINTS: Record<TimingMode, { title: string; message: string }> = {
  time: { title: 'No marks yet', message: 'Play, and tap Mark as each one starts.' },
  beat: { title: 'No beats yet', message: 'Tap each step’s length below.' },
};

interface TimingListHeaderProps {
  /** False where the rink shows the pattern's hint itself. */
  showsPatternHint: boolean;
  /** Omits the hint for beats, which would push the rows out of view. The keypad says what to do. */
  isCompact: boolean;
}

/** The partner view, and whatever the user should do before a replay. */
export function TimingListHeader({ showsPatternHint, isCompact }: TimingListHeaderProps): ReactElement | null {
  const { musicStatus, timeline } = useReplay();
  const { discipline, timingMode } = useAppSelector(selectProgram);
  const hasEntries = useAppSelector(selectVisibleEntries).length > 0;
  const patternHint = useAppSelector(selectPatternHint);

  const needsTimes =
    hasEntries && timeline.cues.length === 0 && (timingMode === 'beat' ? !isCompact : musicStatus === 'available');
  const needsPattern = showsPatternHint && patternHint !== null;
  if (!hasPartners(discipline) && !needsTimes && !needsPattern) return null;

  return (
    <View style={styles.header}>
      {hasPartners(discipline) && <PartnerViewControl label="Partner to time" />}
      {needsTimes && <Banner tone="neutral" icon="flag-outline" {...NO_TIMES_HINTS[timingMode]} />}
      {needsPattern && (
        <Banner tone="neutral" icon="pencil-outline" title={patternHint.title} message={patternHint.message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.sm },
});
