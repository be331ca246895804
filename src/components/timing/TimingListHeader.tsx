import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReplay } from '../../context/ReplayContext';
import { hasPartners } from '../../domain/program/disciplines';
import { PARTNER_LABELS } from '../../domain/program/labels';
import { PARTNERS, type TimingMode } from '../../domain/program/types';
import { selectPartnerView, selectProgram, selectVisibleEntries } from '../../state/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setPartnerView } from '../../state/slices/editorSlice';
import { selectPatternHint } from '../../state/timingSelectors';
import { spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { SegmentedControl } from '../common/SegmentedControl';

const PARTNER_OPTIONS = PARTNERS.map((partner) => ({ value: partner, label: PARTNER_LABELS[partner] }));

const NO_TIMES_HINTS: Record<TimingMode, { title: string; message: string }> = {
  time: { title: 'No marks yet', message: 'Play the music and tap Mark as each element starts.' },
  beat: { title: 'No beats yet', message: 'Tap each step’s length below, or a row to set its bar.' },
};

interface TimingListHeaderProps {
  /** False where the rink shows the pattern's hint itself. */
  showsPatternHint: boolean;
  onChooseMusic(): void;
}

/** The partner view, and whatever the user should know or do before a replay. */
export function TimingListHeader({ showsPatternHint, onChooseMusic }: TimingListHeaderProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { musicStatus, timeline } = useReplay();
  const { discipline, timingMode } = useAppSelector(selectProgram);
  const partnerView = useAppSelector(selectPartnerView);
  const hasEntries = useAppSelector(selectVisibleEntries).length > 0;
  const patternHint = useAppSelector(selectPatternHint);

  const isBeatBased = timingMode === 'beat';
  const hasFallenBack = isBeatBased && musicStatus === 'unavailable';
  const needsTimes = hasEntries && timeline.cues.length === 0 && (isBeatBased || musicStatus === 'available');
  const needsPattern = hasEntries && showsPatternHint && patternHint !== null;
  if (!hasPartners(discipline) && !hasFallenBack && !needsTimes && !needsPattern) return null;

  return (
    <View style={styles.header}>
      {hasFallenBack && (
        <Banner
          tone="warning"
          icon="warning"
          title="Music file unavailable"
          message="Replay uses the metronome instead."
          action={{ label: 'Choose again', onPress: onChooseMusic }}
        />
      )}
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
