import { buildEvent, buildTimetable } from '../test/builders';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ timetables: [buildTimetable({ events: [buildEvent()] })] });
  await page.getByRole('button', { name: 'Menu' }).tap();
  await page.getByRole('button', { name: 'Settings', exact: true }).tap();
});

test('the first day of the week leads the grid after a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'First day of week, Monday' }).tap();
  await page.getByRole('combobox', { name: 'First day of week' }).selectOption({ label: 'Thursday' });

  await page.reload();

  await expect(page.getByTestId(/^day-column-/).first()).toHaveAttribute('data-testid', 'day-column-4');
});

test('the 12-hour format applies to the grid', async ({ page }) => {
  await page.getByRole('radio', { name: '12-hour' }).tap();

  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('button', { name: 'Math, Monday, 9:00 AM to 10:00 AM' })).toBeVisible();
});

test('the system theme follows a change of the device’s color scheme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(245, 245, 246)');
});

test('the last license can be reached by scrolling', async ({ page }) => {
  await page.getByRole('button', { name: 'About' }).tap();
  await page.getByRole('button', { name: 'Licenses' }).tap();
  await page.getByRole('button', { name: /^Pretendard/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: 'zustand, MIT' })).toBeInViewport({ timeout: 500 });
  }).toPass();
});
