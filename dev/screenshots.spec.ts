import type { Page } from '@playwright/test';

import { test } from '../e2e/support/fixtures';
import { getGridPoint } from '../e2e/support/grid';
import { buildPreset } from '../test/builders';
import { springSemester } from './samples/springSemester';
import { year9 } from './samples/year9';

const ANIMATION_TIMEOUT_MS = 1000;

const saveScreenshot = async (page: Page, name: string): Promise<void> => {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
};

test('drawing', async ({ page, openApp, touch }) => {
  await openApp({ timetables: [springSemester] });
  await touch.down(await getGridPoint(page, 2, '12:00'));
  await touch.moveTo(await getGridPoint(page, 2, '13:00'));
  await saveScreenshot(page, 'drawing');
});

test('periods', async ({ page, openApp }) => {
  await openApp({ timetables: [{ ...year9, locked: false }], settings: { theme: 'dark' } });
  await saveScreenshot(page, 'periods');
});

test('editor', async ({ page, openApp }) => {
  const presets = springSemester.events.slice(-4).map(({ title, color }) => buildPreset({ title, color }));
  await openApp({ timetables: [springSemester], presets });
  await page.getByRole('button', { name: /^Design Studio, Tuesday/ }).tap();
  await saveScreenshot(page, 'editor');
});

test('switcher', async ({ page, openApp }) => {
  await openApp({ timetables: [springSemester, year9], settings: { lastOpenedTimetableId: null } });
  await saveScreenshot(page, 'switcher');
});
