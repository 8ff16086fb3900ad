import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clients } from '../clients';
import { getWallClockTime } from '../entities/wallClock';
import type { WidgetKind } from '../entities/widgetTimetable';
import { createWidgetSnapshot, getSnapshotFirstDate } from '../formats/widgetSnapshot';
import type { WidgetSnapshot } from '../formats/widgetSnapshot/types';
import type { PersistedStores } from './persistedStores';
import { createSerialRunner } from './serialRunner';
import type { StorageService } from './storageService';
import { getWidgetTimetables } from './widgetTimetables';

/** Lets an edit paint before the snapshot is built. */
const EDIT_DELAY_MS = 300;
const RETRY_DELAY_MS = 30_000;

type WidgetSyncState = {
  /** The last one built, whether or not it was written. */
  snapshot: WidgetSnapshot | null;
  hasFailedWrite: boolean;
};

export type WidgetService = {
  store: StoreApi<WidgetSyncState>;
  /** Builds and writes the snapshot. It does nothing until the stored data has loaded, and never rejects. */
  syncWidgets: () => Promise<void>;
  assignTimetable: (kind: WidgetKind, timetableId: string | null) => void;
};

type Dependencies = Pick<Clients, 'clock' | 'deviceSettings' | 'widgetStorage'> & {
  stores: PersistedStores;
  storageService: StorageService;
};

export const createWidgetService = ({
  stores,
  storageService,
  clock,
  deviceSettings,
  widgetStorage,
}: Dependencies): WidgetService => {
  const { timetableStore, settingsService, diagnosticsService } = stores;
  const store = createStore<WidgetSyncState>(() => ({ snapshot: null, hasFailedWrite: false }));
  let cancelTimer: (() => void) | undefined;

  const getInputs = () => {
    const { weekStart, hour24 } = settingsService.store.getState();
    return { ...getWidgetTimetables(stores), weekStart, hour24, isLoaded: storageService.isLoaded() };
  };

  const writeSnapshot = async (): Promise<void> => {
    cancelTimer?.();
    const { weekStart, hour24, isLoaded, ...timetables } = getInputs();
    if (!isLoaded) return;

    const now = getWallClockTime(clock.getNow().getTime(), deviceSettings.getTimeZone());
    const snapshot = createWidgetSnapshot({
      ...timetables,
      firstDate: getSnapshotFirstDate(now, weekStart),
      hour24: hour24 ?? deviceSettings.uses24HourClock(),
    });
    store.setState({ snapshot });
    await widgetStorage.writeSnapshot(JSON.stringify(snapshot));
    store.setState({ hasFailedWrite: false });
  };

  const syncWidgets = createSerialRunner(writeSnapshot, (error) => {
    // One entry for a series of failures, so that the retries do not displace the rest of the log.
    if (!store.getState().hasFailedWrite) diagnosticsService.recordError('widgets.write', error);
    store.setState({ hasFailedWrite: true });
    scheduleSync(RETRY_DELAY_MS);
  });

  const scheduleSync = (delayMs: number): void => {
    cancelTimer?.();
    cancelTimer = clock.startTimer(syncWidgets, delayMs);
  };

  let lastInputs = getInputs();
  const syncIfChanged = (): void => {
    const inputs = getInputs();
    if (inputs.isLoaded && !shallow(inputs, lastInputs)) scheduleSync(EDIT_DELAY_MS);
    lastInputs = inputs;
  };
  timetableStore.subscribe(syncIfChanged);
  settingsService.store.subscribe(syncIfChanged);
  storageService.store.subscribe(syncIfChanged);

  return {
    store,
    syncWidgets,
    assignTimetable: (kind, timetableId) => {
      const { widgetTimetable } = settingsService.store.getState();
      settingsService.updateSettings({ widgetTimetable: { ...widgetTimetable, [kind]: timetableId } });
      void syncWidgets();
    },
  };
};
