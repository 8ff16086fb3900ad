import type { ReactElement } from 'react';
import { Calendar } from 'react-native-calendars';

import { useSettings } from '../../hooks/useSettings';
import { DatePickerContext, type DatePickerProps } from './DatePickerContext';
import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

/** A month grid that opens on the month of `value`. */
export const DatePicker = (props: DatePickerProps): ReactElement => (
  <DatePickerContext value={props}>
    <Calendar
      current={props.value}
      firstDay={useSettings().weekStart}
      hideExtraDays
      theme={CALENDAR_THEME}
      style={CALENDAR_STYLE}
      customHeader={MonthHeader}
      dayComponent={DayCell}
    />
  </DatePickerContext>
);
