import { countDaysBetween } from '../../entities/isoDate';
import { MINUTES_PER_DAY } from '../../entities/worklets/time';
import { type DateOrder, isDate, parseDate } from './dateParser';
import type { DayParser } from './dayParser';
import { type DurationUnit, parseDuration } from './durationParser';
import type { ListFormColumns } from './listFormColumns';
import { getCell, type Row, toSingleLine } from './rows';
import { DAMAGED_REASON, quoteCell, type TableEntry } from './table';
import { readRowTimes } from './timeColumns';
import { removeTimes } from './timeParser';
import { resolveRange } from './timeResolver';

export type ListRowContext = {
  columns: ListFormColumns;
  dateOrder: DateOrder;
  durationUnit: DurationUnit;
  headerCellCount: number;
  parseDays: DayParser;
  is24HourFile: boolean;
};

type RowResult = { entries: TableEntry[]; assumesAfternoon: boolean } | { reason: string };

const parseOccurrences = (cell: string, { dateOrder, parseDays }: ListRowContext): TableEntry['occurrence'][] => {
  const date = parseDate(cell, dateOrder);
  return date ? [{ date }] : parseDays(removeTimes(cell)).map((day) => ({ day }));
};

const describeDayProblem = (cell: string): string => {
  if (cell === '') return 'It has no day';
  if (isDate(cell)) return `${quoteCell(cell)} has its day and month in another order than the other dates`;
  return `${quoteCell(cell)} isn’t a clear day or date. Write the day in full, or the date with its year`;
};

/** Whether the row has an end date that is neither the start's nor, past midnight, the next. */
const endsOnOtherDate = (row: Row, { columns, dateOrder }: ListRowContext, reachesMidnight: boolean): boolean => {
  const startDate = parseDate(getCell(row, columns.day), dateOrder);
  const endDate = parseDate(getCell(row, columns.endDate ?? columns.end), dateOrder);
  return !!startDate && !!endDate && countDaysBetween(startDate, endDate) > (reachesMidnight ? 1 : 0);
};

/** Like a written end, the result is before `startMin` if it is on the next day. */
const findDurationEnd = (cell: string, startMin: number, unit: DurationUnit): number | null => {
  const durationMin = parseDuration(cell, unit);
  return durationMin && ((startMin + durationMin) % MINUTES_PER_DAY || MINUTES_PER_DAY);
};

export const readListRow = (row: Row, context: ListRowContext): RowResult => {
  const { columns, durationUnit, headerCellCount, is24HourFile } = context;
  if (row.isDamaged) return { reason: DAMAGED_REASON };
  if (row.cells.length > headerCellCount) return { reason: 'It has more cells than the header' };

  const dayCell = getCell(row, columns.day);
  const occurrences = parseOccurrences(dayCell, context);
  if (occurrences.length === 0) return { reason: describeDayProblem(dayCell) };

  const times = readRowTimes(row, columns);
  if ('reason' in times) return times;
  const { startMin, endMin: writtenEndMin, assumesAfternoon } = resolveRange(times, is24HourFile);
  const durationCell = getCell(row, columns.duration);
  const endMin = writtenEndMin ?? findDurationEnd(durationCell, startMin, durationUnit);
  if (endMin === null)
    return { reason: durationCell ? `${quoteCell(durationCell)} isn’t a duration` : 'It has no end time' };
  if (startMin === 0 && endMin === 0) return { reason: 'It lasts all day' };
  if (endsOnOtherDate(row, context, endMin < startMin || endMin === MINUTES_PER_DAY))
    return { reason: 'It lasts several days' };

  const title = toSingleLine(getCell(row, columns.title));
  if (title === '') return { reason: 'It has no title' };

  const texts = { title, location: toSingleLine(getCell(row, columns.location)), notes: getCell(row, columns.notes) };
  return {
    entries: occurrences.map((occurrence) => ({ ...texts, startMin, endMin, row, occurrence })),
    assumesAfternoon,
  };
};
