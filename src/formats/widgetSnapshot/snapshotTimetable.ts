import { daysInWeek } from 'date-fns/constants';

import { createTimeAxis } from '../../entities/axisLayout';
import type { TimetableEvent } from '../../entities/event';
import { getDayOfDate, listDates, shiftDate } from '../../entities/isoDate';
import { listOccurrences } from '../../entities/occurrences';
import type { Timetable } from '../../entities/timetable';
import { expandToAllEvents } from '../../entities/visibleEvents';
import { hasSameItems } from '../../entities/weekLayout';
import { createSnapshotDay, type DayContent } from './snapshotDay';
import type { SnapshotTimetable } from './types';

/** The previous week, the current week and a year. */
const DATE_COUNT = 55 * daysInWeek;
const LOOKAHEAD_DAY_COUNT = daysInWeek;

const listDayContents = (timetable: Timetable, firstDate: string): DayContent[] => {
  const dateRange = { firstDate, lastDate: shiftDate(firstDate, DATE_COUNT + LOOKAHEAD_DAY_COUNT - 1) };
  const eventsByDate = new Map<string, TimetableEvent[]>(listDates(dateRange).map((date) => [date, []]));
  for (const { date, event } of listOccurrences(timetable, dateRange)) {
    eventsByDate.get(date)?.push(event);
  }
  const eventLists = [...eventsByDate.values()];

  return [...eventsByDate].slice(0, DATE_COUNT).map(([date, events], dateIndex) => {
    const laterLists = eventLists.slice(dateIndex + 1, dateIndex + 1 + LOOKAHEAD_DAY_COUNT);
    const laterEvents = laterLists.find((list) => list.length > 0);
    return {
      day: getDayOfDate(date),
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
