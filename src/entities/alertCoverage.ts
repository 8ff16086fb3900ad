import type { AlertSchedule, ScheduleEntry } from './alertSchedule';
import { formatDay } from './day';
import { formatShortDate } from './isoDate';
import type { UpcomingAlert } from './upcomingAlerts';
import { getIsoDate, getWeeklyTime, type WallClockTime } from './wallClock';
import { formatTime } from './worklets/time';

/** How far the dated alerts of a timetable are scheduled. */
export type AlertCoverage = {
  timetableId: string;
  /** Of the last one before the first that is not scheduled. `null` if there is none. */
  lastFireTime: WallClockTime | null;
  hasLaterAlerts: boolean;
};

/** `null` if the timetable's upcoming alerts are all weekly. `alerts` are soonest first. */
const findCoverage = (
  timetableId: string,
  alerts: UpcomingAlert[],
  scheduledAlerts: Set<UpcomingAlert | null>,
): AlertCoverage | null => {
  const ownAlerts = alerts.filter(({ timetable }) => timetable.id === timetableId);
  const datedAlerts = ownAlerts.filter(({ isWeekly }) => !isWeekly);
  if (ownAlerts.length > 0 && datedAlerts.length === 0) return null;

  const gapIndex = datedAlerts.findIndex((alert) => !scheduledAlerts.has(alert));
  const hasLaterAlerts = gapIndex >= 0;
  const lastAlert = (hasLaterAlerts ? datedAlerts.slice(0, gapIndex) : datedAlerts).at(-1);
  return { timetableId, lastFireTime: lastAlert?.fireTime ?? null, hasLaterAlerts };
};

export const listCoverages = (schedule: AlertSchedule, failedEntries: ScheduleEntry[]): AlertCoverage[] => {
  const scheduledAlerts = new Set(schedule.entries.map(({ alert }) => alert));
  for (const { alert } of failedEntries) scheduledAlerts.delete(alert);
  return schedule.timetableIds.flatMap((id) => findCoverage(id, schedule.upcomingAlerts, scheduledAlerts) ?? []);
};

export const describeCoverage = ({ lastFireTime, hasLaterAlerts }: AlertCoverage, hour24: boolean): string => {
  if (lastFireTime === null) {
    return hasLaterAlerts
      ? 'No alerts scheduled yet. Sketchweek adds them closer to their dates.'
      : 'No alerts scheduled, because no event with an alert is coming up.';
  }
  const { weekday, minuteOfDay } = getWeeklyTime(lastFireTime);
  const dateText = `${formatDay(weekday, 'short')} ${formatShortDate(getIsoDate(lastFireTime))}`;
  const sentence = `Alerts scheduled until ${dateText}, ${formatTime(minuteOfDay, hour24)}.`;
  return hasLaterAlerts
    ? `${sentence} Sketchweek keeps adding more, and asks you to open it if they run out.`
    : sentence;
};
