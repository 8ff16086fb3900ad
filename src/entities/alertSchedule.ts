import { millisecondsInMinute } from 'date-fns/constants';

import { selectAlerts } from './alertCap';
import {
  type AlertCheckpoint,
  createCheckpoint,
  includesFiring,
  listDeliveredFirings,
  listFiringsAfter,
  toFiring,
} from './alertCheckpoint';
import {
  type AlertNotification,
  createNotification,
  createReminder,
  type Delivery,
  parsePendingFiring,
} from './alertNotification';
import { hasEnabledAlerts } from './alertPlan';
import type { Timetable } from './timetable';
import { listUpcomingAlerts, type UpcomingAlert } from './upcomingAlerts';
import { getTimestamp, getUtcOffsetMin, getWallClockTime, MINUTES_PER_WEEK, type WallClockTime } from './wallClock';

/** Android can deliver late, and a sync can run in the very minute of an alert. */
const LATE_DELIVERY_MS = 15 * millisecondsInMinute;

type ScheduleInputs = {
  timetables: Timetable[];
  timestamp: number;
  timeZone: string;
  hour24: boolean;
  checkpoint: AlertCheckpoint | null;
  maxPendingCount: number;
  pendingIds: string[];
  /** Needed only if the UTC offset differs from that of `checkpoint`. */
  deliveries: Delivery[];
  /** The pending notifications of timetables that could not be read. */
  unreadableIds: string[];
};

/** `alert` is `null` for the reminder. */
export type ScheduleEntry = { notification: AlertNotification; alert: UpcomingAlert | null };

export type AlertSchedule = {
  /** Of the timetables that have alerts and have them on. */
  timetableIds: string[];
  upcomingAlerts: UpcomingAlert[];
  entries: ScheduleEntry[];
  /** These stay pending without an entry. */
  retainedIds: string[];
  /** The omitted alerts of the next seven days. */
  overCapAlerts: UpcomingAlert[];
  checkpoint: AlertCheckpoint | null;
};

/** Android delivers a time that daylight saving skips or repeats up to an hour after the clock has passed it. */
const isAwaitingDelivery = (
  pendingId: string,
  now: WallClockTime,
  { timestamp, timeZone }: ScheduleInputs,
): boolean => {
  const fireTime = parsePendingFiring(pendingId)?.fireTime ?? Infinity;
  return fireTime <= now && getTimestamp(fireTime, timeZone) > timestamp - LATE_DELIVERY_MS;
};

/** The notifications that should be pending. */
export const createAlertSchedule = (inputs: ScheduleInputs): AlertSchedule => {
  const { timetables, timestamp, timeZone, hour24, checkpoint, maxPendingCount, pendingIds, unreadableIds } = inputs;
  const now = getWallClockTime(timestamp, timeZone);
  const utcOffsetMin = getUtcOffsetMin(timestamp, timeZone);

  const knownRepeats = listFiringsAfter(checkpoint?.deliveredFirings ?? [], now);
  // Twice the cap still includes the first omitted alert once the delivered ones are removed.
  const candidates = listUpcomingAlerts(timetables, now, 2 * maxPendingCount, knownRepeats);
  const pendingFirings = pendingIds.flatMap((id) => parsePendingFiring(id) ?? []);
  const weeklyDeliveries = inputs.deliveries.flatMap((delivery) => {
    const firing = parsePendingFiring(delivery.notificationId);
    return firing?.fireTime === null ? [{ ...firing, timestamp: delivery.timestamp }] : [];
  });
  const deliveredFirings = checkpoint
    ? listDeliveredFirings(checkpoint, candidates, { now, utcOffsetMin, pendingFirings, weeklyDeliveries })
    : [];
  const repeats = listFiringsAfter(deliveredFirings, now);
  // A weekly alert that turns out to be delivered needs its dated firings instead.
  const hasWeeklyRepeat = candidates.some((alert) => alert.isWeekly && includesFiring(repeats, toFiring(alert)));
  const upcomingAlerts = (
    hasWeeklyRepeat ? listUpcomingAlerts(timetables, now, 2 * maxPendingCount, repeats) : candidates
  ).filter((alert) => !includesFiring(repeats, toFiring(alert)));

  const retainedIds = pendingIds.filter((id) => unreadableIds.includes(id) || isAwaitingDelivery(id, now, inputs));
  const capacity = Math.max(0, maxPendingCount - retainedIds.length);
  const { selectedAlerts, omittedAlerts, reminderAlert } = selectAlerts(upcomingAlerts, now, capacity);

  const timetableIds = timetables.filter(hasEnabledAlerts).map(({ id }) => id);
  const includesTimetableName = unreadableIds.length > 0 || timetableIds.length > 1;
  const options = { hour24, includesTimetableName, timeZone };
  const entries = selectedAlerts.map((alert) => ({ alert, notification: createNotification(alert, options) }));
  const reminders = reminderAlert ? [{ alert: null, notification: createReminder(reminderAlert, options) }] : [];

  return {
    timetableIds,
    upcomingAlerts,
    entries: [...entries, ...reminders],
    retainedIds,
    overCapAlerts: omittedAlerts.filter(({ fireTime }) => fireTime <= now + MINUTES_PER_WEEK),
    checkpoint: createCheckpoint(selectedAlerts, deliveredFirings, utcOffsetMin),
  };
};

export const diffSchedule = (
  { entries, retainedIds }: AlertSchedule,
  pendingIds: string[],
): { obsoleteIds: string[]; missingEntries: ScheduleEntry[] } => {
  const expectedIdSet = new Set([...retainedIds, ...entries.map(({ notification }) => notification.id)]);
  const pendingIdSet = new Set(pendingIds);
  return {
    obsoleteIds: pendingIds.filter((id) => !expectedIdSet.has(id)),
    missingEntries: entries.filter(({ notification }) => !pendingIdSet.has(notification.id)),
  };
};
