import { z } from 'zod';

import { ALERT_SOUNDS, getAlertSound } from './alertSound';
import { formatDuration, MINUTES_PER_DAY } from './worklets/time';

export const ALERT_SLOTS = [1, 2] as const;

const alertSchema = z.object({
  slot: z.literal(ALERT_SLOTS),
  /** Minutes before the start of the event. */
  offsetMin: z.int().min(0).max(MINUTES_PER_DAY),
  soundId: z.string().min(1),
});

export const alertsSchema = z
  .array(alertSchema)
  .refine((alerts) => new Set(alerts.map((alert) => alert.slot)).size === alerts.length, 'Two alerts share a slot');

export type Alert = z.infer<typeof alertSchema>;
export type AlertSlot = Alert['slot'];

const OFFSET_CHOICES = [0, 1, 2, 3, 5, 10, 15, 20, 25, 30, 45, 60, 90, 120, 180, 240, 360, 480, 720, MINUTES_PER_DAY];

/** Includes `currentOffsetMin`, which an imported file can set to any minute. */
export const listOffsetChoices = (currentOffsetMin: number): number[] =>
  [...new Set([...OFFSET_CHOICES, currentOffsetMin])].sort((first, second) => first - second);

/** Alert 1 starts as 10 minutes before the event, and Alert 2 as its start. */
export const createAlert = (slot: AlertSlot): Alert => ({
  slot,
  offsetMin: slot === 1 ? 10 : 0,
  soundId: ALERT_SOUNDS[0].id,
});

export const findAlert = (alerts: Alert[], slot: AlertSlot): Alert | null =>
  alerts.find((alert) => alert.slot === slot) ?? null;

/** The alert that all `events` have in `slot`, `null` if none has one, or `mixed`. */
export const findSharedAlert = (events: { alerts: Alert[] }[], slot: AlertSlot): Alert | 'mixed' | null => {
  const [first = null, ...others] = events.map(({ alerts }) => findAlert(alerts, slot));
  const isShared = others.every((other) => other?.offsetMin === first?.offsetMin && other?.soundId === first?.soundId);
  return isShared ? first : 'mixed';
};

/** Puts `replacement` in `slot`, or empties the slot if it is `null`. The result is ordered by slot. */
export const replaceAlert = (alerts: Alert[], slot: AlertSlot, replacement: Alert | null): Alert[] =>
  ALERT_SLOTS.flatMap((eachSlot) => (eachSlot === slot ? replacement : findAlert(alerts, eachSlot)) ?? []);

/** "10 min", "1 h 30 min" or "1 day". */
export const formatOffset = (offsetMin: number): string =>
  offsetMin === MINUTES_PER_DAY ? '1 day' : formatDuration(offsetMin);

/** "At start" or "10 min before". */
export const describeOffset = (offsetMin: number): string =>
  offsetMin === 0 ? 'At start' : `${formatOffset(offsetMin)} before`;

/** "10 min before · Chime" or "None". */
export const describeAlert = (alert: Alert | null): string =>
  alert ? `${describeOffset(alert.offsetMin)} · ${getAlertSound(alert.soundId).name}` : 'None';
