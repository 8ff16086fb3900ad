import { isoDateSchema } from '../../entities/isoDate';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MIN_TEXT_LENGTH = '1/1/27'.length;
const MAX_TEXT_LENGTH = 60;
const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(?<month>${MONTH_NAMES.join('|')})[a-z]*\\.?`;
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th)?';
const YEAR = '(?<year>\\d{4}|\\d{2})(?![\\d:])';
/** A date can follow a day name, and a time can follow it. */
const PREFIX = '^(?:\\D+[\\s,])?';

const DATE_PATTERNS = [
  '(?<year>\\d{4})[-/.年]\\s?(?<month>\\d{1,2})[-/.月]\\s?(?<day>\\d{1,2})日?',
  '(?<year>20\\d{2})(?<month>\\d{2})(?<day>\\d{2})(?!\\d)',
  `(?<first>\\d{1,2})(?<separator>[-/.])(?<second>\\d{1,2})\\k<separator>${YEAR}(?![-.]\\d)`,
  `${DAY}[-\\s.]+${MONTH}[-\\s,]+${YEAR}`,
  `${MONTH}\\s+${DAY}[\\s,]+${YEAR}`,
].map((pattern) => new RegExp(PREFIX + pattern, 'i'));

const matchDate = (text: string): RegExpExecArray | undefined =>
  text.length < MIN_TEXT_LENGTH || text.length > MAX_TEXT_LENGTH
    ? undefined
    : (DATE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean) ?? undefined);

/** What follows the date at the start of `text`, such as a time. Without a date, all of `text`. */
export const removeDate = (text: string): string => {
  const match = matchDate(text);
  return match ? text.slice(match[0].length).replace(/^[T,\s]+/, '') : text;
};

const parseMonth = (text: string): number => Number(text) || MONTH_NAMES.indexOf(text.toLowerCase()) + 1;

/** The date at the start of `text` as `yyyy-MM-dd`. `order` applies only to a date such as 03/04/2027. */
export const parseDate = (text: string, order: DateOrder): string | null => {
  const groups = matchDate(text)?.groups;
  if (!groups) return null;

  const [orderedDay, orderedMonth] =
    order === 'dayFirst' ? [groups.first, groups.second] : [groups.second, groups.first];
  const { year = '', month = orderedMonth ?? '', day = orderedDay ?? '' } = groups;
  const date = [year.padStart(4, '20'), String(parseMonth(month)).padStart(2, '0'), day.padStart(2, '0')].join('-');
  return isoDateSchema.safeParse(date).data ?? null;
};

export const isDate = (text: string): boolean =>
  (parseDate(text, 'dayFirst') ?? parseDate(text, 'monthFirst')) !== null;
