import { isoDateSchema } from '../../entities/isoDate';
import { toWallClockTime, type WallClockTime } from '../../entities/wallClock';
import { MINUTES_PER_HOUR } from '../../entities/worklets/time';
import type { Property } from './components';

export const UTC_ZONE_NAME = 'UTC';

/** A time as the file writes it, without seconds. `zoneName` is `null` for a floating time and for a date. */
export type DateTime = { time: WallClockTime; zoneName: string | null; isDate: boolean };

/** ical.js gives "2027-03-08T::" for a date without VALUE=DATE, and "2027-03-08T09:00:" for a time without seconds. */
const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T::|T([01]\d|2[0-4]):([0-5]\d):(?:\d\d)?(Z)?)?$/;

export const parseDateTime = (value: unknown, zoneName: string | null): DateTime | undefined => {
  const [, date, hour, minute, utcSuffix] = DATE_TIME_PATTERN.exec(String(value)) ?? [];
  if (!date || !isoDateSchema.safeParse(date).success) return undefined;
  if (!hour) return { time: toWallClockTime(date, 0), zoneName: null, isDate: true };

  const time = toWallClockTime(date, Number(hour) * MINUTES_PER_HOUR + Number(minute));
  return { time, zoneName: utcSuffix ? UTC_ZONE_NAME : zoneName, isDate: false };
};

export const findDateTime = (property: Property | undefined): DateTime | undefined =>
  property && parseDateTime(property.values[0], property.zoneName);
