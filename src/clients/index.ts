import type { Clock } from './clock';
import type { DeviceSettings } from './deviceSettings';
import type { FileSharer } from './fileSharer';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';

/** The device interfaces that an entry point implements and passes to `createServices`. */
export type Clients = {
  clock: Clock;
  deviceSettings: DeviceSettings;
  fileSharer: FileSharer;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
};
