import type { Clients } from '../clients';
import { type AlertPressService, createAlertPressService } from './alertPressService';
import { type AlertService, createAlertService } from './alertService';
import { type BackupService, createBackupService } from './backupService';
import { createDiagnosticsService } from './diagnosticsService';
import { createDraftRegistry, type DraftRegistry } from './draftRegistry';
import { createEditService, type EditService } from './editService';
import { createEventService, type EventService } from './eventService';
import { createPageService, type PageService } from './pageService';
import type { PersistedStores } from './persistedStores';
import { createPresetService } from './presetService';
import { createSettingsService } from './settingsService';
import { createStorageService, type StorageService } from './storageService';
import { createTimetableService, type TimetableService } from './timetableService';
import { createTimetableStore } from './timetableStore';

export type Services = PersistedStores &
  Pick<Clients, 'clock' | 'deviceSettings' | 'haptics' | 'soundPlayer'> & {
    alertPressService: AlertPressService;
    alertService: AlertService;
    backupService: BackupService;
    draftRegistry: DraftRegistry;
    editService: EditService;
    eventService: EventService;
    pageService: PageService;
    storageService: StorageService;
    timetableService: TimetableService;
  };

export const createServices = (clients: Clients): Services => {
  const { alertScheduler, clock, deviceSettings, fileSharer, haptics, keyValueStore, soundPlayer } = clients;

  const timetableStore = createTimetableStore();
  const settingsService = createSettingsService();
  const presetService = createPresetService(clock);
  const diagnosticsService = createDiagnosticsService({ settingsService, clock, fileSharer });
  const stores = { timetableStore, settingsService, presetService, diagnosticsService };

  const editService = createEditService(timetableStore, clock);
  const eventService = createEventService({ timetableStore, editService, presetService, clock });
  const storageService = createStorageService({ stores, keyValueStore, fileSharer });
  const timetableService = createTimetableService({ timetableStore, settingsService, clock });
  const backupService = createBackupService(fileSharer);
  const alertService = createAlertService({
    stores,
    editService,
    storageService,
    alertScheduler,
    clock,
    deviceSettings,
  });
  const alertPressService = createAlertPressService({ alertScheduler, clock, diagnosticsService, timetableService });
  const pageService = createPageService(clients);

  return {
    ...stores,
    clock,
    deviceSettings,
    haptics,
    soundPlayer,
    alertPressService,
    alertService,
    backupService,
    draftRegistry: createDraftRegistry(),
    editService,
    eventService,
    pageService,
    storageService,
    timetableService,
  };
};
