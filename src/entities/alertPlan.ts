import type { Alert } from './alert';
import type { DateRange } from './isoDate';
import { listOccurrences, type Occurrence } from './occurrences';
import type { Timetable } from './timetable';
import { toWallClockTime, type WallClockTime } from './wallClock';

/** One firing of an alert. `date` is the date of the event, which can be the day after `fireTime`. */
export type PlannedAlert = Occurrence & { timetable: Timetable; alert: Alert; fireTime: WallClockTime };

export const hasAlerts = (timetable: Timetable): boolean => timetable.events.some((event) => event.alerts.length > 0);

export const hasEnabledAlerts = (timetable: Timetable): boolean => timetable.alertsEnabled && hasAlerts(timetable);

const compareIds = (first: string, second: string): number => Number(first > second) - Number(first < second);

/** A total order, so that the alerts within the cap do not depend on the order of timetables or events. */
export const comparePlannedAlerts = (first: PlannedAlert, second: PlannedAlert): number =>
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
