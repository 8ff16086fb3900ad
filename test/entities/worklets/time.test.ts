import { formatDuration, formatTime } from '../../../src/entities/worklets/time';

it.each([
  [0, '0:00', '12:00 AM'],
  [567, '9:27', '9:27 AM'],
  [720, '12:00', '12:00 PM'],
  [785, '13:05', '1:05 PM'],
  [1440, '24:00', '12:00 AM'],
])('formats minute %i as %s and %s', (minute, expected24, expected12) => {
  expect([formatTime(minute, true), formatTime(minute, false)]).toEqual([expected24, expected12]);
});

it.each([
  [45, '45 min'],
  [60, '1 h'],
  [95, '1 h 35 min'],
])('formats a duration of %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
