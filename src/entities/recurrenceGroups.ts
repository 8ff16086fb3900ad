import type { TimetableEvent } from './event';
import type { DateRange } from './isoDate';
import { listOccurrences } from './occurrences';
import type { Timetable } from './timetable';

/** Events that have the same weekday and recurrence, with the ascending dates on which all of them occur. */
export type RecurrenceGroup = { events: TimetableEvent[]; dates: string[] };

const getRecurrenceKey = ({ day, weeks, firstDate, lastDate, skippedDates }: TimetableEvent): string =>
  `${day}/${weeks}/${firstDate}/${lastDate}/${skippedDates}`;

/** The occurrences in `dateRange`, listed once for each group. A year of 1,000 events has 52,000, and few groups. */
export const listRecurrenceGroups = (timetable: Timetable, dateRange: DateRange): RecurrenceGroup[] => {
  const groupByKey = new Map<string, RecurrenceGroup>();
  for (const event of timetable.events) {
    const key = getRecurrenceKey(event);
    const group = groupByKey.get(key) ?? { events: [], dates: [] };
    group.events.push(event);
    groupByKey.set(key, group);
  }

  const groups = [...groupByKey.values()];
  const groupByFirstEvent = new Map(groups.map((group) => [group.events[0], group]));
  const firstEvents = groups.flatMap(({ events }) => events.slice(0, 1));
  for (const { date, event } of listOccurrences({ ...timetable, events: firstEvents }, dateRange)) {
    groupByFirstEvent.get(event)?.dates.push(date);
  }
  return groups;
};
