import { z } from 'zod';

import type { PlannedAlert } from './alertPlan';
import type { WallClockTime } from './wallClock';

const firingSchema = z.object({ eventId: z.string(), slot: z.int(), fireTime: z.int() });

/**
 * What a sync leaves for the next. Travel west and the end of daylight saving set the clock back, which puts the time
 * of a delivered dated alert in the future again.
 */
export const alertCheckpointSchema = z.object({
  utcOffsetMin: z.int(),
  /** Of the last dated alert that was scheduled. */
  lastFireTime: z.int(),
  /** Only those whose time is ahead again. */
  deliveredFirings: z.array(firingSchema),
});

export type Firing = z.infer<typeof firingSchema>;
export type AlertCheckpoint = z.infer<typeof alertCheckpointSchema>;

export const toFiring = ({ event, alert, fireTime }: PlannedAlert): Firing => ({
  eventId: event.id,
  slot: alert.slot,
  fireTime,
});

export const includesFiring = (firings: Firing[], { eventId, slot, fireTime }: Firing): boolean =>
  firings.some((firing) => firing.fireTime === fireTime && firing.eventId === eventId && firing.slot === slot);

type DeviceState = { now: WallClockTime; utcOffsetMin: number; pendingFirings: Firing[] };

/** Adds those of `datedAlerts` that were scheduled, are due at the previous UTC offset and are no longer pending. */
export const listDeliveredFirings = (
  checkpoint: AlertCheckpoint,
  datedAlerts: PlannedAlert[],
  { now, utcOffsetMin, pendingFirings }: DeviceState,
): Firing[] => {
  const lastDueTime = Math.min(now + checkpoint.utcOffsetMin - utcOffsetMin, checkpoint.lastFireTime);
  const knownFirings = checkpoint.deliveredFirings.filter(({ fireTime }) => fireTime > now);
  const newFirings = datedAlerts
    .filter(({ fireTime }) => fireTime <= lastDueTime)
    .map(toFiring)
    .filter((firing) => !includesFiring(pendingFirings, firing) && !includesFiring(knownFirings, firing));
  return [...knownFirings, ...newFirings];
};
