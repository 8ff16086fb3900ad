import { z } from 'zod';

import { MINUTES_PER_DAY } from './worklets/time';

const alertSchema = z.object({
  slot: z.literal([1, 2]),
  /** Minutes before the start of the event. */
  offsetMin: z.int().min(0).max(MINUTES_PER_DAY),
  soundId: z.string().min(1),
});

export const alertsSchema = z
  .array(alertSchema)
  .refine((alerts) => new Set(alerts.map((alert) => alert.slot)).size === alerts.length, 'Two alerts share a slot');
