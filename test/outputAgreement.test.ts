/** @jest-environment <rootDir>/test/newYorkEnvironment.js */
import fc from 'fast-check';

import { planAlertsInRange } from '../src/entities/alertPlan';
import { listDates } from '../src/entities/isoDate';
import { getIsoDate, getWeeklyTime } from '../src/entities/wallClock';
import { formatTime } from '../src/entities/worklets/time';
import { writeCalendarFile } from '../src/formats/calendarFile';
import { createWidgetSnapshot } from '../src/formats/widgetSnapshot';
import { DATED_RANGE, datedTimetableArbitrary } from './arbitraries';
import { buildAlert, buildEvent, buildLesson, buildPeriodPlan, buildTimetable, parseRange } from './builders';
import { listStarts, parseEvents } from './calendarFiles';

const NOW = new Date('2027-02-01T12:00:00Z');

const formatOccurrence = (date, startMin, title) => `${date} ${formatTime(startMin, true)} ${title}`;

const listWidgetOccurrences = (timetable, range) => {
  const snapshot = createWidgetSnapshot({ week: timetable, firstDate: range.firstDate, hour24: true });
  const [{ days, dayIndexes }] = snapshot.timetables;
  return listDates(range)
    .flatMap((date, index) =>
      days[dayIndexes[index]].events.map(({ startMin, title }) => formatOccurrence(date, startMin, title)),
    )
    .sort();
};

/** Gives each event one alert, at its start. */
const listAlertOccurrences = (timetable, range) => {
  const events = timetable.events.map((event) => ({ ...event, alerts: [buildAlert({ offsetMin: 0 })] }));
  return planAlertsInRange([{ ...timetable, events }], range)
    .map(({ fireTime, event }) =>
      formatOccurrence(getIsoDate(fireTime), getWeeklyTime(fireTime).minuteOfDay, event.title),
    )
    .sort();
};

const listCalendarFileOccurrences = (timetable, range) =>
  parseEvents(writeCalendarFile(timetable, { ...range, includeAlerts: false }, NOW))
    .flatMap((event) =>
      listStarts(event).map((start) =>
        formatOccurrence(String(start).slice(0, 10), start.hour * 60 + start.minute, event.summary),
      ),
    )
    .sort();

test('the widget snapshot, the alert plan and the calendar file list the same occurrences', () => {
  fc.assert(
    fc.property(datedTimetableArbitrary, (source) => {
      const timetable = { ...source, events: source.events.map((event) => ({ ...event, title: event.id })) };
      const expected = listWidgetOccurrences(timetable, DATED_RANGE);

      expect(listAlertOccurrences(timetable, DATED_RANGE)).toEqual(expected);
      expect(listCalendarFileOccurrences(timetable, DATED_RANGE)).toEqual(expected);
    }),
  );
});

describe.each([
  ['the widget snapshot', listWidgetOccurrences],
  ['the alert plan', listAlertOccurrences],
  ['the calendar file', listCalendarFileOccurrences],
])('%s', (_name, listOutputOccurrences) => {
  /** The five weeks from Monday, 1 March. */
  const RANGE = { firstDate: '2027-03-01', lastDate: '2027-04-04' };
  const ROTATION = { rotationWeekCount: 2, rotationStartDate: '2027-03-01' };
  const WEEK_OFF = { name: 'Spring break', firstDate: '2027-03-15', lastDate: '2027-03-19' };

  const listForTimetable = (fields) => listOutputOccurrences(buildTimetable(fields), RANGE);

  test('alternates weeks A and B through a week off', () => {
    const events = [buildEvent({ weeks: [0] }), buildEvent({ title: 'Art', weeks: [1] })];

    expect(listForTimetable({ ...ROTATION, events, daysOff: [WEEK_OFF] })).toEqual([
      '2027-03-01 9:00 Math',
      '2027-03-08 9:00 Art',
      '2027-03-22 9:00 Art',
      '2027-03-29 9:00 Math',
    ]);
  });

  test('resumes a paused rotation after the week off', () => {
    const events = [buildEvent({ weeks: [0] })];

    expect(listForTimetable({ ...ROTATION, events, daysOff: [WEEK_OFF], pausesRotation: true })).toEqual([
      '2027-03-01 9:00 Math',
      '2027-03-22 9:00 Math',
    ]);
  });

  test('includes the first and the last day of the term', () => {
    expect(
      listForTimetable({ events: [buildEvent()], termStartDate: '2027-03-08', termEndDate: '2027-03-15' }),
    ).toEqual(['2027-03-08 9:00 Math', '2027-03-15 9:00 Math']);
  });

  test('follows an event’s first, last and skipped dates', () => {
    const event = buildEvent({ firstDate: '2027-03-08', lastDate: '2027-03-22', skippedDates: ['2027-03-15'] });

    expect(listForTimetable({ events: [event] })).toEqual(['2027-03-08 9:00 Math', '2027-03-22 9:00 Math']);
  });

  test('gives a lesson the period times of its day', () => {
    const daySchedules = [{ days: [3], periods: [{ index: 2, ...parseRange('9:27-10:04') }] }];
    const periodPlan = buildPeriodPlan({ daySchedules });
    const events = [1, 3].map((day) => buildLesson(2, 2, { day }, periodPlan));

    expect(listForTimetable({ periodPlan, events, termEndDate: '2027-03-05' })).toEqual([
      '2027-03-01 8:55 Math',
      '2027-03-03 9:27 Math',
    ]);
  });
});
