import { moveEvent } from '../../src/entities/eventMove';
import { buildEvent } from '../builders';
import { buildRotatingTimetable, CURRENT_MONDAY } from '../weekBuilders';

const moveToDay = (event, day, weekFirstDate, overrides = {}) =>
  moveEvent(buildRotatingTimetable({ events: [event], ...overrides }), event.id, { ...event, day }, weekFirstDate)
    .events[0];

it('carries the event’s own dates to the new day', () => {
  const event = buildEvent({ firstDate: '2027-03-08', lastDate: '2027-03-29', skippedDates: ['2027-03-15'] });

  expect(moveToDay(event, 3, CURRENT_MONDAY)).toMatchObject({
    firstDate: '2027-03-10',
    lastDate: '2027-03-31',
    skippedDates: ['2027-03-17'],
  });
});

it('keeps the weeks within one rotation week', () => {
  expect(moveToDay(buildEvent({ weeks: [0] }), 5, CURRENT_MONDAY).weeks).toEqual([0]);
});

it('shifts the weeks when the new column lies in another rotation week', () => {
  expect(moveToDay(buildEvent({ weeks: [0, 1] }), 0, '2027-03-07', { rotationWeekCount: 3 }).weeks).toEqual([0, 2]);
});
