import { getEnclosingHours } from './minute';
import { listPeriodsOnDay, type PeriodPlan } from './periodPlan';
import type { Timetable, TimetableDetails } from './timetable';
import { MINUTES_PER_HOUR } from './worklets/time';

export const DEFAULT_TIMETABLE_DETAILS: TimetableDetails = {
  name: '',
  days: [1, 2, 3, 4, 5],
  rangeStartMin: 8 * MINUTES_PER_HOUR,
  rangeEndMin: 18 * MINUTES_PER_HOUR,
};

export const getTimetableDetails = ({ name, days, rangeStartMin, rangeEndMin }: Timetable): TimetableDetails => ({
  name,
  days,
  rangeStartMin,
  rangeEndMin,
});

/** The wizard asks for no hours in period mode, so the clock display of such a timetable covers its periods. */
export const fitHoursToPlan = (details: TimetableDetails, plan: PeriodPlan): TimetableDetails => {
  const hours = getEnclosingHours(details.days.flatMap((day) => listPeriodsOnDay(plan, day)));
  return { ...details, rangeStartMin: hours.startMin, rangeEndMin: hours.endMin };
};
