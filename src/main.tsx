import type { ReactElement } from 'react';

import { App } from './app/App';
import { addUncaughtErrorListener } from './infrastructures/addUncaughtErrorListener';
import { registerBackgroundRefresh } from './infrastructures/backgroundRefresh';
import { createAsyncStorageStore } from './infrastructures/createAsyncStorageStore';
import { createNativeDeviceCalendar } from './infrastructures/createNativeDeviceCalendar';
import { createNativeDeviceSettings } from './infrastructures/createNativeDeviceSettings';
import { createNativeFileSharer } from './infrastructures/createNativeFileSharer';
import { createNativeFileSource } from './infrastructures/createNativeFileSource';
import { createNativeHaptics } from './infrastructures/createNativeHaptics';
import { createNativeLinkSource } from './infrastructures/createNativeLinkSource';
import { createNativePhotoLibrary } from './infrastructures/createNativePhotoLibrary';
import { createNativePrinter } from './infrastructures/createNativePrinter';
import { createNativeSoundPlayer } from './infrastructures/createNativeSoundPlayer';
import { createNativeViewCapturer } from './infrastructures/createNativeViewCapturer';
import { createNotifyKitScheduler } from './infrastructures/createNotifyKitScheduler';
import { createSystemClock } from './infrastructures/createSystemClock';
import { reportUnhandledRejections } from './infrastructures/reportUnhandledRejections';
import { NativeWidgetStorage } from './infrastructures/specs/NativeWidgetStorage';
import { runBackgroundRefresh } from './usecases/backgroundRefresh';
import { createServices } from './usecases/createServices';

// This runs as index.js loads, which registers the handler of background notification events before any arrives.
const services = createServices({
  alertScheduler: createNotifyKitScheduler(),
  clock: createSystemClock(),
  deviceCalendar: createNativeDeviceCalendar(),
  deviceSettings: createNativeDeviceSettings(),
  fileSharer: createNativeFileSharer(),
  fileSource: createNativeFileSource(),
  haptics: createNativeHaptics(),
  keyValueStore: createAsyncStorageStore(),
  linkSource: createNativeLinkSource(),
  photoLibrary: createNativePhotoLibrary(),
  printer: createNativePrinter(),
  soundPlayer: createNativeSoundPlayer(),
  viewCapturer: createNativeViewCapturer(),
  widgetStorage: NativeWidgetStorage,
});

addUncaughtErrorListener(async (error) => {
  services.diagnosticsService.recordError('uncaught', error);
  await services.storageService.waitUntilSaved();
});
reportUnhandledRejections();
registerBackgroundRefresh(() => runBackgroundRefresh(services));

export const Main = (): ReactElement => <App services={services} />;
