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
import { isRangeOverride, type RangeOverride } from './rangeOverrides';
import { findOutdatedEntries } from './revisions';
import type { SchoolClock } from './schoolClock';
import { UnusableEntryError } from './unusableEntryError';

/** Bounds the memory of all expanded rules together. */
const MAX_DATE_COUNT = 2_000_000;

export type EntryList = { seriesList: Series[]; omissions: ImportOmission[] };

const describeEntry = (entry: Component, clock: SchoolClock): string => {
  const start = findDateTime(findProperty(entry, 'dtstart') ?? findProperty(entry, 'recurrence-id'));
  const source = describeSource(getEntryTitle(entry), start && getEpochDay(clock.convertTime(start, null)));
  return start && isRangeOverride(entry) ? `${source} and later` : source;
};

/** Reads `override` and records in `context` what it changes in its series, also if `readEntry` throws. */
const readOverride = (override: Component, context: EntryContext): Series[] => {
  const { clock, replacedDays, rangeOverrides } = context;
  const uid = getText(override, 'uid');
  const [originalDay] = listPropertyDays(override, 'recurrence-id', clock);
  if (uid === '' || originalDay === undefined) return readEntry(override, context);

  replacedDays.set(uid, (replacedDays.get(uid) ?? new Set<EpochDay>()).add(originalDay));
  if (!isRangeOverride(override)) return readEntry(override, context);

  // `replacement` stays undefined if `readEntry` throws, which removes the later occurrences too.
  const rangeOverride: RangeOverride = { originalDay, replacement: undefined };
  rangeOverrides.set(uid, [...(rangeOverrides.get(uid) ?? []), rangeOverride]);
  const seriesList = readEntry(override, context);
  rangeOverride.replacement = seriesList[0];
  return seriesList;
};

export function* readEntries(entries: Component[], clock: SchoolClock, today: EpochDay): Task<EntryList> {
  const context: EntryContext = { clock, today, replacedDays: new Map(), rangeOverrides: new Map() };
  const seriesList: Series[] = [];
  const omissions: ImportOmission[] = [];
  let dateCount = 0;

  const seriesEntries = entries.filter((entry) => !isOverride(entry));
  // Overrides are read first, because they remove dates from the other entries.
  const orderedEntries = [...inheritTexts(entries.filter(isOverride), seriesEntries), ...seriesEntries];
  const outdatedEntries = findOutdatedEntries(orderedEntries);
  for (const [index, entry] of orderedEntries.entries()) {
    try {
      if (dateCount > MAX_DATE_COUNT) throw new UnusableEntryError('The file has too many repeating events');
      if (outdatedEntries.has(entry)) throw new UnusableEntryError('The file has a newer version of it');
      for (const series of isOverride(entry) ? readOverride(entry, context) : readEntry(entry, context)) {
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
