import fc from 'fast-check';

import { planAlerts } from '../../src/entities/alertPlan';
import { ALL_DAYS, type Day } from '../../src/entities/day';
import { toWallClockTime } from '../../src/entities/wallClock';
import { buildAlertTimetable } from '../alertBuilders';
import { buildAlert, parseTime } from '../builders';

const parseDateTime = (date: string, time: string) => toWallClockTime(date, parseTime(time));

/** A Wednesday. */
const NOW = parseDateTime('2027-03-10', '9:41');

const listFireTimes = (day: Day, startMin: number, offsetMin: number, now = NOW) => {
  const timetable = buildAlertTimetable({ day, startMin, endMin: startMin + 5, alerts: [buildAlert({ offsetMin })] });
  return planAlerts([timetable], now).map(({ fireTime }) => fireTime);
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

test('every alert is planned exactly once', () => {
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

  expect(planAlerts(timetables, NOW).map(({ event }) => event.title)).toEqual(['Friday', 'Monday']);
});

test('simultaneous alerts have the same order for any order of timetables', () => {
  const timetables = [buildAlertTimetable(), buildAlertTimetable(), buildAlertTimetable()];

  expect(planAlerts([...timetables].reverse(), NOW)).toEqual(planAlerts(timetables, NOW));
});

test('a timetable with alerts turned off is not planned', () => {
  expect(planAlerts([buildAlertTimetable({}, { alertsEnabled: false })], NOW)).toEqual([]);
});
