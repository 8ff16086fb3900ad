import { MINUTES_PER_DAY } from '../../entities/worklets/time';
import { type EpochDay, getEpochDay, getModulo } from '../scheduleImport/epochDay';
import { getFirstDay, type Series } from '../scheduleImport/series';
import { type Component, findProperty } from './components';
import { UnusableEntryError } from './unusableEntryError';

// `ICAL.Event` is not used: it takes RECURRENCE-ID and DTSTART to be in one zone, and cannot keep a rule endless.

/** Bounds the work on one entry, during which the reader cannot pause. */
const MAX_RANGE_OVERRIDE_COUNT = 100;

/** An entry with RECURRENCE-ID;RANGE=THISANDFUTURE (RFC 5545, section 3.8.4.4). */
export type RangeOverride = {
  /** The date of RECURRENCE-ID. */
  originalDay: EpochDay;
  /** The entry's own occurrence, or `undefined` if the entry is cancelled or unusable. */
  replacement: Series | undefined;
};

export const isRangeOverride = (entry: Component): boolean =>
  findProperty(entry, 'recurrence-id')?.range === 'THISANDFUTURE';

/** The occurrences from `startDay` to before `endDay`. `days` can be empty. */
const sliceSeries = (series: Series, startDay: EpochDay, endDay: EpochDay): Series => ({
  ...series,
  days: series.days.filter((day) => day >= startDay && day < endDay),
  continuesUntil: endDay === Infinity ? series.continuesUntil : null,
});

/** `series` moved by `shiftMin`, with the texts and the duration of `replacement`. */
const rescheduleSeries = (series: Series, replacement: Series, shiftMin: number): Series => {
  const dayOffset = getEpochDay(series.startMin + shiftMin);
  const startMin = getModulo(series.startMin + shiftMin, MINUTES_PER_DAY);
  return {
    ...replacement,
    startMin,
    endMin: startMin + replacement.endMin - replacement.startMin,
    days: series.days.map((day) => day + dayOffset),
    weekInterval: series.weekInterval,
    continuesUntil: series.continuesUntil === null ? null : series.continuesUntil + dayOffset,
  };
};

/** Applies each of `overrides` to the dates from its own up to the next one's. The `days` of a result can be empty. */
export const applyRangeOverrides = (
  seriesList: Series[],
  overrides: RangeOverride[],
  getOriginalStartMin: (day: EpochDay) => number,
): Series[] => {
  if (overrides.length > MAX_RANGE_OVERRIDE_COUNT) throw new UnusableEntryError('It changes more than 100 times');

  const sortedOverrides = [...overrides].sort((first, second) => first.originalDay - second.originalDay);
  const getBoundaryDay = (index: number): EpochDay => sortedOverrides[index]?.originalDay ?? Infinity;

  const unchangedSeries = seriesList.map((series) => sliceSeries(series, -Infinity, getBoundaryDay(0)));
  const changedSeries = sortedOverrides.flatMap(({ originalDay, replacement }, index) => {
    if (!replacement) return [];
    const dayCount = getFirstDay(replacement) - originalDay;
    const shiftMin = dayCount * MINUTES_PER_DAY + replacement.startMin - getOriginalStartMin(originalDay);
    return seriesList
      .map((series) => sliceSeries(series, originalDay, getBoundaryDay(index + 1)))
      .map((series) => rescheduleSeries(series, replacement, shiftMin));
  });
  return [...unchangedSeries, ...changedSeries];
};
