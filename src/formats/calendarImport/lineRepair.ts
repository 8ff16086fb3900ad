import { decodeQuotedPrintable, isQuotedPrintable } from './quotedPrintable';

const DATE_PROPERTY_NAMES = new Set(['dtstart', 'dtend', 'exdate', 'rdate', 'recurrence-id']);
/** "2027-03-01T09:00:00", where RFC 5545 has no separators. */
const EXTENDED_DATE_TIME = /\d{4}-\d\d-\d\d(?:T\d\d:\d\d(?::\d\d)?)?/g;
/** A zone name such as "(UTC+01:00) Berlin", whose colon ends the parameters unless it is quoted. */
const UNQUOTED_ZONE_NAME = /;TZID=([^":;]*[+-]\d\d?:\d\d(?!\d)[^":;]*)/i;

/** Rewrites what calendars commonly write and ical.js rejects. `name` is the property's, in lower case. */
export const repairLine = (name: string, line: string): string => {
  // The format ignores letter case in a rule, but ical.js does not.
  if (name === 'rrule') return line.toUpperCase().replaceAll(' ', '');
  if (isQuotedPrintable(line)) return decodeQuotedPrintable(line);
  if (!DATE_PROPERTY_NAMES.has(name)) return line;

  return line
    .replace(EXTENDED_DATE_TIME, (dateTime) => dateTime.replace(/[-:]/g, ''))
    .replace(UNQUOTED_ZONE_NAME, ';TZID="$1"');
};
