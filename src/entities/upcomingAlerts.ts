import type { Alert } from './alert';
import { type Firing, includesFiring, toFiring } from './alertCheckpoint';
import { comparePlannedAlerts, hasEnabledAlerts, planAlertsInRange, type PlannedAlert } from './alertPlan';
import { ALL_DAYS } from './day';
import type { TimetableEvent } from './event';
import { findDateOfDay } from './isoDate';
import type { Timetable } from './timetable';
import { getIsoDate, MINUTES_PER_WEEK, toWallClockTime, type WallClockTime } from './wallClock';
import { createWeeklyCheck } from './weeklyRecurrence';
import { MINUTES_PER_DAY } from './worklets/time';

/** A weekly alert has one entry, for its next firing. A dated alert has one for each firing. */
export type UpcomingAlert = PlannedAlert & { isWeekly: boolean };

const SEARCH_STEP_MINUTES = 2 * MINUTES_PER_WEEK;
const SEARCH_RANGE_MINUTES = 104 * MINUTES_PER_WEEK;

/** Splits the alerts into the weekly ones and the events that hold the dated ones. */
const partitionAlerts = (timetable: Timetable, now: WallClockTime, deliveredFirings: Firing[]) => {
  const today = getIsoDate(now);
  const occursWeeklyFrom = createWeeklyCheck(timetable);
  const midnightByDay = ALL_DAYS.map((day) => toWallClockTime(findDateOfDay(today, day), 0));
  const weeklyAlerts: UpcomingAlert[] = [];
  const datedEvents: TimetableEvent[] = [];

  for (const event of timetable.events) {
    const datedAlerts: Alert[] = [];
    for (const alert of event.alerts) {
      const timeInThisWeek = (midnightByDay[event.day] ?? 0) + event.startMin - alert.offsetMin;
      const fireTime = timeInThisWeek > now ? timeInThisWeek : timeInThisWeek + MINUTES_PER_WEEK;
      const date = getIsoDate(fireTime + alert.offsetMin);
      const isWeekly =
        occursWeeklyFrom(event, date) && !includesFiring(deliveredFirings, toFiring({ event, alert, fireTime }));
      if (isWeekly) weeklyAlerts.push({ timetable, event, alert, date, fireTime, isWeekly });
      else datedAlerts.push(alert);
    }
    if (datedAlerts.length > 0) datedEvents.push({ ...event, alerts: datedAlerts });
  }
  return { weeklyAlerts, datedEvents };
};

const canOccurFrom = ({ termEndDate, events }: Timetable, date: string): boolean =>
  (termEndDate ?? date) >= date && events.some(({ lastDate }) => (lastDate ?? date) >= date);

/** It searches in steps, because two years of 1,000 events would be 200,000 firings. */
const listDatedAlerts = (timetable: Timetable, now: WallClockTime, minCount: number): UpcomingAlert[] => {
  const datedAlerts: UpcomingAlert[] = [];
  for (let start = now; start < now + SEARCH_RANGE_MINUTES; start += SEARCH_STEP_MINUTES) {
    const end = start + SEARCH_STEP_MINUTES;
    // An alert can fire a day before its event.
    const dateRange = { firstDate: getIsoDate(start), lastDate: getIsoDate(end + MINUTES_PER_DAY) };
    if (datedAlerts.length >= minCount || !canOccurFrom(timetable, dateRange.firstDate)) break;

    for (const plannedAlert of planAlertsInRange([timetable], dateRange)) {
      const { fireTime } = plannedAlert;
      if (fireTime > start && fireTime <= end) datedAlerts.push({ ...plannedAlert, isWeekly: false });
    }
  }
  return datedAlerts;
};

/**
 * The alerts after `now`, soonest first. Of each timetable, it has every weekly alert, every dated firing of the next two
 * weeks, and at least `minDatedCount` dated firings if that many happen within two years. An alert whose next firing
 * is in `deliveredFirings` is dated, because a weekly trigger cannot skip it.
 */
export const listUpcomingAlerts = (
  timetables: Timetable[],
  now: WallClockTime,
  minDatedCount: number,
  deliveredFirings: Firing[] = [],
): UpcomingAlert[] =>
  timetables
    .filter(hasEnabledAlerts)
    .flatMap((timetable) => {
      const { weeklyAlerts, datedEvents } = partitionAlerts(timetable, now, deliveredFirings);
      return [...weeklyAlerts, ...listDatedAlerts({ ...timetable, events: datedEvents }, now, minDatedCount)];
    })
    .sort(comparePlannedAlerts);
