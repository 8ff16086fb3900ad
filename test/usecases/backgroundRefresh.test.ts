import { updateEvent } from '../../src/entities/eventEdits';
import { runBackgroundRefresh } from '../../src/usecases/backgroundRefresh';
import { createServices } from '../../src/usecases/createServices';
import { buildAlertEvents, buildAlertTimetable } from '../alertBuilders';
import { collectDeliveries } from '../alertDeliveries';
import { launchAt, loadAndSync } from '../alertServices';
import { buildTimetable } from '../builders';
import { createFakeClients } from '../fakes';

test('a refresh in a new process replaces the delivered alerts with later ones', async () => {
  const timetable = buildTimetable({ events: buildAlertEvents(40), termEndDate: '2027-07-16' });
  const { clients } = await launchAt('2027-03-11T07:00Z', 'UTC', [timetable]);
  collectDeliveries(clients, new Date('2027-03-11T12:00Z'));

  await runBackgroundRefresh(createServices(clients));

  expect(clients.alertScheduler.pending.size).toBe(64);
});

test('a refresh writes the widget snapshot', async () => {
  const clients = createFakeClients({ timetables: [buildAlertTimetable()] });
  const writeSnapshot = jest.spyOn(clients.widgetStorage, 'writeSnapshot');

  await runBackgroundRefresh(createServices(clients));

  expect(writeSnapshot).toHaveBeenCalled();
});

test('a refresh waits for a load that the screens have started', async () => {
  const clients = createFakeClients({ timetables: [buildAlertTimetable()] });
  const services = createServices(clients);
  void services.storageService.loadAll();

  await runBackgroundRefresh(services);

  expect(clients.alertScheduler.pending.size).toBe(1);
});

test('a refresh uses an edit that is not saved yet', async () => {
  const timetable = buildAlertTimetable({ id: 'math' });
  const services = await loadAndSync({ timetables: [timetable] });
  services.clients.keyValueStore.failures.writes = true;
  services.editService.applyEdit(timetable.id, 'Edit', (current) => updateEvent(current, 'math', { title: 'Art' }));

  await runBackgroundRefresh(services);

  expect(services.listPending()).toMatchObject([{ title: 'Art in 10 min' }]);
});

test('a refresh that cannot read the storage cancels nothing', async () => {
  const { clients, scheduler } = await loadAndSync({ timetables: [buildAlertTimetable()] });
  clients.keyValueStore.failures.listKeys = true;

  await runBackgroundRefresh(createServices(clients));

  expect(scheduler.calls.cancelledIds).toEqual([]);
});
