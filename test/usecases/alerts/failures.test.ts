import { updateEvent } from '../../../src/entities/eventEdits';
import { getTimetableKey } from '../../../src/repositories/recordTypes';
import { buildAlertEvents, buildAlertTimetable } from '../../alertBuilders';
import { launchAndSync, loadAndSync, waitForSyncs } from '../../alertServices';
import { buildAlert, buildTimetable } from '../../builders';
import { createFakeClients } from '../../fakes';

const launchWithFailure = (method: 'schedule' | 'listPendingIds') => {
  const clients = createFakeClients({ timetables: [buildAlertTimetable()] });
  clients.alertScheduler.failures[method] = true;
  return launchAndSync(clients);
};

test.each(['schedule', 'listPendingIds'] as const)(
  'a failure of %s leaves the alert saved and listed as unscheduled',
  async (method) => {
    const { getOpenTimetable, listUnscheduled } = await launchWithFailure(method);

    expect(getOpenTimetable().events[0].alerts).toEqual([buildAlert()]);
    expect(listUnscheduled()).toEqual([['Math', 'failed']]);
  },
);

test('a failed alert is retried on the next launch', async () => {
  const { clients, scheduler } = await launchWithFailure('schedule');
  scheduler.failures.schedule = false;

  const { listPending, listUnscheduled } = await launchAndSync(clients);

  expect(listPending()).toHaveLength(1);
  expect(listUnscheduled()).toEqual([]);
});

test('a failure is recorded in the diagnostics', async () => {
  const { diagnosticsService } = await launchWithFailure('schedule');

  expect(diagnosticsService.store.getState()).toMatchObject([{ operation: 'alerts.schedule' }]);
});

test('one failed alert does not stop the others', async () => {
  const clients = createFakeClients({ timetables: [buildTimetable({ events: buildAlertEvents(3) })] });
  jest.spyOn(clients.alertScheduler, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));

  const { listPending, listUnscheduled } = await launchAndSync(clients);

  expect(listPending()).toHaveLength(2);
  expect(listUnscheduled()).toEqual([['Class 1', 'failed']]);
});

test('a notification that cannot be cancelled gets no duplicate', async () => {
  const timetable = buildAlertTimetable({ id: 'math' });
  const { editService, scheduler, listPending, listUnscheduled } = await loadAndSync({ timetables: [timetable] });
  scheduler.failures.cancel = true;

  editService.applyEdit(timetable.id, 'Edit event', (current) => updateEvent(current, 'math', { title: 'Art' }));
  await waitForSyncs();

  expect(listPending()).toHaveLength(1);
  expect(listUnscheduled()).toEqual([['Art', 'failed']]);
});

test('a failed load cancels nothing', async () => {
  const { clients, scheduler } = await loadAndSync({ timetables: [buildAlertTimetable()] });
  clients.keyValueStore.failures.listKeys = true;

  await (await launchAndSync(clients)).alertService.syncAlerts();

  expect(scheduler.calls.cancelledIds).toEqual([]);
});

describe('with an unreadable timetable that has 60 pending notifications', () => {
  const relaunchWithUnreadableTimetable = async () => {
    const unreadable = buildTimetable({ events: buildAlertEvents(60) });
    const { clients } = await loadAndSync({ timetables: [buildAlertTimetable(), unreadable] });
    const key = getTimetableKey(unreadable.id);
    clients.keyValueStore.failures.readKeys = [key];
    return { ...(await launchAndSync(clients)), key };
  };

  test('nothing is cancelled', async () => {
    const { scheduler } = await relaunchWithUnreadableTimetable();

    expect(scheduler.calls.cancelledIds).toEqual([]);
  });

  test('they count toward the cap', async () => {
    const { editService, getOpenTimetable, listUnscheduled } = await relaunchWithUnreadableTimetable();

    editService.applyEdit(getOpenTimetable().id, 'Add', (current) => ({ ...current, events: buildAlertEvents(5) }));
    await waitForSyncs();

    expect(listUnscheduled()).toEqual([['Class 5', 'overCap']]);
  });

  test('a successful retry of the read cancels nothing', async () => {
    const { clients, scheduler, storageService } = await relaunchWithUnreadableTimetable();
    clients.keyValueStore.failures.readKeys = [];

    await storageService.retryUnreadableRecords();
    await waitForSyncs();

    expect(scheduler.calls.cancelledIds).toEqual([]);
  });

  test('deleting the record cancels them', async () => {
    const { key, storageService, listPending } = await relaunchWithUnreadableTimetable();

    storageService.deleteUnreadableRecord(key);
    await waitForSyncs();

    expect(listPending()).toMatchObject([{ title: 'Math in 10 min' }]);
  });
});
