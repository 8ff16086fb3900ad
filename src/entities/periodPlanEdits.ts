import { z } from 'zod';

import { minuteSchema } from './minute';
import { findPlanError, listPeriods, type Period, periodLabelSchema, type PeriodPlan } from './periodPlan';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type TimeRange } from './worklets/time';

export const DEFAULT_PERIOD_PLAN: PeriodPlan = {
  firstStartMin: 8 * MINUTES_PER_HOUR,
  classLen: 45,
  breakLen: 10,
  count: 6,
  lunchAfter: 3,
  lunchLen: 40,
  overrides: [],
  firstNumber: 1,
  labels: [],
  daySchedules: [],
};

/** An empty `label` shows the period's number. */
type PeriodCustomization = TimeRange & { label: string };

export const hasOverride = (plan: PeriodPlan, index: number): boolean =>
  plan.overrides.some((override) => override.index === index);

const getCustomLabel = (plan: PeriodPlan, index: number): string =>
  plan.labels.find((entry) => entry.index === index)?.label ?? '';

export const isCustomized = (plan: PeriodPlan, index: number): boolean =>
  hasOverride(plan, index) || getCustomLabel(plan, index) !== '';

/** The times of a period that an invalid plan puts after midnight are limited to the end of the day. */
export const limitToDay = ({ startMin, endMin }: TimeRange): TimeRange => ({
  startMin: Math.min(startMin, MINUTES_PER_DAY),
  endMin: Math.min(endMin, MINUTES_PER_DAY),
});

/** Keeps the duration of `range`, as far as the day allows. */
export const moveToStart = (range: TimeRange, startMin: number): TimeRange =>
  limitToDay({ startMin, endMin: startMin + Math.max(range.endMin - range.startMin, 0) });

export const getCustomization = (plan: PeriodPlan, period: Period): PeriodCustomization => ({
  ...limitToDay(period),
  label: getCustomLabel(plan, period.index),
});

/** Removes the override and the label of the period at `index`. */
export const resetPeriod = (plan: PeriodPlan, index: number): PeriodPlan => ({
  ...plan,
  overrides: plan.overrides.filter((override) => override.index !== index),
  labels: plan.labels.filter((entry) => entry.index !== index),
});

export const sortByIndex = <Entry extends { index: number }>(entries: Entry[]): Entry[] =>
  [...entries].sort((first, second) => first.index - second.index);

/** Times that equal the computed ones add no override, so that the period still follows later changes to the plan. */
export const customizePeriod = (plan: PeriodPlan, index: number, customization: PeriodCustomization): PeriodPlan => {
  const { startMin, endMin, label } = customization;
  const basePlan = resetPeriod(plan, index);
  const computed = listPeriods(basePlan)[index - 1];
  const hasComputedTimes = computed?.startMin === startMin && computed.endMin === endMin;

  return {
    ...basePlan,
    overrides: hasComputedTimes
      ? basePlan.overrides
      : sortByIndex([...basePlan.overrides, { index, startMin, endMin }]),
    labels: label ? sortByIndex([...basePlan.labels, { index, label }]) : basePlan.labels,
  };
};

/** Rejects only errors of the period at `index`. A later period that it displaces can be corrected afterwards. */
export const createCustomizationSchema = (
  plan: PeriodPlan,
  index: number,
): z.ZodType<PeriodCustomization, PeriodCustomization> =>
  z
    .object({ startMin: minuteSchema, endMin: minuteSchema, label: periodLabelSchema })
    .superRefine((values, context) => {
      const error = findPlanError(customizePeriod(plan, index, values));
      if (error?.index === index) context.addIssue({ code: 'custom', path: ['endMin'], message: error.message });
    });
