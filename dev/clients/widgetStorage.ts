import type { WidgetStorage } from '../../src/clients/widgetStorage';

/** The snapshot is in `sessionStorage`, apart from the app's records. A browser has no Siri to queue commands. */
export const createBrowserWidgetStorage = (): WidgetStorage => ({
  writeSnapshot: async (json) => sessionStorage.setItem('widget-snapshot.json', json),
  listCommandFiles: async () => [],
  deleteCommandFile: async () => {},
});
