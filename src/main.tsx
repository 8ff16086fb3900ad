import type { ReactElement } from 'react';

import { App } from './app/App';
import { addUncaughtErrorListener } from './infrastructures/addUncaughtErrorListener';
import { createAsyncStorageStore } from './infrastructures/createAsyncStorageStore';
import { createNativeDeviceSettings } from './infrastructures/createNativeDeviceSettings';
import { createNativeFileSharer } from './infrastructures/createNativeFileSharer';
import { createNativeHaptics } from './infrastructures/createNativeHaptics';
import { createSystemClock } from './infrastructures/createSystemClock';
import { createServices } from './usecases/createServices';

const services = createServices({
  clock: createSystemClock(),
  deviceSettings: createNativeDeviceSettings(),
  fileSharer: createNativeFileSharer(),
  haptics: createNativeHaptics(),
  keyValueStore: createAsyncStorageStore(),
});

addUncaughtErrorListener(async (error) => {
  services.diagnosticsService.recordError('uncaught', error);
  await services.storageService.waitUntilSaved();
});

export const Main = (): ReactElement => <App services={services} />;
