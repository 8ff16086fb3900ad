import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertScheduler } from '../clients/alertScheduler';
import { type Alert, type AlertSlot, replaceAlert } from '../entities/alert';
import { affectsAlerts } from '../entities/alertChange';
import { type AlertSyncDependencies, type AlertSyncResult, createAlertSync } from './alertSync';
import type { EditService } from './editService';
import type { Result } from './result';
import { createSerialRunner } from './serialRunner';

export type AlertService = Pick<AlertScheduler, 'maxPendingCount' | 'openSettings'> & {
  /** The result of the last sync. */
  store: StoreApi<AlertSyncResult>;
  /**
   * Resolves after a sync that started after this call. Syncs run one at a time, and the calls that arrive during one
   * share the next. It does nothing until the stored data has loaded.
   */
  syncAlerts: () => Promise<void>;
  /** Prompts only if the user has not answered before, then syncs. */
  requestPermission: () => Promise<void>;
  /** Stops the grid from offering "Turn on alerts" for this timetable. */
  dismissAlertOffer: (timetableId: string) => void;
  /** Turning alerts on requests permission, and turning them off dismisses the offer. */
  setAlertsEnabled: (timetableId: string, alertsEnabled: boolean) => Result;
  /**
   * Puts `alert` in `slot` of every event, or empties that slot if it is `null`, as one undo step. The returned
   * `undoChange` undoes that step and never another.
   */
  setAlertOfAllEvents: (
    timetableId: string,
    slot: AlertSlot,
    alert: Alert | null,
  ) => Result<{ undoChange: () => Result<unknown> }>;
};

export const createAlertService = (
  dependencies: AlertSyncDependencies & { editService: EditService },
): AlertService => {
  const { stores, editService, storageService, alertScheduler, clock } = dependencies;
  const store = createStore<AlertSyncResult>(() => ({
    permission: null,
    pendingCount: 0,
    unscheduledAlerts: [],
    coverages: [],
  }));
  const runSync = createAlertSync(dependencies);
  const { isLoaded } = storageService;

  const syncAlerts = createSerialRunner(
    async () => {
      if (isLoaded()) store.setState(await runSync());
    },
    (error) => stores.diagnosticsService.recordError('alerts.plan', error),
  );

  const requestPermission = async (): Promise<void> => {
    try {
      if ((await alertScheduler.getPermissionStatus()) === 'undetermined') await alertScheduler.requestPermission();
    } catch (error) {
      stores.diagnosticsService.recordError('alerts.requestPermission', error);
    }
    await syncAlerts();
  };

  const dismissAlertOffer = (timetableId: string): void => {
    const dismissedIds = new Set([...stores.settingsService.store.getState().dismissedAlertOfferIds, timetableId]);
    const existingIds = stores.timetableStore.getState().timetables.map(({ id }) => id);
    stores.settingsService.updateSettings({ dismissedAlertOfferIds: existingIds.filter((id) => dismissedIds.has(id)) });
  };

  // Planning in a microtask would delay the paint of the edit that caused it.
  let isWaitingForIdle = false;
  const syncWhenIdle = async (): Promise<void> => {
    if (isWaitingForIdle || !isLoaded()) return;
    isWaitingForIdle = true;
    await clock.waitUntilIdle();
    isWaitingForIdle = false;
    await syncAlerts();
  };

  const syncOnChange = <State>(source: StoreApi<State>, key: keyof State): void => {
    source.subscribe((state, previous) => {
      if (state[key] !== previous[key]) void syncWhenIdle();
    });
  };
  stores.timetableStore.subscribe((state, previous) => {
    if (affectsAlerts(previous.timetables, state.timetables)) void syncWhenIdle();
  });
  syncOnChange(stores.settingsService.store, 'hour24');
  syncOnChange(storageService.store, 'loadStatus');
  syncOnChange(storageService.store, 'unreadableRecords');

  return {
    store,
    maxPendingCount: alertScheduler.maxPendingCount,
    openSettings: alertScheduler.openSettings,
    syncAlerts,
    requestPermission,

    dismissAlertOffer,

    setAlertsEnabled: (timetableId, alertsEnabled) => {
      const result = editService.setOptions(timetableId, { alertsEnabled });
      if (!result.ok) return result;

      if (alertsEnabled) void requestPermission();
      else dismissAlertOffer(timetableId);
      return result;
    },

    setAlertOfAllEvents: (timetableId, slot, alert) =>
      editService.applyRevertibleEdit(timetableId, alert ? 'Set alerts' : 'Remove alerts', (timetable) => ({
        ...timetable,
        events: timetable.events.map((event) => ({ ...event, alerts: replaceAlert(event.alerts, slot, alert) })),
      })),
  };
};
