import fc from 'fast-check';

import { buildAlertEvents, buildAlertTimetable } from '../../alertBuilders';
import { waitForSyncs } from '../../alertServices';
import { buildTimetable } from '../../builders';
import { createFakeClients, type FakeClients } from '../../fakes';
import { launchServices } from '../../loadServices';
import { alertActions } from './alertActions';
import { describeNotification, listExpectedNotifications } from './expectedNotifications';

/** `crash` makes every later call of this process to the scheduler hang, which ends a sync at any point. */
const launchProcess = async (clients: FakeClients) => {
  let hasCrashed = false;
  const hang = new Promise<never>(() => {});
  const { schedule, cancel } = clients.alertScheduler;
  const alertScheduler: FakeClients['alertScheduler'] = {
    ...clients.alertScheduler,
    schedule: (notification) => (hasCrashed ? hang : schedule(notification)),
    cancel: (ids) => (hasCrashed ? hang : cancel(ids)),
  };
  return { ...(await launchServices({ ...clients, alertScheduler })), crash: () => (hasCrashed = true) };
};

const steps = fc.record({
  action: fc.oneof({ arbitrary: alertActions, weight: 6 }, fc.constant('restart' as const)),
  timetableIndex: fc.nat(2),
  /** How far the running sync gets before the next step. */
  microtaskCount: fc.oneof(fc.nat(12), fc.nat(300)),
});

test('after any edits, undos, deletions, failures and restarts, one sync leaves exactly the expected notifications', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(2, 62),
      fc.array(steps, { maxLength: 30, size: 'max' }),
      async (eventCount, sequence) => {
        const clients = createFakeClients({
          timetables: [buildTimetable({ events: buildAlertEvents(eventCount) }), buildAlertTimetable()],
        });
        clients.deviceSettings.getTimeZone.mockReturnValue('UTC');
        let services = await launchProcess(clients);

        for (const { action, timetableIndex, microtaskCount } of sequence) {
          const timetables = services.listTimetables();
          if (action === 'restart') {
            services.crash();
            services = await launchProcess(clients);
          } else if (timetables.length > 0) {
            action.run(services, timetables[timetableIndex % timetables.length]);
          }
          for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
        }
        clients.keyValueStore.failures.readKeys = [];
        await services.storageService.retryUnreadableRecords();
        await waitForSyncs();
        // A sync that was under way when the clock advanced can have scheduled one that is already due.
        clients.alertScheduler.deliverDue(Math.floor(clients.clock.getNow().getTime() / 60_000));

        Object.assign(clients.alertScheduler.failures, { schedule: false, cancel: false, listPendingIds: false });
        clients.alertScheduler.permission.status = 'granted';
        await services.alertService.syncAlerts();

        const pending = [...clients.alertScheduler.pending.values()].map(describeNotification);
        expect(pending.sort()).toEqual(
          listExpectedNotifications(services.listTimetables(), clients.clock.getNow()).sort(),
        );
      },
    ),
  );
}, 180_000);
