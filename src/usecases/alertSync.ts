import type { AlertScheduler, PermissionStatus } from '../clients/alertScheduler';
import type { Clock } from '../clients/clock';
import type { DeviceSettings } from '../clients/deviceSettings';
import { type AlertCoverage, listCoverages } from '../entities/alertCoverage';
import { type Delivery, parseNotificationId } from '../entities/alertNotification';
import { type AlertSchedule, createAlertSchedule, diffSchedule, type ScheduleEntry } from '../entities/alertSchedule';
import { hasSameJson } from '../entities/jsonEquality';
import { listUnscheduledAlerts, type UnscheduledAlert } from '../entities/unscheduledAlerts';
import { getUtcOffsetMin } from '../entities/wallClock';
import type { PersistedStores } from './persistedStores';
import type { StorageService } from './storageService';
import { selectTimetable } from './timetableStore';

export type AlertSyncResult = {
  /** `null` until it has been read. */
  permission: PermissionStatus | null;
  pendingCount: number;
  /** Each alert at most once. It omits the alerts that only wait for permission. */
  unscheduledAlerts: UnscheduledAlert[];
  coverages: AlertCoverage[];
};

export type AlertSyncDependencies = {
  stores: PersistedStores;
  storageService: StorageService;
  alertScheduler: AlertScheduler;
  clock: Clock;
  deviceSettings: DeviceSettings;
};

/** Returns a function that makes the pending notifications match the timetables. It must not run concurrently. */
export const createAlertSync = ({
  stores: { timetableStore, settingsService, diagnosticsService },
  storageService,
  alertScheduler,
  clock,
  deviceSettings,
}: AlertSyncDependencies): (() => Promise<Partial<AlertSyncResult>>) => {
  const belongsToUnreadableTimetable = (notificationId: string): boolean => {
    const { timetableId } = parseNotificationId(notificationId);
    return (
      storageService.isTimetableUnreadable(timetableId) &&
      // A retry adds the timetable to the store before it removes the record from the list.
      !selectTimetable(timetableStore.getState(), timetableId)
    );
  };

  const hasClockBeenSetBack = (): boolean => {
    const { alertCheckpoint } = settingsService.store.getState();
    const utcOffsetMin = getUtcOffsetMin(clock.getNow().getTime(), deviceSettings.getTimeZone());
    return alertCheckpoint !== null && utcOffsetMin < alertCheckpoint.utcOffsetMin;
  };

  const createSchedule = (pendingIds: string[], deliveries: Delivery[]): AlertSchedule => {
    const { hour24, alertCheckpoint } = settingsService.store.getState();
    return createAlertSchedule({
      timetables: timetableStore.getState().timetables,
      timestamp: clock.getNow().getTime(),
      timeZone: deviceSettings.getTimeZone(),
      hour24: hour24 ?? deviceSettings.uses24HourClock(),
      checkpoint: alertCheckpoint,
      maxPendingCount: alertScheduler.maxPendingCount,
      pendingIds,
      deliveries,
      unreadableIds: pendingIds.filter(belongsToUnreadableTimetable),
    });
  };

  const saveCheckpoint = ({ checkpoint }: AlertSchedule): void => {
    const hasChanged = !hasSameJson(checkpoint, settingsService.store.getState().alertCheckpoint);
    if (hasChanged) settingsService.updateSettings({ alertCheckpoint: checkpoint });
  };

  /** Returns the entries that are still missing. */
  const applyDiff = async (obsoleteIds: string[], missingEntries: ScheduleEntry[]): Promise<ScheduleEntry[]> => {
    try {
      if (obsoleteIds.length > 0) await alertScheduler.cancel(obsoleteIds);
    } catch (error) {
      diagnosticsService.recordError('alerts.cancel', error);
      // Scheduling now could exceed the cap, or put a notification beside its previous version.
      return missingEntries;
    }

    const failures: { entry: ScheduleEntry; error: unknown }[] = [];
    for (const entry of missingEntries) {
      await alertScheduler.schedule(entry.notification).catch((error: unknown) => failures.push({ entry, error }));
    }
    // One log entry a sync, so that a failing scheduler does not displace the rest of the log.
    if (failures[0]) diagnosticsService.recordError('alerts.schedule', failures[0].error);
    return failures.map(({ entry }) => entry);
  };

  return async () => {
    try {
      const permission = await alertScheduler.getPermissionStatus();
      const canSchedule = permission === 'granted' || permission === 'inexact';
      const pendingIds = await alertScheduler.listPendingIds();
      const deliveries = hasClockBeenSetBack() ? await alertScheduler.listDeliveries() : [];
      const schedule = createSchedule(pendingIds, deliveries);
      if (canSchedule) saveCheckpoint(schedule);

      const { obsoleteIds, missingEntries } = diffSchedule(schedule, pendingIds);
      const failedEntries = await applyDiff(obsoleteIds, canSchedule ? missingEntries : []);
      return {
        permission,
        pendingCount: await alertScheduler.pendingCount(),
        unscheduledAlerts: listUnscheduledAlerts(schedule, failedEntries),
        coverages: canSchedule ? listCoverages(schedule, failedEntries) : [],
      };
    } catch (error) {
      diagnosticsService.recordError('alerts.sync', error);
      // Without the pending list, no alert is known to be scheduled.
      const schedule = createSchedule([], []);
      return { unscheduledAlerts: listUnscheduledAlerts(schedule, schedule.entries), coverages: [] };
    }
  };
};
