import { loadScheduler, NOTIFICATION } from './notifyKitHarness';

test('a notification is posted on the channel of its sound', async () => {
  const { scheduler, notifee } = loadScheduler('android');

  await scheduler.schedule(NOTIFICATION);

  expect(notifee.createTriggerNotification.mock.calls[0][0]).toEqual({
    id: 'spring/math/1/weekly/hash',
    title: 'Math in 10 min',
    body: '9:00–10:30 · B204',
    android: {
      channelId: 'alert_harp',
      category: 'event',
      smallIcon: 'ic_notification',
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      importance: 4,
      sound: 'alert_harp',
    },
  });
});

test('the channel has high importance and the raw resource as its sound', async () => {
  const { scheduler, notifee } = loadScheduler('android');
  const createChannel = jest.spyOn(notifee, 'createChannel');

  await scheduler.schedule(NOTIFICATION);

  expect(createChannel.mock.calls).toEqual([
    [{ id: 'alert_harp', name: 'Alerts: Harp', importance: 4, sound: 'alert_harp' }],
  ]);
});

test('markup in the title and the body is escaped', async () => {
  const { scheduler, nativeModule } = loadScheduler('android');

  await scheduler.schedule({ ...NOTIFICATION, title: '<b>&', body: '&lt;' });

  expect(nativeModule.createTriggerNotification.mock.calls[0][0]).toMatchObject({
    title: '&lt;b&gt;&amp;',
    body: '&amp;lt;',
  });
});

test("the cap stays below the system's 500 alarms", () => {
  expect(loadScheduler('android').scheduler.maxPendingCount).toBe(450);
});

test('cancel passes only the given ids, for pending notifications only', async () => {
  const { scheduler, nativeModule } = loadScheduler('android');
  const triggerNotificationType = 2;

  await scheduler.cancel(['first']);

  expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(['first'], triggerNotificationType, null);
});

test.each([
  [-1, 1, 'undetermined'],
  [0, 0, 'denied'],
  [1, 0, 'inexact'],
  [1, 1, 'granted'],
])('authorization status %i with alarm setting %i is %s', async (authorizationStatus, alarm, expected) => {
  const { scheduler, nativeModule } = loadScheduler('android');
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });

  expect(await scheduler.getPermissionStatus()).toBe(expected);
});

test.each([
  ['denied', 'openNotificationSettings'],
  ['inexact', 'openAlarmPermissionSettings'],
] as const)('openSettings for status %s calls %s', async (status, methodName) => {
  const { scheduler, nativeModule } = loadScheduler('android');

  await scheduler.openSettings(status);

  expect(nativeModule[methodName]).toHaveBeenCalled();
});

test('the launch intent of an app restored from the recents screen is not a press', async () => {
  const { scheduler, nativeModule } = loadScheduler('android');
  nativeModule.getInitialNotification.mockResolvedValue({ notification: { id: NOTIFICATION.id } });
  const listener = jest.fn();

  await scheduler.setPressListener(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('a delivery is read from the trigger that fired', async () => {
  const { scheduler, nativeModule } = loadScheduler('android');
  nativeModule.getTriggerNotifications.mockResolvedValue([
    { notification: { id: 'fired' }, trigger: { deliveryTimestamp: 1_805_097_000_000 } },
    { notification: { id: 'unfired' }, trigger: {} },
  ]);

  expect(await scheduler.listDeliveries()).toEqual([{ notificationId: 'fired', timestamp: 1_805_097_000_000 }]);
});
