import type { Day } from '../../entities/day';
import { countDaysBetween } from '../../entities/isoDate';
import { findWeekday, formatEpochDay, listWeeklyDays, parseEpochDay } from '../scheduleImport/epochDay';
import type { CourseDates } from './courseDateParser';
import { type CourseDateParser, listCourseOccurrences, readCourseDateTexts } from './courseDates';
import { type DateOrder, isDate, parseDate } from './dateParser';
import type { DayParser } from './dayParser';
import type { ListFormColumns } from './listFormColumns';
import { getCell, type Row } from './rows';
import { quoteCell, type TableEntry } from './table';
import { removeTimes } from './timeParser';
import { describeWeekProblem } from './weekColumn';
import { findWeekLabel, isFortnightly, parseWeeks, splitDayAndWeek } from './weekParser';

/** A fortnightly course becomes an entry for each of its dates, so its length needs a limit. */
const MAX_FORTNIGHTLY_DAY_COUNT = 366;

type OccurrenceContext = {
  columns: ListFormColumns;
  dateOrder: DateOrder;
  parseDays: DayParser;
  parseCourseDates: CourseDateParser;
};

const describeDayProblem = (cell: string): string => {
  if (cell === '') return 'It has no day';
  if (isDate(cell)) return `${quoteCell(cell)} has its day and month in another order than the other dates`;
  return `${quoteCell(cell)} isn’t a clear day or date. Write the day in full, or the date with its year`;
};

/** Returns `null` if `weekText` is unclear. "Every other week" is clear only between a first and a last date. */
const listOccurrencesInWeeks = (
  days: Day[],
  weekText: string,
  dates: CourseDates,
): TableEntry['occurrence'][] | null => {
  const weeks = parseWeeks(weekText);
  if (weeks !== undefined) return days.flatMap((day) => listCourseOccurrences(day, weeks, dates));

  const { firstDate, lastDate } = dates;
  if (!isFortnightly(weekText) || !firstDate || !lastDate) return null;
  if (countDaysBetween(firstDate, lastDate) > MAX_FORTNIGHTLY_DAY_COUNT) return null;
  return days
    .flatMap((day) => listWeeklyDays(findWeekday(parseEpochDay(firstDate), day), parseEpochDay(lastDate), 2))
    .map((epochDay) => ({ date: formatEpochDay(epochDay) }));
};

type OccurrenceResult = TableEntry['occurrence'][] | { reason: string };

/** When the event of a row takes place, or why that is unclear, in the user's words. */
export type OccurrenceReader = (row: Row) => OccurrenceResult;

const readOccurrences = (
  row: Row,
  { columns, dateOrder, parseDays, parseCourseDates }: OccurrenceContext,
): OccurrenceResult => {
  const dayCell = getCell(row, columns.day);
  const date = parseDate(dayCell, dateOrder);
  if (date) return [{ date }];

  const days = parseDays(removeTimes(dayCell));
  if (days.length === 0) return { reason: describeDayProblem(dayCell) };

  const weekText =
    getCell(row, columns.week) || findWeekLabel(dayCell) || splitDayAndWeek(removeTimes(dayCell)).weekText;
  const dates = parseCourseDates(readCourseDateTexts(row, columns));
  if (!dates) return { reason: 'Its end date is before its start date' };

  const occurrences = listOccurrencesInWeeks(days, weekText, dates);
  if (!occurrences) return { reason: describeWeekProblem(weekText) };
  return occurrences.length > 0 ? occurrences : { reason: 'Its day doesn’t fall between its start and end date' };
};

/** It reads each combination of cells once, because most rows share their day, week and dates with others. */
export const createOccurrenceReader = (context: OccurrenceContext): OccurrenceReader => {
  const { day, week, firstDate, lastDate } = context.columns;
  const cache = new Map<string, OccurrenceResult>();
  return (row) => {
    const key = JSON.stringify([day, week, firstDate, lastDate].map((column) => getCell(row, column)));
    const result = cache.get(key) ?? readOccurrences(row, context);
    cache.set(key, result);
    return result;
  };
};
