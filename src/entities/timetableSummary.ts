import { type Day, formatDays } from './day';
import { getVisibleRange, isPeriodDisplay, type Timetable } from './timetable';
import { formatTimeRange, MINUTES_PER_DAY, type TimeRange } from './worklets/time';

/** "1 period" or "6 periods". `noun` must have a regular plural. */
export const formatCount = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

const formatHours = (range: TimeRange, hour24: boolean): string =>
  range.endMin - range.startMin === MINUTES_PER_DAY ? 'All day' : formatTimeRange(range, hour24);

/** "Mon–Fri · 8:00–18:00 · 14 events", or "Mon–Fri · 6 periods · 14 events" in period display. */
export const formatTimetableSummary = (timetable: Timetable, weekStart: Day, hour24: boolean): string => {
  const { days, periodPlan, events } = timetable;
  return [
    formatDays(days, weekStart),
    periodPlan && isPeriodDisplay(timetable)
      ? formatCount(periodPlan.count, 'period')
      : formatHours(getVisibleRange(timetable), hour24),
    events.length === 0 ? 'No events' : formatCount(events.length, 'event'),
  ].join(' · ');
};
