import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../clients/keyValueStore';

/**
 * Uses the library's default store, which `RCTAsyncStorageExcludeFromBackup` in Info.plist includes in the iOS device
 * backup. A named database from `createAsyncStorage` is always excluded from it.
 */
export const createAsyncStorageStore = (): KeyValueStore => ({
  listKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
});
