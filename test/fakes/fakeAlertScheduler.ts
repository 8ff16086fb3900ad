import type { PermissionStatus } from '../../src/clients/alertScheduler';
import type { AlertNotification, Delivery } from '../../src/entities/alertNotification';
import { getWeeklyTime, type WallClockTime } from '../../src/entities/wallClock';

const MAX_PENDING_COUNT = 64;

/** In-memory notifications with the cap of iOS, beyond which it drops them silently. Set `failures` to make calls reject. */
export const createFakeAlertScheduler = () => {
  const pending = new Map<string, AlertNotification>();
  const deliveries: Delivery[] = [];
  const calls = {
    scheduled: [] as AlertNotification[],
    cancelledIds: [] as string[],
    promptCount: 0,
    settingsPages: [] as string[],
  };
  const failures = { schedule: false, cancel: false, listPendingIds: false };
  const permission = { status: 'granted' as PermissionStatus, promptAnswer: 'granted' as PermissionStatus };
  let pressListener: ((notificationId: string) => void) | null = null;
  let initialPressId: string | null = null;

  const throwIfFailing = (method: keyof typeof failures) => {
    if (failures[method]) throw new Error(`${method} failed`);
  };

  return {
    pending,
    deliveries,
    calls,
    failures,
    permission,
    /** Returns what the system delivers when the device's clock shows `now`. A dated notification stops being pending. */
    deliverDue: (now: WallClockTime) => {
      const { weekday, minuteOfDay } = getWeeklyTime(now);
      const dueNotifications = [...pending.values()].filter(({ trigger }) =>
        trigger.kind === 'dated'
          ? trigger.fireTime <= now
          : trigger.weekday === weekday && trigger.minuteOfDay === minuteOfDay,
      );
      for (const { id, trigger } of dueNotifications) if (trigger.kind === 'dated') pending.delete(id);
      return dueNotifications;
    },
    /** Before the launch, this is the press that launches the app. */
    pressNotification: (notificationId: string) => {
      if (pressListener) pressListener(notificationId);
      else initialPressId = notificationId;
    },

    maxPendingCount: MAX_PENDING_COUNT,
    getPermissionStatus: async () => permission.status,
    requestPermission: async () => {
      calls.promptCount++;
      permission.status = permission.promptAnswer;
    },
    openSettings: async (status: string) => {
      calls.settingsPages.push(status);
    },
    schedule: async (notification: AlertNotification) => {
      throwIfFailing('schedule');
      calls.scheduled.push(notification);
      if (pending.size < MAX_PENDING_COUNT) pending.set(notification.id, notification);
      return notification.id;
    },
    cancel: async (ids: string[]) => {
      throwIfFailing('cancel');
      calls.cancelledIds.push(...ids);
      for (const id of ids) pending.delete(id);
    },
    listPendingIds: async () => {
      throwIfFailing('listPendingIds');
      return [...pending.keys()];
    },
    listDeliveries: async () => [...deliveries],
    pendingCount: async () => pending.size,
    setPressListener: async (listener: (notificationId: string) => void) => {
      pressListener = listener;
      if (initialPressId) listener(initialPressId);
    },
  };
};
