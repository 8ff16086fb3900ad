import type { Day } from '../../entities/day';
import { parseDayCode } from './dayCode';
import { createDayParser } from './dayParser';
import { normalizeName } from './normalizeName';
import type { Row } from './rows';
import { MAX_COLUMN_COUNT } from './table';
import { isEvidentTime } from './timeParser';

export const MAX_LEADING_ROW_COUNT = 20;

export type DayColumn = { index: number; day: Day };

/** A header such as "Mon 8/3" or "Monday (8 March)" starts with its day. */
const removeTrailingDate = (cell: string): string => cell.split(/[\s,(]\d/, 1)[0] ?? '';

/** The columns that `headerCells` head with a day. There are none unless they name two or more days and no time. */
export const listGridDayColumns = (headerCells: string[]): DayColumn[] => {
  const cells = headerCells.slice(0, MAX_COLUMN_COUNT);
  if (cells.some(isEvidentTime)) return [];

  const names = cells.map(removeTrailingDate);
  const parseDays = createDayParser(names);
  const columns = names.flatMap((name, index) => {
    const [day, ...otherDays] = parseDays(name);
    return day !== undefined && otherDays.length === 0 ? [{ index, day }] : [];
  });
  if (new Set(columns.map(({ day }) => day)).size < 2) return [];

  // The initials "M T W T F" have their meaning only together.
  const initialDays = parseDayCode(columns.map(({ index }) => normalizeName(names[index] ?? '')).join(''));
  const hasInitials = columns.some(({ index }) => names[index]?.length === 1);
  return columns.map((column, position) => ({
    ...column,
    day: (hasInitials ? initialDays[position] : undefined) ?? column.day,
  }));
};

export const findGridHeaderIndex = (rows: Row[]): number =>
  rows.findIndex(({ cells }) => listGridDayColumns(cells).length > 0);
