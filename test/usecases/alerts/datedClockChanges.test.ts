import { addEvents } from '../../../src/entities/eventEdits';
import { buildAlertTimetable } from '../../alertBuilders';
import { listDeliveryTimes } from '../../alertDeliveries';
import { launchAndSync, launchAt, waitForSyncs } from '../../alertServices';
import { buildAlert, buildEvent, parseRange } from '../../builders';

const launchInBerlin = (now, event = {}) =>
  launchAt(now, 'Europe/Berlin', [buildAlertTimetable(event, { termEndDate: '2027-12-17' })]);

/** The alert of Monday 8:50 is delivered in Berlin. Ten minutes later, the device is in London, where it is 8:00. */
const travelWestAfterDelivery = async () => {
  const services = await launchInBerlin('2027-03-15T06:00Z');
  listDeliveryTimes(services.clients, '2027-03-15T08:00Z');
  services.clients.deviceSettings.getTimeZone.mockReturnValue('Europe/London');
  await services.alertService.syncAlerts();
  await services.storageService.waitUntilSaved();
  return services;
};

test('a dated alert keeps its local time through the start of daylight saving', async () => {
  const { clients } = await launchInBerlin('2027-03-21T12:00Z');

  expect(listDeliveryTimes(clients, '2027-03-30T00:00Z')).toEqual([
    '2027-03-22T07:50:00.000Z',
    '2027-03-29T06:50:00.000Z',
  ]);
});

test('a dated alert that has not fired keeps its local time after travel', async () => {
  const { alertService, clients } = await launchInBerlin('2027-03-15T06:00Z');

  clients.deviceSettings.getTimeZone.mockReturnValue('America/New_York');
  clients.clock.setNow(new Date('2027-03-15T10:00Z'));
  await alertService.syncAlerts();

  expect(listDeliveryTimes(clients, '2027-03-16T00:00Z')).toEqual(['2027-03-15T12:50:00.000Z']);
});

test('a sync in the minute of a delivery does not schedule it again', async () => {
  const { alertService, clients } = await launchInBerlin('2027-03-15T06:00Z');
  listDeliveryTimes(clients, '2027-03-15T07:50Z');

  await alertService.syncAlerts();

  expect(listDeliveryTimes(clients, '2027-03-16T00:00Z')).toEqual([]);
});

test('a sync does not cancel an alert that is due and not yet delivered', async () => {
  const { alertService, clients, scheduler } = await launchInBerlin('2027-03-15T06:00Z');

  clients.clock.setNow(new Date('2027-03-15T07:52Z'));
  await alertService.syncAlerts();

  expect(scheduler.calls.cancelledIds).toEqual([]);
});

test('a delivered alert is not scheduled again after travel west, also after a restart', async () => {
  const { clients } = await travelWestAfterDelivery();

  await launchAndSync(clients);

  expect(listDeliveryTimes(clients, '2027-03-16T00:00Z')).toEqual([]);
});

test('an alert added in the hour gained by travel west fires', async () => {
  const { clients, editService, getOpenTimetable } = await travelWestAfterDelivery();
  const event = buildEvent({ ...parseRange('8:30-9:00'), alerts: [buildAlert()] });

  editService.applyEdit(getOpenTimetable().id, 'Add event', (timetable) => addEvents(timetable, [event]));
  await waitForSyncs();

  expect(listDeliveryTimes(clients, '2027-03-16T00:00Z')).toEqual(['2027-03-15T08:20:00.000Z']);
});

test('a delivered alert is not scheduled again in the hour that daylight saving repeats', async () => {
  const { alertService, clients } = await launchInBerlin('2027-10-30T22:00Z', { day: 0, ...parseRange('2:40-3:40') });
  listDeliveryTimes(clients, '2027-10-31T01:10Z');

  await alertService.syncAlerts();

  expect(listDeliveryTimes(clients, '2027-10-31T12:00Z')).toEqual([]);
});

describe.each([
  { name: 'skips', launchTime: '2027-03-27T12:00Z', syncTime: '2027-03-28T01:10Z' },
  { name: 'repeats', launchTime: '2027-10-30T12:00Z', syncTime: '2027-10-31T00:50Z' },
])('an alert at 2:30 in the hour that daylight saving $name', ({ launchTime, syncTime }) => {
  test('is not cancelled by a sync before Android delivers it', async () => {
    const { alertService, clients, scheduler } = await launchInBerlin(launchTime, {
      day: 0,
      ...parseRange('2:40-3:40'),
    });

    clients.clock.setNow(new Date(syncTime));
    await alertService.syncAlerts();

    expect(scheduler.calls.cancelledIds).toEqual([]);
  });
});
