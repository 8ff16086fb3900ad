import { addDays } from 'date-fns/addDays';

import { formatDay } from './day';
import { getMinuteOfDay } from './minute';
import { listOccurrences, toIsoDate } from './occurrences';
import type { Timetable } from './timetable';
import { formatTime } from './worklets/time';

/** "Now: Math · until 10:30" or "Next: Math · tomorrow 9:00", or `null` for a timetable without events. */
export const describeNowOrNext = (timetable: Timetable, now: Date, hour24: boolean): string | null => {
  const today = toIsoDate(now);
  const minute = getMinuteOfDay(now);
  const occurrence = listOccurrences(timetable, { firstDate: today, lastDate: toIsoDate(addDays(now, 7)) }).find(
    ({ date, event }) => date > today || event.endMin > minute,
  );
  if (!occurrence) return null;

  const { date, event } = occurrence;
  const startTime = formatTime(event.startMin, hour24);
  if (date > today) {
    const dayName = date === toIsoDate(addDays(now, 1)) ? 'tomorrow' : formatDay(event.day, 'short');
    return `Next: ${event.title} · ${dayName} ${startTime}`;
  }
  return event.startMin <= minute
    ? `Now: ${event.title} · until ${formatTime(event.endMin, hour24)}`
    : `Next: ${event.title} · ${startTime}`;
};
