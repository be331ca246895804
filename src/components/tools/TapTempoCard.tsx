import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_TAP_COUNT, MIN_TAP_COUNT } from '../../domain/metronome/tapTempo';
import { formatCount } from '../../domain/text/formatCount';
import { radii, spacing } from '../../theme/tokens';
import { HeroCard } from '../common/HeroCard';
import { Text } from '../common/Text';

interface TapTempoCardProps {
  tapCount: number;
  tempoBpm: number | null;
}

function describeProgress({ tapCount, tempoBpm }: TapTempoCardProps): string {
  if (tempoBpm !== null) return `Average of the last ${tapCount} taps`;
  if (tapCount === 0) return 'Play your music and tap on every beat';
  if (tapCount < MIN_TAP_COUNT) return `${formatCount(MIN_TAP_COUNT - tapCount, 'more tap')} to go`;
  return 'Tap at least every 2 seconds';
}

/** The tapped tempo, with one segment for each tap needed and then for each tap averaged. */
export function TapTempoCard(props: TapTempoCardProps): ReactElement {
  const { tapCount, tempoBpm } = props;
  const { colors } = useTheme();
  const isCounting = tapCount < MIN_TAP_COUNT;
  const segmentCount = isCounting ? MIN_TAP_COUNT : MAX_TAP_COUNT;
  const figure = isCounting ? tapCount : (tempoBpm ?? '?');
  const unit = isCounting ? `of ${MIN_TAP_COUNT} taps` : 'BPM';

  return (
    <HeroCard style={styles.card}>
      <View accessible aria-label={`${figure} ${unit}`} style={styles.readout}>
        <Text variant="heroFigure" color="onHero" isFigure maxFontSizeMultiplier={1.2} style={styles.figure}>
          {figure}
        </Text>
        <Text variant="cardTitle" color="onHero">
          {unit}
        </Text>
      </View>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: segmentCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: index < tapCount ? colors.onHero : colors.heroOverlay }]}
          />
        ))}
      </View>
      <Text variant="secondary" color="onHero">
        {describeProgress(props)}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  figure: { fontSize: 52, lineHeight: 58 },
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 8, borderRadius: radii.pill },
});
