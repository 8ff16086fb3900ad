import { ALL_DAYS, type Day, sortDays } from './day';
import { listEventsOnDay, type TimetableEvent } from './event';
import { hasSameTitleAndColor, type TitleAndColor } from './preset';
import type { Timetable } from './timetable';

/** The events that share the title and color of `member`, in the order of a week that begins on `weekStart`. */
export const listGroupEvents = (events: TimetableEvent[], member: TitleAndColor, weekStart: Day): TimetableEvent[] => {
  const groupEvents = events.filter((event) => hasSameTitleAndColor(event, member));
  return sortDays(ALL_DAYS, weekStart).flatMap((day) => listEventsOnDay(groupEvents, day));
};

export const applyGroupChange = (
  timetable: Timetable,
  eventIds: string[],
  { title, color }: TitleAndColor,
): Timetable => {
  const eventIdSet = new Set(eventIds);
  return {
    ...timetable,
    events: timetable.events.map((event) => (eventIdSet.has(event.id) ? { ...event, title, color } : event)),
  };
};
