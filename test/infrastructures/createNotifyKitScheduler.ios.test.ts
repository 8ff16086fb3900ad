import { loadScheduler, NOTIFICATION } from './notifyKitHarness';

const PRESS_DETAIL = { notification: { id: NOTIFICATION.id }, pressAction: { id: 'default' } };

test('a notification names its bundled sound', async () => {
  const { scheduler, notifee } = loadScheduler('ios');

  await scheduler.schedule(NOTIFICATION);

  expect(notifee.createTriggerNotification.mock.calls[0][0]).toEqual({
    id: 'spring/math/1/weekly/hash',
    title: 'Math in 10 min',
    body: '9:00–10:30 · B204',
    ios: { sound: 'alert_harp.wav' },
  });
});

test('schedule resolves with the id of the notification', async () => {
  expect(await loadScheduler('ios').scheduler.schedule(NOTIFICATION)).toBe(NOTIFICATION.id);
});

test('a notification shows and sounds while the app is in the foreground', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');

  await scheduler.schedule(NOTIFICATION);

  const [{ ios }] = nativeModule.createTriggerNotification.mock.calls[0];
  expect(ios.foregroundPresentationOptions).toMatchObject({ banner: true, sound: true });
});

test('markup in a title is passed unchanged', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');

  await scheduler.schedule({ ...NOTIFICATION, title: '<b>&' });

  expect(nativeModule.createTriggerNotification.mock.calls[0][0].title).toBe('<b>&');
});

test('the cap is 64', () => {
  expect(loadScheduler('ios').scheduler.maxPendingCount).toBe(64);
});

test('cancel passes only the given ids', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');

  await scheduler.cancel(['first']);

  expect(nativeModule.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith(['first']);
});

test('the pending ids and their count come from the system', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');
  nativeModule.getTriggerNotificationIds.mockResolvedValue(['first', 'second']);

  expect(await scheduler.listPendingIds()).toEqual(['first', 'second']);
  expect(await scheduler.pendingCount()).toBe(2);
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorization status %i is %s', async (authorizationStatus, expected) => {
  const { scheduler, nativeModule } = loadScheduler('ios');
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus, ios: {} });

  expect(await scheduler.getPermissionStatus()).toBe(expected);
});

test('the prompt asks for alerts and sounds only', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');

  await scheduler.requestPermission();

  const [options] = nativeModule.requestPermission.mock.calls[0];
  expect(Object.keys(options).filter((key) => options[key])).toEqual(['alert', 'sound']);
});

test("openSettings opens the app's page in Settings", async () => {
  const { scheduler, Linking } = loadScheduler('ios');

  await scheduler.openSettings('denied');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each(['app.notifee.notification-event', 'app.notifee.notification-event-background'])(
  'of the events named %s, only a press is reported',
  async (eventName) => {
    const { scheduler, DeviceEventEmitter } = loadScheduler('ios');
    const listener = jest.fn();
    await scheduler.setPressListener(listener);

    DeviceEventEmitter.emit(eventName, { type: 3, detail: { notification: { id: 'delivered' } } });
    DeviceEventEmitter.emit(eventName, { type: 1, detail: PRESS_DETAIL });

    expect(listener.mock.calls).toEqual([[NOTIFICATION.id]]);
  },
);

test('the press that launched the app is reported', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');
  nativeModule.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
  const listener = jest.fn();

  await scheduler.setPressListener(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.id]]);
});

test('a delivery is read from the notification center', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ id: 'fired', date: 1_805_097_000_000 }]);

  expect(await scheduler.listDeliveries()).toEqual([{ notificationId: 'fired', timestamp: 1_805_097_000_000 }]);
});
