import { describeNowOrNext } from '../../src/entities/nowAndNext';
import { buildEvent, buildTimetable } from '../builders';

const mondayMath = buildTimetable({ events: [buildEvent()] });

it.each([
  ['before it on its day', new Date(2027, 2, 8, 8, 59), 'Next: Math · 9:00'],
  ['at its start', new Date(2027, 2, 8, 9, 0), 'Now: Math · until 10:00'],
  ['at its end', new Date(2027, 2, 8, 10, 0), 'Next: Math · Mon 9:00'],
  ['the day before', new Date(2027, 2, 7, 23, 59), 'Next: Math · tomorrow 9:00'],
])('describes an event %s', (_moment, now, expected) => {
  expect(describeNowOrNext(mondayMath, now, true)).toBe(expected);
});

it('describes nothing for a timetable without events', () => {
  expect(describeNowOrNext(buildTimetable(), new Date(2027, 2, 8), true)).toBeNull();
});

it('isolates a right-to-left title from the time', () => {
  const timetable = buildTimetable({ events: [buildEvent({ title: 'رياضيات' })] });

  expect(describeNowOrNext(timetable, new Date(2027, 2, 8, 8), true)).toBe('Next: \u2068رياضيات\u2069 · 9:00');
});

it('dates an event that is more than a week away', () => {
  const timetable = buildTimetable({ events: [buildEvent({ firstDate: '2027-04-01' })] });

  expect(describeNowOrNext(timetable, new Date(2027, 2, 8, 8), true)).toBe('Next: Math · 5 Apr 9:00');
});

it('gives the term notice on a day off', () => {
  const daysOff = [{ name: 'Sports day', firstDate: '2027-03-08', lastDate: '2027-03-08' }];

  expect(describeNowOrNext({ ...mondayMath, daysOff }, new Date(2027, 2, 8, 9), true)).toBe(
    'Sports day · back Tuesday',
  );
});
