import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BladeWear } from '../../domain/blades/bladeWear';
import { formatHours, formatInterval, formatRemainingTime } from '../../domain/blades/wearText';
import { typography } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { STATE_APPEARANCE } from './stateAppearance';

interface WearMeterProps {
  wear: BladeWear;
  /** Names the progress bar for screen readers. */
  label: string;
  /** Shown at the end of the figure's row. */
  accessory?: ReactNode;
}

/** The hours since the last grind, their progress bar and the time left. */
export function WearMeter({ wear, label, accessory }: WearMeterProps): ReactElement {
  return (
    <View style={styles.meter}>
      <View style={layoutStyles.row}>
        <Text color="secondaryText" style={[layoutStyles.fill, styles.figureLine]}>
          <Text variant="heroFigure" isFigure>
            {formatHours(wear.minutes)}
          </Text>{' '}
          of {formatInterval(wear.bladeSet.intervalHours)}
        </Text>
        {accessory}
      </View>
      <ProgressBar label={label} percent={wear.percent} color={STATE_APPEARANCE[wear.state].barColor} />
      <Text variant="secondary" color={wear.state === 'due' ? 'error' : 'secondaryText'}>
        {formatRemainingTime(wear)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  // Nested text is clipped to the outer line height on iOS and Android.
  figureLine: { lineHeight: typography.heroFigure.lineHeight },
});
