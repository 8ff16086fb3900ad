import { daysInWeek } from 'date-fns/constants';

import { createTimeAxis } from '../../entities/axisLayout';
import type { TimetableEvent } from '../../entities/event';
import { listOccurrences } from '../../entities/occurrences';
import type { Timetable } from '../../entities/timetable';
import { expandToAllEvents } from '../../entities/visibleEvents';
import { getIsoDate, getWeeklyTime, toWallClockTime } from '../../entities/wallClock';
import { hasSameItems } from '../../entities/weekLayout';
import { MINUTES_PER_DAY } from '../../entities/worklets/time';
import { createSnapshotDay, type DayContent } from './snapshotDay';
import type { SnapshotTimetable } from './types';

/** The previous week, the current week and a year. */
const DATE_COUNT = 55 * daysInWeek;
const LOOKAHEAD_DAY_COUNT = daysInWeek;

const listDayContents = (timetable: Timetable, firstDate: string): DayContent[] => {
  const getMidnight = (dateIndex: number) => toWallClockTime(firstDate, dateIndex * MINUTES_PER_DAY);
  const dates = Array.from({ length: DATE_COUNT + LOOKAHEAD_DAY_COUNT }, (_, index) => getIsoDate(getMidnight(index)));

  const eventsByDate = new Map<string, TimetableEvent[]>(dates.map((date) => [date, []]));
  for (const { date, event } of listOccurrences(timetable, { firstDate, lastDate: dates.at(-1) ?? firstDate })) {
    eventsByDate.get(date)?.push(event);
  }
  const eventLists = [...eventsByDate.values()];

  return eventLists.slice(0, DATE_COUNT).map((events, dateIndex) => {
    const laterLists = eventLists.slice(dateIndex + 1, dateIndex + 1 + LOOKAHEAD_DAY_COUNT);
    const laterEvents = laterLists.find((list) => list.length > 0);
    return {
      day: getWeeklyTime(getMidnight(dateIndex)).weekday,
      events,
      later: laterEvents ? { events: laterEvents, dayCount: laterLists.indexOf(laterEvents) + 1 } : null,
    };
  });
};

const isSameContent = (first: DayContent, second: DayContent): boolean =>
  first.day === second.day &&
  first.later?.dayCount === second.later?.dayCount &&
  first.later?.events[0] === second.later?.events[0] &&
  hasSameItems(first.events, second.events);

export const createSnapshotTimetable = (
  timetable: Timetable,
  firstDate: string,
  hour24: boolean,
): SnapshotTimetable => {
  const distinctContents: DayContent[] = [];
  const dayIndexes = listDayContents(timetable, firstDate).map((content) => {
    if (!distinctContents.some((other) => isSameContent(content, other))) distinctContents.push(content);
    return distinctContents.findIndex((other) => isSameContent(content, other));
  });

  // A widget has no banner for events outside the view, so its grid includes all of them.
  const expanded = expandToAllEvents(timetable);
  const options = { axis: createTimeAxis(expanded, 1), columnDays: expanded.days, hour24 };
  const { id, name, locked } = timetable;
  return { id, name, locked, days: distinctContents.map((content) => createSnapshotDay(content, options)), dayIndexes };
};
