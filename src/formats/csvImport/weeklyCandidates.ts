import { getNextDay } from '../../entities/day';
import { normalizeTitle } from '../../entities/event';
import { getPartRecurrence } from '../../entities/eventMove';
import { splitAtMidnight } from '../../entities/eventTiming';
import type { ImportCandidate, ImportedRotation } from '../../entities/importedSchedule';
import type { WeeklyEntry } from './table';

const getLessonKey = ({ title, location, notes, startMin, endMin, occurrence }: WeeklyEntry): string =>
  JSON.stringify([normalizeTitle(title), location, notes, startMin, endMin, { ...occurrence, weeks: null }]);

/** Joins the entries that differ only in their rotation weeks. */
export const mergeRotationWeeks = (entries: WeeklyEntry[]): WeeklyEntry[] => {
  const entryByKey = new Map<string | number, WeeklyEntry>();
  for (const [index, entry] of entries.entries()) {
    const { weeks } = entry.occurrence;
    const key = weeks ? getLessonKey(entry) : index;
    const earlierIndexes = entryByKey.get(key)?.occurrence.weeks?.indexes ?? [];
    const mergedWeeks = weeks && { ...weeks, indexes: [...new Set([...earlierIndexes, ...weeks.indexes])] };
    entryByKey.set(key, { ...entry, occurrence: { ...entry.occurrence, weeks: mergedWeeks } });
  }
  return [...entryByKey.values()];
};

/** An overnight entry has a second candidate on the next day. Without a `rotation`, the entry runs every week. */
export const listWeeklyCandidates = (entry: WeeklyEntry, rotation: ImportedRotation | null): ImportCandidate[] => {
  const { title, location, notes } = entry;
  const { day, weeks, firstDate, lastDate } = entry.occurrence;
  const recurrence = { weeks: rotation && weeks && weeks.indexes, firstDate, lastDate, skippedDates: [] };
  const rotationFields = {
    rotationStartDate: rotation?.startDate ?? null,
    rotationWeekCount: rotation?.weekCount ?? 1,
  };

  return splitAtMidnight(entry).map((range, partIndex) => ({
    title,
    day: partIndex === 0 ? day : getNextDay(day),
    ...range,
    location,
    notes,
    ...getPartRecurrence(rotationFields, recurrence, day, partIndex),
    isOneOff: false,
  }));
};
