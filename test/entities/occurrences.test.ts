import { listOccurrences } from '../../src/entities/occurrences';
import { buildEvent, buildTimetable, parseRange } from '../builders';

const listDates = (event, firstDate, lastDate) =>
  listOccurrences(buildTimetable({ events: [event] }), { firstDate, lastDate }).map(({ date }) => date);

it('repeats an event weekly, with both ends of the range included', () => {
  expect(listDates(buildEvent({ day: 1 }), '2027-03-08', '2027-03-22')).toEqual([
    '2027-03-08',
    '2027-03-15',
    '2027-03-22',
  ]);
});

it('includes an event on a day that the grid hides', () => {
  expect(listDates(buildEvent({ day: 0 }), '2027-03-08', '2027-03-14')).toEqual(['2027-03-14']);
});

it('is empty for a range that ends before it starts', () => {
  expect(listDates(buildEvent(), '2027-03-22', '2027-03-08')).toEqual([]);
});

it('orders the events of a date by start time', () => {
  const events = [buildEvent({ title: 'Art', ...parseRange('14:00-15:00') }), buildEvent({ title: 'Math' })];

  const occurrences = listOccurrences(buildTimetable({ events }), { firstDate: '2027-03-08', lastDate: '2027-03-08' });

  expect(occurrences.map(({ event }) => event.title)).toEqual(['Math', 'Art']);
});

it.each([
  ['its rotation week', { rotationWeekCount: 2, rotationStartDate: '2027-03-01' }, { weeks: [1] }, ['08', '22']],
  ['the term', { termStartDate: '2027-03-08', termEndDate: '2027-03-15' }, {}, ['08', '15']],
  [
    'a day off',
    { daysOff: [{ name: 'Off', firstDate: '2027-03-08', lastDate: '2027-03-08' }] },
    {},
    ['01', '15', '22'],
  ],
  ['its own first and last date', {}, { firstDate: '2027-03-02', lastDate: '2027-03-15' }, ['08', '15']],
  ['a skipped date', {}, { skippedDates: ['2027-03-15'] }, ['01', '08', '22']],
])('limits a Monday event by %s', (_rule, timetableFields, eventFields, expectedDaysOfMonth) => {
  const timetable = buildTimetable({ ...timetableFields, events: [buildEvent(eventFields)] });

  const occurrences = listOccurrences(timetable, { firstDate: '2027-03-01', lastDate: '2027-03-28' });

  expect(occurrences.map(({ date }) => date.slice(-2))).toEqual(expectedDaysOfMonth);
});
