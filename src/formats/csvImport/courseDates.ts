import type { Day } from '../../entities/day';
import { findDateOfDay, formatLongDate, shiftDate } from '../../entities/isoDate';
import { createListNotices } from '../scheduleImport/messages';
import type { CourseDateColumns } from './courseDateColumns';
import {
  addYear,
  type CourseDates,
  type CourseDateTexts,
  getYear,
  isCourseDate,
  LEAP_YEAR,
  parseCourseDates,
  splitDateRange,
} from './courseDateParser';
import { type DateOrder, isDate, parseDate } from './dateParser';
import { getCell, type Row } from './rows';
import { quoteCell, type TableEntry } from './table';
import type { WeekSet } from './weekParser';

const HALF_YEAR_DAY_COUNT = 183;
/** A spreadsheet saves an unformatted date as the days since `SERIAL_EPOCH`. These are the years 2009 to 2064. */
const SERIAL_DATE_PATTERN = /^[45]\d{4}$/;
const SERIAL_EPOCH = '1899-12-30';

/** Returns `null` if the course ends before it starts. */
export type CourseDateParser = (texts: CourseDateTexts) => CourseDates | null;

const convertSerialDate = (cell: string): string =>
  SERIAL_DATE_PATTERN.test(cell) ? shiftDate(SERIAL_EPOCH, Number(cell)) : cell;

export const readCourseDateTexts = (row: Row, { firstDate, lastDate }: CourseDateColumns): CourseDateTexts => {
  const texts = {
    firstText: convertSerialDate(getCell(row, firstDate)),
    lastText: convertSerialDate(getCell(row, lastDate)),
  };
  return firstDate === lastDate ? (splitDateRange(texts.firstText) ?? texts) : texts;
};

const listDistinctTexts = (textsList: CourseDateTexts[]): string[] =>
  [...new Set(textsList.flatMap(({ firstText, lastText }) => [firstText, lastText]))].filter(Boolean);

/** The distinct dates in `textsList`, each with a year, which is enough to tell the order of day and month. */
export const listCompleteDates = (textsList: CourseDateTexts[], today: string): string[] =>
  listDistinctTexts(textsList).map((text) => addYear(text, getYear(today)));

/** A missing year is that of the nearest such course. If every course of the file has then ended, it is the next one. */
export const createCourseDateParser = (
  textsList: CourseDateTexts[],
  order: DateOrder,
  today: string,
): CourseDateParser => {
  const hasEnded = (texts: CourseDateTexts): boolean =>
    (parseCourseDates(texts, order, today)?.lastDate ?? today) < today;
  const getKey = ({ firstText, lastText }: CourseDateTexts): string => `${firstText}\n${lastText}`;
  const distinctTexts = [...new Map(textsList.map((texts) => [getKey(texts), texts])).values()];
  const referenceDate = distinctTexts.every(hasEnded) ? shiftDate(today, HALF_YEAR_DAY_COUNT) : today;

  // Most rows of a file share their dates.
  const cache = new Map<string, CourseDates | null>();
  return (texts) => {
    const dates = cache.get(getKey(texts)) ?? parseCourseDates(texts, order, referenceDate);
    cache.set(getKey(texts), dates);
    return dates;
  };
};

/** A course that meets once on `day` is a dated lesson, and one that never does has no occurrence. */
export const listCourseOccurrences = (
  day: Day,
  weeks: WeekSet | null,
  dates: CourseDates,
): TableEntry['occurrence'][] => {
  const { firstDate, lastDate } = dates;
  const date = firstDate && findDateOfDay(firstDate, day);
  if (!date || !lastDate || shiftDate(date, 7) <= lastDate) return [{ day, weeks, firstDate, lastDate }];
  return date <= lastDate ? [{ date }] : [];
};

/** Names the dates that could not be read, and gives an example of an assumed year. */
export const listCourseDateNotices = (
  textsList: CourseDateTexts[],
  order: DateOrder,
  parseDates: CourseDateParser,
): string[] => {
  const texts = listDistinctTexts(textsList);
  const unclearTexts = texts.filter((text) => /\d/.test(text) && !parseDate(addYear(text, LEAP_YEAR), order));
  const yearlessText = texts.find((text) => !isDate(text) && isCourseDate(text));
  const example = textsList.find(({ firstText, lastText }) => firstText === yearlessText || lastText === yearlessText);
  const dates = example && parseDates(example);
  const assumedDate = example?.firstText === yearlessText ? dates?.firstDate : dates?.lastDate;
  return [
    ...(yearlessText && assumedDate
      ? [`Some dates have no year. ${quoteCell(yearlessText)} was read as ${formatLongDate(assumedDate)}.`]
      : []),
    ...createListNotices('These aren’t clear dates, so their events have no start or end date', unclearTexts),
  ];
};
