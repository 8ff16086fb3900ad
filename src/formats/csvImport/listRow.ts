import { countDaysBetween } from '../../entities/isoDate';
import { MINUTES_PER_DAY } from '../../entities/worklets/time';
import { type DateOrder, parseDate } from './dateParser';
import { type DurationUnit, parseDuration } from './durationParser';
import type { ListFormColumns } from './listFormColumns';
import type { OccurrenceReader } from './rowOccurrences';
import { getCell, type Row, toSingleLine } from './rows';
import { DAMAGED_REASON, quoteCell, type TableEntry } from './table';
import { readRowTimes } from './timeColumns';
import { resolveRange } from './timeResolver';

export type ListRowContext = {
  columns: ListFormColumns;
  dateOrder: DateOrder;
  readOccurrences: OccurrenceReader;
  durationUnit: DurationUnit;
  headerCellCount: number;
  is24HourFile: boolean;
};

type RowResult = { entries: TableEntry[]; assumesAfternoon: boolean } | { reason: string };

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

  const occurrences = context.readOccurrences(row);
  if ('reason' in occurrences) return occurrences;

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
