import type { Day } from '../../entities/day';
import { parseDayCode } from './dayCode';
import { createDayParser } from './dayParser';
import { normalizeName } from './normalizeName';
import type { Row } from './rows';
import { MAX_COLUMN_COUNT } from './table';
import { isEvidentTime } from './timeParser';
import { parseWeeks, splitDayAndWeek, type WeekSet } from './weekParser';

export const MAX_LEADING_ROW_COUNT = 20;

export type DayColumn = { index: number; day: Day; weeks: WeekSet | null };

/** A header such as "Mon 8/3" or "Monday (8 March)" starts with its day. */
const removeTrailingDate = (cell: string): string => cell.split(/[\s,(]\d/, 1)[0] ?? '';

/** In "Mon 1", the number is a week only if the days repeat and each has such a number. Otherwise it is a date. */
const parseHeaderWeeks = (dayCells: string[], dayCount: number): (WeekSet | null | undefined)[] => {
  const numberedWeeks = dayCells.map((cell) => parseWeeks(cell.slice(removeTrailingDate(cell).length)));
  const hasWeekNumbers = dayCells.length > dayCount && numberedWeeks.every((weeks) => weeks?.indexes.length === 1);
  return hasWeekNumbers ? numberedWeeks : dayCells.map((cell) => parseWeeks(splitDayAndWeek(cell).weekText));
};

/** The columns that `headerCells` head with a day. There are none unless they name two or more days and no time. */
export const listGridDayColumns = (headerCells: string[]): DayColumn[] => {
  const cells = headerCells.slice(0, MAX_COLUMN_COUNT);
  if (cells.some(isEvidentTime)) return [];

  const names = cells.map((cell) => removeTrailingDate(splitDayAndWeek(cell).dayText));
  const parseDays = createDayParser(names);
  const columns = names.flatMap((name, index) => {
    const [day, ...otherDays] = parseDays(name);
    return day !== undefined && otherDays.length === 0 ? [{ index, day }] : [];
  });
  const dayCount = new Set(columns.map(({ day }) => day)).size;
  if (dayCount < 2) return [];

  // The initials "M T W T F" have their meaning only together.
  const initialDays = parseDayCode(columns.map(({ index }) => normalizeName(names[index] ?? '')).join(''));
  const hasInitials = columns.some(({ index }) => names[index]?.length === 1);
  const weekSets = parseHeaderWeeks(
    columns.map(({ index }) => cells[index] ?? ''),
    dayCount,
  );
  return columns.map((column, position) => ({
    ...column,
    weeks: weekSets[position] ?? null,
    day: (hasInitials ? initialDays[position] : undefined) ?? column.day,
  }));
};

export const findGridHeaderIndex = (rows: Row[]): number =>
  rows.findIndex(({ cells }) => listGridDayColumns(cells).length > 0);
