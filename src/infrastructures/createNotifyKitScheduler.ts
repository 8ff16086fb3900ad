import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  RepeatFrequency,
  type TimestampTrigger,
  TriggerType,
} from 'react-native-notify-kit';

import type { AlertScheduler, PermissionStatus } from '../clients/alertScheduler';
import type { AlertNotification, Delivery } from '../entities/alertNotification';
import { getNextTimestamp, getTimestamp } from '../entities/wallClock';
import { getDeviceTimeZone } from './getDeviceTimeZone';
import { createAndroidNotification, createIosNotification } from './notifyKitNotification';

const IOS_MAX_PENDING_COUNT = 64;
/** Android throws at an app's 501st alarm. The remainder is for the alarms of libraries. */
const ANDROID_MAX_PENDING_COUNT = 450;

const getPermissionStatus = async (): Promise<PermissionStatus> => {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
};

const createTrigger = ({ trigger }: AlertNotification): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  ...(trigger.kind === 'weekly'
    ? { timestamp: getNextTimestamp(trigger, Date.now(), getDeviceTimeZone()), repeatFrequency: RepeatFrequency.WEEKLY }
    : { timestamp: getTimestamp(trigger.fireTime, getDeviceTimeZone()) }),
});

/** The library's patch writes `deliveryTimestamp` into a weekly trigger each time that it fires. */
const listAndroidDeliveries = async (): Promise<Delivery[]> =>
  (await notifee.getTriggerNotifications()).flatMap(({ notification: { id }, trigger }) =>
    id && 'deliveryTimestamp' in trigger ? [{ notificationId: id, timestamp: Number(trigger.deliveryTimestamp) }] : [],
  );

const listIosDeliveries = async (): Promise<Delivery[]> =>
  (await notifee.getDisplayedNotifications()).flatMap(({ id, date }) =>
    id ? [{ notificationId: id, timestamp: Number(date) }] : [],
  );

/** Relies on the library's patch, with which a trigger keeps the local time of its timestamp. */
export const createNotifyKitScheduler = (): AlertScheduler => {
  const isAndroid = Platform.OS === 'android';

  return {
    maxPendingCount: isAndroid ? ANDROID_MAX_PENDING_COUNT : IOS_MAX_PENDING_COUNT,
    getPermissionStatus,

    requestPermission: async () => {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    },

    openSettings: (status) => {
      if (!isAndroid) return Linking.openSettings();
      return status === 'inexact' ? notifee.openAlarmPermissionSettings() : notifee.openNotificationSettings();
    },

    schedule: async (notification) =>
      notifee.createTriggerNotification(
        isAndroid ? await createAndroidNotification(notification) : createIosNotification(notification),
        createTrigger(notification),
      ),

    cancel: (ids) => notifee.cancelTriggerNotifications(ids),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    listDeliveries: isAndroid ? listAndroidDeliveries : listIosDeliveries,
    pendingCount: async () => (await notifee.getTriggerNotificationIds()).length,

    setPressListener: async (listener) => {
      const handleEvent = ({ type, detail }: Event): void => {
        if (type === EventType.PRESS && detail.notification?.id) listener(detail.notification.id);
      };
      // A press that brings the app to the foreground arrives as a background event.
      notifee.onBackgroundEvent(async (event) => handleEvent(event));
      notifee.onForegroundEvent(handleEvent);

      // Android returns an old press again, without `pressAction`, when it restores the app from the recents screen.
      const initialPress = await notifee.getInitialNotification();
      if (initialPress?.pressAction) handleEvent({ type: EventType.PRESS, detail: initialPress });
    },
  };
};
