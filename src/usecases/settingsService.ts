import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '../entities/settings';

export type SettingsService = {
  store: StoreApi<Settings>;
  updateSettings: (changes: Partial<Settings>) => void;
};

export const createSettingsService = (): SettingsService => {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  return { store, updateSettings: (changes) => store.setState(changes) };
};
