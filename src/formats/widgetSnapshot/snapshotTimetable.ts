import { daysInWeek } from 'date-fns/constants';

import { createTimeAxis } from '../../entities/axisLayout';
import type { TimetableEvent } from '../../entities/event';
import { getDayOfDate, listDates, shiftDate } from '../../entities/isoDate';
import { listOccurrences } from '../../entities/occurrences';
import { MAX_ROTATION_WEEK_COUNT } from '../../entities/recurrence';
import type { Timetable } from '../../entities/timetable';
import { expandToAllEvents } from '../../entities/visibleEvents';
import { hasSameItems } from '../../entities/weekLayout';
import { type IndexedDate, listWeekLabels } from './dateLabels';
import { createSnapshotDay, type DayContent } from './snapshotDay';
import type { DateLabels, SnapshotTimetable } from './types';

/** The previous week, the current week and a year. */
const WEEK_COUNT = 55;
/** The weeks after the index give its last dates a later event. */
const SEARCHED_WEEK_COUNT = WEEK_COUNT + MAX_ROTATION_WEEK_COUNT;

const groupEventsByDate = (timetable: Timetable, firstDate: string): Map<string, TimetableEvent[]> => {
  const dateRange = { firstDate, lastDate: shiftDate(firstDate, SEARCHED_WEEK_COUNT * daysInWeek - 1) };
  const eventsByDate = new Map<string, TimetableEvent[]>(listDates(dateRange).map((date) => [date, []]));
  for (const { date, event } of listOccurrences(timetable, dateRange)) {
    eventsByDate.get(date)?.push(event);
  }
  return eventsByDate;
};

const indexDays = (eventsByDate: Map<string, TimetableEvent[]>): { contents: DayContent[]; dates: IndexedDate[] } => {
  const contents: DayContent[] = [];
  const dates = [...eventsByDate].map(([date, events]) => {
    const day = getDayOfDate(date);
    const isSameContent = (content: DayContent) => content.day === day && hasSameItems(content.events, events);
    if (!contents.some(isSameContent)) contents.push({ day, events });
    return { date, events, dayIndex: contents.findIndex(isSameContent) };
  });
  return { contents, dates };
};

const indexLabels = (labelsByDate: DateLabels[]): Pick<SnapshotTimetable, 'labels' | 'labelIndexes'> => {
  const entries = labelsByDate.map((labels) => [JSON.stringify(labels), labels] as const);
  const labelsByKey = new Map(entries);
  const distinctKeys = [...labelsByKey.keys()];
  return {
    labels: [...labelsByKey.values()],
    labelIndexes: entries.map(([key]) => distinctKeys.indexOf(key)),
  };
};

export const createSnapshotTimetable = (
  timetable: Timetable,
  firstDate: string,
  hour24: boolean,
): SnapshotTimetable => {
  const { contents, dates } = indexDays(groupEventsByDate(timetable, firstDate));
  const labelsByWeek = Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    listWeekLabels(timetable, dates.slice(weekIndex * daysInWeek), hour24),
  );

  // A widget has no banner for events outside the view, so its grid includes all of them.
  const expanded = expandToAllEvents(timetable);
  const options = { axis: createTimeAxis(expanded, 1), columnDays: expanded.days, hour24 };
  return {
    id: timetable.id,
    name: timetable.name,
    locked: timetable.locked,
    days: contents.map((content) => createSnapshotDay(content, options)),
    dayIndexes: dates.slice(0, WEEK_COUNT * daysInWeek).map(({ dayIndex }) => dayIndex),
    ...indexLabels(labelsByWeek.flat()),
  };
};
