import type { Clients } from '../../src/clients';
import { createBrowserAlertScheduler } from './alertScheduler';
import { createBrowserClock } from './clock';
import { createBrowserDeviceCalendar } from './deviceCalendar';
import { createBrowserDeviceSettings } from './deviceSettings';
import { createBrowserFileSharer } from './fileSharer';
import { createBrowserFileSource } from './fileSource';
import { createBrowserHaptics } from './haptics';
import { createBrowserKeyValueStore } from './keyValueStore';
import { createBrowserLinkSource } from './linkSource';
import { createBrowserPhotoLibrary } from './photoLibrary';
import { createBrowserPrinter } from './printer';
import { createBrowserSoundPlayer } from './soundPlayer';
import { createBrowserViewCapturer } from './viewCapturer';
import { createBrowserWidgetStorage } from './widgetStorage';

const isDenied = (query: URLSearchParams, permission: string): boolean =>
  (query.get('deny') ?? '').split(',').includes(permission);

export const createBrowserClients = (query: URLSearchParams): Clients => ({
  alertScheduler: createBrowserAlertScheduler(isDenied(query, 'notifications')),
  clock: createBrowserClock(query.get('now')),
  deviceCalendar: createBrowserDeviceCalendar(isDenied(query, 'calendar')),
  deviceSettings: createBrowserDeviceSettings(),
  fileSharer: createBrowserFileSharer(),
  fileSource: createBrowserFileSource(),
  haptics: createBrowserHaptics(),
  keyValueStore: createBrowserKeyValueStore(),
  linkSource: createBrowserLinkSource(),
  photoLibrary: createBrowserPhotoLibrary(isDenied(query, 'photos')),
  printer: createBrowserPrinter(),
  soundPlayer: createBrowserSoundPlayer(),
  viewCapturer: createBrowserViewCapturer(),
  widgetStorage: createBrowserWidgetStorage(),
});
