import type { AlertNotification } from '../../src/entities/alertNotification';
import { toWallClockTime } from '../../src/entities/wallClock';

export const NOTIFICATION: AlertNotification = {
  id: 'spring/math/1/weekly/hash',
  trigger: { kind: 'weekly', weekday: 1, minuteOfDay: 8 * 60 + 50 },
  soundId: 'harp',
  title: 'Math in 10 min',
  body: '9:00–10:30 · B204',
};

export const DATED_NOTIFICATION: AlertNotification = {
  ...NOTIFICATION,
  trigger: { kind: 'dated', fireTime: toWallClockTime('2027-04-05', 8 * 60 + 50) },
};

/**
 * Loads the adapter and the library's real JavaScript, validators included, for `platform`. Of the library, only the
 * native module is replaced. The device is in Berlin, on Friday 2027-03-26, two days before daylight saving starts.
 */
export const loadScheduler = (platform: 'ios' | 'android') => {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-26T12:00Z'));
  const getTimeZone = jest.fn(() => 'Europe/Berlin');
  jest.doMock('../../src/infrastructures/getDeviceTimeZone', () => ({ getDeviceTimeZone: getTimeZone }));

  const reactNative = require('react-native');
  const createMethod = () => jest.fn().mockResolvedValue(null);
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: createMethod(),
    cancelTriggerNotificationsWithIds: createMethod(),
    createChannel: createMethod(),
    createTriggerNotification: createMethod(),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    getDisplayedNotifications: createMethod(),
    getInitialNotification: createMethod(),
    getNotificationSettings: createMethod(),
    getTriggerNotificationIds: createMethod(),
    getTriggerNotifications: createMethod(),
    openAlarmPermissionSettings: createMethod(),
    openNotificationSettings: createMethod(),
    requestPermission: jest.fn().mockResolvedValue({ authorizationStatus: 1 }),
  };
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;

  const notifee: typeof import('react-native-notify-kit').default = require('react-native-notify-kit').default;
  jest.spyOn(notifee, 'createTriggerNotification');
  const adapter: typeof import('../../src/infrastructures/createNotifyKitScheduler') = require('../../src/infrastructures/createNotifyKitScheduler');
  const { DeviceEventEmitter, Linking }: typeof import('react-native') = reactNative;
  return {
    scheduler: adapter.createNotifyKitScheduler(),
    notifee,
    nativeModule,
    getTimeZone,
    DeviceEventEmitter,
    Linking,
  };
};
