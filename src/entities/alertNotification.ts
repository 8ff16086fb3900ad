import { type AlertSlot, formatOffset } from './alert';
import type { PlannedAlert } from './alertPlan';
import { getAlertSound, type SoundId } from './alertSound';
import { getWeeklyTime, type WeeklyTime } from './wallClock';
import { formatTimeRange } from './worklets/time';

/** A notification that repeats every week at a wall-clock time. `title` and `body` are plain text. */
export type AlertNotification = WeeklyTime & {
  /** `<timetable id>/<event id>/<slot>/<hash of the trigger and the content>`. */
  id: string;
  eventId: string;
  slot: AlertSlot;
  soundId: SoundId;
  title: string;
  body: string;
};

export type NotificationOptions = { hour24: boolean; includesTimetableName: boolean; timeZone: string };

export type EventReference = { timetableId: string; eventId: string };

const HASH_MULTIPLIER = 65_599;
/** The largest prime below 2^36, which keeps every intermediate value a safe integer. */
const HASH_MODULUS = 2 ** 36 - 5;

const hashText = (text: string): string => {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
};

export const createNotification = (
  { timetable, event, alert, fireTime }: PlannedAlert,
  { hour24, includesTimetableName, timeZone }: NotificationOptions,
): AlertNotification => {
  const content = {
    ...getWeeklyTime(fireTime),
    soundId: getAlertSound(alert.soundId).id,
    title: alert.offsetMin === 0 ? `${event.title} starts now` : `${event.title} in ${formatOffset(alert.offsetMin)}`,
    body: [formatTimeRange(event, hour24), event.location, includesTimetableName ? timetable.name : '']
      .filter((part) => part !== '')
      .join(' · '),
  };
  // The time zone is part of the trigger: the first timestamp is computed in it.
  const id = [timetable.id, event.id, alert.slot, hashText(JSON.stringify([content, timeZone]))].join('/');
  return { id, eventId: event.id, slot: alert.slot, ...content };
};

export const parseNotificationId = (id: string): EventReference => {
  const [timetableId = '', eventId = ''] = id.split('/');
  return { timetableId, eventId };
};
