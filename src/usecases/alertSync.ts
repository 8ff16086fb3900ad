import type { AlertScheduler, PermissionStatus } from '../clients/alertScheduler';
import type { Clock } from '../clients/clock';
import type { DeviceSettings } from '../clients/deviceSettings';
import { type AlertNotification, createNotification, parseNotificationId } from '../entities/alertNotification';
import { planAlerts, type PlannedAlert } from '../entities/alertPlan';
import { getWallClockTime } from '../entities/wallClock';
import { getTimetableKey } from '../repositories/recordTypes';
import type { PersistedStores } from './persistedStores';
import type { StorageService } from './storageService';
import { selectTimetable } from './timetableStore';

type UnscheduledAlert = PlannedAlert & { reason: 'failed' | 'overCap' };

export type AlertSyncResult = {
  /** `null` until it has been read. */
  permission: PermissionStatus | null;
  pendingCount: number;
  /** Soonest first. It omits the alerts that only wait for permission. */
  unscheduledAlerts: UnscheduledAlert[];
};

export type AlertSyncDependencies = {
  stores: PersistedStores;
  storageService: StorageService;
  alertScheduler: AlertScheduler;
  clock: Clock;
  deviceSettings: DeviceSettings;
};

type ExpectedAlert = { plannedAlert: PlannedAlert; notification: AlertNotification };

const markUnscheduled = (plan: PlannedAlert[], reason: UnscheduledAlert['reason']): UnscheduledAlert[] =>
  plan.map((plannedAlert) => ({ ...plannedAlert, reason }));

/** Returns a function that makes the pending notifications match the timetables. It must not run concurrently. */
export const createAlertSync = ({
  stores: { timetableStore, settingsService, diagnosticsService },
  storageService,
  alertScheduler,
  clock,
  deviceSettings,
}: AlertSyncDependencies): (() => Promise<Partial<AlertSyncResult>>) => {
  const createPlan = (): PlannedAlert[] =>
    planAlerts(
      timetableStore.getState().timetables,
      getWallClockTime(clock.getNow().getTime(), deviceSettings.getTimeZone()),
    );

  const belongsToUnreadableTimetable = (notificationId: string): boolean => {
    const { timetableId } = parseNotificationId(notificationId);
    return (
      storageService.store.getState().unreadableRecords.some(({ key }) => key === getTimetableKey(timetableId)) &&
      // A retry adds the timetable to the store before it removes the record from the list.
      !selectTimetable(timetableStore.getState(), timetableId)
    );
  };

  const diffPendingIds = (pendingIds: string[]) => {
    const plan = createPlan();
    const retainedIds = pendingIds.filter(belongsToUnreadableTimetable);
    const capacity = Math.max(0, alertScheduler.maxPendingCount - retainedIds.length);
    const options = {
      hour24: settingsService.store.getState().hour24 ?? deviceSettings.uses24HourClock(),
      includesTimetableName: retainedIds.length > 0 || new Set(plan.map(({ timetable }) => timetable)).size > 1,
      timeZone: deviceSettings.getTimeZone(),
    };
    const expectedAlerts = plan
      .slice(0, capacity)
      .map((plannedAlert) => ({ plannedAlert, notification: createNotification(plannedAlert, options) }));

    const expectedIdSet = new Set([...retainedIds, ...expectedAlerts.map(({ notification }) => notification.id)]);
    const pendingIdSet = new Set(pendingIds);
    return {
      obsoleteIds: pendingIds.filter((id) => !expectedIdSet.has(id)),
      missingAlerts: expectedAlerts.filter(({ notification }) => !pendingIdSet.has(notification.id)),
      overCapAlerts: plan.slice(capacity),
    };
  };

  /** Returns the alerts that are still missing. */
  const applyDiff = async (obsoleteIds: string[], missingAlerts: ExpectedAlert[]): Promise<PlannedAlert[]> => {
    try {
      if (obsoleteIds.length > 0) await alertScheduler.cancel(obsoleteIds);
    } catch (error) {
      diagnosticsService.recordError('alerts.cancel', error);
      // Scheduling now could exceed the cap, or put a notification beside its previous version.
      return missingAlerts.map(({ plannedAlert }) => plannedAlert);
    }

    const failures: { plannedAlert: PlannedAlert; error: unknown }[] = [];
    for (const { plannedAlert, notification } of missingAlerts) {
      await alertScheduler.schedule(notification).catch((error: unknown) => failures.push({ plannedAlert, error }));
    }
    // One entry a sync, so that a failing scheduler does not displace the rest of the log.
    if (failures[0]) diagnosticsService.recordError('alerts.schedule', failures[0].error);
    return failures.map(({ plannedAlert }) => plannedAlert);
  };

  return async () => {
    try {
      const permission = await alertScheduler.getPermissionStatus();
      const { obsoleteIds, missingAlerts, overCapAlerts } = diffPendingIds(await alertScheduler.listPendingIds());
      const canSchedule = permission === 'granted' || permission === 'inexact';
      const failedAlerts = await applyDiff(obsoleteIds, canSchedule ? missingAlerts : []);
      return {
        permission,
        pendingCount: await alertScheduler.pendingCount(),
        unscheduledAlerts: [...markUnscheduled(failedAlerts, 'failed'), ...markUnscheduled(overCapAlerts, 'overCap')],
      };
    } catch (error) {
      diagnosticsService.recordError('alerts.sync', error);
      // Without the pending list, no alert is known to be scheduled.
      return { unscheduledAlerts: markUnscheduled(createPlan(), 'failed') };
    }
  };
};
