import type { Day } from './day';
import { countDaysBetween, findDateOfDay, shiftDate } from './isoDate';
import { findDaysOff, type SchoolYear } from './schoolYear';
import type { Timetable } from './timetable';

type Rotation = SchoolYear & Pick<Timetable, 'days'>;

const MONDAY_TO_FRIDAY: Day[] = [1, 2, 3, 4, 5];

/** "A" for 0. */
export const formatRotationWeek = (weekIndex: number): string => 'ABCD'.charAt(weekIndex);

export const listRotationWeeks = (weekCount: number): number[] =>
  Array.from({ length: weekCount }, (_, index) => index);

/** Seven-day spans are numbered from 0 at `startDate`, and are negative before it. */
const getSpanIndex = (startDate: string, date: string): number => Math.floor(countDaysBetween(startDate, date) / 7);

/** Monday to Friday is enough, so that showing a weekend day does not shift the weeks after a break. */
const listPausedSpans = (rotation: Rotation, startDate: string): number[] => {
  const touchedSpans = rotation.daysOff.flatMap(({ firstDate, lastDate }) => {
    const firstSpan = getSpanIndex(startDate, firstDate);
    return Array.from({ length: getSpanIndex(startDate, lastDate) - firstSpan + 1 }, (_, index) => firstSpan + index);
  });
  const areDaysOff = (span: number, days: Day[]): boolean =>
    days.every((day) => findDaysOff(rotation, findDateOfDay(shiftDate(startDate, span * 7), day)));
  return [...new Set(touchedSpans)].filter(
    (span) => areDaysOff(span, rotation.days) || areDaysOff(span, MONDAY_TO_FRIDAY),
  );
};

/**
 * Returns a function from a date to its rotation week, which is always 0 without a rotation. A paused week has the
 * index of the week that follows the pause.
 */
export const createRotationLookup = (rotation: Rotation): ((date: string) => number) => {
  const { rotationStartDate, rotationWeekCount, pausesRotation } = rotation;
  if (rotationStartDate === null || rotationWeekCount === 1) return () => 0;

  const pausedSpans = pausesRotation ? listPausedSpans(rotation, rotationStartDate) : [];
  const countPausesBefore = (span: number): number => pausedSpans.filter((paused) => paused < span).length;

  return (date) => {
    const span = getSpanIndex(rotationStartDate, date);
    const activeSpan = span - (countPausesBefore(span) - countPausesBefore(0));
    return ((activeSpan % rotationWeekCount) + rotationWeekCount) % rotationWeekCount;
  };
};
