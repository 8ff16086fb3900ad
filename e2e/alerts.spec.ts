import type { Page } from '@playwright/test';

import { buildEvent, buildTimetable } from '../test/builders';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/touch';

const DENIED_TEXT = 'Notifications are off – open Settings';

const openMath = async (page: Page) => {
  const { x, y } = await getCenter(getButton(page, /^Math/));
  await page.touchscreen.tap(x, y);
};

test.beforeEach(({ openApp }) => openApp({ timetables: [buildTimetable({ events: [buildEvent()] })] }));

test('a tap on a sound loads its file and marks it', async ({ page }) => {
  await openMath(page);
  await getButton(page, 'Alert 1, None').tap();
  const response = page.waitForResponse(/alert_harp\.wav/);

  await page.getByRole('radio', { name: 'Harp' }).tap();

  expect((await response).ok()).toBe(true);
  await expect(page.getByRole('radio', { name: 'Harp' })).toBeChecked();
});

test('with notifications denied, the warning shows and the alert is stored', async ({ page }) => {
  await page.goto(`${page.url()}&deny=notifications`);
  await openMath(page);

  await getButton(page, 'Alert 1, None').tap();
  await page.getByRole('combobox', { name: 'When' }).selectOption({ label: '30 min before' });
  await getButton(page, 'Done').tap();
  await expect(getButton(page, DENIED_TEXT)).toBeVisible();
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await page.reload();
  await openMath(page);
  await expect(getButton(page, 'Alert 1, 30 min before · Chime')).toBeVisible();
});

test('granting permission in Settings removes the warning', async ({ page }) => {
  await page.goto(`${page.url()}&deny=notifications`);
  await openMath(page);

  await getButton(page, DENIED_TEXT).tap();

  await expect(getButton(page, DENIED_TEXT)).toBeHidden();
});
