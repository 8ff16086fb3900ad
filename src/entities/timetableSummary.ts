import { type Day, formatDays } from './day';
import { getVisibleRange, isPeriodDisplay, type Timetable } from './timetable';
import { formatTimeRange } from './worklets/time';

/** "1 period" or "6 periods". `noun` must have a regular plural. */
export const formatCount = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "Mon–Fri · 8:00–18:00 · 14 events", or "Mon–Fri · 6 periods · 14 events" in period display. */
export const formatTimetableSummary = (timetable: Timetable, weekStart: Day, hour24: boolean): string => {
  const { days, periodPlan, events } = timetable;
  return [
    formatDays(days, weekStart),
    periodPlan && isPeriodDisplay(timetable)
      ? formatCount(periodPlan.count, 'period')
      : formatTimeRange(getVisibleRange(timetable), hour24),
    events.length === 0 ? 'No events' : formatCount(events.length, 'event'),
  ].join(' · ');
};
