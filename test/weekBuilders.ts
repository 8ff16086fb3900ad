import type { Timetable } from '../src/entities/timetable';
import { buildPeriodPlan, buildTimetable, parseRange } from './builders';

/** The Monday of the week that the fake clock is in. */
export const CURRENT_MONDAY = '2027-03-08';

/** A two-week rotation in which the fake clock's week is A. */
export const buildRotatingTimetable = (overrides: Partial<Timetable> = {}) =>
  buildTimetable({ rotationWeekCount: 2, rotationStartDate: CURRENT_MONDAY, ...overrides });

/** On Wednesday, only periods 1 and 3 run, from 8:30 to 10:00 and from 10:00 to 11:30. */
export const buildBlockDayPlan = () =>
  buildPeriodPlan({
    daySchedules: [
      {
        days: [3],
        periods: [
          { index: 1, ...parseRange('8:30-10:00') },
          { index: 3, ...parseRange('10:00-11:30') },
        ],
      },
    ],
  });
