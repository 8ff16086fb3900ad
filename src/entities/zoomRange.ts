import { z } from 'zod';

import { minuteSchema } from './minute';
import { hasOverlap, type TimeRange } from './worklets/time';

const zoomRangeSchema = z
  .object({ startMin: minuteSchema, endMin: minuteSchema, scale: z.number().min(1).max(3) })
  .refine((range) => range.endMin > range.startMin, { path: ['endMin'], error: 'End after the start' });

export type ZoomRange = z.infer<typeof zoomRangeSchema>;

export const zoomRangesSchema = z.array(zoomRangeSchema).superRefine((ranges, context) => {
  ranges.forEach((range, index) => {
    if (ranges.some((other, otherIndex) => otherIndex !== index && hasOverlap(range, other))) {
      context.addIssue({ code: 'custom', path: [index, 'endMin'], message: 'Zoomed hours can’t overlap' });
    }
  });
});

export const zoomFormSchema = z.object({ zoomRanges: zoomRangesSchema });

/** A row is scaled as a whole, by the range that contains its midpoint. */
export const getZoomScale = (zoomRanges: ZoomRange[], row: TimeRange): number => {
  const midpoint = (row.startMin + row.endMin) / 2;
  return zoomRanges.find((range) => range.startMin <= midpoint && midpoint < range.endMin)?.scale ?? 1;
};
