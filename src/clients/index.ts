import type { AlertScheduler } from './alertScheduler';
import type { Clock } from './clock';
import type { DeviceSettings } from './deviceSettings';
import type { FileSharer } from './fileSharer';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';
import type { PhotoLibrary } from './photoLibrary';
import type { Printer } from './printer';
import type { SoundPlayer } from './soundPlayer';
import type { ViewCapturer } from './viewCapturer';

/** The device interfaces that an entry point implements and passes to `createServices`. */
export type Clients = {
  alertScheduler: AlertScheduler;
  clock: Clock;
  deviceSettings: DeviceSettings;
  fileSharer: FileSharer;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  photoLibrary: PhotoLibrary;
  printer: Printer;
  soundPlayer: SoundPlayer;
  viewCapturer: ViewCapturer;
};
