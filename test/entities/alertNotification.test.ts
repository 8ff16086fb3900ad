import {
  createNotification,
  type NotificationOptions,
  parseNotificationId,
} from '../../src/entities/alertNotification';
import type { TimetableEvent } from '../../src/entities/event';
import { listUpcomingAlerts } from '../../src/entities/upcomingAlerts';
import { toWallClockTime } from '../../src/entities/wallClock';
import { buildAlertTimetable } from '../alertBuilders';
import { buildAlert, parseRange } from '../builders';

const buildNotification = (
  event: Partial<TimetableEvent> = {},
  options: Partial<NotificationOptions> = {},
  date = '2027-03-10',
) => {
  const timetable = buildAlertTimetable(
    { id: 'math', ...parseRange('9:00-10:30'), location: 'B204', ...event },
    { id: 'spring' },
  );
  const [plannedAlert] = listUpcomingAlerts([timetable], toWallClockTime(date, 0), 1);
  return createNotification(plannedAlert, { hour24: true, includesTimetableName: false, timeZone: 'UTC', ...options });
};

test('a notification names the event, the notice, the times and the location', () => {
  expect(buildNotification()).toMatchObject({ title: 'Math in 10 min', body: '9:00–10:30 · B204' });
});

test.each([
  [0, 'Math starts now'],
  [1440, 'Math in 1 day'],
])('an offset of %i minutes gives the title "%s"', (offsetMin, expected) => {
  expect(buildNotification({ alerts: [buildAlert({ offsetMin })] }).title).toBe(expected);
});

test('an event without a location has only its times', () => {
  expect(buildNotification({ location: '' }, { hour24: false }).body).toBe('9:00 AM–10:30 AM');
});

test('markup in a title stays text', () => {
  expect(buildNotification({ title: '<b>&' }).title).toBe('<b>& in 10 min');
});

test('an unknown sound becomes the default sound', () => {
  expect(buildNotification({ alerts: [buildAlert({ soundId: 'kazoo' })] }).soundId).toBe('chime');
});

test('the id identifies the timetable and the event', () => {
  expect(parseNotificationId(buildNotification().id)).toEqual({ timetableId: 'spring', eventId: 'math' });
});

test('the id is the same in another week', () => {
  expect(buildNotification({}, {}, '2027-06-01').id).toBe(buildNotification().id);
});

test.each<Partial<TimetableEvent>>([
  { id: 'other' },
  { title: 'Art' },
  { day: 2 },
  { lastDate: '2027-12-31' },
  { endMin: 700 },
  { location: 'B205' },
  { alerts: [buildAlert({ slot: 2 })] },
  { alerts: [buildAlert({ offsetMin: 5 })] },
  { alerts: [buildAlert({ soundId: 'harp' })] },
])('the id changes with %j', (changes) => {
  expect(buildNotification(changes).id).not.toBe(buildNotification().id);
});
