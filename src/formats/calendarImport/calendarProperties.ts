import { isoDateSchema } from '../../entities/isoDate';
import { schoolYearSchema } from '../../entities/schoolYear';
import { ROTATION_PROPERTY } from '../calendarFile';
import { parseEpochDay } from '../scheduleImport/epochDay';
import type { Rotation } from '../scheduleImport/rotationFit';
import { type Component, getText, type Property } from './components';

const ENTRY_NAMES = ['vevent', 'vtodo', 'vjournal'];
const CANCELLED_STATUS: Property = { name: 'status', zoneName: null, range: null, values: ['CANCELLED'] };

/** METHOD:CANCEL cancels the calendar's entries, whatever their own STATUS. The first property of a name is read. */
export const listEntries = (calendar: Component): Component[] => {
  const entries = calendar.children.filter(({ name }) => ENTRY_NAMES.includes(name));
  if (getText(calendar, 'method').toUpperCase() !== 'CANCEL') return entries;
  return entries.map((entry) => ({ ...entry, properties: [CANCELLED_STATUS, ...entry.properties] }));
};

/** ical.js leaves the escapes in a property that RFC 5545 does not define. */
export const getCalendarName = (calendar: Component): string =>
  (getText(calendar, 'x-wr-calname') || getText(calendar, 'name')).replace(/\\([,;\\])/g, '$1');

/** The rotation that the app's own export names. */
export const findDeclaredRotation = (calendar: Component): Rotation | undefined => {
  const [countText, dateText] = getText(calendar, ROTATION_PROPERTY).split('/');
  const weekCount = schoolYearSchema.shape.rotationWeekCount.safeParse(Number(countText)).data;
  const startDate = isoDateSchema.safeParse(dateText).data;
  return weekCount && startDate ? { weekCount, startDay: parseEpochDay(startDate) } : undefined;
};
