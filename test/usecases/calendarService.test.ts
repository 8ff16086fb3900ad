import { buildAlert, buildEvent, buildTimetable, parseRange } from '../builders';
import { setUpCalendar } from './calendarDriver';

/** Mondays are the 1st, 8th, 15th, 22nd and 29th. */
const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };
const MID_MARCH = { firstDate: '2027-03-10', lastDate: '2027-03-22' };
const APRIL = { firstDate: '2027-04-01', lastDate: '2027-04-10' };

const timetable = buildTimetable({ events: [buildEvent({ location: 'B204' })] });
const renamedTimetable = { ...timetable, events: [buildEvent({ title: 'Algebra' })] };
const twoEventTimetable = { ...timetable, events: [buildEvent(), buildEvent({ title: 'Art', day: 2 })] };
const otherTimetable = buildTimetable({ id: `${timetable.id}0`, events: [buildEvent({ title: 'Gym' })] });
const OWN_SERIES = {
  entry: { title: 'Math', location: '', notes: '', alertOffsets: [], ...parseRange('9:00-10:00') },
  firstDate: '2027-03-15',
  weekInterval: 1,
  occurrenceCount: 1,
};

describe('reading', () => {
  test('gives null if the permission is denied', async () => {
    const { calendarService, deviceCalendar } = await setUpCalendar();
    deviceCalendar.state.isDenied = true;

    expect(await calendarService.readCalendars(timetable)).toBeNull();
  });

  test('lists the default calendar first', async () => {
    const { calendarService } = await setUpCalendar();

    expect((await calendarService.readCalendars(timetable)).calendars[0].id).toBe('personal');
  });
});

describe('a first export', () => {
  test('writes one marked weekly series for each event to the chosen calendar', async () => {
    const { exportRange, deviceCalendar } = await setUpCalendar();

    await exportRange(timetable, MARCH, 'family');

    expect([...deviceCalendar.seriesById.values()]).toEqual([
      {
        calendarId: 'family',
        firstDate: '2027-03-01',
        weekInterval: 1,
        occurrenceCount: 5,
        entry: { ...OWN_SERIES.entry, location: 'B204', notes: `[Sketchweek ${timetable.id}]` },
      },
    ]);
  });

  test('reports its progress before each event', async () => {
    const { exportRange } = await setUpCalendar();
    const onProgress = jest.fn();

    await exportRange(twoEventTimetable, MARCH, 'personal', onProgress);

    expect(onProgress.mock.calls).toEqual([
      [0, 2],
      [1, 2],
    ]);
  });

  test('continues after a failed write and reports its event', async () => {
    const { exportRange, deviceCalendar } = await setUpCalendar();
    deviceCalendar.state.failingTitles = ['Math'];

    expect(await exportRange(twoEventTimetable, MARCH)).toMatchObject({
      addedCount: 1,
      failedEvents: [{ title: 'Math' }],
    });
  });

  test('records a failed write in the diagnostics', async () => {
    const { exportRange, deviceCalendar, diagnosticsService } = await setUpCalendar();
    deviceCalendar.state.failingTitles = ['Math'];

    await exportRange(timetable, MARCH);

    expect(diagnosticsService.store.getState()).toMatchObject([{ operation: 'calendar.write' }]);
  });
});

describe('a second export', () => {
  test('replaces the first over the same dates', async () => {
    const { exportRange, listEntries } = await setUpCalendar();
    await exportRange(timetable, MID_MARCH);

    await exportRange(renamedTimetable, MID_MARCH);

    expect(listEntries()).toEqual(['03-15 Algebra', '03-22 Algebra']);
  });

  test('keeps the weeks of the first that lie before and after its dates', async () => {
    const { exportRange, listEntries } = await setUpCalendar();
    await exportRange(timetable, MARCH);

    await exportRange(renamedTimetable, MID_MARCH);

    expect(listEntries()).toEqual(['03-01 Math', '03-08 Math', '03-15 Algebra', '03-22 Algebra', '03-29 Math']);
  });

  test('keeps those weeks in their own calendar', async () => {
    const { exportRange, deviceCalendar } = await setUpCalendar();
    await exportRange(timetable, MARCH, 'family');

    await exportRange(renamedTimetable, MID_MARCH, 'personal');

    const familySeries = [...deviceCalendar.seriesById.values()].filter(({ calendarId }) => calendarId === 'family');
    expect(familySeries.map(({ firstDate }) => firstDate)).toEqual(['2027-03-01', '2027-03-29']);
  });

  test('touches no other range, no other timetable and none of the user’s own entries', async () => {
    const { exportRange, deviceCalendar } = await setUpCalendar();
    await exportRange(timetable, APRIL);
    await exportRange(otherTimetable, MARCH);
    await deviceCalendar.addSeries('personal', OWN_SERIES);
    const seriesBefore = [...deviceCalendar.seriesById];
    await exportRange(timetable, MARCH);

    await exportRange(renamedTimetable, MARCH);

    expect([...deviceCalendar.seriesById].slice(0, -1)).toEqual(seriesBefore);
  });

  test('leaves the first as it is if a write fails', async () => {
    const { exportRange, deviceCalendar, listEntries } = await setUpCalendar();
    await exportRange(timetable, MID_MARCH);
    deviceCalendar.state.failingTitles = ['Algebra'];

    const report = await exportRange(renamedTimetable, MID_MARCH);

    expect(report).toMatchObject({ addedCount: 0, unreplacedCount: 1 });
    expect(listEntries()).toEqual(['03-15 Math', '03-22 Math']);
  });

  test('keeps a whole earlier series whose other weeks cannot be rewritten', async () => {
    const { exportRange, deviceCalendar, listEntries } = await setUpCalendar();
    await exportRange(timetable, MARCH);
    deviceCalendar.state.failingTitles = ['Math'];

    const report = await exportRange(renamedTimetable, MID_MARCH);

    expect(report.unreplacedCount).toBe(1);
    expect(listEntries().filter((entry) => entry.endsWith('Math'))).toHaveLength(5);
  });

  test('removes the rewritten weeks again if the earlier series cannot be removed', async () => {
    const { exportRange, deviceCalendar, listEntries } = await setUpCalendar();
    await exportRange(timetable, MARCH);
    jest.spyOn(deviceCalendar, 'removeSeries').mockRejectedValueOnce(new Error('removeSeries failed'));

    await exportRange(renamedTimetable, MID_MARCH);

    expect(listEntries().filter((entry) => entry.endsWith('Math'))).toHaveLength(5);
  });

  test('after a partial failure leaves no duplicates', async () => {
    const { exportRange, deviceCalendar, listEntries } = await setUpCalendar();
    await exportRange(timetable, MID_MARCH);
    deviceCalendar.state.failingTitles = ['Art'];
    await exportRange(twoEventTimetable, MID_MARCH);
    deviceCalendar.state.failingTitles = [];

    await exportRange(twoEventTimetable, MID_MARCH);

    expect(listEntries()).toEqual(['03-15 Math', '03-16 Art', '03-22 Math']);
  });
});

describe('an unchanged event', () => {
  test('keeps its series in a second export', async () => {
    const { exportRange, deviceCalendar } = await setUpCalendar();
    await exportRange(timetable, MARCH);
    const seriesIds = [...deviceCalendar.seriesById.keys()];

    await exportRange(timetable, MARCH);

    expect([...deviceCalendar.seriesById.keys()]).toEqual(seriesIds);
  });

  test('keeps its series and gains the other weeks in a longer export', async () => {
    const { exportRange, deviceCalendar, listEntries } = await setUpCalendar();
    await exportRange(timetable, { ...MARCH, lastDate: '2027-03-14' });
    const seriesIds = [...deviceCalendar.seriesById.keys()];

    await exportRange(timetable, MARCH);

    expect([...deviceCalendar.seriesById.keys()]).toEqual(expect.arrayContaining(seriesIds));
    expect(listEntries().filter((entry) => entry.endsWith('Math'))).toHaveLength(5);
  });

  test('moves if another calendar is chosen', async () => {
    const { exportRange, deviceCalendar } = await setUpCalendar();
    await exportRange(timetable, MARCH);

    await exportRange(timetable, MARCH, 'family');

    expect(deviceCalendar.listAllOccurrences().filter(({ calendarId }) => calendarId !== 'family')).toEqual([]);
  });
});

test.each([
  ['location', { location: 'Hall' }],
  ['note', { notes: 'Quiz' }],
  ['alert', { alerts: [buildAlert()] }],
  ['time', parseRange('9:00-10:30')],
  ['day', { day: 2 }],
  ['skipped date', { skippedDates: ['2027-03-15'] }],
])('a second export after a changed %s gives the calendar of a first export', async (_field, change) => {
  const changedTimetable = { ...timetable, events: [buildEvent({ location: 'B204', ...change })] };
  const options = { ...MARCH, includeAlerts: true };
  const expected = await setUpCalendar();
  await expected.exportRange(changedTimetable, options);
  const { exportRange, deviceCalendar } = await setUpCalendar();
  await exportRange(timetable, options);

  await exportRange(changedTimetable, options);

  expect([...deviceCalendar.seriesById.values()]).toEqual([...expected.deviceCalendar.seriesById.values()]);
});

describe('removal', () => {
  test('deletes the marked entries of every range and calendar, and nothing else', async () => {
    const { exportRange, removeExport, deviceCalendar, listEntries } = await setUpCalendar();
    await exportRange(timetable, MARCH);
    await exportRange(timetable, APRIL, 'family');
    await exportRange(otherTimetable, APRIL);
    await deviceCalendar.addSeries('personal', OWN_SERIES);

    await removeExport(timetable);

    expect(listEntries()).toEqual(['03-15 Math', '04-05 Gym']);
  });

  test('counts the events that could not be removed', async () => {
    const { exportRange, removeExport, deviceCalendar } = await setUpCalendar();
    await exportRange(twoEventTimetable, MARCH);
    jest.spyOn(deviceCalendar, 'removeSeries').mockRejectedValueOnce(new Error('removeSeries failed'));

    expect(await removeExport(timetable)).toEqual({ removedCount: 1, failedCount: 1 });
  });
});
