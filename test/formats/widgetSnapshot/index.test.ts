import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { toIsoDate } from '../../../src/entities/isoDate';
import { listOccurrences } from '../../../src/entities/occurrences';
import { toWallClockTime } from '../../../src/entities/wallClock';
import { createWidgetSnapshot, getSnapshotFirstDate } from '../../../src/formats/widgetSnapshot';
import {
  buildEvent,
  buildLesson,
  buildPeriodPlan,
  buildPeriodTimetable,
  buildTimetable,
  parseRange,
} from '../../builders';
import schoolYearFixture from '../../fixtures/widgets/schoolYearSnapshot.json';
import snapshotFixture from '../../fixtures/widgets/snapshot.json';
import { SCHOOL_YEAR_SOURCE, SNAPSHOT_SOURCE } from '../../fixtures/widgets/snapshotSource';

const createSnapshot = (timetable) =>
  createWidgetSnapshot({ ...SNAPSHOT_SOURCE, week: timetable, today: timetable, lock: timetable, voice: timetable });

const listDays = (events) => createSnapshot(buildTimetable({ events })).timetables[0].days;

test('the fixture that the native tests read is what the app generates', () => {
  expect(createWidgetSnapshot(SNAPSHOT_SOURCE)).toEqual(snapshotFixture);
});

test('the school year fixture is what the app generates', () => {
  expect(createWidgetSnapshot(SCHOOL_YEAR_SOURCE)).toEqual(schoolYearFixture);
});

test('week names and notices do not repeat the events of a day', () => {
  const [{ days }] = createWidgetSnapshot(SCHOOL_YEAR_SOURCE).timetables;

  expect(days.flatMap(({ events }) => events.map(({ title }) => title))).toEqual(['Math', 'Art', 'Swim']);
});

test('the next event is found across a break of half a year', () => {
  const timetable = buildTimetable({ events: [buildEvent()], termStartDate: '2027-09-06' });

  const [{ labels, labelIndexes }] = createSnapshot(timetable).timetables;

  expect(labels[labelIndexes[0]].laterEvent).toMatchObject({
    timeLabel: '6 Sep 9:00',
    spokenTime: 'on Monday 6 September at 9:00',
  });
});

test('the index lists the same occurrences as listOccurrences, for more than a year', () => {
  const { firstDate, timetables } = createSnapshot(SNAPSHOT_SOURCE.today);
  const [{ days, dayIndexes }] = timetables;

  const occurrences = dayIndexes.flatMap((dayIndex, dateIndex) =>
    days[dayIndex].events.map(({ title, startMin }) => [
      toIsoDate(addDays(parseISO(firstDate), dateIndex)),
      title,
      startMin,
    ]),
  );

  const expected = listOccurrences(SNAPSHOT_SOURCE.today, { firstDate: '2027-03-01', lastDate: '2028-03-19' });
  expect(occurrences).toEqual(expected.map(({ date, event }) => [date, event.title, event.startMin]));
});

test('each distinct day is stored once', () => {
  expect(listDays([buildEvent()])).toHaveLength(7);
});

test('a timetable of several widgets is stored once', () => {
  expect(createSnapshot(buildTimetable()).timetables).toHaveLength(1);
});

test('notes are left out', () => {
  expect(JSON.stringify(listDays([buildEvent({ notes: 'Locker code 4711' })]))).not.toContain('4711');
});

test('overlapping events share their column', () => {
  const [monday] = listDays([buildEvent(parseRange('8:00-13:00')), buildEvent(parseRange('9:00-10:00'))]);

  expect(monday.events.map(({ frame }) => frame)).toEqual([
    { left: 0, top: 0, width: 0.5, height: 0.5 },
    { left: 0.5, top: 0.1, width: 0.5, height: 0.1 },
  ]);
});

test('the last lesson of a short day does not cover the periods that do not run', () => {
  const periodPlan = buildPeriodPlan({
    daySchedules: [{ days: [2], periods: [{ index: 1, ...parseRange('8:30-9:10') }] }],
  });
  const events = [buildLesson(1, 1), buildLesson(1, 1, { day: 2 }, periodPlan)];

  const [monday, tuesday] = createSnapshot(buildPeriodTimetable({ periodPlan, events })).timetables[0].days;

  expect(tuesday.events[0].frame).toEqual(monday.events[0].frame);
});

test('an event outside the visible days and hours gets a column and a frame', () => {
  const saturday = listDays([buildEvent({ day: 6, ...parseRange('21:00-24:00') })])[5];

  expect(saturday).toMatchObject({ hasColumn: true, events: [{ frame: { top: 0.8125, height: 0.1875 } }] });
});

test.each([
  ['2027-03-08', 1, '2027-03-01'],
  ['2027-03-14', 1, '2027-03-01'],
  ['2027-03-14', 0, '2027-03-07'],
])('on %s with weekStart %i the snapshot starts on %s', (date, weekStart, expectedDate) => {
  expect(getSnapshotFirstDate(toWallClockTime(date, 600), weekStart)).toBe(expectedDate);
});
