import { getTimetableKey } from '../../../src/repositories/recordTypes';
import { buildEvent, buildPeriodPlan, buildTimetable, parseRange } from '../../builders';
import { queueCommand } from '../../commandFiles';
import { createFakeClients } from '../../fakes';
import { launchServices } from '../../loadServices';

const createClients = (overrides = {}) =>
  createFakeClients({ timetables: [buildTimetable({ id: 'semester', ...overrides })] });

const launchAndApply = async (clients) => {
  const services = await launchServices(clients);
  await services.commandService.applyCommands();
  return {
    ...services,
    listEvents: () => services.getOpenTimetable().events,
    listRefusals: () => services.commandService.store.getState().refusalMessages,
  };
};

const applyCommand = (timetableOverrides = {}, commandOverrides = {}) => {
  const clients = createClients(timetableOverrides);
  queueCommand(clients, commandOverrides);
  return launchAndApply(clients);
};

test('a command adds its event under its id', async () => {
  const { listEvents } = await applyCommand({}, { eventId: 'dentist' });

  expect(listEvents()).toMatchObject([{ id: 'dentist', title: 'Dentist', day: 4, ...parseRange('14:15-15:00') }]);
});

test('the file is deleted and the event survives a restart', async () => {
  const { clients } = await applyCommand();

  expect(clients.widgetStorage.commandFiles.size).toBe(0);
  expect((await launchAndApply(clients)).listEvents()).toHaveLength(1);
});

test('in a rotation, the event of a command runs every week', async () => {
  const { listEvents } = await applyCommand({ rotationWeekCount: 2, rotationStartDate: '2027-03-01' });

  expect(listEvents()).toMatchObject([{ weeks: null }]);
});

test('a command is one undo step', async () => {
  const { editService, listEvents } = await applyCommand();

  expect(editService.undo()).toEqual({ ok: true, value: 'Add event' });
  expect(listEvents()).toEqual([]);
});

test('a known title takes its color and location', async () => {
  const { listEvents } = await applyCommand({
    events: [buildEvent({ title: 'dentist', color: '#8D6748', location: 'High Street' })],
  });

  expect(listEvents()[1]).toMatchObject({ color: '#8D6748', location: 'High Street' });
});

test('times on period edges bind the event', async () => {
  const { listEvents } = await applyCommand({ periodPlan: buildPeriodPlan() }, parseRange('8:00-9:40'));

  expect(listEvents()).toMatchObject([{ startPeriod: 1, endPeriod: 2 }]);
});

test('the title becomes a preset', async () => {
  const { presetService } = await applyCommand();

  expect(presetService.store.getState()).toMatchObject([{ title: 'Dentist' }]);
});

test('an event id that exists is skipped silently', async () => {
  const event = buildEvent();

  const { clients, listEvents, listRefusals } = await applyCommand({ events: [event] }, { eventId: event.id });

  expect(listEvents()).toEqual([event]);
  expect(listRefusals()).toEqual([]);
  expect(clients.widgetStorage.commandFiles.size).toBe(0);
});

test.each([
  ['a locked timetable', { locked: true }, {}, 'Couldn’t add “Dentist”. Timetable is locked'],
  ['a deleted timetable', {}, { timetableId: 'deleted' }, 'Couldn’t add “Dentist”. This timetable no longer exists'],
  [
    'an end before the start',
    {},
    parseRange('15:00-14:00'),
    'Couldn’t add “Dentist”. End at least 5 minutes after the start',
  ],
  ['an unknown version', {}, { version: 2 }, 'Couldn’t read an event from Siri. Add it again'],
])('a command with %s is refused once and deleted', async (_name, timetableOverrides, commandOverrides, message) => {
  const { clients, listEvents, listRefusals } = await applyCommand(timetableOverrides, commandOverrides);

  expect(listRefusals()).toEqual([message]);
  expect(listEvents()).toEqual([]);
  expect(clients.widgetStorage.commandFiles.size).toBe(0);
});

test('a file that is not JSON does not block the next one', async () => {
  const clients = createClients();
  clients.widgetStorage.commandFiles.set('truncated.json', '{"version":');
  queueCommand(clients);

  const { listEvents } = await launchAndApply(clients);

  expect(listEvents()).toHaveLength(1);
});

test('the file stays until a failed save has been retried', async () => {
  const clients = createClients();
  queueCommand(clients);
  clients.keyValueStore.failures.writes = true;
  const { storageService } = await launchAndApply(clients);
  expect(clients.widgetStorage.commandFiles.size).toBe(1);

  clients.keyValueStore.failures.writes = false;
  storageService.retryFailedWrites();
  await new Promise(setImmediate);

  expect(clients.widgetStorage.commandFiles.size).toBe(0);
});

test('a file that could not be deleted does not restore an undone event', async () => {
  const clients = createClients();
  queueCommand(clients);
  clients.widgetStorage.deleteCommandFile.mockRejectedValue(new Error('The file is busy.'));
  const { commandService, editService, listEvents } = await launchAndApply(clients);

  editService.undo();
  await commandService.applyCommands();

  expect(listEvents()).toEqual([]);
});

test('a file that could not be deleted does not restore a deleted event after a restart', async () => {
  const clients = createClients();
  queueCommand(clients);
  clients.widgetStorage.failures.deleteCommandFile = true;
  const { eventService, storageService, listEvents } = await launchAndApply(clients);
  eventService.deleteEvent('semester', listEvents()[0]);
  await storageService.waitUntilSaved();

  const restarted = await launchAndApply(clients);

  expect(restarted.listEvents()).toEqual([]);
});

test('the name of a file is forgotten once a later launch has deleted it', async () => {
  const clients = createClients();
  queueCommand(clients);
  clients.widgetStorage.failures.deleteCommandFile = true;
  await launchAndApply(clients);
  clients.widgetStorage.failures.deleteCommandFile = false;

  const { settingsService } = await launchAndApply(clients);

  expect(clients.widgetStorage.commandFiles.size).toBe(0);
  expect(settingsService.store.getState().undeletedCommandFileNames).toEqual([]);
});

test('a command for an unreadable timetable waits for its recovery', async () => {
  const clients = createClients();
  queueCommand(clients);
  clients.keyValueStore.failures.readKeys = [getTimetableKey('semester')];
  const { commandService, storageService, listTimetables } = await launchAndApply(clients);

  clients.keyValueStore.failures.readKeys = [];
  await storageService.retryUnreadableRecords();
  await commandService.applyCommands();

  expect(listTimetables()[0].events).toHaveLength(1);
});

test('no command is touched after a failed load', async () => {
  const clients = createClients();
  queueCommand(clients);
  clients.keyValueStore.failures.listKeys = true;

  const { listRefusals } = await launchAndApply(clients);

  expect(listRefusals()).toEqual([]);
  expect(clients.widgetStorage.commandFiles.size).toBe(1);
});
