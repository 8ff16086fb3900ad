import { createImportedTimetable, listOfferedEvents } from '../../src/entities/importedTimetable';
import { buildEvent } from '../builders';

const CREATED_AT = '2027-03-10T00:00:00.000Z';
const ROTATION = { weekCount: 2, startDate: '2027-03-08' };

test('events have one color per title, whatever its letter case', () => {
  const candidates = ['Math', 'Art', 'MATH'].map((title) => ({ title, isOneOff: false }));

  const [math, art, upperCaseMath] = listOfferedEvents(candidates, CREATED_AT).map(({ event }) => event.color);

  expect(upperCaseMath).toBe(math);
  expect(art).not.toBe(math);
});

test('the hours are the whole ones around the events', () => {
  const timetable = createImportedTimetable([buildEvent({ startMin: 445, endMin: 1150 })], null, CREATED_AT);

  expect(timetable).toMatchObject({ rangeStartMin: 420, rangeEndMin: 1200 });
});

test('the days include a free weekday between events, and no free weekend day', () => {
  const events = [0, 2, 4].map((day) => buildEvent({ day }));

  expect(createImportedTimetable(events, null, CREATED_AT).days).toEqual([0, 2, 3, 4]);
});

test('the rotation is dropped if no event needs it', () => {
  expect(createImportedTimetable([buildEvent()], ROTATION, CREATED_AT).rotationWeekCount).toBe(1);
});
