import type { Alert } from './alert';
import type { DateRange } from './isoDate';
import { listOccurrences, type Occurrence } from './occurrences';
import type { Timetable } from './timetable';
import { getIsoDate, MINUTES_PER_WEEK, toWallClockTime, type WallClockTime } from './wallClock';
import { MINUTES_PER_DAY } from './worklets/time';

/** One firing of an alert. `date` is the date of the event, which can be the day after `fireTime`. */
export type PlannedAlert = Occurrence & { timetable: Timetable; alert: Alert; fireTime: WallClockTime };

export const hasAlerts = (timetable: Timetable): boolean => timetable.events.some((event) => event.alerts.length > 0);

const compareIds = (first: string, second: string): number => Number(first > second) - Number(first < second);

/** A total order, so that the alerts within the cap do not depend on the order of timetables or events. */
const comparePlannedAlerts = (first: PlannedAlert, second: PlannedAlert): number =>
  first.fireTime - second.fireTime ||
  compareIds(first.timetable.id, second.timetable.id) ||
  compareIds(first.event.id, second.event.id) ||
  first.alert.slot - second.alert.slot;

/** Every firing for the occurrences in `dateRange` of the timetables that have alerts on, soonest first and uncapped. */
export const planAlertsInRange = (timetables: Timetable[], dateRange: DateRange): PlannedAlert[] =>
  timetables
    .filter((timetable) => timetable.alertsEnabled)
    .flatMap((timetable) =>
      listOccurrences(timetable, dateRange).flatMap(({ date, event }) =>
        event.alerts.map((alert) => ({
          timetable,
          date,
          event,
          alert,
          fireTime: toWallClockTime(date, event.startMin - alert.offsetMin),
        })),
      ),
    )
    .sort(comparePlannedAlerts);

/** The next firing after `now` of each alert of the timetables that have alerts turned on, soonest first. */
export const planAlerts = (timetables: Timetable[], now: WallClockTime): PlannedAlert[] => {
  const lastFireTime = now + MINUTES_PER_WEEK;
  // An alert can fire a day before its event.
  const dateRange = { firstDate: getIsoDate(now), lastDate: getIsoDate(lastFireTime + MINUTES_PER_DAY) };
  return planAlertsInRange(timetables, dateRange).filter(({ fireTime }) => fireTime > now && fireTime <= lastFireTime);
};
