import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { ALL_DAYS } from '../../../entities/day';
import { useSettings } from '../../hooks/useSettings';
import { sizes } from '../../styles/theme';
import { DatePickerContext, type DatePickerProps } from './DatePickerContext';
import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** A month grid that opens on the month of `value`. */
export const DatePicker = (props: DatePickerProps): ReactElement => (
  <DatePickerContext value={props}>
    <Calendar
      current={props.value}
      firstDay={useSettings().weekStart}
      hideExtraDays
      theme={CALENDAR_THEME}
      style={styles.calendar}
      customHeader={MonthHeader}
      dayComponent={DayCell}
    />
  </DatePickerContext>
);

const styles = StyleSheet.create({
  // On the narrowest phones, full-size touch targets reach into the screen margins.
  calendar: {
    alignSelf: 'center',
    width: '100%',
    minWidth: ALL_DAYS.length * sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: 0,
  },
});
