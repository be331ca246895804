import type { ReactElement } from 'react';

import { SAME_DAY_ORDERS, type SameDayOrder } from '../../domain/log/types';
import { FieldFrame } from '../common/FieldFrame';
import { type Option, SegmentedControl } from '../common/SegmentedControl';

const LABEL = 'Before or after that day’s skating?';

const ORDER_TEXT = {
  recorded: {
    label: 'As logged',
    hint: 'Skating you logged before this grind was on the old edge. Any you log later counts towards the next grind.',
  },
  before: { label: 'Before', hint: 'You skated on the fresh edge, so all of that day counts towards the next grind.' },
  after: { label: 'After', hint: 'You skated on the old edge, so none of that day counts towards the next grind.' },
} satisfies Record<SameDayOrder, { label: string; hint: string }>;

const OPTIONS: Option<SameDayOrder>[] = SAME_DAY_ORDERS.map((value) => ({ value, label: ORDER_TEXT[value].label }));

interface SameDayOrderFieldProps {
  value: SameDayOrder;
  onChange(value: SameDayOrder): void;
}

export function SameDayOrderField({ value, onChange }: SameDayOrderFieldProps): ReactElement {
  return (
    <FieldFrame label={LABEL} hint={ORDER_TEXT[value].hint}>
      <SegmentedControl label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
