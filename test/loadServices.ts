import { createServices } from '../src/usecases/createServices';
import { selectOpenTimetable } from '../src/usecases/timetableStore';
import type { StoredData } from './builders';
import { createFakeClients, type FakeClients } from './fakes';

/** Launches the services on `clients`. Calling it again with the same clients simulates a restart. */
export const launchServices = async (clients: FakeClients) => {
  const services = createServices(clients);
  await services.storageService.loadAll();
  const getOpenTimetable = () => selectOpenTimetable(services.timetableStore.getState())!;
  const listTimetables = () => services.timetableStore.getState().timetables;
  return { ...services, clients, getOpenTimetable, listTimetables };
};

/** Launches the services on a device that holds `storedData`. The first timetable is open. */
export const loadServices = (storedData: StoredData = {}) => launchServices(createFakeClients(storedData));
