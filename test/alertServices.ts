import type { StoredData } from './builders';
import { createFakeClients, type FakeClients } from './fakes';
import { launchServices } from './loadServices';

/** The fakes settle in microtasks, so this waits for the syncs that are under way without requesting one. */
export const waitForSyncs = () => new Promise((resolve) => setImmediate(resolve));

export const launchAndSync = async (clients: FakeClients) => {
  const services = await launchServices(clients);
  await waitForSyncs();
  return {
    ...services,
    scheduler: clients.alertScheduler,
    listPending: () => [...clients.alertScheduler.pending.values()],
    listUnscheduled: () =>
      services.alertService.store.getState().unscheduledAlerts.map(({ event, reason }) => [event.title, reason]),
  };
};

export const loadAndSync = (storedData: StoredData) => launchAndSync(createFakeClients(storedData));

export const launchAt = (now: string, timeZone: string, timetables: StoredData['timetables']) => {
  const clients = createFakeClients({ timetables });
  clients.clock.setNow(new Date(now));
  clients.deviceSettings.getTimeZone.mockReturnValue(timeZone);
  return launchAndSync(clients);
};
