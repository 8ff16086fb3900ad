import { MINUTES_PER_HOUR } from '../../entities/worklets/time';
import { decodeQuotedPrintable, isQuotedPrintable } from './quotedPrintable';

const DATE_PROPERTY_NAMES = new Set(['dtstart', 'dtend', 'exdate', 'rdate', 'recurrence-id']);
/** "2027-03-01T09:00:00", where RFC 5545 has no separators. */
const EXTENDED_DATE_TIME = /\d{4}-\d\d-\d\d(?:T\d\d:\d\d(?::\d\d)?)?/g;
/** ical.js reads the "Z" of a UTC time only in upper case and directly after the seconds. */
const UTC_TIME = /(\d{8})T(\d{6})(?:\.\d+)?Z/gi;
const LIST_SEPARATOR_WITH_SPACE = /, +(?=\d{8})/g;
/** "PT1.5H", which ical.js reads as one hour. */
const FRACTIONAL_HOURS = /PT(\d+\.\d+)H$/;
/** A zone name such as "(UTC+01:00) Berlin", whose colon ends the parameters unless it is quoted. */
const UNQUOTED_ZONE_NAME = /;TZID=([^":;]*[+-]\d\d?:\d\d(?!\d)[^":;]*)/i;

/** Rewrites what calendars commonly write and ical.js rejects or misreads. `name` is the property's, in lower case. */
export const repairLine = (name: string, line: string): string => {
  // The format ignores letter case in a rule, but ical.js does not.
  if (name === 'rrule') return line.toUpperCase().replaceAll(' ', '');
  if (name === 'duration') {
    return line.replace(FRACTIONAL_HOURS, (_duration, hours) => `PT${Math.round(Number(hours) * MINUTES_PER_HOUR)}M`);
  }
  if (isQuotedPrintable(line)) return decodeQuotedPrintable(line);
  if (!DATE_PROPERTY_NAMES.has(name)) return line;

  return line
    .replace(EXTENDED_DATE_TIME, (dateTime) => dateTime.replace(/[-:]/g, ''))
    .replace(UTC_TIME, '$1T$2Z')
    .replace(LIST_SEPARATOR_WITH_SPACE, ',')
    .replace(UNQUOTED_ZONE_NAME, ';TZID="$1"');
};
