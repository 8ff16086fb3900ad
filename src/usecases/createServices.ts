import type { Clients } from '../clients';
import { type AlertPressService, createAlertPressService } from './alertPressService';
import { type AlertService, createAlertService } from './alertService';
import { type BackupService, createBackupService } from './backupService';
import { type CalendarService, createCalendarService } from './calendarService';
import { createDiagnosticsService } from './diagnosticsService';
import { createDraftRegistry, type DraftRegistry } from './draftRegistry';
import { createEditService, type EditService } from './editService';
import { createEventService, type EventService } from './eventService';
import { createPageService, type PageService } from './pageService';
import { createImportService, type ImportService } from './importService';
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
    calendarService: CalendarService;
    draftRegistry: DraftRegistry;
    editService: EditService;
    eventService: EventService;
    importService: ImportService;
    pageService: PageService;
    storageService: StorageService;
    timetableService: TimetableService;
  };

export const createServices = (clients: Clients): Services => {
  const {
    alertScheduler,
    clock,
    deviceCalendar,
    deviceSettings,
    fileSharer,
    fileSource,
    haptics,
    keyValueStore,
    soundPlayer,
  } = clients;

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
  const calendarService = createCalendarService({ deviceCalendar, fileSharer, diagnosticsService, clock });
  const importService = createImportService({ fileSource, timetableService, diagnosticsService });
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
    calendarService,
    draftRegistry: createDraftRegistry(),
    editService,
    eventService,
    importService,
    pageService,
    storageService,
    timetableService,
  };
};
