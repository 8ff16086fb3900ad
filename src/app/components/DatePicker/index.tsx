import { useCalendars, useDatePickerState } from '@rehookify/datepicker';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALL_DAYS, formatDay, sortDays } from '../../../entities/day';
import { type DateRange, toIsoDate } from '../../../entities/isoDate';
import { MaxFontScaleContext } from '../../contexts/MaxFontScaleContext';
import { useSettings } from '../../hooks/useSettings';
import { sizes, spacing } from '../../styles/theme';
import { Typography } from '../Typography';
import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';

/** At a larger size, two digits would overflow a day's mark and a long month name would wrap. */
const MAX_CALENDAR_FONT_SCALE = 1.5;

/** Dates are `yyyy-MM-dd`. */
type Props = {
  value: string | null;
  onChange: (date: string) => void;
  selectableRange: DateRange;
  /** The range of which `value` is one end. It is tinted. */
  highlightedRange: DateRange;
};

/** A month grid that opens on the month of `value` or, without one, on the first month of `highlightedRange`. */
export const DatePicker = ({ value, onChange, selectableRange, highlightedRange }: Props): ReactElement => {
  const { weekStart } = useSettings();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value ?? highlightedRange.firstDate)));
  const pickDate = (date?: Date) => date && onChange(toIsoDate(date));
  const { calendars } = useCalendars(
    useDatePickerState({
      selectedDates: value ? [parseISO(value)] : [],
      onDatesChange: ([date]) => pickDate(date),
      offsetDate: month,
      onOffsetChange: setMonth,
      calendar: { mode: 'fluid', startDay: weekStart },
      dates: { minDate: parseISO(selectableRange.firstDate), maxDate: parseISO(selectableRange.lastDate) },
    }),
  );

  return (
    <MaxFontScaleContext value={MAX_CALENDAR_FONT_SCALE}>
      <MonthHeader month={month} selectableRange={selectableRange} onChange={setMonth} />
      <View style={styles.grid}>
        {sortDays(ALL_DAYS, weekStart).map((day) => (
          <Typography
            key={day}
            aria-hidden
            variant="caption"
            color="secondaryText"
            style={[styles.cell, styles.dayName]}
          >
            {formatDay(day, 'narrow')}
          </Typography>
        ))}
        {calendars[0]?.days.map((day) => (
          <View key={day.$date.getTime()} style={styles.cell}>
            {day.inCurrentMonth && <DayCell day={day} highlightedRange={highlightedRange} onPress={pickDate} />}
          </View>
        ))}
      </View>
    </MaxFontScaleContext>
  );
};

const styles = StyleSheet.create({
  // On the narrowest phones, full-size touch targets reach into the screen margins.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    minWidth: ALL_DAYS.length * sizes.touchTarget,
  },
  // Just under a seventh, so that rounding cannot wrap the last cell of a week.
  cell: { flexBasis: '14%', flexGrow: 1 },
  dayName: { paddingVertical: spacing.xs, textAlign: 'center' },
});
