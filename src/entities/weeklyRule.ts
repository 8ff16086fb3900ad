import { daysInWeek } from 'date-fns/constants';

import { countDaysBetween, shiftDate } from './isoDate';
import { MAX_ROTATION_WEEK_COUNT } from './recurrence';

/** `occurrenceCount` dates that are `weekInterval` weeks apart. */
export type WeeklyRule = { firstDate: string; weekInterval: number; occurrenceCount: number };

/** The date of the occurrence with this index, from 0. */
const getRuleDate = ({ firstDate, weekInterval }: WeeklyRule, index: number): string =>
  shiftDate(firstDate, index * weekInterval * daysInWeek);

export const listRuleDates = (rule: WeeklyRule): string[] =>
  Array.from({ length: rule.occurrenceCount }, (_, index) => getRuleDate(rule, index));

const getGreatestCommonDivisor = (first: number, second: number): number =>
  second === 0 ? first : getGreatestCommonDivisor(second, first % second);

/**
 * One rule that gives the ascending `dates` once its `excludedDates` are left out. The interval is the longest divisor
 * of `cycleWeekCount` that reaches every date, so it is shorter if a paused rotation has shifted the phase.
 */
export const toWeeklyRule = (
  dates: [string, ...string[]],
  cycleWeekCount: number,
): WeeklyRule & { excludedDates: string[] } => {
  const [firstDate] = dates;
  const weekOffsets = dates.map((date) => countDaysBetween(firstDate, date) / daysInWeek);
  const weekInterval = weekOffsets.reduce(getGreatestCommonDivisor, cycleWeekCount);
  const rule = { firstDate, weekInterval, occurrenceCount: Math.max(...weekOffsets) / weekInterval + 1 };
  const isComplete = rule.occurrenceCount === dates.length;
  return { ...rule, excludedDates: isComplete ? [] : listRuleDates(rule).filter((date) => !dates.includes(date)) };
};

const splitAtInterval = (dates: string[], weekInterval: number, canRepeat: (date: string) => boolean): WeeklyRule[] => {
  const rules: WeeklyRule[] = [];
  const rulesByNextDate = new Map<string, WeeklyRule>();
  for (const date of dates) {
    const rule = rulesByNextDate.get(date) ?? { firstDate: date, weekInterval, occurrenceCount: 0 };
    rulesByNextDate.delete(date);
    if (rule.occurrenceCount === 0) rules.push(rule);
    rule.occurrenceCount++;
    if (canRepeat(rule.firstDate)) rulesByNextDate.set(getRuleDate(rule, rule.occurrenceCount), rule);
  }
  return rules;
};

/**
 * Rules that together give exactly the ascending `dates`, at the interval that needs the fewest of them.
 * A rule whose first date fails `canRepeat` has that date only.
 */
export const splitIntoWeeklyRules = (dates: string[], canRepeat: (date: string) => boolean): WeeklyRule[] =>
  Array.from({ length: MAX_ROTATION_WEEK_COUNT }, (_, index) => splitAtInterval(dates, index + 1, canRepeat)).reduce(
    (fewestRules, rules) => (rules.length < fewestRules.length ? rules : fewestRules),
  );
