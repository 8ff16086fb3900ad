import { formatDay } from './day';
import { countDaysBetween, formatShortDate, shiftDate, toIsoDate } from './isoDate';
import { getMinuteOfDay } from './minute';
import { listOccurrences, type Occurrence } from './occurrences';
import { describeTermNotice } from './termNotice';
import type { Timetable } from './timetable';
import { formatTime } from './worklets/time';

/** Most timetables have a next event within a week, which spares them the search through a year. */
const SEARCH_DAY_COUNTS = [7, 366];

const findCurrentOrNext = (timetable: Timetable, today: string, minute: number): Occurrence | undefined => {
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const occurrence = listOccurrences(timetable, { firstDate: today, lastDate: shiftDate(today, dayCount) }).find(
      ({ date, event }) => date > today || event.endMin > minute,
    );
    if (occurrence) return occurrence;
  }
  return undefined;
};

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Without the isolate marks, a Hebrew or Arabic title would reorder the time that follows it. */
const isolateDirection = (text: string): string => (RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2068${text}\u2069` : text);

/** "tomorrow", "Mon" within a week of `today`, and "2 Nov" after that. */
export const formatLaterDate = ({ date, event }: Occurrence, today: string): string => {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 1) return 'tomorrow';
  return dayCount <= 7 ? formatDay(event.day, 'short') : formatShortDate(date);
};

/** "Now: Math · until 10:30", "Next: Math · tomorrow 9:00" or a term notice. `null` if nothing lies ahead. */
export const describeNowOrNext = (timetable: Timetable, now: Date, hour24: boolean): string | null => {
  const today = toIsoDate(now);
  const notice = describeTermNotice(timetable, today);
  if (notice) return notice;

  const minute = getMinuteOfDay(now);
  const occurrence = findCurrentOrNext(timetable, today, minute);
  if (!occurrence) return null;

  const { date, event } = occurrence;
  const title = isolateDirection(event.title);
  const startTime = formatTime(event.startMin, hour24);
  if (date > today) return `Next: ${title} · ${formatLaterDate(occurrence, today)} ${startTime}`;
  return event.startMin <= minute
    ? `Now: ${title} · until ${formatTime(event.endMin, hour24)}`
    : `Next: ${title} · ${startTime}`;
};
