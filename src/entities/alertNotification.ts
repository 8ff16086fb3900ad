import { formatOffset } from './alert';
import type { PendingFiring } from './alertCheckpoint';
import { getAlertSound, type SoundId } from './alertSound';
import type { UpcomingAlert } from './upcomingAlerts';
import { getWeeklyTime, type WallClockTime, type WeeklyTime } from './wallClock';
import { formatTimeRange } from './worklets/time';

/** A wall-clock time, which the notification keeps through daylight saving and in another time zone. */
type Trigger = ({ kind: 'weekly' } & WeeklyTime) | { kind: 'dated'; fireTime: WallClockTime };

/** `title` and `body` are plain text. */
export type AlertNotification = {
  /** `<timetable id>/<event id>/<slot>/<"weekly" or the fire time>/<hash of the trigger and the content>`. */
  id: string;
  trigger: Trigger;
  soundId: SoundId;
  title: string;
  body: string;
};

export type Delivery = { notificationId: string; timestamp: number };

const REMINDER_ID_PREFIX = 'reminder/';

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

// The time zone is part of the trigger: the timestamp is computed in it.
const hashContent = (content: Omit<AlertNotification, 'id'>, timeZone: string): string =>
  hashText(JSON.stringify([content, timeZone]));

export const createNotification = (
  { timetable, event, alert, fireTime, isWeekly }: UpcomingAlert,
  { hour24, includesTimetableName, timeZone }: NotificationOptions,
): AlertNotification => {
  const trigger: Trigger = isWeekly ? { kind: 'weekly', ...getWeeklyTime(fireTime) } : { kind: 'dated', fireTime };
  const content = {
    trigger,
    soundId: getAlertSound(alert.soundId).id,
    title: alert.offsetMin === 0 ? `${event.title} starts now` : `${event.title} in ${formatOffset(alert.offsetMin)}`,
    body: [formatTimeRange(event, hour24), event.location, includesTimetableName ? timetable.name : '']
      .filter((part) => part !== '')
      .join(' · '),
  };
  const id = [timetable.id, event.id, alert.slot, isWeekly ? 'weekly' : fireTime, hashContent(content, timeZone)];
  return { id: id.join('/'), ...content };
};

/** Asks the user to open the app, and says which alert is due. */
export const createReminder = (omittedAlert: UpcomingAlert, options: NotificationOptions): AlertNotification => {
  const { trigger, soundId, title, body } = createNotification({ ...omittedAlert, isWeekly: false }, options);
  const content = { trigger, soundId, title: 'Open Sketchweek to keep getting alerts', body: `${title} · ${body}` };
  return { id: REMINDER_ID_PREFIX + hashContent(content, options.timeZone), ...content };
};

export const isReminderId = (id: string): boolean => id.startsWith(REMINDER_ID_PREFIX);

export const parseNotificationId = (id: string): EventReference => {
  const [timetableId = '', eventId = ''] = id.split('/');
  return { timetableId, eventId };
};

/** `null` for the reminder. */
export const parsePendingFiring = (id: string): PendingFiring | null => {
  if (isReminderId(id)) return null;
  const [, eventId = '', slot, fireTime] = id.split('/');
  return { eventId, slot: Number(slot), fireTime: fireTime === 'weekly' ? null : Number(fireTime) };
};
