import fc from 'fast-check';

import { ALL_DAYS, type Day } from '../../src/entities/day';
import {
  getNextTimestamp,
  getTimestamp,
  getWallClockTime,
  getWeeklyTime,
  toWallClockTime,
} from '../../src/entities/wallClock';
import { parseTime } from '../builders';

const getNextIsoTime = (weekday: Day, time: string, now: string, timeZone = 'Europe/Berlin') =>
  new Date(getNextTimestamp({ weekday, minuteOfDay: parseTime(time) }, Date.parse(now), timeZone)).toISOString();

test.each([
  ['America/Los_Angeles', '2027-03-09', '15:05'],
  ['Europe/Berlin', '2027-03-10', '0:05'],
  ['Asia/Kathmandu', '2027-03-10', '4:50'],
])('23:05 UTC on 9 March in %s is %s %s', (timeZone, date, time) => {
  expect(getWallClockTime(Date.parse('2027-03-09T23:05:59Z'), timeZone)).toBe(toWallClockTime(date, parseTime(time)));
});

test.each([
  ['a time before the change', '2027-03-28', '1:30', '2027-03-28T01:30+01:00'],
  ['a skipped time', '2027-03-28', '2:30', '2027-03-28T03:30+02:00'],
  ['a time after the change', '2027-03-28', '8:50', '2027-03-28T08:50+02:00'],
  ['a repeated time', '2027-10-31', '2:30', '2027-10-31T02:30+01:00'],
])('getTimestamp converts %s on a day when daylight saving changes', (_name, date, time, expected) => {
  expect(getTimestamp(toWallClockTime(date, parseTime(time)), 'Europe/Berlin')).toBe(Date.parse(expected));
});

describe('getNextTimestamp', () => {
  test('a later time of today is today', () => {
    expect(getNextIsoTime(3, '9:42', '2027-03-10T08:41:30Z')).toBe('2027-03-10T08:42:00.000Z');
  });

  test('the current minute is next week', () => {
    expect(getNextIsoTime(3, '9:41', '2027-03-10T08:41:00Z')).toBe('2027-03-17T08:41:00.000Z');
  });

  test('a time after the start of daylight saving uses the new offset', () => {
    expect(getNextIsoTime(1, '9:00', '2027-03-26T12:00:00Z')).toBe('2027-03-29T07:00:00.000Z');
  });

  test('a time that daylight saving skips is taken from the following week', () => {
    expect(getNextIsoTime(0, '2:30', '2027-03-26T12:00:00Z')).toBe('2027-04-04T00:30:00.000Z');
  });

  test('a time that daylight saving repeats is the later one', () => {
    expect(getNextIsoTime(0, '2:30', '2027-10-29T12:00:00Z')).toBe('2027-10-31T01:30:00.000Z');
  });

  test('the result is in the next two weeks and has the requested weekday and minute', () => {
    const weeklyTimes = fc.record({ weekday: fc.constantFrom(...ALL_DAYS), minuteOfDay: fc.nat(1439) });
    const nows = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
    const timeZones = fc.constantFrom('America/Santiago', 'Australia/Lord_Howe', 'Europe/London', 'Pacific/Kiritimati');

    fc.assert(
      fc.property(weeklyTimes, nows, timeZones, (weeklyTime, now, timeZone) => {
        const timestamp = getNextTimestamp(weeklyTime, now, timeZone);

        expect(getWeeklyTime(getWallClockTime(timestamp, timeZone))).toEqual(weeklyTime);
        expect(timestamp).toBeGreaterThan(now);
        expect(timestamp).toBeLessThan(now + 14 * 86_400_000);
      }),
    );
  });
});
