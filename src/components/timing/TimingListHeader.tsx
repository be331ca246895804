import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReplay } from '../../context/ReplayContext';
import { hasPartners } from '../../domain/program/disciplines';
import type { TimingMode } from '../../domain/program/types';
import { selectPartnerView, selectProgram, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setPartnerView } from '../../state/slices/editorSlice';
import { selectPatternHint } from '../../state/timingSelectors';
import { spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { SegmentedControl } from '../common/SegmentedControl';
import { PARTNER_OPTIONS } from '../elements/partnerOptions';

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
  const dispatch = useAppDispatch();
  const { musicStatus, timeline } = useReplay();
  const { discipline, timingMode } = useAppSelector(selectProgram);
  const partnerView = useAppSelector(selectPartnerView);
  const hasEntries = useAppSelector(selectVisibleEntries).length > 0;
  const patternHint = useAppSelector(selectPatternHint);

  const needsTimes =
    hasEntries && timeline.cues.length === 0 && (timingMode === 'beat' ? !isCompact : musicStatus === 'available');
  const needsPattern = hasEntries && showsPatternHint && patternHint !== null;
  if (!hasPartners(discipline) && !needsTimes && !needsPattern) return null;

  return (
    <View style={styles.header}>
      {hasPartners(discipline) && (
        <SegmentedControl
          label="Partner to time"
          options={PARTNER_OPTIONS}
          value={partnerView}
          onChange={(partner) => dispatch(setPartnerView(partner))}
        />
      )}
      {needsTimes && <Banner tone="neutral" icon="flag-outline" {...NO_TIMES_HINTS[timingMode]} />}
      {needsPattern && <Banner tone="neutral" icon="pencil-outline" {...patternHint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.sm },
});
