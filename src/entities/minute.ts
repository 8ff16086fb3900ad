import { z } from 'zod';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type TimeRange } from './worklets/time';

export const minuteSchema = z.int().min(0).max(MINUTES_PER_DAY);

export const getMinuteOfDay = (date: Date): number => date.getHours() * MINUTES_PER_HOUR + date.getMinutes();

/** The smallest range of whole hours that contains all `ranges`, which must not be empty. */
export const getEnclosingHours = (ranges: TimeRange[]): TimeRange => ({
  startMin: Math.floor(Math.min(...ranges.map((range) => range.startMin)) / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  endMin: Math.ceil(Math.max(...ranges.map((range) => range.endMin)) / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
});
