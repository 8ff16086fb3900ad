import { MINUTES_PER_DAY, type TimeRange } from '../../entities/worklets/time';
import type { EpochDay } from './epochDay';

export type EntryTexts = { title: string; location: string; notes: string };

/** The occurrences of an entry on one weekday at one time. `endMin` is above 1440 if they end on the next day. */
export type Series = EntryTexts &
  TimeRange & {
    /** Ascending, and never empty. */
    days: EpochDay[];
    /** The weeks between the occurrences of its rule, or `null` for single occurrences. */
    weekInterval: number | null;
    /** Set if the rule goes on after the listed `days`: its last date, or `Infinity`. */
    continuesUntil: EpochDay | null;
  };

export const getFirstDay = ({ days }: Series): EpochDay => days[0] ?? NaN;

export const getLastListedDay = ({ days }: Series): EpochDay => days.at(-1) ?? NaN;

export const getLastDay = (series: Series): EpochDay => series.continuesUntil ?? getLastListedDay(series);

export const splitSeriesAtMidnight = (series: Series): Series[] => {
  if (series.endMin <= MINUTES_PER_DAY) return [series];
  return [
    { ...series, endMin: MINUTES_PER_DAY },
    {
      ...series,
      startMin: 0,
      endMin: series.endMin - MINUTES_PER_DAY,
      days: series.days.map((day) => day + 1),
      continuesUntil: series.continuesUntil === null ? null : series.continuesUntil + 1,
    },
  ];
};
