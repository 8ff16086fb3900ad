import { formatRotationWeek } from './rotation';
import type { Timetable } from './timetable';
import { formatCount } from './timetableSummary';

/** "week A", "weeks A and C" or "weeks A, B and D". */
const formatWeekList = (weeks: number[]): string => {
  const letters = weeks.map(formatRotationWeek);
  return letters.length === 1 ? `week ${letters[0]}` : `weeks ${letters.slice(0, -1).join(', ')} and ${letters.at(-1)}`;
};

/** One sentence for each way in which the weeks of events differ. `after` is a result of `setRotation(before, …)`. */
export const describeWeekChanges = (before: Timetable, after: Timetable): string[] => {
  const eventCounts = new Map<string, number>();
  before.events.forEach((event, index) => {
    const fitted = after.events[index];
    if (!event.weeks || !fitted || fitted === event) return;
    const change = `in ${formatWeekList(event.weeks)} will run ${fitted.weeks ? `in ${formatWeekList(fitted.weeks)}` : 'every week'}`;
    eventCounts.set(change, (eventCounts.get(change) ?? 0) + 1);
  });
  return [...eventCounts.keys()]
    .sort()
    .map((change) => `${formatCount(eventCounts.get(change) ?? 0, 'event')} ${change}.`);
};
