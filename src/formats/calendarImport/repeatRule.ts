import { z } from 'zod';

import type { WallClockTime } from '../../entities/wallClock';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../entities/worklets/time';
import { type EpochDay, findWeekday, getEpochDay, getModulo, getWeekday } from '../scheduleImport/epochDay';
import type { Property } from './components';
import { type DateTime, parseDateTime } from './dateTime';
import { UnusableEntryError } from './unusableEntryError';

// `ICAL.RecurIterator` is not used: one step of it can search without a bound, and a weekly rule needs no search.

/** Indexed by weekday, from 0 for Sunday. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const MAX_WEEK_INTERVAL = 52;
const DAMAGED_REASON = 'The way it repeats can’t be read';
const PATTERN_REASON = 'It repeats in a pattern that isn’t weekly';
const FREQUENCY_REASONS: Record<string, string> = {
  SECONDLY: 'It repeats by the second, not weekly',
  MINUTELY: 'It repeats by the minute, not weekly',
  HOURLY: 'It repeats by the hour, not weekly',
  MONTHLY: 'It repeats monthly, not weekly',
  YEARLY: 'It repeats yearly, not weekly',
};

const ruleSchema = z.looseObject({
  freq: z.string(),
  interval: z.int().default(1),
  count: z.int().min(0).optional(),
  until: z.string().optional(),
  byday: z.union([z.array(z.string()), z.string().transform((code) => [code])]).default([]),
  /** ical.js numbers the weekdays from 1 for Sunday. */
  wkst: z.int().default(2),
});

export type RepeatRule = {
  /** The first date on each of the rule's weekdays, ascending. Each repeats every `weekInterval` weeks. */
  firstDays: EpochDay[];
  weekInterval: number;
  /** The number of occurrences on all weekdays together. */
  count: number;
  until: DateTime | undefined;
};

const listWeeklyFirstDays = (
  startDay: EpochDay,
  weekdays: number[],
  interval: number,
  weekStart: number,
): EpochDay[] => {
  const nextWeekFirstDay = findWeekday(startDay + 1, weekStart);
  return weekdays
    .map((weekday) => findWeekday(startDay, weekday))
    .map((day) => (day < nextWeekFirstDay ? day : day + (interval - 1) * 7))
    .sort((first, second) => first - second);
};

/** Whether `rule` has a BY part other than BYDAY that does not merely restate `startTime`. */
const hasUnsupportedParts = (rule: Record<string, unknown>, startTime: WallClockTime): boolean => {
  const startMin = getModulo(startTime, MINUTES_PER_DAY);
  const impliedParts: Record<string, number> = {
    byhour: Math.floor(startMin / MINUTES_PER_HOUR),
    byminute: startMin % MINUTES_PER_HOUR,
    bysecond: 0,
  };
  return Object.keys(rule).some(
    (part) => part.startsWith('by') && part !== 'byday' && rule[part] !== impliedParts[part],
  );
};

/** `startTime` is DTSTART in its own zone. Like ical.js, this skips it if BYDAY lacks its weekday. */
export const readRepeatRule = (properties: Property[], startTime: WallClockTime): RepeatRule => {
  const startDay = getEpochDay(startTime);
  const rule = ruleSchema.safeParse(properties[0]?.values[0]).data;
  const until = parseDateTime(rule?.until, null);
  if (!rule || (rule.until !== undefined && !until)) throw new UnusableEntryError(DAMAGED_REASON);

  const frequencyReason = FREQUENCY_REASONS[rule.freq];
  if (frequencyReason) throw new UnusableEntryError(frequencyReason);

  const { interval } = rule;
  const weekdays = rule.byday.map((code) => WEEKDAY_CODES.indexOf(code));
  const hasOtherParts = hasUnsupportedParts(rule, startTime);
  const isDaily = rule.freq === 'DAILY';
  const isWholeWeeks = interval % 7 === 0;
  const weekInterval = isDaily && isWholeWeeks ? interval / 7 : interval;
  if (properties.length > 1 || hasOtherParts || weekdays.includes(-1) || weekInterval > MAX_WEEK_INTERVAL) {
    throw new UnusableEntryError(PATTERN_REASON);
  }

  const firstDays = isDaily
    ? Array.from({ length: isWholeWeeks ? 1 : 7 }, (_, index) => startDay + index * interval).filter(
        (day) => weekdays.length === 0 || weekdays.includes(getWeekday(day)),
      )
    : listWeeklyFirstDays(startDay, weekdays.length > 0 ? weekdays : [getWeekday(startDay)], interval, rule.wkst - 1);
  // Some calendars write COUNT=0 for a rule without an end.
  return { firstDays, weekInterval, count: rule.count || Infinity, until };
};
