import { millisecondsInMinute } from 'date-fns/constants';

import { type Day, daySchema } from './day';
import { MINUTES_PER_DAY } from './worklets/time';

export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/**
 * A local date and time as minutes since 1970-01-01 0:00, with 1,440 minutes in every day. Hermes keeps the time zone
 * of the app's launch in the local fields of `Date`, so this module reads only UTC fields and takes the zone by name.
 */
export type WallClockTime = number;

export type WeeklyTime = { weekday: Day; minuteOfDay: number };

const toUtcDate = (time: WallClockTime): Date => new Date(time * millisecondsInMinute);

/** `date` has the form `yyyy-MM-dd`. */
export const toWallClockTime = (date: string, minuteOfDay: number): WallClockTime =>
  Date.parse(date) / millisecondsInMinute + minuteOfDay;

export const getIsoDate = (time: WallClockTime): string => toUtcDate(time).toISOString().slice(0, 'yyyy-MM-dd'.length);

/** A `Date` whose local fields are those of `time`. A date and time without an offset parses as local time. */
export const toLocalDate = (time: WallClockTime): Date => new Date(toUtcDate(time).toISOString().replace('Z', ''));

export const getWeeklyTime = (time: WallClockTime): WeeklyTime => ({
  weekday: daySchema.parse(toUtcDate(time).getUTCDay()),
  minuteOfDay: time % MINUTES_PER_DAY,
});

// Constructing a formatter is slow on Hermes, and one sync can convert hundreds of times.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

const getFormatter = (timeZone: string): Intl.DateTimeFormat => {
  const formatter =
    formatterCache.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatterCache.set(timeZone, formatter);
  return formatter;
};

/** What a clock in `timeZone` shows at `timestamp`, rounded down to the minute. */
export const getWallClockTime = (timestamp: number, timeZone: string): WallClockTime => {
  const parts = getFormatter(timeZone).formatToParts(timestamp);
  const getField = (type: Intl.DateTimeFormatPartTypes) => Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines number the first hour of the day 24.
  const hour = getField('hour') % 24;
  const utcTimestamp = Date.UTC(getField('year'), getField('month') - 1, getField('day'), hour, getField('minute'));
  return utcTimestamp / millisecondsInMinute;
};

export const getUtcOffsetMin = (timestamp: number, timeZone: string): number =>
  getWallClockTime(timestamp, timeZone) - Math.floor(timestamp / millisecondsInMinute);

/** Converts `time` with the UTC offset that `timeZone` has `dayCount` days later. */
const applyUtcOffset = (time: WallClockTime, timeZone: string, dayCount: number): number => {
  const utcMinute = time + dayCount * MINUTES_PER_DAY;
  const utcOffsetMin = getWallClockTime(utcMinute * millisecondsInMinute, timeZone) - utcMinute;
  return (time - utcOffsetMin) * millisecondsInMinute;
};

/** If daylight saving repeats `time`, the later of the two timestamps. A skipped 2:30 gives the timestamp of 3:30. */
export const getTimestamp = (time: WallClockTime, timeZone: string): number => {
  const timestamp = applyUtcOffset(time, timeZone, 1);
  return getWallClockTime(timestamp, timeZone) === time ? timestamp : applyUtcOffset(time, timeZone, -1);
};

/** The first timestamp after `now` at which a clock in `timeZone` shows exactly this weekday and minute. */
export const getNextTimestamp = ({ weekday, minuteOfDay }: WeeklyTime, now: number, timeZone: string): number => {
  const currentTime = getWallClockTime(now, timeZone);
  const current = getWeeklyTime(currentTime);
  const timeInThisWeek =
    currentTime + (weekday - current.weekday) * MINUTES_PER_DAY + minuteOfDay - current.minuteOfDay;

  for (const weekIndex of [0, 1, 2]) {
    const time = timeInThisWeek + weekIndex * MINUTES_PER_WEEK;
    const timestamp = getTimestamp(time, timeZone);
    if (timestamp > now && getWallClockTime(timestamp, timeZone) === time) return timestamp;
  }
  throw new RangeError(`No timestamp has weekday ${weekday} and minuteOfDay ${minuteOfDay} in time zone ${timeZone}.`);
};
