/** @jest-environment <rootDir>/test/newYorkEnvironment.js */
import { findMarkedTimetableId, listExportedEvents, toWeeklySeries } from '../../src/entities/calendarEntry';
import { buildEvent, buildTimetable, parseRange } from '../builders';

const OPTIONS = { firstDate: '2027-03-08', lastDate: '2027-03-15', includeAlerts: true };

const exportEntry = (fields) =>
  listExportedEvents(buildTimetable({ id: 'spring', events: [buildEvent(fields)] }), OPTIONS)[0].entry;

const listSeriesShapes = (range, dates) =>
  toWeeklySeries(parseRange(range), dates).map(({ firstDate, occurrenceCount }) => [firstDate, occurrenceCount]);

test('an entry is marked with its own timetable even if its notes quote another marker', () => {
  expect(findMarkedTimetableId(exportEntry({ notes: '[Sketchweek autumn]' }))).toBe('spring');
});

test('two alerts with the same offset give one alarm', () => {
  const alerts = [1, 2].map((slot) => ({ slot, offsetMin: 10, soundId: 'chime' }));

  expect(exportEntry({ alerts }).alertOffsets).toEqual([10]);
});

test('consecutive weeks form one series across a daylight saving change', () => {
  expect(listSeriesShapes('9:00-10:00', ['2027-03-08', '2027-03-15', '2027-03-22'])).toEqual([['2027-03-08', 3]]);
});

test('a missing week starts another series', () => {
  expect(listSeriesShapes('9:00-10:00', ['2027-03-08', '2027-03-22', '2027-03-29'])).toEqual([
    ['2027-03-08', 1],
    ['2027-03-22', 2],
  ]);
});

test('a first date on which the clocks skip the start time is a series of its own', () => {
  expect(listSeriesShapes('2:30-4:00', ['2027-03-14', '2027-03-21', '2027-03-28'])).toEqual([
    ['2027-03-14', 1],
    ['2027-03-21', 2],
  ]);
});
