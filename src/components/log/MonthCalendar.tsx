import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MD3Theme, ThemeProvider } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { useTheme } from '../../context/ThemeContext';
import { parseCalendarDate, toCalendarDate } from '../../domain/log/calendar';
import { useToday } from '../../hooks/common/useToday';
import { spacing, typography } from '../../theme/tokens';

const LOCALE = 'en-GB';
/** The calendar's header and six weeks. */
const CALENDAR_HEIGHT = 436;
/** The year list scrolls only as far as its rendered rows, so it must be short enough to render at once. */
const YEAR_MARGIN = 10;

registerTranslation(LOCALE, enGB);

interface MonthCalendarProps {
  /** Calendar dates, yyyy-MM-dd. */
  value: string;
  maxDate?: string;
  onSelect(date: string): void;
}

/** The calendar draws its days in `bodySmall`, and its title in `titleSmall` with `onSurfaceVariant` at 70 % opacity. */
function createCalendarTheme(paper: MD3Theme): MD3Theme {
  const { colors, fonts } = paper;
  return {
    ...paper,
    colors: { ...colors, onSurfaceVariant: colors.onSurface },
    fonts: {
      ...fonts,
      bodySmall: { ...fonts.bodySmall, ...typography.body },
      titleSmall: { ...fonts.titleSmall, ...typography.cardTitle },
    },
  };
}

/** Fills the width of a sheet. */
export function MonthCalendar({ value, maxDate, onSelect }: MonthCalendarProps): ReactElement {
  const { paper } = useTheme();
  const calendarTheme = useMemo(() => createCalendarTheme(paper), [paper]);
  const years = [value, useToday()].map((date) => parseCalendarDate(date).getFullYear());

  return (
    <View style={styles.calendar}>
      <ThemeProvider theme={calendarTheme}>
        <Calendar
          locale={LOCALE}
          mode="single"
          startWeekOnMonday
          startYear={Math.min(...years) - YEAR_MARGIN}
          endYear={Math.max(...years) + YEAR_MARGIN}
          date={parseCalendarDate(value)}
          validRange={maxDate === undefined ? undefined : { endDate: parseCalendarDate(maxDate) }}
          onChange={({ date }: { date?: Date }) => date && onSelect(toCalendarDate(date))}
        />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
