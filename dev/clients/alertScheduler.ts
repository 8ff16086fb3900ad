import type { AlertScheduler } from '../../src/clients/alertScheduler';
import { createFakeAlertScheduler } from '../../test/fakes/fakeAlertScheduler';

/** Keeps the notifications in memory, with the cap of iOS, and delivers none. Opening the settings grants permission. */
export const createBrowserAlertScheduler = (isDenied: boolean): AlertScheduler => {
  const scheduler = createFakeAlertScheduler();
  if (isDenied) scheduler.permission.status = 'denied';

  return {
    ...scheduler,
    openSettings: async () => {
      scheduler.permission.status = 'granted';
      // react-native-web reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
};
