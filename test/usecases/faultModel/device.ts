import { addSeconds } from 'date-fns/addSeconds';

import { createServices } from '../../../src/usecases/createServices';
import { waitForSyncs } from '../../alertServices';
import { createFakeClients } from '../../fakes';

/**
 * The real services on fakes, beside the model: `savedTimetables`, which is what a restart must load. The model never
 * reads storage. It counts a change as saved if writes were not failing when it was made or retried.
 */
export const createDevice = () => {
  const clients = createFakeClients();
  clients.deviceSettings.getTimeZone.mockReturnValue('Europe/London');
  const savedTimetables = new Map();
  /** By id. `undefined` is a deletion. */
  const unsavedChanges = new Map();
  /** Each timetable that came from storage, with the version that the model held at that time. */
  const loads = [];

  const recordChange = (timetable, id) => {
    unsavedChanges.delete(id);
    if (clients.keyValueStore.failures.writes) unsavedChanges.set(id, timetable);
    else if (timetable) savedTimetables.set(id, timetable);
    else savedTimetables.delete(id);
  };

  const recordChanges = ({ timetables }, previous) => {
    for (const { id } of previous.timetables) {
      if (!timetables.some((timetable) => timetable.id === id)) recordChange(undefined, id);
    }
    for (const timetable of timetables) {
      if (previous.timetables.includes(timetable)) continue;
      const isLoaded = savedTimetables.has(timetable.id) && !previous.timetables.some(({ id }) => id === timetable.id);
      if (isLoaded) loads.push({ loaded: timetable, expected: savedTimetables.get(timetable.id) });
      else recordChange(timetable, timetable.id);
    }
  };

  const device = {
    clients,
    savedTimetables,
    loads,
    services: createServices(clients),
    listTimetables: () => device.services.timetableStore.getState().timetables,

    retryWrites: () => {
      device.services.storageService.retryFailedWrites();
      new Map(unsavedChanges).forEach(recordChange);
    },

    /** Ends the process without notice, with its timers and unsaved changes, and launches it again. */
    restart: async () => {
      clients.clock.timers.clear();
      clients.clock.setNow(addSeconds(clients.clock.getNow(), 1));
      unsavedChanges.clear();
      device.services = createServices(clients);
      device.services.timetableStore.subscribe(recordChanges);
      await device.services.storageService.loadAll();
      await waitForSyncs();
    },
  };
  return device;
};
