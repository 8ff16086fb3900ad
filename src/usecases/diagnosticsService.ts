import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../clients/clock';
import type { FileSharer } from '../clients/fileSharer';
import { createDiagnosticEntry, type DiagnosticEntry } from '../entities/diagnostics';
import type { SettingsService } from './settingsService';

const MAX_ENTRY_COUNT = 200;

export type DiagnosticsService = {
  /** Ordered from the oldest entry to the newest. */
  store: StoreApi<DiagnosticEntry[]>;
  /** `operation` must be a constant of the code, never the user's text. */
  recordError: (operation: string, error: unknown) => void;
  /** Puts the stored entries before those that were recorded while they loaded. */
  restoreEntries: (storedEntries: DiagnosticEntry[]) => void;
  clearEntries: () => void;
  shareEntries: () => Promise<void>;
};

type Dependencies = { settingsService: SettingsService; clock: Clock; fileSharer: FileSharer };

export const createDiagnosticsService = ({ settingsService, clock, fileSharer }: Dependencies): DiagnosticsService => {
  const store = createStore<DiagnosticEntry[]>(() => []);
  const clearEntries = (): void => store.setState([], true);

  const setEntries = (entries: DiagnosticEntry[]): void => {
    if (settingsService.store.getState().diagnostics) store.setState(entries.slice(-MAX_ENTRY_COUNT), true);
  };

  settingsService.store.subscribe((settings, previous) => {
    if (previous.diagnostics && !settings.diagnostics) clearEntries();
  });

  return {
    store,
    recordError: (operation, error) =>
      setEntries([...store.getState(), createDiagnosticEntry(operation, error, clock.getNow())]),
    restoreEntries: (storedEntries) => setEntries([...storedEntries, ...store.getState()]),
    clearEntries,
    shareEntries: () =>
      fileSharer.shareTextFile({
        fileName: 'sketchweek-diagnostics.json',
        mimeType: 'application/json',
        text: JSON.stringify(store.getState(), null, 2),
      }),
  };
};
