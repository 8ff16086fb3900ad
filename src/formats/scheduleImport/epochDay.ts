import { getIsoDate, toWallClockTime, type WallClockTime } from '../../entities/wallClock';
import { MINUTES_PER_DAY } from '../../entities/worklets/time';

/** A date as days since 1970-01-01. A large file has millions of dates, which is too many for strings. */
export type EpochDay = number;

const WEEKDAY_OF_EPOCH = 4;

export const getEpochDay = (time: WallClockTime): EpochDay => Math.floor(time / MINUTES_PER_DAY);

export const parseEpochDay = (date: string): EpochDay => getEpochDay(toWallClockTime(date, 0));

export const formatEpochDay = (day: EpochDay): string => getIsoDate(day * MINUTES_PER_DAY);

/** The remainder that is never negative. */
export const getModulo = (value: number, divisor: number): number => ((value % divisor) + divisor) % divisor;

/** 0 is Sunday. */
export const getWeekday = (day: EpochDay): number => getModulo(day + WEEKDAY_OF_EPOCH, 7);

/** The first day on or after `day` that falls on `weekday`. */
export const findWeekday = (day: EpochDay, weekday: number): EpochDay => day + getModulo(weekday - getWeekday(day), 7);

/** From `firstDay` to `lastDay` inclusive, every `weekInterval` weeks. */
export const listWeeklyDays = (firstDay: EpochDay, lastDay: EpochDay, weekInterval: number): EpochDay[] => {
  const days: EpochDay[] = [];
  for (let day = firstDay; day <= lastDay; day += weekInterval * 7) days.push(day);
  return days;
};
