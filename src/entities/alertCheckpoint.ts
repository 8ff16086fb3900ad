import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { PlannedAlert } from './alertPlan';
import type { UpcomingAlert } from './upcomingAlerts';
import { MINUTES_PER_WEEK, type WallClockTime } from './wallClock';
import { MINUTES_PER_HOUR } from './worklets/time';

/** From UTC+14 to UTC-12. */
const MAX_CLOCK_SETBACK_MINUTES = 26 * MINUTES_PER_HOUR;

/** Without the exact-alarm permission, Android can deliver this late. */
const MAX_DELIVERY_DELAY_MINUTES = MINUTES_PER_HOUR;

const firingSchema = z.object({ eventId: z.string(), slot: z.int(), fireTime: z.int() });

/**
 * What a sync leaves for the next. Travel west and the end of daylight saving set the clock back, which puts the time
 * of a delivered alert in the future again.
 */
export const alertCheckpointSchema = z.object({
  utcOffsetMin: z.int(),
  /** Of the last dated alert that was scheduled. */
  lastFireTime: z.int(),
  /** Of the soonest weekly alert that was scheduled. */
  nextWeeklyFireTime: z.int().nullable().default(null),
  /** Only those whose time is ahead again, or would be after travel. */
  deliveredFirings: z.array(firingSchema),
});

export type Firing = z.infer<typeof firingSchema>;
export type AlertCheckpoint = z.infer<typeof alertCheckpointSchema>;
/** `fireTime` is `null` for a weekly notification. */
export type PendingFiring = Omit<Firing, 'fireTime'> & { fireTime: WallClockTime | null };

export const toFiring = ({ event, alert, fireTime }: Pick<PlannedAlert, 'event' | 'alert' | 'fireTime'>): Firing => ({
  eventId: event.id,
  slot: alert.slot,
  fireTime,
});

export const includesFiring = (firings: PendingFiring[], { eventId, slot, fireTime }: PendingFiring): boolean =>
  firings.some((firing) => firing.fireTime === fireTime && firing.eventId === eventId && firing.slot === slot);

export const listFiringsAfter = (firings: Firing[], time: WallClockTime): Firing[] =>
  firings.filter(({ fireTime }) => fireTime > time);

type DeviceState = {
  now: WallClockTime;
  utcOffsetMin: number;
  pendingFirings: PendingFiring[];
  weeklyDeliveries: (Omit<Firing, 'fireTime'> & { timestamp: number })[];
};

/** Those that were scheduled, are due at the previous UTC offset and are no longer pending. */
const listDatedDeliveries = (
  checkpoint: AlertCheckpoint,
  alerts: UpcomingAlert[],
  { now, utcOffsetMin, pendingFirings }: DeviceState,
): Firing[] => {
  const lastDueTime = Math.min(now + checkpoint.utcOffsetMin - utcOffsetMin, checkpoint.lastFireTime);
  return alerts
    .filter(({ isWeekly, fireTime }) => !isWeekly && fireTime <= lastDueTime)
    .map(toFiring)
    .filter((firing) => !includesFiring(pendingFirings, firing));
};

/** Those whose next time the device has already delivered, at the UTC offset of the checkpoint. */
const listRecordedDeliveries = (
  { utcOffsetMin }: AlertCheckpoint,
  alerts: UpcomingAlert[],
  { weeklyDeliveries }: DeviceState,
): Firing[] =>
  alerts.map(toFiring).filter((firing) =>
    weeklyDeliveries.some(({ eventId, slot, timestamp }) => {
      const delayMin = Math.round(timestamp / millisecondsInMinute) + utcOffsetMin - firing.fireTime;
      return (
        eventId === firing.eventId && slot === firing.slot && delayMin >= 0 && delayMin <= MAX_DELIVERY_DELAY_MINUTES
      );
    }),
  );

/**
 * Those that came due since the checkpoint. A weekly notification stays pending after a delivery, so once the UTC offset
 * has changed, only the device's record shows whether it fired before that change.
 */
const listWeeklyDeliveries = (
  { nextWeeklyFireTime, utcOffsetMin }: AlertCheckpoint,
  alerts: UpcomingAlert[],
  device: DeviceState,
): Firing[] => {
  if (nextWeeklyFireTime === null || utcOffsetMin !== device.utcOffsetMin) return [];
  return alerts
    .filter(({ isWeekly, fireTime }) => isWeekly && fireTime - MINUTES_PER_WEEK >= nextWeeklyFireTime)
    .map((alert) => ({ ...toFiring(alert), fireTime: alert.fireTime - MINUTES_PER_WEEK }))
    .filter((firing) => includesFiring(device.pendingFirings, { ...firing, fireTime: null }));
};

/** The firings of `checkpoint`, and those of `alerts` that were delivered since. */
export const listDeliveredFirings = (
  checkpoint: AlertCheckpoint,
  alerts: UpcomingAlert[],
  device: DeviceState,
): Firing[] => {
  const { deliveredFirings } = checkpoint;
  const newFirings = [
    ...listDatedDeliveries(checkpoint, alerts, device),
    ...listWeeklyDeliveries(checkpoint, alerts, device),
    ...listRecordedDeliveries(checkpoint, alerts, device),
  ].filter((firing) => !includesFiring(deliveredFirings, firing));
  return listFiringsAfter([...deliveredFirings, ...newFirings], device.now - MAX_CLOCK_SETBACK_MINUTES);
};

/** `null` if nothing is scheduled or delivered. `scheduledAlerts` are soonest first. */
export const createCheckpoint = (
  scheduledAlerts: UpcomingAlert[],
  deliveredFirings: Firing[],
  utcOffsetMin: number,
): AlertCheckpoint | null => {
  if (scheduledAlerts.length === 0 && deliveredFirings.length === 0) return null;
  return {
    utcOffsetMin,
    lastFireTime: scheduledAlerts.filter(({ isWeekly }) => !isWeekly).at(-1)?.fireTime ?? 0,
    nextWeeklyFireTime: scheduledAlerts.find(({ isWeekly }) => isWeekly)?.fireTime ?? null,
    deliveredFirings,
  };
};
