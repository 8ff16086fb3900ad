import type { z } from 'zod';

import type { Day } from './day';
import {
  type DaySchedule,
  dayScheduleSchema,
  findDaySchedule,
  findScheduleError,
  listPeriods,
  type Period,
  type PeriodPlan,
} from './periodPlan';
import { limitToDay, sortByIndex } from './periodPlanEdits';
import { MINUTES_PER_DAY, type TimeRange } from './worklets/time';

const toScheduledTimes = (period: Period): DaySchedule['periods'][number] => ({
  index: period.index,
  ...limitToDay(period),
});

/** A schedule with the regular times and no days yet. */
export const createDaySchedule = (plan: PeriodPlan): DaySchedule => ({
  days: [],
  periods: listPeriods(plan).map(toScheduledTimes),
});

/** Those of `days` that have the regular times. */
export const listRegularDays = (plan: PeriodPlan, days: Day[]): Day[] =>
  days.filter((day) => !findDaySchedule(plan, day));

/** Turns `period` of the regular day off, or on with its regular times. */
export const togglePeriod = (schedule: DaySchedule, period: Period): DaySchedule => {
  const otherPeriods = schedule.periods.filter(({ index }) => index !== period.index);
  const wasRunning = otherPeriods.length < schedule.periods.length;
  return { ...schedule, periods: wasRunning ? otherPeriods : sortByIndex([...otherPeriods, toScheduledTimes(period)]) };
};

export const setPeriodTimes = (schedule: DaySchedule, index: number, { startMin, endMin }: TimeRange): DaySchedule => ({
  ...schedule,
  periods: schedule.periods.map((times) => (times.index === index ? { index, startMin, endMin } : times)),
});

/** Gives every period `durationMinutes`, from its present start. */
export const setClassLength = (schedule: DaySchedule, durationMinutes: number): DaySchedule => ({
  ...schedule,
  periods: schedule.periods.map((times) => ({
    ...times,
    endMin: Math.min(times.startMin + durationMinutes, MINUTES_PER_DAY),
  })),
});

/** Replaces the schedule at `scheduleIndex`, or adds one if that is the length of the list. `null` removes it. */
export const replaceDaySchedule = (
  plan: PeriodPlan,
  scheduleIndex: number,
  schedule: DaySchedule | null,
): PeriodPlan => ({
  ...plan,
  daySchedules: [
    ...plan.daySchedules.slice(0, scheduleIndex),
    ...(schedule ? [schedule] : []),
    ...plan.daySchedules.slice(scheduleIndex + 1),
  ],
});

export const createScheduleSchema = (plan: PeriodPlan): z.ZodType<DaySchedule, DaySchedule> =>
  dayScheduleSchema.superRefine((schedule, context) => {
    const error = findScheduleError(plan, schedule);
    if (error) context.addIssue({ code: 'custom', path: ['periods'], message: error.message });
  });
