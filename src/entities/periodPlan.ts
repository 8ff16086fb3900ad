import { z } from 'zod';

import { minuteSchema } from './minute';
import { MINUTES_PER_DAY, STEP_MINUTES, type TimeRange } from './worklets/time';

export const MAX_PERIOD_COUNT = 15;

/** Indices start at 1, whatever number the first period shows. */
export const periodIndexSchema = z.int().min(1).max(MAX_PERIOD_COUNT);

export const periodLabelSchema = z.string().trim().max(6, 'Use at most 6 characters');

const planFieldsSchema = z.object({
  firstStartMin: minuteSchema,
  classLen: minuteSchema.min(STEP_MINUTES, 'Enter at least 5 minutes'),
  breakLen: minuteSchema,
  count: z.int().min(1, 'Enter at least 1 period').max(MAX_PERIOD_COUNT, `Enter at most ${MAX_PERIOD_COUNT} periods`),
  lunchAfter: periodIndexSchema.nullable(),
  lunchLen: minuteSchema,
  overrides: z.array(z.object({ index: periodIndexSchema, startMin: minuteSchema, endMin: minuteSchema })),
  /** The number shown for the first period. */
  firstNumber: z.literal([0, 1]),
  labels: z.array(z.object({ index: periodIndexSchema, label: periodLabelSchema.min(1) })),
});

export type PeriodPlan = z.infer<typeof planFieldsSchema>;

/** `label` is the custom label if there is one, otherwise the period's number. */
export type Period = TimeRange & { index: number; label: string };

export const getPeriodNumber = (plan: PeriodPlan, index: number): number => index - 1 + plan.firstNumber;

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

/** Lunch lies between two periods. An override that starts the following period early shortens it. */
export const findLunch = (plan: PeriodPlan): TimeRange | null => {
  if (plan.lunchAfter === null) return null;
  const [periodBefore, periodAfter] = listPeriods(plan).slice(plan.lunchAfter - 1);
  if (!periodBefore || !periodAfter) return null;
  const endMin = Math.min(periodBefore.endMin + plan.lunchLen, periodAfter.startMin);
  return endMin > periodBefore.endMin ? { startMin: periodBefore.endMin, endMin } : null;
};

/** The first period that makes `plan` invalid, with the reason in the user's words. */
export const findPlanError = (plan: PeriodPlan): { index: number; message: string } | null => {
  let previous: Period | undefined;
  for (const period of listPeriods(plan)) {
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

export const periodPlanSchema = planFieldsSchema.superRefine((plan, context) => {
  const error = findPlanError(plan);
  if (error) context.addIssue({ code: 'custom', message: error.message });
});
