import { formatDay } from '../../entities/day';
import { createListNotices } from '../scheduleImport/messages';
import type { DayColumn } from './gridHeader';
import type { AxisNames } from './rows';
import type { TableEntry } from './table';

const CLOCK_TIME = /\d:\d{2}/;

/** Names the parts of a grid that may mean something other than what was read. */
export const listGridNotices = (
  dayColumns: DayColumn[],
  entries: TableEntry[],
  { rowName, columnName }: AxisNames,
): string[] => {
  const days = dayColumns.filter(({ weeks }) => !weeks).map(({ day }) => day);
  const repeatedDays = days.filter((day, index) => days.indexOf(day) !== index);
  const timedEntries = entries.filter(({ title, location }) => CLOCK_TIME.test(title) || CLOCK_TIME.test(location));
  return [
    ...createListNotices(
      `Days with several ${columnName}s get the events of all of them, every week`,
      repeatedDays.map((day) => formatDay(day, 'long')),
    ),
    ...createListNotices(
      `Cells that mention a time still get the times of their ${rowName}`,
      timedEntries.map(({ title }) => title),
    ),
  ];
};
