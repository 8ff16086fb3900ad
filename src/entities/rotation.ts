import { countDaysBetween, findDateOfDay, shiftDate } from './isoDate';
import { findDaysOff, type SchoolYear } from './schoolYear';
import type { Timetable } from './timetable';

type Rotation = SchoolYear & Pick<Timetable, 'days'>;

/** "A" for 0. */
export const formatRotationWeek = (weekIndex: number): string => 'ABCD'.charAt(weekIndex);

export const listRotationWeeks = (weekCount: number): number[] =>
  Array.from({ length: weekCount }, (_, index) => index);

/** Seven-day spans are numbered from 0 at `startDate`, and are negative before it. */
const getSpanIndex = (startDate: string, date: string): number => Math.floor(countDaysBetween(startDate, date) / 7);

const listPausedSpans = (rotation: Rotation, startDate: string): number[] => {
  const touchedSpans = rotation.daysOff.flatMap(({ firstDate, lastDate }) => {
    const firstSpan = getSpanIndex(startDate, firstDate);
    return Array.from({ length: getSpanIndex(startDate, lastDate) - firstSpan + 1 }, (_, index) => firstSpan + index);
  });
  return [...new Set(touchedSpans)].filter((span) =>
    rotation.days.every((day) => findDaysOff(rotation, findDateOfDay(shiftDate(startDate, span * 7), day))),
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
