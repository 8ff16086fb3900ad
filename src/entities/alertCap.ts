import type { UpcomingAlert } from './upcomingAlerts';
import { MINUTES_PER_WEEK, type WallClockTime } from './wallClock';

/** Nothing is scheduled further ahead, even if the cap allows it. */
const HORIZON_MINUTES = 52 * MINUTES_PER_WEEK;

type AlertSelection = {
  selectedAlerts: UpcomingAlert[];
  omittedAlerts: UpcomingAlert[];
  /** The first omitted alert, at which the reminder fires. `undefined` unless a dated alert is omitted. */
  reminderAlert?: UpcomingAlert;
};

const splitAlerts = (alerts: UpcomingAlert[], now: WallClockTime, capacity: number) => {
  // Without this quota, a dense week of dated alerts could displace every weekly one.
  const weeklyQuota = alerts.filter(({ isWeekly }) => isWeekly).slice(0, Math.ceil(capacity / 2));
  const selection = new Set(weeklyQuota);
  for (const alert of alerts) {
    if (selection.size >= capacity || alert.fireTime > now + HORIZON_MINUTES) break;
    selection.add(alert);
  }
  return {
    selectedAlerts: alerts.filter((alert) => selection.has(alert)),
    omittedAlerts: alerts.filter((alert) => !selection.has(alert)),
  };
};

/** Chooses what fits into `capacity` notifications, the reminder included. `alerts` are soonest first. */
export const selectAlerts = (alerts: UpcomingAlert[], now: WallClockTime, capacity: number): AlertSelection => {
  const withoutReminder = splitAlerts(alerts, now, capacity);
  if (capacity === 0 || withoutReminder.omittedAlerts.every(({ isWeekly }) => isWeekly)) return withoutReminder;

  const withReminder = splitAlerts(alerts, now, capacity - 1);
  return { ...withReminder, reminderAlert: withReminder.omittedAlerts[0] };
};
