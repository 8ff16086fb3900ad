import { createStore } from 'zustand/vanilla';

import { writeShareFile } from '../../../src/formats/shareFileWriter';
import { createImportPreviewService } from '../../../src/usecases/importPreviewService';
import { createImportService } from '../../../src/usecases/importService';
import { createSettingsService } from '../../../src/usecases/settingsService';
import { createTimetableService } from '../../../src/usecases/timetableService';
import { createTimetableStore } from '../../../src/usecases/timetableStore';
import { buildReadControl } from '../../csvFiles';
import { createFakeClock } from '../../fakes/fakeClock';
import { createFakeFile, createFakeFileSource } from '../../fakes/fakeFileSource';
import { loadServices } from '../../loadServices';

export const importIntoEmptyApp = async (file) => {
  const services = await loadServices();
  const storedKeys = [...services.clients.keyValueStore.items.keys()];
  const result = await services.importService.importFile(file, buildReadControl());
  await services.storageService.waitUntilSaved();
  const writtenKeys = [...services.clients.keyValueStore.items.keys()].filter((key) => !storedKeys.includes(key));
  return { ...services, result, writtenKeys };
};

/** Without storage, alerts and widgets, which would dominate the run time of a property. They all follow the store. */
export const importIntoEmptyStore = async (text) => {
  const timetableStore = createTimetableStore();
  const timetableService = createTimetableService({
    timetableStore,
    settingsService: createSettingsService(),
    storageService: { store: createStore(() => ({ unreadableRecords: [] })) },
    clock: createFakeClock(),
  });
  const importPreviewService = createImportPreviewService({
    settingsService: createSettingsService(),
    clock: createFakeClock(),
    deviceSettings: { getTimeZone: () => 'UTC' },
  });
  const importService = createImportService({
    fileSource: createFakeFileSource(),
    timetableService,
    importPreviewService,
  });
  const result = await importService.importFile(createFakeFile(text), buildReadControl());
  return { result, timetables: timetableStore.getState().timetables };
};

export const importBackup = (timetable) => importIntoEmptyStore(writeShareFile(timetable));
