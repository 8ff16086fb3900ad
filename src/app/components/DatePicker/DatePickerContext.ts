import { createContext, useContext } from 'react';

import type { DateRange } from '../../../entities/isoDate';

/** Dates are `yyyy-MM-dd`. */
export type DatePickerProps = {
  value: string;
  onChange: (date: string) => void;
  selectableRange: DateRange;
  /** The range of which `value` is one end. It is tinted. */
  highlightedRange: DateRange;
};

/** Reaches the header and the cells, which the calendar library renders. */
export const DatePickerContext = createContext<DatePickerProps | null>(null);

export const useDatePickerProps = (): DatePickerProps => {
  const props = useContext(DatePickerContext);
  if (!props) throw new Error('useDatePickerProps requires a DatePicker ancestor.');

  return props;
};
