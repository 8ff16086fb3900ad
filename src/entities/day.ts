import { enUS } from 'date-fns/locale/en-US';
import { z } from 'zod';

/** From 0 for Sunday to 6 for Saturday. */
export const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const daySchema = z.literal(ALL_DAYS);
export type Day = z.infer<typeof daySchema>;

const DAY_NAME_WIDTHS = { long: 'wide', short: 'abbreviated', narrow: 'narrow' } as const;

export const formatDay = (day: Day, width: keyof typeof DAY_NAME_WIDTHS): string =>
  enUS.localize.day(day, { width: DAY_NAME_WIDTHS[width] });

export const getDay = (date: Date): Day => daySchema.parse(date.getDay());

/** Orders `days` as the columns of a week that begins on `weekStart`. */
export const sortDays = (days: readonly Day[], weekStart: Day): Day[] =>
  [...ALL_DAYS.slice(weekStart), ...ALL_DAYS.slice(0, weekStart)].filter((day) => days.includes(day));

/** "Mon–Fri" for three or more consecutive days, otherwise "Mon, Wed". */
export const formatDays = (days: readonly Day[], weekStart: Day): string => {
  const sortedDays = sortDays(days, weekStart);
  const names = sortedDays.map((day) => formatDay(day, 'short'));
  const isConsecutive = sortedDays.slice(1).every((day, index) => (day + 6) % 7 === sortedDays[index]);
  return isConsecutive && names.length >= 3 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
};

export const getNextDay = (day: Day): Day => ALL_DAYS[day + 1] ?? 0;
