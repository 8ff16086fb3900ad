import { createListNotices } from '../scheduleImport/messages';
import { type Component, findProperty, type ParsedFile } from './components';
import { getEntryTitle } from './entry';
import type { SchoolClock } from './schoolClock';

const DEVICE_ZONE_NOTICE = 'The file names no time zone, so times are shown in this device’s zone.';

const hasUtcStart = (entry: Component): boolean => String(findProperty(entry, 'dtstart')?.values[0]).endsWith('Z');

/** RFC 5545 deprecates this range of RFC 2445. */
const changesPriorDates = (entry: Component): boolean => findProperty(entry, 'recurrence-id')?.range === 'THISANDPRIOR';

/** What the reader assumed about the file as a whole, or could not read in it. */
export const listFileNotices = (
  { calendars, invalidLines, hasUnmatchedEventEnd }: ParsedFile,
  entries: Component[],
  clock: SchoolClock,
): string[] => [
  ...(calendars.every(({ isComplete }) => isComplete) ? [] : ['The file ends early, so some events may be missing.']),
  ...(hasUnmatchedEventEnd ? ['An event whose beginning is missing from the file was skipped.'] : []),
  ...createListNotices('Lines that can’t be read were skipped', invalidLines),
  ...(clock.usesDeviceZone && entries.some(hasUtcStart) ? [DEVICE_ZONE_NOTICE] : []),
  ...createListNotices(
    'A change to all earlier dates was applied to the last one only',
    entries.filter(changesPriorDates).map(getEntryTitle),
  ),
];
