import fc from 'fast-check';

import { containsDate, listDates } from '../../src/entities/isoDate';
import { listOccurrences } from '../../src/entities/occurrences';
import { DATED_RANGE, datedTimetableArbitrary } from '../arbitraries';
import { buildEvent, buildTimetable } from '../builders';
import { setUpCalendar } from './calendarDriver';

const TERM = { firstDate: '2027-03-01', lastDate: '2027-05-07' };

/** Math is on 1 and 15 March and, after the pause, on 5 and 19 April and 3 May. */
const timetable = buildTimetable({
  events: [buildEvent({ weeks: [0] })],
  rotationWeekCount: 2,
  rotationStartDate: '2027-03-01',
  pausesRotation: true,
  daysOff: [{ name: 'Spring break', firstDate: '2027-03-22', lastDate: '2027-03-26' }],
});

test('a paused rotation is written as one series on each side of the pause', async () => {
  const { exportRange, deviceCalendar } = await setUpCalendar();

  await exportRange(timetable, TERM);

  expect([...deviceCalendar.seriesById.values()]).toMatchObject([
    { firstDate: '2027-03-01', weekInterval: 2, occurrenceCount: 2 },
    { firstDate: '2027-04-05', weekInterval: 2, occurrenceCount: 3 },
  ]);
});

test('replacing part of the dates keeps the rotation of the others', async () => {
  const { exportRange, listEntries } = await setUpCalendar();
  await exportRange(timetable, TERM);

  const renamedTimetable = { ...timetable, events: [buildEvent({ title: 'Algebra', weeks: [0] })] };
  await exportRange(renamedTimetable, { firstDate: '2027-03-10', lastDate: '2027-04-10' });

  expect(listEntries()).toEqual(['03-01 Math', '03-15 Algebra', '04-05 Algebra', '04-19 Math', '05-03 Math']);
});

test('an event whose second series cannot be written is not left in part', async () => {
  const { exportRange, deviceCalendar, listEntries } = await setUpCalendar();
  const { addSeries } = deviceCalendar;
  jest
    .spyOn(deviceCalendar, 'addSeries')
    .mockImplementationOnce(addSeries)
    .mockRejectedValue(new Error('Write failed'));

  await exportRange(timetable, TERM);

  expect(listEntries()).toEqual([]);
});

test('removal deletes all series of an event and counts it once', async () => {
  const { exportRange, removeExport, listEntries } = await setUpCalendar();
  await exportRange(timetable, TERM);

  expect(await removeExport(timetable)).toEqual({ removedCount: 1, failedCount: 0 });
  expect(listEntries()).toEqual([]);
});

test('after a second export, its dates have the new occurrences and all other dates the earlier ones', () => {
  const dateArbitrary = fc.constantFrom(...listDates(DATED_RANGE));
  const rangeArbitrary = fc
    .tuple(dateArbitrary, dateArbitrary)
    .map((dates) => dates.sort())
    .map(([firstDate, lastDate]) => ({ firstDate, lastDate }));

  return fc.assert(
    fc.asyncProperty(datedTimetableArbitrary, datedTimetableArbitrary, rangeArbitrary, async (first, second, range) => {
      const { exportRange, listEntries } = await setUpCalendar();
      await exportRange(first, DATED_RANGE);

      await exportRange({ ...second, id: first.id }, range);

      const keptOccurrences = listOccurrences(first, DATED_RANGE).filter(({ date }) => !containsDate(range, date));
      const expected = [...keptOccurrences, ...listOccurrences(second, range)];
      expect(listEntries()).toEqual(expected.map(({ date, event }) => `${date.slice(5)} ${event.title}`).sort());
    }),
    { numRuns: 40 },
  );
});
