import type { ImportCandidate } from '../../entities/importedSchedule';
import { getDayOfDate } from '../../entities/isoDate';
import { EVERY_WEEK, type Recurrence } from '../../entities/recurrence';
import { formatEpochDay } from './epochDay';
import { fitsInterval, fitToRotation, type Rotation } from './rotationFit';
import { getFirstDay, getLastDay, getLastListedDay, type Series } from './series';

/** `current` keeps the file's dates. `passed` drops those of weekly events, and `singleWeek` drops all. */
export type DateCoverage = 'current' | 'passed' | 'singleWeek';

export const isOneOff = (series: Series): boolean => getFirstDay(series) === getLastDay(series);

const getRecurrence = (series: Series, rotation: Rotation, coverage: DateCoverage): Recurrence => {
  if (coverage === 'singleWeek') return EVERY_WEEK;

  const { weeks, skippedDays } = fitToRotation(series, rotation);
  if (coverage === 'passed' && !isOneOff(series)) return { ...EVERY_WEEK, weeks };

  // Where the rotation cannot express the rule, only skipped dates do, and they end with the listed days.
  const lastDay = fitsInterval(series, rotation.weekCount) ? getLastDay(series) : getLastListedDay(series);
  return {
    weeks,
    firstDate: formatEpochDay(getFirstDay(series)),
    lastDate: lastDay === Infinity ? null : formatEpochDay(lastDay),
    skippedDates: skippedDays.map(formatEpochDay),
  };
};

export const createCandidate = (series: Series, rotation: Rotation, coverage: DateCoverage): ImportCandidate => {
  const { title, location, notes, startMin, endMin } = series;
  return {
    title,
    day: getDayOfDate(formatEpochDay(getFirstDay(series))),
    startMin,
    endMin,
    location,
    notes,
    ...getRecurrence(series, rotation, coverage),
    isOneOff: coverage !== 'singleWeek' && isOneOff(series),
  };
};
