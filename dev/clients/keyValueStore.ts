import type { KeyValueStore } from '../../src/clients/keyValueStore';

export const createBrowserKeyValueStore = (): KeyValueStore => ({
  listKeys: async () => Object.keys(localStorage),
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
});
