import fc from 'fast-check';

import { shiftDate } from '../../../src/entities/isoDate';
import { listOccurrences } from '../../../src/entities/occurrences';
import { listRotationWeeks } from '../../../src/entities/rotation';
import { writeCalendarFile } from '../../../src/formats/calendarFile';
import { eventArbitrary } from '../../arbitraries';
import { buildTimetable } from '../../builders';
import {
  buildCalendar,
  buildEntry,
  findCandidate,
  listImportedDates,
  readSchedule,
  readText,
  toTimetable,
} from './calendarBuilders';

const buildRule = (title, interval, ...lines) =>
  buildEntry(`SUMMARY:${title}`, `RRULE:FREQ=WEEKLY;INTERVAL=${interval}`, ...lines);

const buildSingles = (...dates) => dates.flatMap((date) => buildEntry(`DTSTART:${date}T090000`));

test('INTERVAL=2 gives weeks A and B from the first week', async () => {
  const schedule = await readSchedule(buildRule('Math', 2), buildRule('Gym', 2, 'DTSTART:20270310T090000'));

  expect(schedule).toMatchObject({
    rotation: { weekCount: 2, startDate: '2027-03-01' },
    candidates: [
      { weeks: [0], lastDate: null, skippedDates: [] },
      { weeks: [1], lastDate: null, skippedDates: [] },
    ],
  });
});

test('intervals of 1, 2 and 4 share a rotation of four weeks', async () => {
  const { candidates } = await readSchedule(buildRule('Math', 1), buildRule('Gym', 2), buildRule('Art', 4));

  expect(candidates.map(({ weeks }) => weeks)).toEqual([null, [0, 2], [0]]);
});

test('a lesson keeps one room in week A and another in week B', async () => {
  const { candidates } = await readSchedule(
    buildRule('Math', '2;COUNT=4', 'LOCATION:104'),
    buildRule('Math', '2;COUNT=4', 'LOCATION:Lab', 'DTSTART:20270308T090000'),
  );

  expect(candidates.map(({ location, weeks }) => `${location} ${weeks}`).sort()).toEqual(['104 0', 'Lab 1']);
});

describe('an interval that the rotation cannot express', () => {
  test('keeps its dates', async () => {
    const schedule = await readSchedule(buildRule('Gym', 2), buildRule('Math', '3;COUNT=3'));

    expect(listImportedDates(schedule)).toEqual(['2027-03-01', '2027-03-22', '2027-04-12']);
  });

  test('ends after two years if it is endless, with a notice', async () => {
    const schedule = await readSchedule(buildRule('Math', 5));

    expect(schedule).toMatchObject({
      candidates: [{ lastDate: '2029-01-29' }],
      notices: ['Imported for about two years, because the weeks don’t fit the rotation: “Math”.'],
    });
  });

  test('gives a notice if its dates have passed', async () => {
    const { schedule } = await readText(buildCalendar(buildRule('Math', '5;COUNT=3')), { today: '2028-01-01' });

    expect(schedule.notices).toContain(
      'Shown more often than in the file, whose weeks don’t fit the rotation: “Math”.',
    );
  });
});

test('single occurrences in every other week give a rotation', async () => {
  const schedule = await readSchedule(buildSingles('20270301', '20270315', '20270329'));

  expect(findCandidate(schedule, 'Math').weeks).toEqual([0]);
});

test('a holiday between two single occurrences gives no rotation', async () => {
  expect((await readSchedule(buildSingles('20270301', '20270322'))).rotation).toBeNull();
});

test('a weekly rule that excludes every other week gives no rotation', async () => {
  const schedule = await readSchedule(buildRule('Math', '1;COUNT=5', 'EXDATE:20270308T090000,20270322T090000'));

  expect(schedule.rotation).toBeNull();
});

describe('the app’s own export over two or more cycles', () => {
  const exportArbitrary = fc.integer({ min: 1, max: 4 }).chain((weekCount) => {
    const weeksArbitrary = fc
      .subarray(listRotationWeeks(weekCount), { minLength: 1 })
      .map((weeks) => (weeks.length === weekCount ? null : weeks));
    return fc
      .record({
        events: fc.array(fc.tuple(eventArbitrary, weeksArbitrary, fc.constantFrom('', 'Bring:\nglue; tape 🎨')), {
          minLength: 1,
        }),
        firstDate: fc.nat(30).map((dayCount) => shiftDate('2027-03-01', dayCount)),
        dayCount: fc.integer({ min: weekCount * 14, max: 120 }),
      })
      .map(({ events, firstDate, dayCount }) => ({
        timetable: buildTimetable({
          events: events.map(([event, weeks, notes], index) => ({ ...event, weeks, notes, location: `Room ${index}` })),
          rotationWeekCount: weekCount,
          rotationStartDate: '2027-01-04',
        }),
        range: { firstDate, lastDate: shiftDate(firstDate, dayCount - 1) },
      }));
  });
  const importExport = async (timetable, range) => {
    const text = writeCalendarFile(timetable, { ...range, includeAlerts: true }, new Date('2027-02-01T12:00:00Z'));
    return toTimetable((await readText(text)).schedule);
  };

  test('imports back to the same weekly events', async () => {
    const describeEvents = ({ events }) =>
      events
        .map(({ location, title, day, startMin, endMin, notes, weeks, skippedDates }) =>
          JSON.stringify([location, title, day, startMin, endMin, notes, weeks, skippedDates]),
        )
        .sort();

    await fc.assert(
      fc.asyncProperty(exportArbitrary, async ({ timetable, range }) => {
        expect(describeEvents(await importExport(timetable, range))).toEqual(describeEvents(timetable));
      }),
    );
  });

  test('keeps its occurrences around a break that pauses the rotation', async () => {
    const daysOff = [{ name: 'Spring break', firstDate: '2027-04-05', lastDate: '2027-04-11' }];
    const describeOccurrences = (timetable, range) =>
      listOccurrences(timetable, range)
        .map(({ date, event }) => `${date} ${event.location}`)
        .sort();

    await fc.assert(
      fc.asyncProperty(exportArbitrary, async ({ timetable, range }) => {
        const pausedTimetable = { ...timetable, daysOff, pausesRotation: true };
        const longRange = { ...range, lastDate: '2027-08-01' };

        expect(describeOccurrences(await importExport(pausedTimetable, longRange), longRange)).toEqual(
          describeOccurrences(pausedTimetable, longRange),
        );
      }),
    );
  });
});
