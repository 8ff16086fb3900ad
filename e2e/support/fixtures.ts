import { expect, test as baseTest } from '@playwright/test';

import { buildStoredItems, type StoredData } from '../../test/builders';
import { createTouchDriver, type TouchDriver } from './touch';

/** A Wednesday, and the time of the fake clock under Jest. */
const START_TIME = '2027-03-10T09:41';

type Fixtures = {
  /** Opens the app on a device that holds `storedData`. A reload keeps the changes made since. */
  openApp: (storedData?: StoredData) => Promise<void>;
  touch: TouchDriver;
  failOnConsoleError: void;
};

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ page }, provide) => {
    await provide(async (storedData = {}) => {
      await page.addInitScript((items) => {
        if (localStorage.length > 0) return;
        for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
      }, buildStoredItems(storedData));
      await page.goto(`/?now=${START_TIME}`);
      await page.getByRole('heading').first().waitFor();
    });
  },

  touch: async ({ page, context }, provide) => provide(createTouchDriver(await context.newCDPSession(page))),

  failOnConsoleError: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));

      await provide();

      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
