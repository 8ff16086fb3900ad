import type { Clients } from '../clients';
import { type AlertPressService, createAlertPressService } from './alertPressService';
import { type AlertService, createAlertService } from './alertService';
import { type BackupService, createBackupService } from './backupService';
import { type CalendarService, createCalendarService } from './calendarService';
import { type CommandService, createCommandService } from './commandService';
import { createDiagnosticsService } from './diagnosticsService';
import { createDraftRegistry, type DraftRegistry } from './draftRegistry';
import { createEditService, type EditService } from './editService';
import { createEventService, type EventService } from './eventService';
import { createImportPreviewService, type ImportPreviewService } from './importPreviewService';
import { createImportService, type ImportService } from './importService';
import { createLinkService, type LinkService } from './linkService';
import { createNavigationService, type NavigationService } from './navigationService';
import { createPageService, type PageService } from './pageService';
import type { PersistedStores } from './persistedStores';
import { createPresetService } from './presetService';
import { createSettingsService } from './settingsService';
import { createStorageService, type StorageService } from './storageService';
import { createTimetableService, type TimetableService } from './timetableService';
import { createTimetableStore } from './timetableStore';
import { createWidgetService, type WidgetService } from './widgetService';

export type Services = PersistedStores &
  Pick<Clients, 'clock' | 'deviceSettings' | 'haptics' | 'soundPlayer'> & {
    alertPressService: AlertPressService;
    alertService: AlertService;
    backupService: BackupService;
    calendarService: CalendarService;
    commandService: CommandService;
    draftRegistry: DraftRegistry;
    editService: EditService;
    eventService: EventService;
    importPreviewService: ImportPreviewService;
    importService: ImportService;
    linkService: LinkService;
    navigationService: NavigationService;
    pageService: PageService;
    storageService: StorageService;
    timetableService: TimetableService;
    widgetService: WidgetService;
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
  const timetableService = createTimetableService({ timetableStore, settingsService, storageService, clock });
  const backupService = createBackupService(fileSharer);
  const calendarService = createCalendarService({ deviceCalendar, fileSharer, diagnosticsService, clock });
  const importPreviewService = createImportPreviewService({ clock, deviceSettings, settingsService });
  const importService = createImportService({ fileSource, timetableService, importPreviewService, diagnosticsService });
  const alertService = createAlertService({
    stores,
    editService,
    storageService,
    alertScheduler,
    clock,
    deviceSettings,
  });
  const alertPressService = createAlertPressService({ alertScheduler, clock, diagnosticsService });
  const pageService = createPageService(clients);
  const widgetService = createWidgetService({ ...clients, stores, storageService });
  const commandService = createCommandService({ ...clients, stores, editService, storageService });
  const linkService = createLinkService({ ...clients, stores, commandService });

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
    commandService,
    draftRegistry: createDraftRegistry(),
    editService,
    eventService,
    importPreviewService,
    importService,
    linkService,
    navigationService: createNavigationService(timetableService),
    pageService,
    storageService,
    timetableService,
    widgetService,
  };
};
