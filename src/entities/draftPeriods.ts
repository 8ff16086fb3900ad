import { type Day, formatDay } from './day';
import { type EventTiming, updatePeriodTimes } from './eventTiming';
import { runsOnDay } from './periodBinding';
import { listPeriods, listPeriodsOnDay, type Period, type PeriodPlan } from './periodPlan';
import { formatTimeRange } from './worklets/time';

/** The periods that run on all of `days`, with the times of the first. If they share none, those of the first. */
export const listSharedPeriods = (plan: PeriodPlan, days: Day[]): Period[] => {
  const periods = days[0] === undefined ? listPeriods(plan) : listPeriodsOnDay(plan, days[0]);
  const sharedPeriods = periods.filter((period) => days.every((day) => runsOnDay(plan, day, period.index)));
  return sharedPeriods.length > 0 ? sharedPeriods : periods;
};

/** Explains, in the user's words, a start or end period of `plan` that does not run on one of `days`. */
export const findIdlePeriodError = (plan: PeriodPlan | null, timing: EventTiming, days: Day[]): string | null => {
  if (!plan) return null;
  const edgePeriods = listPeriods(plan).filter(
    ({ index }) => index === timing.startPeriod || index === timing.endPeriod,
  );
  for (const period of edgePeriods) {
    const dayNames = days.filter((day) => !runsOnDay(plan, day, period.index)).map((day) => formatDay(day, 'long'));
    if (dayNames.length > 0) {
      return `Period ${period.label} doesn’t run on ${dayNames.join(' or ')}. Choose another period or day`;
    }
  }
  return null;
};

/** "8:00–8:45", or one line for each set of times if `days` differ: "Mon, Tue 8:00–8:45". */
export const describeBoundTimes = (plan: PeriodPlan, timing: EventTiming, days: Day[], hour24: boolean): string => {
  const formatTimesOnDay = (day: Day): string => formatTimeRange(updatePeriodTimes(timing, plan, day), hour24);
  const timeTexts = [...new Set(days.map(formatTimesOnDay))];
  if (timeTexts.length <= 1) return timeTexts[0] ?? formatTimeRange(timing, hour24);

  const formatDayNames = (timeText: string): string =>
    days
      .filter((day) => formatTimesOnDay(day) === timeText)
      .map((day) => formatDay(day, 'short'))
      .join(', ');
  return timeTexts.map((timeText) => `${formatDayNames(timeText)} ${timeText}`).join('\n');
};
