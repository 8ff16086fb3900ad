import type { Day } from './day';
import { type DateRange, getDayOfDate, getWeekFirstDate, shiftDate } from './isoDate';
import { createRotationLookup } from './rotation';
import type { Timetable } from './timetable';

/** Seven dates that share a rotation week. A paused span has the `weekIndex` of the span after the pause. */
export type RotationSpan = DateRange & { weekIndex: number; isPaused: boolean };

/** The date whose rotation week the user chooses: `today`, or the term's first date while that lies ahead. */
export const getRotationReferenceDate = ({ termStartDate }: Timetable, today: string): string =>
  termStartDate !== null && termStartDate > today ? termStartDate : today;

/** The span that contains `date`. Without a rotation, spans begin on `weekStart`, as those of a new rotation do. */
export const getRotationSpan = (timetable: Timetable, date: string, weekStart: Day): RotationSpan => {
  const { rotationStartDate, rotationWeekCount } = timetable;
  const firstDate = getWeekFirstDate(date, rotationStartDate ? getDayOfDate(rotationStartDate) : weekStart);
  const getRotationWeek = createRotationLookup(timetable);
  const weekIndex = getRotationWeek(firstDate);
  const isPaused = rotationWeekCount > 1 && getRotationWeek(shiftDate(firstDate, 7)) === weekIndex;
  return { firstDate, lastDate: shiftDate(firstDate, 6), weekIndex, isPaused };
};

/** The `spanCount` spans after the one that contains `date`. */
export const listNextSpans = (timetable: Timetable, date: string, weekStart: Day, spanCount: number): RotationSpan[] =>
  Array.from({ length: spanCount }, (_, index) =>
    getRotationSpan(timetable, shiftDate(date, (index + 1) * 7), weekStart),
  );
