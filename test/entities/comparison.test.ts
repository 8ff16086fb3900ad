import fc from 'fast-check';

import { createComparison, listFreeRanges } from '../../src/entities/comparison';
import { dayArbitrary, timetableArbitrary } from '../arbitraries';
import { buildEvent, buildTimetable, parseRange } from '../builders';

const MONDAY = '2027-03-08';
const coversMinute = (ranges, minute) => ranges.some(({ startMin, endMin }) => startMin <= minute && minute < endMin);

it('finds exactly the complement of the compared events', () => {
  fc.assert(
    fc.property(fc.array(timetableArbitrary, { minLength: 2, maxLength: 4 }), dayArbitrary, (timetables, day) => {
      const comparison = createComparison(timetables, MONDAY);
      const events = timetables.flatMap((timetable) => timetable.events).filter((event) => event.day === day);
      const minutes = Array.from({ length: 1440 }, (_, minute) => minute);

      const freeRanges = listFreeRanges(comparison, day, 0);

      expect(minutes.filter((minute) => coversMinute(freeRanges, minute))).toEqual(
        minutes.filter((minute) => coversMinute([comparison.searchRange], minute) && !coversMinute(events, minute)),
      );
    }),
  );
});

it('leaves out free time shorter than the minimum', () => {
  const events = [buildEvent(parseRange('8:29-12:00')), buildEvent(parseRange('12:30-18:00'))];
  const comparison = createComparison([buildTimetable({ events })], MONDAY);

  expect(listFreeRanges(comparison, 1, 30)).toEqual([parseRange('12:00-12:30')]);
});

it('finds no free time outside the visible hours of the timetables', () => {
  const events = [buildEvent(parseRange('0:00-6:00')), buildEvent(parseRange('21:00-24:00'))];
  const comparison = createComparison([buildTimetable({ events })], MONDAY);

  expect(listFreeRanges(comparison, 1, 0)).toEqual([parseRange('8:00-18:00')]);
});

it('resolves each timetable’s rotation by date', () => {
  const buildRotation = (title, rotationStartDate) =>
    buildTimetable({ rotationWeekCount: 2, rotationStartDate, events: [buildEvent({ title, weeks: [0] })] });

  const { events } = createComparison([buildRotation('Math', MONDAY), buildRotation('Art', '2027-03-01')], MONDAY);

  expect(events.map((event) => event.title)).toEqual(['Math']);
});

it('gives each timetable one color', () => {
  const first = buildTimetable({ events: [buildEvent({ color: '#000000' }), buildEvent({ color: '#FFFFFF' })] });

  const { events } = createComparison([first, buildTimetable({ events: [buildEvent()] })], MONDAY);

  expect(events.map((event) => event.color)).toEqual(['#1B74CF', '#1B74CF', '#F9A254']);
});

it('shows an event that its own timetable hides', () => {
  const hidden = buildTimetable({ events: [buildEvent({ day: 6, ...parseRange('19:00-20:30') })] });

  expect(createComparison([buildTimetable(), hidden], MONDAY)).toMatchObject({
    days: [1, 2, 3, 4, 5, 6],
    rangeEndMin: 1260,
  });
});
