import type { ImportOmission } from '../../entities/importedSchedule';
import { type EpochDay, getEpochDay } from '../scheduleImport/epochDay';
import { describeSource } from '../scheduleImport/messages';
import type { Series } from '../scheduleImport/series';
import type { Task } from '../scheduleImport/timeSlices';
import { type Component, findProperty, getText } from './components';
import { findDateTime } from './dateTime';
import { type EntryContext, getEntryTitle, isOverride, readEntry } from './entry';
import { listPropertyDays } from './entryTimes';
import { inheritTexts } from './inheritedTexts';
import { findOutdatedEntries } from './revisions';
import type { SchoolClock } from './schoolClock';
import { UnusableEntryError } from './unusableEntryError';

/** Bounds the memory of all expanded rules together. */
const MAX_DATE_COUNT = 2_000_000;

export type EntryList = { seriesList: Series[]; omissions: ImportOmission[] };

const describeEntry = (entry: Component, clock: SchoolClock): string => {
  const start = findDateTime(findProperty(entry, 'dtstart'));
  return describeSource(getEntryTitle(entry), start && getEpochDay(clock.convertTime(start, null)));
};

export function* readEntries(entries: Component[], clock: SchoolClock, today: EpochDay): Task<EntryList> {
  const context: EntryContext = { clock, today, replacedDays: new Map() };
  const seriesList: Series[] = [];
  const omissions: ImportOmission[] = [];
  let dateCount = 0;

  const recordReplacedDays = (override: Component): void => {
    const uid = getText(override, 'uid');
    const days = context.replacedDays.get(uid) ?? new Set();
    listPropertyDays(override, 'recurrence-id', clock).forEach((day) => days.add(day));
    if (uid !== '') context.replacedDays.set(uid, days);
  };

  const seriesEntries = entries.filter((entry) => !isOverride(entry));
  // Overrides are read first, because they remove dates from the other entries.
  const orderedEntries = [...inheritTexts(entries.filter(isOverride), seriesEntries), ...seriesEntries];
  const outdatedEntries = findOutdatedEntries(orderedEntries);
  for (const [index, entry] of orderedEntries.entries()) {
    try {
      if (dateCount > MAX_DATE_COUNT) throw new UnusableEntryError('The file has too many repeating events');
      if (outdatedEntries.has(entry)) throw new UnusableEntryError('The file has a newer version of it');
      if (isOverride(entry)) recordReplacedDays(entry);
      for (const series of readEntry(entry, context)) {
        seriesList.push(series);
        dateCount += series.days.length;
      }
    } catch (error) {
      if (!(error instanceof UnusableEntryError)) throw error;
      omissions.push({ source: describeEntry(entry, clock), reason: error.message });
    }
    yield index / entries.length;
  }
  return { seriesList, omissions };
}
