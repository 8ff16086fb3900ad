import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { ALL_DAYS } from './day';
import { listEventsOnDay, type TimetableEvent } from './event';
import type { Timetable } from './timetable';

/** Local calendar dates as `yyyy-MM-dd`, both inclusive. Unlike a `Date`, they keep their meaning in any time zone. */
export type DateRange = { firstDate: string; lastDate: string };

export type Occurrence = { date: string; event: TimetableEvent };

export const toIsoDate = (date: Date): string => formatISO(date, { representation: 'date' });

/** What happens on each date of `dateRange`, by date and then by start time. */
export const listOccurrences = (timetable: Timetable, { firstDate, lastDate }: DateRange): Occurrence[] => {
  if (lastDate < firstDate) return [];
  const eventsByDay = ALL_DAYS.map((day) => listEventsOnDay(timetable.events, day));
  return eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).flatMap((midnight) => {
    const date = toIsoDate(midnight);
    return (eventsByDay[midnight.getDay()] ?? []).map((event) => ({ date, event }));
  });
};
