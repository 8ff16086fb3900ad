import { type EpochDay, findWeekday, getModulo, listWeeklyDays } from './epochDay';
import { getFirstDay, getLastListedDay, type Series } from './series';
import type { Task } from './timeSlices';

/** `startDay` is the first date of a week A. A `weekCount` of 1 is no rotation. */
export type Rotation = { weekCount: number; startDay: EpochDay };

/** `weeks` is `null` for every week. */
export type RotationFit = { weeks: number[] | null; skippedDays: EpochDay[] };

const ROTATION_WEEK_COUNTS = [2, 3, 4];
const NO_ROTATION: Rotation = { weekCount: 1, startDay: 0 };
const MONDAY = 1;
/** Among single occurrences, fewer cycles than this can be holidays that look like a rotation. */
const MIN_EVIDENT_CYCLE_COUNT = 3;

const getWeekIndex = (day: EpochDay, { weekCount, startDay }: Rotation): number =>
  getModulo(Math.floor((day - startDay) / 7), weekCount);

/** The weeks between the first and the last date in which `series` does not run. */
const listGapDays = (series: Series): EpochDay[] => {
  if (getLastListedDay(series) - getFirstDay(series) === (series.days.length - 1) * 7) return [];
  const days = new Set(series.days);
  return listWeeklyDays(getFirstDay(series), getLastListedDay(series), 1).filter((day) => !days.has(day));
};

/** Whether the rule of `series` falls in the same weeks in each cycle of the rotation. */
export const fitsInterval = ({ weekInterval }: Series, weekCount: number): boolean =>
  weekCount % (weekInterval ?? 1) === 0;

const hasRuleInterval = ({ weekInterval }: Series): boolean => weekInterval !== null && weekInterval > 1;

/** Splits the gaps of `series` into rotation weeks in which it never runs, and skipped dates. */
export const fitToRotation = (series: Series, rotation: Rotation): RotationFit => {
  const gapDays = listGapDays(series);
  if (gapDays.length === 0) return { weeks: null, skippedDays: [] };

  const weeks = [...new Set(series.days.map((day) => getWeekIndex(day, rotation)))].sort();
  const skippedDays = gapDays.filter((day) => weeks.includes(getWeekIndex(day, rotation)));

  const isPeriodic =
    (hasRuleInterval(series) && fitsInterval(series, rotation.weekCount)) || series.days.length >= 2 * weeks.length;
  return isPeriodic && skippedDays.length < gapDays.length
    ? { weeks, skippedDays }
    : { weeks: null, skippedDays: gapDays };
};

const showsRotation = (series: Series, weekCount: number): boolean => {
  // A rule states its own interval, whichever dates it excludes.
  const isRule = series.weekInterval !== null;
  if (isRule && !(hasRuleInterval(series) && fitsInterval(series, weekCount))) return false;

  const { weeks, skippedDays } = fitToRotation(series, { weekCount, startDay: getFirstDay(series) });
  if (!weeks) return false;
  if (isRule) return true;

  const { length: dateCount } = series.days;
  return (
    dateCount >= MIN_EVIDENT_CYCLE_COUNT * weeks.length && skippedDays.length * MIN_EVIDENT_CYCLE_COUNT <= dateCount
  );
};

/** The shortest of the rotations that the most series follow. Week A is the first week of `seriesList`. */
export function* inferRotation(seriesList: Series[]): Task<Rotation> {
  let best = { weekCount: 1, seriesCount: 0 };
  for (const [countIndex, weekCount] of ROTATION_WEEK_COUNTS.entries()) {
    let seriesCount = 0;
    for (const series of seriesList) {
      if (showsRotation(series, weekCount)) seriesCount++;
      yield countIndex / ROTATION_WEEK_COUNTS.length;
    }
    if (seriesCount > best.seriesCount) best = { weekCount, seriesCount };
  }
  const firstDay = Math.min(...seriesList.map(getFirstDay));
  return best.weekCount === 1
    ? NO_ROTATION
    : { weekCount: best.weekCount, startDay: findWeekday(firstDay - 6, MONDAY) };
}
