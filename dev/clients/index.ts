import type { Clients } from '../../src/clients';
import { createBrowserClock } from './clock';
import { createBrowserDeviceSettings } from './deviceSettings';
import { createBrowserFileSharer } from './fileSharer';
import { createBrowserHaptics } from './haptics';
import { createBrowserKeyValueStore } from './keyValueStore';

export const createBrowserClients = (query: URLSearchParams): Clients => ({
  clock: createBrowserClock(query.get('now')),
  deviceSettings: createBrowserDeviceSettings(),
  fileSharer: createBrowserFileSharer(),
  haptics: createBrowserHaptics(),
  keyValueStore: createBrowserKeyValueStore(),
});
