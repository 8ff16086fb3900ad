import { getDefaultPlacement } from '../../src/entities/defaultPlacement';
import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable, parseRange } from '../builders';

it('is the first free hour of today', () => {
  const timetable = buildTimetable({ events: [buildEvent({ day: 3, ...parseRange('8:00-9:30') })] });

  expect(getDefaultPlacement(timetable, 3)).toMatchObject({ day: 3, ...parseRange('10:00-11:00') });
});

it('is on the next visible day when today is hidden', () => {
  expect(getDefaultPlacement(buildTimetable(), 6).day).toBe(1);
});

it('is the first free period in period display', () => {
  const timetable = buildPeriodTimetable({ events: [buildLesson(1, 2)] });

  expect(getDefaultPlacement(timetable, 1)).toMatchObject({ startPeriod: 3, endPeriod: 3 });
});
