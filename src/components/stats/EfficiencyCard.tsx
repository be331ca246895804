import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { getEfficiencyPercent } from '../../domain/log/duration';
import type { SessionSummary } from '../../domain/log/summary';
import { formatCount } from '../../domain/text/formatCount';
import { HeroCard } from '../common/HeroCard';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';

const RING_SIZE = 72;
const RING_WIDTH = 9;
const RING_CIRCLE = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: (RING_SIZE - RING_WIDTH) / 2 };
const CIRCUMFERENCE = 2 * Math.PI * RING_CIRCLE.r;

interface EfficiencyCardProps {
  title: string;
  summary: SessionSummary;
}

export function EfficiencyCard({ title, summary: { iceMinutes, sessionMinutes } }: EfficiencyCardProps): ReactElement {
  const { colors } = useTheme();
  const percent = getEfficiencyPercent(iceMinutes, sessionMinutes);

  return (
    <HeroCard accessible aria-live="polite" style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <Text variant="secondary" color="onHero">
          {title}
        </Text>
        <Text variant="heroFigure" color="onHero" isFigure>
          {percent === null ? '–' : `${percent} %`}
        </Text>
        <Text variant="secondary" color="onHero">
          {percent === null
            ? 'No sessions logged'
            : `${iceMinutes.toLocaleString('en-GB')} of ${formatCount(sessionMinutes, 'minute')}`}
        </Text>
      </View>
      <View aria-hidden style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING_CIRCLE} fill="none" stroke={colors.heroOverlay} strokeWidth={RING_WIDTH} />
          {percent !== null && percent > 0 && (
            <Circle
              {...RING_CIRCLE}
              fill="none"
              stroke={colors.onHero}
              strokeWidth={RING_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // A circle's stroke starts at three o'clock.
  ring: { marginRight: 4, transform: [{ rotate: '-90deg' }] },
});
