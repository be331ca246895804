import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { formatDuration, MINUTES_PER_DAY, toMinuteOfDay, toTimeOfDay } from '../../domain/log/duration';
import { parseTime } from '../../domain/log/parseTime';
import { getTypedEfficiencyPercent, getTypedSessionMinutes } from '../../domain/log/sessionFormSchema';
import type { SessionFormMethods } from '../../hooks/log/useSessionForm';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { FieldFrame } from '../common/FieldFrame';
import { layoutStyles } from '../common/layoutStyles';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { ChipStrip } from './ChipStrip';
import { formStyles } from './formStyles';
import { MinutesField } from './MinutesField';
import { TimeField } from './TimeField';

const USUAL_LENGTHS_MINUTES = [30, 60, 90, 120];

interface SessionTimeFieldsProps {
  form: SessionFormMethods;
  onSelectEndTime(endTime: string): void;
}

/** Start, end and ice time, with the efficiency that they give. */
export function SessionTimeFields({ form, onSelectEndTime }: SessionTimeFieldsProps): ReactElement {
  const { control } = form;
  const [startText, endText, iceText] = useWatch({ control, name: ['startTime', 'endTime', 'iceMinutes'] });
  const startTime = parseTime(startText);
  const sessionMinutes = getTypedSessionMinutes(startText, endText);
  const efficiencyPercent = getTypedEfficiencyPercent(iceText, sessionMinutes);

  function renderLengthChip(lengthMinutes: number, startMinute: number): ReactElement | null {
    if (startMinute + lengthMinutes >= MINUTES_PER_DAY) return null;
    return (
      <Chip
        key={lengthMinutes}
        label={formatDuration(lengthMinutes)}
        aria-label={`End after ${formatDuration(lengthMinutes)}`}
        isSelected={lengthMinutes === sessionMinutes}
        onPress={() => onSelectEndTime(toTimeOfDay(startMinute + lengthMinutes))}
      />
    );
  }

  return (
    <Card style={formStyles.card}>
      <View style={formStyles.fieldWithChips}>
        <View style={formStyles.fieldRow}>
          <TimeField form={form} name="startTime" label="Start" nextName="endTime" />
          <TimeField form={form} name="endTime" label="End" />
        </View>
        <View style={styles.lengths}>
          {startTime === null ? (
            <Text variant="secondary">Type 730 for 07:30, or 1930 for 19:30.</Text>
          ) : (
            <ChipStrip>
              {USUAL_LENGTHS_MINUTES.map((minutes) => renderLengthChip(minutes, toMinuteOfDay(startTime)))}
            </ChipStrip>
          )}
        </View>
      </View>
      <View style={formStyles.fieldRow}>
        <MinutesField
          control={control}
          name="iceMinutes"
          label="Ice time"
          placeholder={sessionMinutes === null ? 'All' : `All ${sessionMinutes}`}
          accessibilityHint="In minutes. Leave it blank for the whole session."
          style={layoutStyles.fill}
        />
        <FieldFrame label="Efficiency" style={layoutStyles.fill}>
          <View style={styles.efficiency}>
            <Text variant="title" isFigure>
              {efficiencyPercent === null ? '–' : `${efficiencyPercent} %`}
            </Text>
            <ProgressBar label="Efficiency" percent={efficiencyPercent ?? 0} />
          </View>
        </FieldFrame>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The hint and the chips take the same height, so that the fields below stay still while a time is typed.
  lengths: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  efficiency: { gap: spacing.xs, paddingTop: 2 },
});
