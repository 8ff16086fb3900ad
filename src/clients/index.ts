import type { AlertScheduler } from './alertScheduler';
import type { Clock } from './clock';
import type { DeviceCalendar } from './deviceCalendar';
import type { DeviceSettings } from './deviceSettings';
import type { FileSharer } from './fileSharer';
import type { FileSource } from './fileSource';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';
import type { LinkSource } from './linkSource';
import type { PhotoLibrary } from './photoLibrary';
import type { Printer } from './printer';
import type { SoundPlayer } from './soundPlayer';
import type { ViewCapturer } from './viewCapturer';
import type { WidgetStorage } from './widgetStorage';

/** The device interfaces that an entry point implements and passes to `createServices`. */
export type Clients = {
  alertScheduler: AlertScheduler;
  clock: Clock;
  deviceCalendar: DeviceCalendar;
  deviceSettings: DeviceSettings;
  fileSharer: FileSharer;
  fileSource: FileSource;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  linkSource: LinkSource;
  photoLibrary: PhotoLibrary;
  printer: Printer;
  soundPlayer: SoundPlayer;
  viewCapturer: ViewCapturer;
  widgetStorage: WidgetStorage;
};
