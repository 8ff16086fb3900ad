import { countDaysBetween } from '../../entities/isoDate';
import { type DateOrder, isDate, parseDate } from './dateParser';

/** A course's first and last date as the file writes them. "" leaves that end open. */
export type CourseDateTexts = { firstText: string; lastText: string };
export type CourseDates = { firstDate: string | null; lastDate: string | null };

const MAX_TEXT_LENGTH = 80;
const RANGE_SEPARATORS = [/\s+(?:-|to|until|through|bis|au|al?)\s+|\s*[–—~]\s*/i, /-/];
const NUMERIC_DATE_PATTERN = /^(\d{1,2})([-/.])(\d{1,2})\.?$/;
export const LEAP_YEAR = 2028;
/** A course without a year ends before its first date comes round again. */
const MAX_YEARLESS_DAY_COUNT = 364;

export const getYear = (date: string): number => Number(date.slice(0, 'yyyy'.length));

/** Completes a date such as "7 Sep" or "9/7". One that has a year stays as it is. */
export const addYear = (text: string, year: number): string => {
  if (isDate(text)) return text;
  return NUMERIC_DATE_PATTERN.test(text) ? text.replace(NUMERIC_DATE_PATTERN, `$1$2$3$2${year}`) : `${text} ${year}`;
};

/** Unlike `isDate`, it accepts a date without a year. */
export const isCourseDate = (text: string): boolean => isDate(addYear(text, LEAP_YEAR));

/** Splits "7 Sep - 18 Dec 2027". Returns `null` unless both sides are dates. */
export const splitDateRange = (text: string): CourseDateTexts | null => {
  if (text === '' || text.length > MAX_TEXT_LENGTH) return null;
  const parts = RANGE_SEPARATORS.map((separator) => text.split(separator)).find(({ length }) => length === 2);
  if (!parts) return null;

  const [firstText = '', lastText = ''] = parts;
  return isCourseDate(firstText) && isCourseDate(lastText) ? { firstText, lastText } : null;
};

/** The dates that `text` can mean around `today`. A text that is no date has the one reading `null`. */
const listReadings = (text: string, order: DateOrder, today: string): (string | null)[] => {
  const years = [-1, 0, 1, 2].map((offset) => getYear(today) + offset);
  const dates = isDate(text)
    ? [parseDate(text, order) ?? []].flat()
    : years.flatMap((year) => parseDate(addYear(text, year), order) ?? []);
  return dates.length > 0 ? dates : [null];
};

const countDaysAway = ({ firstDate, lastDate }: CourseDates, today: string): number =>
  Math.max(
    0,
    countDaysBetween(today, firstDate ?? lastDate ?? today),
    countDaysBetween(lastDate ?? firstDate ?? today, today),
  );

/** A missing year is the one that puts the course nearest to `today`. Returns `null` if it ends before it starts. */
export const parseCourseDates = (
  { firstText, lastText }: CourseDateTexts,
  order: DateOrder,
  today: string,
): CourseDates | null => {
  const maxDayCount = isDate(firstText) && isDate(lastText) ? Infinity : MAX_YEARLESS_DAY_COUNT;
  const isPlausible = ({ firstDate, lastDate }: CourseDates): boolean =>
    !firstDate || !lastDate || (firstDate <= lastDate && countDaysBetween(firstDate, lastDate) <= maxDayCount);
  const lastDates = listReadings(lastText, order, today);
  const [nearest] = listReadings(firstText, order, today)
    .flatMap((firstDate) => lastDates.map((lastDate) => ({ firstDate, lastDate })))
    .filter(isPlausible)
    .sort((first, second) => countDaysAway(first, today) - countDaysAway(second, today));
  return nearest ?? null;
};
