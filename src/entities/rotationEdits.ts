import { normalizeTitle, type TimetableEvent } from './event';
import { shiftDate } from './isoDate';
import { runsInRotationWeek } from './recurrence';
import { createRotationLookup, listRotationWeeks } from './rotation';
import type { Timetable } from './timetable';

/** The stored form of a set of rotation weeks: ascending, or `null` if it holds all of them. */
export const normalizeWeeks = (weeks: number[], weekCount: number): number[] | null => {
  const sortedWeeks = listRotationWeeks(weekCount).filter((weekIndex) => weeks.includes(weekIndex));
  return sortedWeeks.length === weekCount ? null : sortedWeeks;
};

export const listEventWeeks = (event: Pick<TimetableEvent, 'weeks'>, weekCount: number): number[] =>
  event.weeks ?? listRotationWeeks(weekCount);

/** An event keeps those of its weeks that remain. If none does, its weeks wrap around: C becomes A, and D becomes B. */
const fitToWeekCount = (event: TimetableEvent, weekCount: number): TimetableEvent => {
  if (!event.weeks) return event;
  const remainingWeeks = event.weeks.filter((weekIndex) => weekIndex < weekCount);
  const weeks = remainingWeeks.length > 0 ? remainingWeeks : event.weeks.map((weekIndex) => weekIndex % weekCount);
  const fittedWeeks = normalizeWeeks(weeks, weekCount);
  return fittedWeeks?.join() === event.weeks.join() ? event : { ...event, weeks: fittedWeeks };
};

/** Sets a rotation of `weekCount` weeks, in which the week that begins on `weekFirstDate` has `weekIndex`. */
export const setRotation = (
  timetable: Timetable,
  weekCount: number,
  weekFirstDate: string,
  weekIndex: number,
): Timetable => {
  const events = timetable.events.map((event) => fitToWeekCount(event, weekCount));
  if (weekCount === 1) return { ...timetable, events, rotationWeekCount: 1, rotationStartDate: null };

  // Paused weeks do not count, so week A can be more than `weekIndex` weeks back.
  let rotated = { ...timetable, events, rotationWeekCount: weekCount, rotationStartDate: weekFirstDate };
  while (createRotationLookup(rotated)(weekFirstDate) !== weekIndex % weekCount) {
    rotated = { ...rotated, rotationStartDate: shiftDate(rotated.rotationStartDate, -7) };
  }
  return rotated;
};

/**
 * Splits an event so that `eventId` runs only in `weekIndex`, and a copy with `remainderId` in its other weeks. A
 * following change or deletion of `eventId` then affects that week alone.
 */
export const detachWeek = (
  timetable: Timetable,
  eventId: string,
  weekIndex: number,
  remainderId: string,
): Timetable => ({
  ...timetable,
  events: timetable.events.flatMap((event) => {
    if (event.id !== eventId || !runsInRotationWeek(event, weekIndex)) return event;
    const otherWeeks = listEventWeeks(event, timetable.rotationWeekCount).filter((other) => other !== weekIndex);
    if (otherWeeks.length === 0) return event;
    return [
      { ...event, weeks: [weekIndex] },
      { ...event, id: remainderId, weeks: otherWeeks },
    ];
  }),
});

/** Sets the pause option so that the week that begins on `weekFirstDate` keeps its index. */
export const setRotationPause = (timetable: Timetable, pausesRotation: boolean, weekFirstDate: string): Timetable =>
  setRotation(
    { ...timetable, pausesRotation },
    timetable.rotationWeekCount,
    weekFirstDate,
    createRotationLookup(timetable)(weekFirstDate),
  );

const getLessonKey = ({ title, day, startMin, endMin }: TimetableEvent): string =>
  [day, startMin, endMin, normalizeTitle(title)].join();

/** The events of `sourceWeek` that `targetWeek` lacks: it has no event with their title, day and times. */
export const listEventsToCopy = ({ events }: Timetable, sourceWeek: number, targetWeek: number): TimetableEvent[] => {
  const targetKeys = new Set(events.filter((event) => runsInRotationWeek(event, targetWeek)).map(getLessonKey));
  return events.filter((event) => runsInRotationWeek(event, sourceWeek) && !targetKeys.has(getLessonKey(event)));
};

/** Adds `targetWeek` to the weeks of each event of `listEventsToCopy`. No event is created or removed. */
export const copyWeek = (timetable: Timetable, sourceWeek: number, targetWeek: number): Timetable => {
  const { events, rotationWeekCount } = timetable;
  const copiedEvents = new Set(listEventsToCopy(timetable, sourceWeek, targetWeek));
  const addTargetWeek = (event: TimetableEvent): TimetableEvent => ({
    ...event,
    weeks: normalizeWeeks([...listEventWeeks(event, rotationWeekCount), targetWeek], rotationWeekCount),
  });
  return { ...timetable, events: events.map((event) => (copiedEvents.has(event) ? addTargetWeek(event) : event)) };
};
