import { listEventsOnDay, type TimetableEvent } from '../../entities/event';
import { type DateRange, getDayOfDate, listDates } from '../../entities/isoDate';
import { listRecurrenceGroups } from '../../entities/recurrenceGroups';
import type { Timetable } from '../../entities/timetable';
import type { DayContent } from './snapshotDay';

/** `dayIndex` is the date's index in the snapshot's `days`. */
export type IndexedDate = { date: string; events: TimetableEvent[]; dayIndex: number };

/** Lists the distinct `contents` of the dates. Dates with the same weekday and the same events share one. */
export const indexDays = (timetable: Timetable, range: DateRange): { contents: DayContent[]; dates: IndexedDate[] } => {
  const groups = listRecurrenceGroups(timetable, range);
  const groupIndexesByDate = new Map<string, number[]>(listDates(range).map((date) => [date, []]));
  groups.forEach(({ dates }, index) => dates.forEach((date) => groupIndexesByDate.get(date)?.push(index)));

  // Filtering keeps the timetable's order among events with the same times.
  const listGroupEvents = (groupIndexes: number[]): TimetableEvent[] => {
    const events = new Set(groupIndexes.flatMap((index) => groups[index]?.events ?? []));
    return timetable.events.filter((event) => events.has(event));
  };

  const contentByKey = new Map<string, DayContent & { dayIndex: number }>();
  const dates = [...groupIndexesByDate].map(([date, groupIndexes]) => {
    const day = getDayOfDate(date);
    const key = `${day}/${groupIndexes}`;
    const content = contentByKey.get(key) ?? {
      day,
      events: listEventsOnDay(listGroupEvents(groupIndexes), day),
      dayIndex: contentByKey.size,
    };
    contentByKey.set(key, content);
    return { date, events: content.events, dayIndex: content.dayIndex };
  });
  return { contents: [...contentByKey.values()], dates };
};
