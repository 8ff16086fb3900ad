import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../entities/worklets/time';
import { removeDate } from './dateParser';

export const NOON_MIN = MINUTES_PER_DAY / 2;

/** Without AM or PM, `minute` is the time as a 24-hour clock reads it. */
export type WrittenTime = { minute: number; hasMeridiem: boolean };
export type WrittenRange = { start: WrittenTime; end: WrittenTime | null };

const MAX_TEXT_LENGTH = 60;
const TIME_CHARACTERS = /[\d０-９]|noon/i;
const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?(\d{2})(?::\d{2}(?:\.0+)?)?)?(?:h|hrs?|uhr|([ap])\.?(?:m\.?)?)?$/;
const RANGE_SEPARATOR = /[-‐‑–—−~〜]| (?:to|bis|a|à) (?=\d)/;
/** The times in a label such as "Period 1 (8:00-8:45)". */
const EMBEDDED_RANGE = /\d{1,2}[:.]\d{2}\s*(?:[ap]\.?m\.?)?\s*[-–—~]\s*\d{1,2}[:.]\d{2}\s*(?:[ap]\.?m\.?)?/;
const CLOCK_TIME = /\d[:.]\d{2}/;
const HOUR_RANGE = /\s\d{1,2}[-–]\d{1,2}(?!\d)/;

/** Rewrites Chinese, Japanese and Korean times: "午後1時30分" becomes "1:30pm". */
const convertCjkTimes = (text: string): string =>
  text
    .replace(/[時时點点시]\s?(\d{2})[分분]/g, ':$1')
    .replace(/(?:上午|午前|오전)\s?([\d:]+)/g, '$1am')
    .replace(/(?:下午|午後|오후)\s?([\d:]+)/g, '$1pm');

const parseTime = (text: string): WrittenTime | null => {
  const compactText = text.trim().replace(/\s+(?!\d)/g, '');
  if (compactText === 'noon') return { minute: NOON_MIN, hasMeridiem: true };

  const [, hourText, minuteText = '0', meridiem] = TIME_PATTERN.exec(compactText) ?? [];
  const minute = Number(hourText) * MINUTES_PER_HOUR + Number(minuteText);
  if (!hourText || Number(minuteText) >= MINUTES_PER_HOUR || minute > MINUTES_PER_DAY) return null;
  if (!meridiem) return { minute, hasMeridiem: false };
  if (Number(hourText) > 12 && meridiem === 'a') return null;
  return { minute: (minute % NOON_MIN) + (meridiem === 'p' ? NOON_MIN : 0), hasMeridiem: true };
};

const parseExactRange = (text: string): WrittenRange | null => {
  const [start, end, ...surplus] = text.split(RANGE_SEPARATOR).map(parseTime);
  return start && end !== null && surplus.length === 0 ? { start, end: end ?? null } : null;
};

/** Returns `null` if `text` has a further time, which the range would not cover. */
const parseEmbeddedRange = (text: string): WrittenRange | null => {
  const match = EMBEDDED_RANGE.exec(text);
  if (!match) return null;

  const [rangeText] = match;
  const textBefore = text.slice(0, match.index);
  const textAfter = text.slice(match.index + rangeText.length);
  // Before the range, "1-2" numbers the periods.
  const hasFurtherTime = CLOCK_TIME.test(textBefore) || CLOCK_TIME.test(textAfter) || HOUR_RANGE.test(textAfter);
  return hasFurtherTime ? null : parseExactRange(rangeText);
};

/** What precedes the first time in `text`: "MWF 9:00-9:50" gives "MWF". */
export const removeTimes = (text: string): string => text.split(/\s\d{1,2}[:.]\d{2}/, 1)[0] ?? '';

/** Reads "9:00", "9.00", "0900", "9h30", "9 AM" and a range of two such times. */
export const parseTimes = (text: string): WrittenRange | null => {
  if (text.length > MAX_TEXT_LENGTH || !TIME_CHARACTERS.test(text)) return null;
  const timeText = convertCjkTimes(removeDate(text).normalize('NFKC').toLowerCase());
  return parseExactRange(timeText) ?? parseEmbeddedRange(timeText);
};

/** Unlike `parseTimes`, rejects a number that is more likely a period or a room, such as "3" or "104". */
export const isEvidentTime = (text: string): boolean =>
  !/^(\d{1,2}|\d+[1-46-9]|\d+[ap])$/i.test(text) && !!parseTimes(text);
