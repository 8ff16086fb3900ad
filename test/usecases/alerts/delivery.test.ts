import { buildAlertTimetable } from '../../alertBuilders';
import { collectDeliveries } from '../../alertDeliveries';
import { launchAt } from '../../alertServices';
import { buildAlert, parseRange } from '../../builders';

const launchWithEvent = (now, timeZone, event = {}) => launchAt(now, timeZone, [buildAlertTimetable(event)]);

test('an alert before the event and one at its start fire every week with their sounds (acceptance check 8)', async () => {
  const alerts = [buildAlert({ soundId: 'harp' }), buildAlert({ slot: 2, offsetMin: 0, soundId: 'bell' })];
  const { clients } = await launchWithEvent('2027-03-10T09:41Z', 'UTC', { alerts });

  expect(collectDeliveries(clients, new Date('2027-03-24T09:41Z'))).toEqual([
    { time: '2027-03-15T08:50:00.000Z', title: 'Math in 10 min', soundId: 'harp' },
    { time: '2027-03-15T09:00:00.000Z', title: 'Math starts now', soundId: 'bell' },
    { time: '2027-03-22T08:50:00.000Z', title: 'Math in 10 min', soundId: 'harp' },
    { time: '2027-03-22T09:00:00.000Z', title: 'Math starts now', soundId: 'bell' },
  ]);
});

test("Monday 0:10 with 30 minutes' notice is delivered on Sunday 23:40", async () => {
  const event = { ...parseRange('0:10-1:00'), alerts: [buildAlert({ offsetMin: 30 })] };
  const { clients } = await launchWithEvent('2027-03-14T12:00Z', 'UTC', event);

  expect(collectDeliveries(clients, new Date('2027-03-15T12:00Z'))).toMatchObject([
    { time: '2027-03-14T23:40:00.000Z' },
  ]);
});

test('an alert keeps its local time through the start of daylight saving', async () => {
  const { clients } = await launchWithEvent('2027-03-21T12:00Z', 'Europe/Berlin');

  expect(collectDeliveries(clients, new Date('2027-03-30T00:00Z')).map(({ time }) => time)).toEqual([
    '2027-03-22T07:50:00.000Z',
    '2027-03-29T06:50:00.000Z',
  ]);
});

test('a daylight-saving change reschedules nothing', async () => {
  const { alertService, clients, scheduler } = await launchWithEvent('2027-03-21T12:00Z', 'Europe/Berlin');

  clients.clock.setNow(new Date('2027-03-30T12:00Z'));
  await alertService.syncAlerts();

  expect(scheduler.calls.scheduled).toHaveLength(1);
});

test('a time-zone change replaces the notification with one at the same local time', async () => {
  const { alertService, clients, scheduler, listPending } = await launchWithEvent('2027-03-14T12:00Z', 'Europe/Berlin');
  const [original] = listPending();

  clients.deviceSettings.getTimeZone.mockReturnValue('Asia/Tokyo');
  await alertService.syncAlerts();

  expect(scheduler.calls.cancelledIds).toEqual([original.id]);
  expect(collectDeliveries(clients, new Date('2027-03-16T00:00Z'))).toMatchObject([
    { time: '2027-03-14T23:50:00.000Z' },
  ]);
});
