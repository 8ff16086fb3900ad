import fc from 'fast-check';

import { ALL_DAYS, type Day } from '../../src/entities/day';
import { listUpcomingAlerts } from '../../src/entities/upcomingAlerts';
import { toWallClockTime } from '../../src/entities/wallClock';
import { buildAlertTimetable } from '../alertBuilders';
import { buildAlert, buildEvent, buildTimetable, parseTime } from '../builders';

const parseDateTime = (date: string, time: string) => toWallClockTime(date, parseTime(time));

/** A Wednesday. */
const NOW = parseDateTime('2027-03-10', '9:41');

const listFireTimes = (day: Day, startMin: number, offsetMin: number, now = NOW) => {
  const timetable = buildAlertTimetable({ day, startMin, endMin: startMin + 5, alerts: [buildAlert({ offsetMin })] });
  return listUpcomingAlerts([timetable], now, 1).map(({ fireTime }) => fireTime);
};

test("Monday 0:10 with 30 minutes' notice fires on Sunday 23:40", () => {
  expect(listFireTimes(1, parseTime('0:10'), 30)).toEqual([parseDateTime('2027-03-14', '23:40')]);
});

test('an offset of 1,440 minutes fires at the same time on the day before', () => {
  expect(listFireTimes(0, parseTime('9:00'), 1440)).toEqual([parseDateTime('2027-03-13', '9:00')]);
});

test("an alert that has already fired for tomorrow's event fires next week", () => {
  expect(listFireTimes(4, parseTime('9:00'), 1440)).toEqual([parseDateTime('2027-03-17', '9:00')]);
});

test('a weekly alert is listed exactly once', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ALL_DAYS),
      fc.nat(1435),
      fc.nat(1440),
      fc.nat(10_080),
      (day, startMin, offsetMin, elapsedMin) => {
        expect(listFireTimes(day, startMin, offsetMin, NOW + elapsedMin)).toHaveLength(1);
      },
    ),
  );
});

test('alerts are ordered soonest first across timetables', () => {
  const timetables = [
    buildAlertTimetable({ title: 'Monday', day: 1 }),
    buildAlertTimetable({ title: 'Friday', day: 5 }),
  ];

  expect(listUpcomingAlerts(timetables, NOW, 1).map(({ event }) => event.title)).toEqual(['Friday', 'Monday']);
});

test('simultaneous alerts have the same order for any order of timetables', () => {
  const timetables = [buildAlertTimetable(), buildAlertTimetable(), buildAlertTimetable()];

  expect(listUpcomingAlerts([...timetables].reverse(), NOW, 1)).toEqual(listUpcomingAlerts(timetables, NOW, 1));
});

test('a timetable with alerts turned off is not planned', () => {
  expect(listUpcomingAlerts([buildAlertTimetable({}, { alertsEnabled: false })], NOW, 1)).toEqual([]);
});

test('dated firings are listed only until there are enough', () => {
  const events = Array.from({ length: 1000 }, () => buildEvent({ alerts: [buildAlert()] }));
  const timetable = buildTimetable({ events, termStartDate: '2027-09-06' });

  expect(listUpcomingAlerts([timetable], NOW, 128).length).toBeLessThanOrEqual(2000);
});
