import { secondsInMinute } from 'date-fns/constants';

import { toWallClockTime, type WallClockTime } from '../../entities/wallClock';
import { MINUTES_PER_DAY, STEP_MINUTES } from '../../entities/worklets/time';
import { loadIcal } from '../ical';
import { type EpochDay, getEpochDay } from '../scheduleImport/epochDay';
import { type Component, findProperty, getText, listProperties } from './components';
import { type DateTime, parseDateTime } from './dateTime';
import type { SchoolClock } from './schoolClock';
import { UnusableEntryError } from './unusableEntryError';

/** One occurrence on the school's clock. */
export type Interval = { startTime: WallClockTime; durationMin: number };

const EARLIEST_TIME = toWallClockTime('1900-01-01', 0);
export const LATEST_TIME = toWallClockTime('2200-01-01', 0);
export const ALL_DAY_REASON = 'It lasts all day';
const DAMAGED_REASON = 'One of its dates or times can’t be read';

/** False for an empty item of a list, which ical.js gives as punctuation only. */
const hasDigits = (value: unknown): boolean => /\d/.test(String(value));

const requireDateTime = (value: unknown, zoneName: string | null): DateTime => {
  const dateTime = parseDateTime(value, zoneName);
  if (!dateTime || dateTime.time < EARLIEST_TIME || dateTime.time > LATEST_TIME) {
    throw new UnusableEntryError(DAMAGED_REASON);
  }
  return dateTime;
};

const parseDuration = (value: unknown): number => {
  try {
    return Math.floor(loadIcal().Duration.fromString(String(value)).toSeconds() / secondsInMinute);
  } catch {
    throw new UnusableEntryError(DAMAGED_REASON);
  }
};

const checkDuration = (durationMin: number): number => {
  if (durationMin < 0) throw new UnusableEntryError('It ends before it starts');
  if (durationMin < STEP_MINUTES) throw new UnusableEntryError('It’s shorter than 5 minutes');
  if (durationMin > MINUTES_PER_DAY) throw new UnusableEntryError('It lasts more than a day');
  return durationMin;
};

export const readStart = (entry: Component): DateTime => {
  const property = findProperty(entry, 'dtstart');
  if (!property) throw new UnusableEntryError('It has no start time');

  const start = requireDateTime(property.values[0], property.zoneName);
  if (start.isDate || getText(entry, 'x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE') {
    throw new UnusableEntryError(ALL_DAY_REASON);
  }
  return start;
};

export const readFirstInterval = (entry: Component, start: DateTime, clock: SchoolClock): Interval => {
  const startTime = clock.convertTime(start, null);
  const end = findProperty(entry, 'dtend');
  if (end) {
    const endTime = clock.convertTime(requireDateTime(end.values[0], end.zoneName ?? start.zoneName), null);
    return { startTime, durationMin: checkDuration(endTime - startTime) };
  }

  const duration = findProperty(entry, 'duration');
  if (!duration) throw new UnusableEntryError('It has no end time');
  return { startTime, durationMin: checkDuration(parseDuration(duration.values[0])) };
};

/** The occurrences in RDATE. A date or a time without an end takes the rest from `first`. */
export const listAddedIntervals = (entry: Component, first: Interval, clock: SchoolClock): Interval[] =>
  listProperties(entry, 'rdate').flatMap(({ values, zoneName }) =>
    values.filter(hasDigits).map((value) => {
      const [startValue, endValue]: unknown[] = Array.isArray(value) ? value : [value];
      const start = requireDateTime(startValue, zoneName);
      if (start.isDate) {
        const dayCount = getEpochDay(start.time) - getEpochDay(first.startTime);
        return { ...first, startTime: first.startTime + dayCount * MINUTES_PER_DAY };
      }

      const startTime = clock.convertTime(start, null);
      if (endValue === undefined) return { ...first, startTime };
      const end = parseDateTime(endValue, zoneName);
      return { startTime, durationMin: checkDuration(end ? end.time - start.time : parseDuration(endValue)) };
    }),
  );

/** The school's dates of the times in each property `name`. The time of day is ignored, as calendars often get it wrong. */
export const listPropertyDays = (entry: Component, name: 'exdate' | 'recurrence-id', clock: SchoolClock): EpochDay[] =>
  listProperties(entry, name).flatMap(({ values, zoneName }) =>
    values.filter(hasDigits).map((value) => getEpochDay(clock.convertTime(requireDateTime(value, zoneName), null))),
  );
