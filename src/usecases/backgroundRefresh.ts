import type { Services } from './createServices';
import type { StorageService } from './storageService';

/** `loadAll` returns at once if the screens have already started it. */
const waitUntilLoadSettles = ({ store }: StorageService): Promise<void> =>
  new Promise((resolve) => {
    const resolveIfSettled = (): void => {
      if (store.getState().loadStatus === 'loading') return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(resolveIfSettled);
    resolveIfSettled();
  });

/**
 * Extends the alerts and the widget snapshot while the app is closed. It takes the services that the screens use, so it
 * reads the same in-memory data and its syncs queue behind theirs.
 */
export const runBackgroundRefresh = async ({
  storageService,
  commandService,
  alertService,
  widgetService,
}: Services): Promise<void> => {
  await storageService.loadAll();
  await waitUntilLoadSettles(storageService);
  await commandService.applyCommands();
  await Promise.all([alertService.syncAlerts(), widgetService.syncWidgets()]);
  // The system may suspend the process as soon as this resolves.
  await storageService.waitUntilSaved();
};
