import { listRecurrenceGroups } from '../../src/entities/recurrenceGroups';
import { buildEvent, buildTimetable, parseRange } from '../builders';

const TWO_WEEKS = { firstDate: '2027-03-08', lastDate: '2027-03-21' };
const ROTATION = { rotationWeekCount: 2, rotationStartDate: '2027-03-08' };

test('events with the same weekday and recurrence share their dates', () => {
  const events = [buildEvent(), buildEvent({ title: 'Art', ...parseRange('11:00-12:00') })];

  expect(listRecurrenceGroups(buildTimetable({ events }), TWO_WEEKS)).toEqual([
    { events, dates: ['2027-03-08', '2027-03-15'] },
  ]);
});

test.each([
  [{ day: 2 }, ['2027-03-09', '2027-03-16']],
  [{ weeks: [1] }, ['2027-03-15']],
  [{ firstDate: '2027-03-09' }, ['2027-03-15']],
  [{ lastDate: '2027-03-09' }, ['2027-03-08']],
  [{ skippedDates: ['2027-03-08'] }, ['2027-03-15']],
])('an event with %j has dates of its own', (overrides, dates) => {
  const event = buildEvent(overrides);
  const timetable = buildTimetable({ ...ROTATION, events: [buildEvent(), event] });

  expect(listRecurrenceGroups(timetable, TWO_WEEKS)).toContainEqual({ events: [event], dates });
});
