import { type ReactElement, useState } from 'react';

import { addCalendarDays, formatDate } from '../../domain/log/calendar';
import { useToday } from '../../hooks/common/useToday';
import { Chip } from '../common/Chip';
import type { FieldFrameProps } from '../common/FieldFrame';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { ChipRow } from './ChipRow';
import { MonthCalendar } from './MonthCalendar';

interface DateFieldProps extends Omit<FieldFrameProps, 'children'> {
  /** Calendar dates, yyyy-MM-dd. */
  value: string;
  maxDate?: string;
  /** A date-fns pattern for the value. */
  pattern?: string;
  onChange(date: string): void;
}

/** Shows a date and opens a calendar, in which one tap chooses another. */
export function DateField(props: DateFieldProps): ReactElement {
  const { value, maxDate, pattern = 'EEE d MMM yyyy', onChange, ...frameProps } = props;
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const shortcuts = [
    { label: 'Today', date: today },
    { label: 'Yesterday', date: addCalendarDays(today, -1) },
  ];

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <SelectField
        {...frameProps}
        value={formatDate(value, pattern)}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={frameProps.label}>
        <ChipRow>
          {shortcuts.map(({ label, date }) => (
            <Chip key={label} label={label} isSelected={date === value} onPress={() => selectDate(date)} />
          ))}
        </ChipRow>
        <MonthCalendar value={value} maxDate={maxDate} onSelect={selectDate} />
      </Sheet>
    </>
  );
}
