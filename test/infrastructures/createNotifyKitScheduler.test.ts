import { DATED_NOTIFICATION, loadScheduler, NOTIFICATION } from './notifyKitHarness';

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('a weekly notification is an exact trigger that repeats from its next local time', async () => {
    const { scheduler, nativeModule } = loadScheduler(platform);

    await scheduler.schedule(NOTIFICATION);

    expect(nativeModule.createTriggerNotification.mock.calls[0][1]).toMatchObject({
      type: 0,
      timestamp: Date.parse('2027-03-29T08:50+02:00'),
      repeatFrequency: 2,
      alarmManager: { type: 3 },
    });
  });

  test('a dated notification is an exact trigger that does not repeat', async () => {
    const { scheduler, nativeModule } = loadScheduler(platform);

    await scheduler.schedule(DATED_NOTIFICATION);

    expect(nativeModule.createTriggerNotification.mock.calls[0][1]).toEqual({
      type: 0,
      timestamp: Date.parse('2027-04-05T08:50+02:00'),
      repeatFrequency: -1,
      alarmManager: { type: 3 },
    });
  });

  test('the timestamp follows a time-zone change while the app runs', async () => {
    const { scheduler, nativeModule, getTimeZone } = loadScheduler(platform);
    getTimeZone.mockReturnValue('America/New_York');

    await scheduler.schedule(NOTIFICATION);

    const [, trigger] = nativeModule.createTriggerNotification.mock.calls[0];
    expect(trigger.timestamp).toBe(Date.parse('2027-03-29T08:50-04:00'));
  });
});
