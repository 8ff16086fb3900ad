import fc from 'fast-check';

import { formatOffset } from '../../../src/entities/alert';
import type { Timetable } from '../../../src/entities/timetable';
import { formatTimeRange } from '../../../src/entities/worklets/time';
import { buildAlertEvents, buildAlertTimetable } from '../../alertBuilders';
import { waitForSyncs } from '../../alertServices';
import { buildTimetable } from '../../builders';
import { createFakeClients, type FakeClients } from '../../fakes';
import { launchServices } from '../../loadServices';
import { alertActions } from './alertActions';

const MINUTES_PER_WEEK = 10_080;

/** Computes the notifications within the cap with modular arithmetic, independently of `planAlerts`. */
const listExpectedNotifications = (timetables: Timetable[], now: Date) => {
  const nowInWeek = now.getDay() * 1440 + now.getHours() * 60 + now.getMinutes();
  const active = timetables.filter(
    ({ alertsEnabled, events }) => alertsEnabled && events.some(({ alerts }) => alerts.length > 0),
  );

  return active
    .flatMap((timetable) =>
      timetable.events.flatMap((event) => event.alerts.map((alert) => ({ timetable, event, alert }))),
    )
    .map(({ timetable, event, alert: { slot, offsetMin, soundId } }) => {
      const minuteInWeek = (event.day * 1440 + event.startMin - offsetMin + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
      const minutesAhead = (minuteInWeek - nowInWeek + MINUTES_PER_WEEK) % MINUTES_PER_WEEK || MINUTES_PER_WEEK;
      const title = `${event.title} ${offsetMin === 0 ? 'starts now' : `in ${formatOffset(offsetMin)}`}`;
      const body = formatTimeRange(event, true) + (active.length > 1 ? ` · ${timetable.name}` : '');
      return {
        rank: [String(minutesAhead).padStart(5, '0'), timetable.id, event.id, slot].join(' '),
        description: [event.id, slot, minuteInWeek, soundId, title, body].join(),
      };
    })
    .sort((first, second) => (first.rank < second.rank ? -1 : 1))
    .slice(0, 64)
    .map(({ description }) => description);
};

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

        Object.assign(clients.alertScheduler.failures, { schedule: false, cancel: false, listPendingIds: false });
        clients.alertScheduler.permission.status = 'granted';
        await services.alertService.syncAlerts();

        const pending = [...clients.alertScheduler.pending.values()].map(
          ({ eventId, slot, weekday, minuteOfDay, soundId, title, body }) =>
            [eventId, slot, weekday * 1440 + minuteOfDay, soundId, title, body].join(),
        );
        expect(pending.sort()).toEqual(
          listExpectedNotifications(services.listTimetables(), clients.clock.getNow()).sort(),
        );
      },
    ),
  );
});
