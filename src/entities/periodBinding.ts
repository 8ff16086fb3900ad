import { ALL_DAYS, type Day } from './day';
import type { Placement, TimetableEvent } from './event';
import { getEnclosingHours } from './minute';
import { findDaySchedule, listPeriodsOnDay, type Period, type PeriodPlan } from './periodPlan';
import { getVisibleRange, type Timetable } from './timetable';
import type { TimeRange } from './worklets/time';

type PeriodRange = Pick<Placement, 'startPeriod' | 'endPeriod'>;

/** The times of a bound range, or `null` if it is unbound or one of its periods does not exist. */
export const findBoundTimes = ({ startPeriod, endPeriod }: PeriodRange, periods: Period[]): TimeRange | null => {
  const first = periods.find((period) => period.index === startPeriod);
  const last = periods.find((period) => period.index === endPeriod);
  return first && last ? { startMin: first.startMin, endMin: last.endMin } : null;
};

export const runsOnDay = (plan: PeriodPlan | null, day: Day, periodIndex: number): boolean =>
  plan !== null &&
  periodIndex <= plan.count &&
  (findDaySchedule(plan, day)?.periods.some(({ index }) => index === periodIndex) ?? true);

/** Whether the event is bound to a period that does not run on its day. It binds again if that period returns. */
export const isUnassigned = (
  { day, startPeriod, endPeriod }: PeriodRange & { day: Day },
  plan: PeriodPlan | null,
): boolean =>
  (startPeriod !== null && !runsOnDay(plan, day, startPeriod)) ||
  (endPeriod !== null && !runsOnDay(plan, day, endPeriod));

const updateBoundTimes = (event: TimetableEvent, periods: Period[]): TimetableEvent => {
  const times = findBoundTimes(event, periods);
  const hasMoved = times && (times.startMin !== event.startMin || times.endMin !== event.endMin);
  return hasMoved ? { ...event, ...times } : event;
};

/** Replaces the plan, moves bound events to its times and extends the visible hours to cover it. */
export const applyPeriodPlan = (timetable: Timetable, periodPlan: PeriodPlan): Timetable => {
  const periodsByDay = ALL_DAYS.map((day) => listPeriodsOnDay(periodPlan, day));
  const hours = getEnclosingHours([getVisibleRange(timetable), ...periodsByDay.flat()]);
  return {
    ...timetable,
    periodPlan,
    rangeStartMin: hours.startMin,
    rangeEndMin: hours.endMin,
    events: timetable.events.map((event) => updateBoundTimes(event, periodsByDay[event.day] ?? [])),
  };
};
