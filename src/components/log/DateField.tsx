import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { addCalendarDays, formatDate, parseCalendarDate, toCalendarDate } from '../../domain/log/calendar';
import { useToday } from '../../hooks/common/useToday';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import type { FieldFrameProps } from '../common/FieldFrame';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { ChipRow } from './ChipRow';

const LOCALE = 'en-GB';
/** The calendar's header and six weeks. */
const CALENDAR_HEIGHT = 436;

registerTranslation(LOCALE, enGB);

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

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <SelectField {...frameProps} value={formatDate(value, pattern)} icon="calendar-outline" onPress={openCalendar} />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={frameProps.label}>
        <ChipRow>
          {shortcuts.map(({ label, date }) => (
            <Chip key={label} label={label} isSelected={date === value} onPress={() => selectDate(date)} />
          ))}
        </ChipRow>
        <View style={styles.calendar}>
          <Calendar
            locale={LOCALE}
            mode="single"
            startWeekOnMonday
            date={parseCalendarDate(value)}
            validRange={maxDate === undefined ? undefined : { endDate: parseCalendarDate(maxDate) }}
            onChange={({ date }: { date?: Date }) => date && selectDate(toCalendarDate(date))}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
