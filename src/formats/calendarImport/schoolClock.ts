import { millisecondsInMinute } from 'date-fns/constants';

import { getWallClockTime, MINUTES_PER_WEEK, type WallClockTime } from '../../entities/wallClock';
import { rankByFrequency } from '../scheduleImport/frequency';
import { type Component, findProperty, getText } from './components';
import { type DateTime, UTC_ZONE_NAME } from './dateTime';
import { type OffsetLookup, readZoneDefinition } from './zoneDefinition';

export type SchoolClock = {
  /** Whether the file names no zone whose offsets are known, so that the device's zone is the school's. */
  usesDeviceZone: boolean;
  isKnownZone: (zoneName: string) => boolean;
  /** `value` on a clock in the named zone. For `null` or an unknown name, that is the clock at the school. */
  convertTime: (value: DateTime, zoneName: string | null) => WallClockTime;
};

/** Bounds the search for the school's zone, in which each unknown name costs a formatter. */
const MAX_ZONE_COUNT = 10;
const UTC_NAME_PATTERN = /^(Etc\/)?(UTC|GMT|Z)$/i;
const getUtcOffset: OffsetLookup = () => 0;

/** Formatting is slow on Hermes, so it runs once for each week, and again only in a week in which the offset changes. */
const createIanaLookup = (timeZone: string): OffsetLookup => {
  const offsetCache = new Map<WallClockTime, number>();
  const getOffset: OffsetLookup = (utcTime) => {
    const offsetMin = offsetCache.get(utcTime) ?? getWallClockTime(utcTime * millisecondsInMinute, timeZone) - utcTime;
    offsetCache.set(utcTime, offsetMin);
    return offsetMin;
  };
  return (utcTime) => {
    const weekStartTime = Math.floor(utcTime / MINUTES_PER_WEEK) * MINUTES_PER_WEEK;
    const offsetMin = getOffset(weekStartTime);
    return offsetMin === getOffset(weekStartTime + MINUTES_PER_WEEK) ? offsetMin : getOffset(utcTime);
  };
};

const findIanaLookup = (zoneName: string): OffsetLookup | undefined => {
  try {
    getWallClockTime(0, zoneName);
    return createIanaLookup(zoneName);
  } catch {
    return undefined;
  }
};

/** The school's zone is the one that most entries use, else the calendar's, else the device's. */
export const createSchoolClock = (calendars: Component[], deviceTimeZone: string): SchoolClock => {
  const components = calendars.flatMap(({ children }) => children);
  const definitions = new Map(
    components.filter(({ name }) => name === 'vtimezone').map((component) => [getText(component, 'tzid'), component]),
  );

  const resolveZone = (zoneName: string): OffsetLookup | undefined => {
    if (UTC_NAME_PATTERN.test(zoneName)) return getUtcOffset;
    const definition = definitions.get(zoneName);
    const definedLookup = definition && readZoneDefinition(definition);
    // A file's copy of an IANA zone is often partial. A short name such as "CST" is ambiguous, so there the file decides.
    return zoneName.includes('/')
      ? (findIanaLookup(zoneName) ?? definedLookup)
      : (definedLookup ?? findIanaLookup(zoneName));
  };
  const lookupCache = new Map<string, OffsetLookup | undefined>([[UTC_ZONE_NAME, getUtcOffset]]);
  const findZone = (zoneName: string): OffsetLookup | undefined => {
    if (!lookupCache.has(zoneName)) lookupCache.set(zoneName, resolveZone(zoneName));
    return lookupCache.get(zoneName);
  };

  const schoolZoneName = [
    ...rankByFrequency(components.flatMap((component) => findProperty(component, 'dtstart')?.zoneName ?? [])).slice(
      0,
      MAX_ZONE_COUNT,
    ),
    ...calendars.map((calendar) => getText(calendar, 'x-wr-timezone')),
    ...[...definitions.keys()].slice(0, MAX_ZONE_COUNT),
  ].find((zoneName) => zoneName !== '' && !UTC_NAME_PATTERN.test(zoneName) && findZone(zoneName));
  const getSchoolOffset = (schoolZoneName && findZone(schoolZoneName)) || createIanaLookup(deviceTimeZone);
  const getZone = (zoneName: string | null): OffsetLookup => (zoneName && findZone(zoneName)) || getSchoolOffset;

  return {
    usesDeviceZone: schoolZoneName === undefined,
    isKnownZone: (zoneName) => findZone(zoneName) !== undefined,
    convertTime: ({ time, zoneName: sourceZoneName }, targetZoneName) => {
      const getSourceOffset = getZone(sourceZoneName);
      const getTargetOffset = getZone(targetZoneName);
      if (sourceZoneName === null || getSourceOffset === getTargetOffset) return time;

      const utcTime = time - getSourceOffset(time - getSourceOffset(time));
      return utcTime + getTargetOffset(utcTime);
    },
  };
};
