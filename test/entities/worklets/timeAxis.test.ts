import fc from 'fast-check';

import { createTimeAxis } from '../../../src/entities/axisLayout';
import { getAxisRange, getMinute, getOffset } from '../../../src/entities/worklets/timeAxis';
import { dayArbitrary, timetableArbitrary } from '../../arbitraries';
import { buildTimetable, parseRange, parseTime } from '../../builders';

it('converts every minute to an offset and back, under any zoom ranges or period plan', () => {
  fc.assert(
    fc.property(timetableArbitrary, dayArbitrary, fc.integer({ min: 100, max: 3000 }), (timetable, day, height) => {
      const axis = createTimeAxis(timetable, height);
      const { startMin, endMin } = getAxisRange(axis, day);
      const minutes = Array.from({ length: endMin - startMin + 1 }, (_, index) => startMin + index);

      const errors = minutes.map((minute) => Math.abs(getMinute(axis, day, getOffset(axis, day, minute)) - minute));

      expect(Math.max(...errors)).toBeLessThan(1e-6);
    }),
  );
});

it('gives the nearest end for a minute outside the axis', () => {
  const axis = createTimeAxis(buildTimetable(), 600);

  expect([getOffset(axis, 1, parseTime('6:00')), getOffset(axis, 1, parseTime('20:00'))]).toEqual([0, 600]);
});

it('gives the nearest end for an offset outside the axis', () => {
  const axis = createTimeAxis(buildTimetable(), 600);

  expect({ startMin: getMinute(axis, 1, -50), endMin: getMinute(axis, 1, 900) }).toEqual(parseRange('8:00-18:00'));
});
