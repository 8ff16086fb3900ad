import type { Placement, TimetableEvent } from './event';
import { getEnclosingHours } from './minute';
import { listPeriods, type Period, type PeriodPlan } from './periodPlan';
import { getVisibleRange, type Timetable } from './timetable';
import type { TimeRange } from './worklets/time';

type PeriodRange = Pick<Placement, 'startPeriod' | 'endPeriod'>;

/** The times of a bound range, or `null` if it is unbound or one of its periods does not exist. */
export const findBoundTimes = ({ startPeriod, endPeriod }: PeriodRange, periods: Period[]): TimeRange | null => {
  const first = periods.find((period) => period.index === startPeriod);
  const last = periods.find((period) => period.index === endPeriod);
  return first && last ? { startMin: first.startMin, endMin: last.endMin } : null;
};

/** Whether the event is bound to a period that no longer exists. It binds again if that period returns. */
export const isUnassigned = ({ endPeriod }: PeriodRange, plan: PeriodPlan | null): boolean =>
  endPeriod !== null && endPeriod > (plan?.count ?? 0);

const updateBoundTimes = (event: TimetableEvent, periods: Period[]): TimetableEvent => {
  const times = findBoundTimes(event, periods);
  const hasMoved = times && (times.startMin !== event.startMin || times.endMin !== event.endMin);
  return hasMoved ? { ...event, ...times } : event;
};

/** Replaces the plan, moves bound events to its times and extends the visible hours to cover it. */
export const applyPeriodPlan = (timetable: Timetable, periodPlan: PeriodPlan): Timetable => {
  const periods = listPeriods(periodPlan);
  const hours = getEnclosingHours([getVisibleRange(timetable), ...periods]);
  return {
    ...timetable,
    periodPlan,
    rangeStartMin: hours.startMin,
    rangeEndMin: hours.endMin,
    events: timetable.events.map((event) => updateBoundTimes(event, periods)),
  };
};
