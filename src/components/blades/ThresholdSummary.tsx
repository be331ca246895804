import type { ReactElement } from 'react';

import { getThresholdMinutes } from '../../domain/blades/bladeWear';
import { type BladeSetFormValues, typedThresholdsSchema } from '../../domain/blades/formSchemas';
import { formatDuration } from '../../domain/log/duration';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { STATE_APPEARANCE } from './stateAppearance';

function describeThreshold(minutes: number | undefined): string {
  return minutes === undefined ? '–' : `after ${formatDuration(minutes)}`;
}

/** Shows when the typed interval and percentage would trigger each reminder. */
export function ThresholdSummary(values: Omit<BladeSetFormValues, 'name'>): ReactElement {
  const parsedValues = typedThresholdsSchema.safeParse(values).data;
  const thresholds = parsedValues && getThresholdMinutes(parsedValues);
  const hasWarning = thresholds === undefined || thresholds.warningMinutes < thresholds.dueMinutes;

  return (
    <Section title="Reminders">
      <Card isFlush>
        <ListRow
          icon="notifications-outline"
          tone="warning"
          title={STATE_APPEARANCE.warned.label}
          value={hasWarning ? describeThreshold(thresholds?.warningMinutes) : 'Off'}
        />
        <ListRow
          icon="alert-circle-outline"
          tone="warning"
          title={STATE_APPEARANCE.due.label}
          value={describeThreshold(thresholds?.dueMinutes)}
        />
      </Card>
    </Section>
  );
}
