import { affectsAlerts } from '../../src/entities/alertChange';
import { updateEvent } from '../../src/entities/eventEdits';
import { buildAlert, buildEvent, buildTimetable } from '../builders';

const timetable = buildTimetable({
  events: [buildEvent({ id: 'math', alerts: [buildAlert()] }), buildEvent({ id: 'art' })],
});

test.each([
  ['moving an event without alerts', updateEvent(timetable, 'art', { day: 3 })],
  ['editing notes', updateEvent(timetable, 'math', { notes: 'Ruler', alerts: [buildAlert()] })],
  ['locking', { ...timetable, locked: true }],
])('%s does not affect alerts', (_name, edited) => {
  expect(affectsAlerts([timetable], [edited])).toBe(false);
});

test.each([
  ['moving an event with an alert', updateEvent(timetable, 'math', { day: 3 })],
  ['skipping a date', updateEvent(timetable, 'math', { skippedDates: ['2027-03-15'] })],
  ['adding an alert', updateEvent(timetable, 'art', { alerts: [buildAlert()] })],
  ['ending the term', { ...timetable, termEndDate: '2027-03-15' }],
  ['turning alerts off', { ...timetable, alertsEnabled: false }],
])('%s affects alerts', (_name, edited) => {
  expect(affectsAlerts([timetable], [edited])).toBe(true);
});

test('no change to a timetable without alerts affects them', () => {
  const withoutAlerts = buildTimetable({ events: [buildEvent()] });

  expect(affectsAlerts([withoutAlerts], [{ ...withoutAlerts, name: 'Home', termEndDate: '2027-03-15' }])).toBe(false);
});
