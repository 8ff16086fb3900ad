import { addEvents } from '../../src/entities/eventEdits';
import { encodeRecord } from '../../src/repositories/recordFormat';
import { getTimetableKey } from '../../src/repositories/recordTypes';
import { buildEvent, buildTimetable } from '../builders';
import { createFakeClients } from '../fakes';
import { launchServices, loadServices } from '../loadServices';

const addEvent = ({ editService, getOpenTimetable }, event = buildEvent()) =>
  editService.applyEdit(getOpenTimetable().id, 'Add event', (timetable) => addEvents(timetable, [event]));

const restart = async ({ storageService, clients }) => {
  await storageService.waitUntilSaved();
  return launchServices(clients);
};

describe('after a restart', () => {
  it('has the edits', async () => {
    const services = await loadServices({ timetables: [buildTimetable()] });
    addEvent(services);

    expect((await restart(services)).getOpenTimetable()).toEqual(services.getOpenTimetable());
  });

  it('does not have an undone edit', async () => {
    const services = await loadServices({ timetables: [buildTimetable()] });
    addEvent(services);
    services.editService.undo();

    expect((await restart(services)).getOpenTimetable().events).toEqual([]);
  });

  it('does not have a timetable that was deleted during its write', async () => {
    const timetable = buildTimetable();
    const services = await loadServices({ timetables: [timetable] });
    addEvent(services);
    services.timetableService.deleteTimetable(timetable.id);

    expect((await restart(services)).listTimetables()).toEqual([]);
  });

  it('opens the last opened timetable', async () => {
    const [first, second] = [buildTimetable(), buildTimetable()];
    const services = await loadServices({ timetables: [first, second] });
    services.timetableService.openTimetable(second.id);

    expect((await restart(services)).getOpenTimetable().id).toBe(second.id);
  });

  it('lists timetables by sort index', async () => {
    const [later, earlier] = [buildTimetable({ sortIndex: 5 }), buildTimetable({ sortIndex: 2 })];

    expect((await loadServices({ timetables: [later, earlier] })).listTimetables()).toEqual([earlier, later]);
  });

  it('lists timetables that share a sort index by age', async () => {
    const [newer, older] = [buildTimetable({ createdAt: '2027-02-01T08:00:00.000Z' }), buildTimetable()];

    expect((await loadServices({ timetables: [newer, older] })).listTimetables()).toEqual([older, newer]);
  });
});

describe('after a failed write', () => {
  const failWrite = async () => {
    const services = await loadServices({ timetables: [buildTimetable()] });
    services.clients.keyValueStore.failures.writes = true;
    addEvent(services);
    await services.storageService.waitUntilSaved();
    services.clients.keyValueStore.failures.writes = false;
    return services;
  };

  it('keeps the edit in memory and reports the failure', async () => {
    const { getOpenTimetable, storageService } = await failWrite();

    expect(getOpenTimetable().events).toHaveLength(1);
    expect(storageService.store.getState().hasFailedWrite).toBe(true);
  });

  it('saves the edit on retry', async () => {
    const services = await failWrite();

    services.storageService.retryFailedWrites();

    expect((await restart(services)).getOpenTimetable().events).toHaveLength(1);
    expect(services.storageService.store.getState().hasFailedWrite).toBe(false);
  });

  it('saves the edit with the next one', async () => {
    const services = await failWrite();

    addEvent(services);

    expect((await restart(services)).getOpenTimetable().events).toHaveLength(2);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"na', 'corrupt'],
  ['an invalid event', encodeRecord(buildTimetable({ id: 'bad', events: [buildEvent({ endMin: 0 })] })), 'corrupt'],
  ['another timetable’s id', encodeRecord(buildTimetable({ id: 'intact' })), 'corrupt'],
  ['a newer version', '{"version":2,"data":{}}', 'newerVersion'],
])('a record with %s', (_defect, rawText, reason) => {
  const key = getTimetableKey('bad');
  const intact = buildTimetable({ id: 'intact', name: 'Intact' });
  const launchWithRecord = () => {
    const clients = createFakeClients({ timetables: [intact] });
    clients.keyValueStore.items.set(key, rawText);
    return launchServices(clients);
  };

  it('is reported while the other timetables load', async () => {
    const { storageService, listTimetables } = await launchWithRecord();

    expect(storageService.store.getState().unreadableRecords).toEqual([{ key, kind: 'timetable', reason, rawText }]);
    expect(listTimetables()).toEqual([intact]);
  });

  it('stays as it is while the app is used', async () => {
    const services = await launchWithRecord();
    addEvent(services);

    expect((await restart(services)).clients.keyValueStore.items.get(key)).toBe(rawText);
  });
});

describe('unreadable settings', () => {
  const launchWithSettings = () => {
    const clients = createFakeClients();
    clients.keyValueStore.items.set('settings', '{"version":2}');
    return launchServices(clients);
  };

  it('are not overwritten by a change', async () => {
    const services = await launchWithSettings();
    services.settingsService.updateSettings({ theme: 'dark' });

    expect((await restart(services)).clients.keyValueStore.items.get('settings')).toBe('{"version":2}');
  });

  it('are saved again once the user has deleted the record', async () => {
    const services = await launchWithSettings();
    services.storageService.deleteUnreadableRecord('settings');
    services.settingsService.updateSettings({ theme: 'dark' });

    expect((await restart(services)).settingsService.store.getState().theme).toBe('dark');
  });
});

describe('a failed read', () => {
  it('of the key list fails the load instead of showing an empty store', async () => {
    const clients = createFakeClients({ timetables: [buildTimetable()] });
    clients.keyValueStore.failures.listKeys = true;

    expect((await launchServices(clients)).storageService.store.getState().loadStatus).toBe('failed');
  });

  it('of one timetable can be retried, and adds it once', async () => {
    const timetable = buildTimetable();
    const clients = createFakeClients({ timetables: [timetable] });
    clients.keyValueStore.failures.readKeys = [getTimetableKey(timetable.id)];
    const { storageService, listTimetables } = await launchServices(clients);
    clients.keyValueStore.failures.readKeys = [];

    await Promise.all([storageService.retryUnreadableRecords(), storageService.retryUnreadableRecords()]);

    expect(listTimetables()).toEqual([timetable]);
  });
});
