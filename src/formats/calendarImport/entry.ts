import { removeExportMarker } from '../../entities/calendarEntry';
import { MINUTES_PER_DAY } from '../../entities/worklets/time';
import { type EpochDay, getEpochDay, getModulo } from '../scheduleImport/epochDay';
import type { EntryTexts, Series } from '../scheduleImport/series';
import { type Component, findProperty, getText, listProperties } from './components';
import {
  ALL_DAY_REASON,
  type Interval,
  listAddedIntervals,
  listPropertyDays,
  readFirstInterval,
  readStart,
} from './entryTimes';
import { convertHtmlNotes } from './htmlNotes';
import { applyRangeOverrides, type RangeOverride } from './rangeOverrides';
import { readRepeatRule } from './repeatRule';
import { expandRule, type SeriesDates } from './ruleExpansion';
import type { SchoolClock } from './schoolClock';
import { UnusableEntryError } from './unusableEntryError';

/** A rule is listed this far past today, its start and its exceptions. */
const HORIZON_DAY_COUNT = 2 * 366;
/** Bounds the work on one entry, during which the reader cannot pause. */
const MAX_LISTED_DATE_COUNT = 5000;
/** RFC 5545 has only the spelling "CANCELLED". */
const CANCELLED_STATUS_PATTERN = /^CANCELL?ED$/i;

export type EntryContext = {
  clock: SchoolClock;
  today: EpochDay;
  /** By UID, the dates that an entry with RECURRENCE-ID replaces. */
  replacedDays: Map<string, Set<EpochDay>>;
  /** By UID. */
  rangeOverrides: Map<string, RangeOverride[]>;
};

const getSingleLine = (entry: Component, name: string): string => getText(entry, name).replace(/[ \n\t]+/g, ' ');

export const getEntryTitle = (entry: Component): string => getSingleLine(entry, 'summary') || 'Untitled';

export const isOverride = (entry: Component): boolean => findProperty(entry, 'recurrence-id') !== undefined;

/** The app's own export has plain notes, whatever they look like. */
const readNotes = (entry: Component): string => {
  const description = getText(entry, 'description');
  const ownNotes = removeExportMarker(description);
  return ownNotes === description ? convertHtmlNotes(description) : ownNotes;
};

const readTexts = (entry: Component): EntryTexts => ({
  title: getEntryTitle(entry),
  location: getSingleLine(entry, 'location'),
  notes: readNotes(entry),
});

const checkEntry = (entry: Component): void => {
  if (entry.name !== 'vevent') throw new UnusableEntryError('It’s a task or a note, not an event');
  if (!entry.isComplete) throw new UnusableEntryError('The file has only part of it');
  if (CANCELLED_STATUS_PATTERN.test(getText(entry, 'status'))) throw new UnusableEntryError('It’s cancelled');
  if (findProperty(entry, 'exrule')) throw new UnusableEntryError('It skips dates in a pattern that can’t be read');

  const listedDates = [...listProperties(entry, 'rdate'), ...listProperties(entry, 'exdate')].flatMap(
    ({ values }) => values,
  );
  if (listedDates.length > MAX_LISTED_DATE_COUNT) throw new UnusableEntryError('It lists more than 5,000 dates');
};

/** Some calendars write a holiday as 0:00 to 23:59 or to the next midnight. */
const spansWholeDay = ({ startTime, durationMin }: Interval): boolean =>
  getModulo(startTime, MINUTES_PER_DAY) === 0 && durationMin >= MINUTES_PER_DAY - 1;

/** The occurrences of `entry`, as at least one series. Throws `UnusableEntryError` if it has none. */
export const readEntry = (entry: Component, { clock, today, replacedDays, rangeOverrides }: EntryContext): Series[] => {
  checkEntry(entry);
  const start = readStart(entry);
  const first = readFirstInterval(entry, start, clock);
  if (spansWholeDay(first) && !findProperty(entry, 'rrule')) throw new UnusableEntryError(ALL_DAY_REASON);
  const texts = readTexts(entry);

  const createSeries = ({ startTime, durationMin }: Interval, dates: SeriesDates): Series => {
    const startMin = getModulo(startTime, MINUTES_PER_DAY);
    return { ...texts, startMin, endMin: startMin + durationMin, ...dates };
  };
  const createSingle = (interval: Interval): Series =>
    createSeries(interval, { days: [getEpochDay(interval.startTime)], weekInterval: null, continuesUntil: null });
  if (isOverride(entry)) return [createSingle(first)];

  const uid = getText(entry, 'uid');
  const removedDays = new Set([...listPropertyDays(entry, 'exdate', clock), ...(replacedDays.get(uid) ?? [])]);
  const listRuleSeries = (): Series[] => {
    const rule = readRepeatRule(listProperties(entry, 'rrule'), start.time);
    const latestDay = [...removedDays, getEpochDay(first.startTime)].reduce(
      (latest, day) => Math.max(latest, day),
      today,
    );
    return expandRule(rule, start, clock, latestDay + HORIZON_DAY_COUNT).map((dates) => createSeries(first, dates));
  };
  const seriesList = [
    ...(findProperty(entry, 'rrule') ? listRuleSeries() : [createSingle(first)]),
    ...listAddedIntervals(entry, first, clock).map(createSingle),
  ];
  if (seriesList.every(({ days }) => days.length === 0)) {
    throw new UnusableEntryError('It stops repeating before its first date');
  }

  // The time of RECURRENCE-ID is often absent or wrong, so a shift is measured from the occurrence on its date.
  const getOriginalStartMin = (day: EpochDay): number =>
    (seriesList.find(({ days }) => days.includes(day)) ?? createSingle(first)).startMin;
  // EXDATE and RECURRENCE-ID name original dates, so they apply before a range override moves the dates.
  const remainingSeries = applyRangeOverrides(
    seriesList.map((series) => ({ ...series, days: series.days.filter((day) => !removedDays.has(day)) })),
    rangeOverrides.get(uid) ?? [],
    getOriginalStartMin,
  ).filter(({ days }) => days.length > 0);
  if (remainingSeries.length === 0) throw new UnusableEntryError('All its dates are cancelled or moved');
  return remainingSeries;
};
