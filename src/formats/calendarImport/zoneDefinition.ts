import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { WallClockTime } from '../../entities/wallClock';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../entities/worklets/time';
import { findWeekday, getModulo } from '../scheduleImport/epochDay';
import { type Component, findProperty, getText, listProperties } from './components';
import { findDateTime, parseDateTime } from './dateTime';
import { WEEKDAY_CODES } from './repeatRule';

// `ICAL.Timezone` is not used: it expands any rule without a bound, and Outlook's rules begin in the year 1601.

/** From a UTC time to the zone's offset in minutes. */
export type OffsetLookup = (utcTime: WallClockTime) => number;

/** A STANDARD or DAYLIGHT part. `listOnsets` includes the last UTC time before `utcTime` at which it took effect. */
type Observance = { offsetMin: number; listOnsets: (utcTime: WallClockTime) => WallClockTime[] };

/** "The last Sunday of March" (BYDAY=-1SU), or "the first Sunday from March 8" (BYDAY=SU;BYMONTHDAY=8,9,…). */
const yearlyRuleSchema = z.object({
  freq: z.literal('YEARLY'),
  bymonth: z.int(),
  byday: z.string(),
  bymonthday: z.array(z.int()).optional(),
  until: z.string().optional(),
});

const parseOffset = (text: string): number | undefined => {
  const [, sign, hours, minutes] = /^([+-])(\d\d):(\d\d)/.exec(text) ?? [];
  return sign ? (sign === '-' ? -1 : 1) * (Number(hours) * MINUTES_PER_HOUR + Number(minutes)) : undefined;
};

const getRuleDay = ({ bymonth, byday, bymonthday }: z.infer<typeof yearlyRuleSchema>, year: number): number => {
  const ordinal = Number(byday.slice(0, -2)) || 1;
  // In a Windows zone, the fifth week means the last one.
  const earliestTimestamp =
    ordinal < 0 || ordinal === 5
      ? Date.UTC(year, bymonth, 1 + Math.min(ordinal, -1) * 7)
      : Date.UTC(year, bymonth - 1, (bymonthday?.[0] ?? 1) + (ordinal - 1) * 7);
  return findWeekday(earliestTimestamp / millisecondsInDay, WEEKDAY_CODES.indexOf(byday.slice(-2)));
};

const readObservance = (component: Component): Observance[] => {
  const offsetMin = parseOffset(getText(component, 'tzoffsetto'));
  if (offsetMin === undefined) return [];

  const previousOffsetMin = parseOffset(getText(component, 'tzoffsetfrom')) ?? offsetMin;
  const startTime = findDateTime(findProperty(component, 'dtstart'))?.time ?? 0;
  const listedTimes = listProperties(component, 'rdate')
    .flatMap(({ values }) => values)
    .flatMap((value) => parseDateTime(value, null)?.time ?? []);
  const rule = yearlyRuleSchema.safeParse(findProperty(component, 'rrule')?.values[0]).data;
  const untilTime = parseDateTime(rule?.until, null)?.time ?? Infinity;

  const listRuleTimes = (utcTime: WallClockTime): WallClockTime[] => {
    if (!rule) return [];
    const year = new Date(Math.min(utcTime, untilTime) * millisecondsInMinute).getUTCFullYear();
    return [year - 1, year]
      .map((ruleYear) => getRuleDay(rule, ruleYear) * MINUTES_PER_DAY + getModulo(startTime, MINUTES_PER_DAY))
      .filter((time) => time >= startTime && time - previousOffsetMin <= untilTime);
  };
  const listOnsets = (utcTime: WallClockTime): WallClockTime[] =>
    [startTime, ...listedTimes, ...listRuleTimes(utcTime)].map((time) => time - previousOffsetMin);
  return [{ offsetMin, listOnsets }];
};

/** The offsets that a VTIMEZONE defines, or `undefined` if it defines none. */
export const readZoneDefinition = (component: Component): OffsetLookup | undefined => {
  const observances = component.children.flatMap(readObservance);
  const [firstObservance] = observances;
  if (!firstObservance) return undefined;

  return (utcTime) => {
    let latest = { onset: -Infinity, offsetMin: firstObservance.offsetMin };
    for (const { offsetMin, listOnsets } of observances) {
      for (const onset of listOnsets(utcTime)) {
        if (onset <= utcTime && onset > latest.onset) latest = { onset, offsetMin };
      }
    }
    return latest.offsetMin;
  };
};
