import { buildAlertTimetable } from '../../alertBuilders';
import { listDeliveryTimes } from '../../alertDeliveries';
import { launchAndSync, launchAt } from '../../alertServices';

/** With a weekly alert on Monday 8:50. */
const launchInBerlin = (now) => launchAt(now, 'Europe/Berlin', [buildAlertTimetable()]);

/** The app syncs at 9:00 in Berlin, and again in London, where it is 8:00. */
const travelWestAtNine = async ({ alertService, storageService, clients }) => {
  listDeliveryTimes(clients, '2027-03-15T08:00Z');
  await alertService.syncAlerts();
  clients.deviceSettings.getTimeZone.mockReturnValue('Europe/London');
  await alertService.syncAlerts();
  await storageService.waitUntilSaved();
};

test('a delivered weekly alert next fires a week later after travel west, also after a restart', async () => {
  const services = await launchInBerlin('2027-03-15T06:00Z');
  await travelWestAtNine(services);

  await launchAndSync(services.clients);

  expect(listDeliveryTimes(services.clients, '2027-03-23T00:00Z')).toEqual(['2027-03-22T08:50:00.000Z']);
});

test('the alert is weekly again once the repeated time has passed', async () => {
  const services = await launchInBerlin('2027-03-15T06:00Z');
  await travelWestAtNine(services);

  services.clients.clock.setNow(new Date('2027-03-15T09:00Z'));
  await services.alertService.syncAlerts();

  expect(services.listPending()).toMatchObject([{ trigger: { kind: 'weekly' } }]);
});

test('a weekly alert that was scheduled after its time fires in the hour gained by travel west', async () => {
  const services = await launchInBerlin('2027-03-15T07:55Z');

  await travelWestAtNine(services);

  expect(listDeliveryTimes(services.clients, '2027-03-16T00:00Z')).toEqual(['2027-03-15T08:50:00.000Z']);
});

test('a weekly alert whose time passed in the previous zone only after the departure still fires', async () => {
  const { alertService, clients } = await launchInBerlin('2027-03-14T12:00Z');

  clients.deviceSettings.getTimeZone.mockReturnValue('America/New_York');
  clients.clock.setNow(new Date('2027-03-15T11:00Z'));
  await alertService.syncAlerts();

  expect(listDeliveryTimes(clients, '2027-03-16T00:00Z')).toEqual(['2027-03-15T12:50:00.000Z']);
});

describe('an alert that was delivered in flight, with no sync before the time zone changed', () => {
  /** It fires at 8:50 in Berlin. The next sync is at 7:00 in New York. */
  const flyToNewYork = async () => {
    const services = await launchInBerlin('2027-03-15T06:00Z');
    listDeliveryTimes(services.clients, '2027-03-15T11:00Z');
    services.clients.deviceSettings.getTimeZone.mockReturnValue('America/New_York');
    await services.alertService.syncAlerts();
    return services;
  };

  test('next fires a week later', async () => {
    const { clients } = await flyToNewYork();

    expect(listDeliveryTimes(clients, '2027-03-23T00:00Z')).toEqual(['2027-03-22T12:50:00.000Z']);
  });

  test('is not scheduled again by a later sync', async () => {
    const { alertService, clients } = await flyToNewYork();

    await alertService.syncAlerts();

    expect(listDeliveryTimes(clients, '2027-03-16T00:00Z')).toEqual([]);
  });
});

test('last week’s delivery does not silence an alert after travel west', async () => {
  const { alertService, clients } = await launchInBerlin('2027-03-08T06:00Z');
  listDeliveryTimes(clients, '2027-03-15T06:00Z');

  clients.deviceSettings.getTimeZone.mockReturnValue('Europe/London');
  await alertService.syncAlerts();

  expect(listDeliveryTimes(clients, '2027-03-16T00:00Z')).toEqual(['2027-03-15T08:50:00.000Z']);
});
