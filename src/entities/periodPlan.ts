import { z } from 'zod';

import { type Day, daySchema, formatDays } from './day';
import { minuteSchema } from './minute';
import { MINUTES_PER_DAY, STEP_MINUTES, type TimeRange } from './worklets/time';

export const MAX_PERIOD_COUNT = 15;

/** Indices start at 1, whatever number the first period shows. */
export const periodIndexSchema = z.int().min(1).max(MAX_PERIOD_COUNT);

export const periodLabelSchema = z.string().trim().max(6, 'Use at most 6 characters');

const periodTimesSchema = z.object({ index: periodIndexSchema, startMin: minuteSchema, endMin: minuteSchema });

/** Replaces the period times on `days`. A period that it does not list does not run on them. */
export const dayScheduleSchema = z.object({
  days: z.array(daySchema).min(1, 'Choose at least one day'),
  periods: z.array(periodTimesSchema).max(MAX_PERIOD_COUNT),
});

export type DaySchedule = z.infer<typeof dayScheduleSchema>;

const planFieldsSchema = z.object({
  firstStartMin: minuteSchema,
  classLen: minuteSchema.min(STEP_MINUTES, 'Enter at least 5 minutes'),
  breakLen: minuteSchema,
  // Without `abort`, the plan's refinement would list the periods of any count that a file holds.
  count: z
    .int()
    .min(1, 'Enter at least 1 period')
    .max(MAX_PERIOD_COUNT, { error: `Enter at most ${MAX_PERIOD_COUNT} periods`, abort: true }),
  lunchAfter: periodIndexSchema.nullable(),
  lunchLen: minuteSchema,
  overrides: z.array(periodTimesSchema),
  /** The number shown for the first period. */
  firstNumber: z.literal([0, 1]),
  labels: z.array(z.object({ index: periodIndexSchema, label: periodLabelSchema.min(1) })),
  daySchedules: z.array(dayScheduleSchema).max(7),
});

export type PeriodPlan = z.infer<typeof planFieldsSchema>;

/** `label` is the custom label if there is one, otherwise the period's number. */
export type Period = TimeRange & { index: number; label: string };

export const getPeriodNumber = (plan: PeriodPlan, index: number): number => index - 1 + plan.firstNumber;

/** The periods of the regular day. */
export const listPeriods = (plan: PeriodPlan): Period[] => {
  const periods: Period[] = [];
  let nextStartMin = plan.firstStartMin;
  for (let index = 1; index <= plan.count; index++) {
    const override = plan.overrides.find((candidate) => candidate.index === index);
    const { startMin, endMin } = override ?? { startMin: nextStartMin, endMin: nextStartMin + plan.classLen };
    const customLabel = plan.labels.find((candidate) => candidate.index === index)?.label;
    periods.push({ index, label: customLabel ?? String(getPeriodNumber(plan, index)), startMin, endMin });
    nextStartMin = endMin + (index === plan.lunchAfter ? plan.lunchLen : plan.breakLen);
  }
  return periods;
};

export const findDaySchedule = (plan: PeriodPlan, day: Day): DaySchedule | undefined =>
  plan.daySchedules.find((schedule) => schedule.days.includes(day));

/** Times for a period beyond `plan.count` stay in `schedule`, and apply again if the count grows. */
export const listScheduledPeriods = (plan: PeriodPlan, schedule: DaySchedule): Period[] =>
  listPeriods(plan).flatMap((period) => {
    const times = schedule.periods.find(({ index }) => index === period.index);
    return times ? { ...period, ...times } : [];
  });

/** The periods that run on `day`, with that day's times. */
export const listPeriodsOnDay = (plan: PeriodPlan, day: Day): Period[] => {
  const schedule = findDaySchedule(plan, day);
  return schedule ? listScheduledPeriods(plan, schedule) : listPeriods(plan);
};

/** Lunch lies between two periods. An override that starts the following period early shortens it. */
export const findLunch = (plan: PeriodPlan): TimeRange | null => {
  if (plan.lunchAfter === null) return null;
  const [periodBefore, periodAfter] = listPeriods(plan).slice(plan.lunchAfter - 1);
  if (!periodBefore || !periodAfter) return null;
  const endMin = Math.min(periodBefore.endMin + plan.lunchLen, periodAfter.startMin);
  return endMin > periodBefore.endMin ? { startMin: periodBefore.endMin, endMin } : null;
};

/** `index` is that of the invalid period, if the error concerns one. */
type PeriodError = { index?: number; message: string };

const findPeriodError = (periods: Period[]): PeriodError | null => {
  let previous: Period | undefined;
  for (const period of periods) {
    const { index, label, startMin, endMin } = period;
    if (endMin > MINUTES_PER_DAY) return { index, message: `Period ${label} would end after midnight` };
    if (endMin - startMin < STEP_MINUTES) return { index, message: `Period ${label} must last at least 5 minutes` };
    if (previous && startMin < previous.endMin) {
      return { index, message: `Period ${label} starts before period ${previous.label} ends` };
    }
    previous = period;
  }
  return null;
};

/** The first period that makes the regular day invalid, with the reason in the user's words. */
export const findPlanError = (plan: PeriodPlan): PeriodError | null => findPeriodError(listPeriods(plan));

/** Like `findPlanError` for the days of `schedule`, which the message names. */
export const findScheduleError = (plan: PeriodPlan, schedule: DaySchedule): PeriodError | null => {
  const periods = listScheduledPeriods(plan, schedule);
  const error = periods.length === 0 ? { message: 'Keep at least one period' } : findPeriodError(periods);
  return error && schedule.days.length > 0
    ? { ...error, message: `${formatDays(schedule.days, 1)}: ${error.message}` }
    : error;
};

export const periodPlanSchema = planFieldsSchema.superRefine((plan, context) => {
  const error = findPlanError(plan);
  if (error) context.addIssue({ code: 'custom', message: error.message });

  plan.daySchedules.forEach((schedule, index) => {
    const isRepeated = schedule.days.some((day) => findDaySchedule(plan, day) !== schedule);
    const message = isRepeated
      ? `${formatDays(schedule.days, 1)}: A day can have only one set of times`
      : findScheduleError(plan, schedule)?.message;
    if (message) context.addIssue({ code: 'custom', path: ['daySchedules', index], message });
  });
});
