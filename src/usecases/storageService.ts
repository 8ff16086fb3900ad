import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileSharer } from '../clients/fileSharer';
import type { KeyValueStore } from '../clients/keyValueStore';
import type { UnreadableRecord } from '../entities/unreadableRecord';
import { createRecordRepository } from '../repositories/recordRepository';
import { DIAGNOSTICS_RECORD, getTimetableKey } from '../repositories/recordTypes';
import { createWriteQueue } from '../repositories/writeQueue';
import { type PersistedStores, saveStoreChanges } from './persistedStores';
import { loadRecords } from './recordLoader';
import { selectTimetable } from './timetableStore';

type StorageState = {
  loadStatus: 'idle' | 'loading' | 'loaded' | 'failed';
  unreadableRecords: UnreadableRecord[];
  hasFailedWrite: boolean;
};

export type StorageService = {
  store: StoreApi<StorageState>;
  /** Fills the stores, opens the last opened timetable and starts saving changes. Call it again after a failure. */
  loadAll: () => Promise<void>;
  isLoaded: () => boolean;
  isTimetableUnreadable: (timetableId: string) => boolean;
  retryFailedWrites: () => void;
  /** Resolves when no write is running, with whether every change is saved. */
  waitUntilSaved: () => Promise<boolean>;
  retryUnreadableRecords: () => Promise<void>;
  shareUnreadableRecord: (rawText: string) => Promise<void>;
  deleteUnreadableRecord: (key: string) => void;
};

type Dependencies = { stores: PersistedStores; keyValueStore: KeyValueStore; fileSharer: FileSharer };

export const createStorageService = ({ stores, keyValueStore, fileSharer }: Dependencies): StorageService => {
  const { timetableStore, settingsService, diagnosticsService } = stores;
  const store = createStore<StorageState>(() => ({ loadStatus: 'idle', unreadableRecords: [], hasFailedWrite: false }));

  const writeQueue = createWriteQueue({
    onFailureChange: (hasFailedWrite) => {
      if (hasFailedWrite !== store.getState().hasFailedWrite) store.setState({ hasFailedWrite });
    },
    onError: (key, error) => {
      // Recording a failed write of the diagnostics record would write that record again, without end.
      if (key !== DIAGNOSTICS_RECORD.key) diagnosticsService.recordError('storage.write', error);
    },
  });
  const repository = createRecordRepository(keyValueStore, writeQueue);

  const isUnreadable = (key: string): boolean =>
    store.getState().unreadableRecords.some((record) => record.key === key);

  const writeUnlessUnreadable = (key: string, value: unknown): void => {
    if (!isUnreadable(key)) repository.writeRecord(key, value);
  };

  // Two concurrent retries would both add the same timetable.
  let lastRetry = Promise.resolve();
  const reloadUnreadableRecords = async (): Promise<void> => {
    const keys = store.getState().unreadableRecords.map((record) => record.key);
    store.setState({ unreadableRecords: await loadRecords(repository, stores, keys) });
  };

  return {
    store,

    loadAll: async () => {
      if (['loading', 'loaded'].includes(store.getState().loadStatus)) return;
      store.setState({ loadStatus: 'loading' });
      try {
        const unreadableRecords = await loadRecords(repository, stores, await repository.listKeys());
        const { lastOpenedTimetableId } = settingsService.store.getState();
        const lastOpened = selectTimetable(timetableStore.getState(), lastOpenedTimetableId);
        timetableStore.setState({ openTimetableId: lastOpened?.id ?? null });
        saveStoreChanges(stores, { writeRecord: writeUnlessUnreadable, removeRecord: repository.removeRecord });
        store.setState({ loadStatus: 'loaded', unreadableRecords });
      } catch (error) {
        diagnosticsService.recordError('storage.listKeys', error);
        store.setState({ loadStatus: 'failed' });
      }
    },

    isLoaded: () => store.getState().loadStatus === 'loaded',
    isTimetableUnreadable: (timetableId) => isUnreadable(getTimetableKey(timetableId)),
    retryFailedWrites: writeQueue.retryFailed,
    waitUntilSaved: writeQueue.waitUntilIdle,
    retryUnreadableRecords: () => (lastRetry = lastRetry.then(reloadUnreadableRecords)),

    shareUnreadableRecord: (rawText) =>
      fileSharer.shareTextFile({ fileName: 'sketchweek-raw-data.txt', mimeType: 'text/plain', text: rawText }),

    deleteUnreadableRecord: (key) => {
      repository.removeRecord(key);
      store.setState((state) => ({
        unreadableRecords: state.unreadableRecords.filter((record) => record.key !== key),
      }));
    },
  };
};
