import type { Alert } from './alert';
import type { TimetableEvent } from './event';
import { listOccurrences } from './occurrences';
import type { Timetable } from './timetable';
import { getIsoDate, MINUTES_PER_WEEK, toWallClockTime, type WallClockTime } from './wallClock';
import { MINUTES_PER_DAY } from './worklets/time';

export type PlannedAlert = { timetable: Timetable; event: TimetableEvent; alert: Alert; fireTime: WallClockTime };

export const hasAlerts = (timetable: Timetable): boolean => timetable.events.some((event) => event.alerts.length > 0);

const compareIds = (first: string, second: string): number => Number(first > second) - Number(first < second);

/** A total order, so that the alerts within the cap do not depend on the order of timetables or events. */
const comparePlannedAlerts = (first: PlannedAlert, second: PlannedAlert): number =>
  first.fireTime - second.fireTime ||
  compareIds(first.timetable.id, second.timetable.id) ||
  compareIds(first.event.id, second.event.id) ||
  first.alert.slot - second.alert.slot;

/** The next firing after `now` of each alert of the timetables that have alerts turned on, soonest first. */
export const planAlerts = (timetables: Timetable[], now: WallClockTime): PlannedAlert[] => {
  const lastFireTime = now + MINUTES_PER_WEEK;
  // An alert can fire a day before its event.
  const dateRange = { firstDate: getIsoDate(now), lastDate: getIsoDate(lastFireTime + MINUTES_PER_DAY) };

  return timetables
    .filter((timetable) => timetable.alertsEnabled)
    .flatMap((timetable) =>
      listOccurrences(timetable, dateRange).flatMap(({ date, event }) =>
        event.alerts.map((alert) => ({
          timetable,
          event,
          alert,
          fireTime: toWallClockTime(date, event.startMin - alert.offsetMin),
        })),
      ),
    )
    .filter(({ fireTime }) => fireTime > now && fireTime <= lastFireTime)
    .sort(comparePlannedAlerts);
};
