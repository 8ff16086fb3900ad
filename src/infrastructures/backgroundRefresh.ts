import { AppRegistry } from 'react-native';

import { NativeBackgroundRefreshIOS, type Spec } from './specs/NativeBackgroundRefreshIOS';

/** BackgroundRefreshWorker.kt starts the headless task of this name. */
const ANDROID_TASK_KEY = 'BackgroundRefresh';

const handleNextIosTask = async (nativeModule: Spec, refresh: () => Promise<void>): Promise<void> => {
  await nativeModule.waitForTask();
  try {
    await refresh();
  } finally {
    nativeModule.finishTask();
    void handleNextIosTask(nativeModule, refresh);
  }
};

/** Call it as the bundle loads: a refresh starts JavaScript without rendering anything. */
export const registerBackgroundRefresh = (refresh: () => Promise<void>): void => {
  if (NativeBackgroundRefreshIOS) void handleNextIosTask(NativeBackgroundRefreshIOS, refresh);
  else AppRegistry.registerHeadlessTask(ANDROID_TASK_KEY, () => refresh);
};
