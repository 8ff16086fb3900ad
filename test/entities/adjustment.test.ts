import { adjustPlacement } from '../../src/entities/adjustment';
import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable, parseRange } from '../builders';
import { buildGrid } from '../gridGeometry';

const clockGeometry = buildGrid(buildTimetable({ days: [1, 3] })).geometry;

it.each([
  ['moveEarlier', parseRange('8:45-9:45')],
  ['moveLater', parseRange('9:15-10:15')],
  ['moveToNextDay', { day: 3, ...parseRange('9:00-10:00') }],
  ['lengthen', parseRange('9:00-10:15')],
  ['shorten', parseRange('9:00-9:45')],
])('applies %s to an event on clock times', (adjustment, expected) => {
  expect(adjustPlacement(clockGeometry, buildEvent(), adjustment)).toMatchObject(expected);
});

it('steps a lesson by one period', () => {
  const { geometry } = buildGrid(buildPeriodTimetable());

  expect(adjustPlacement(geometry, buildLesson(2, 3), 'moveLater')).toMatchObject({ startPeriod: 3, endPeriod: 4 });
});

it.each([
  ['moveToPreviousDay', '9:00-10:00'],
  ['moveLater', '23:00-24:00'],
  ['shorten', '9:00-9:15'],
])('refuses %s for Monday %s', (adjustment, range) => {
  expect(adjustPlacement(clockGeometry, buildEvent(parseRange(range)), adjustment)).toBeNull();
});
