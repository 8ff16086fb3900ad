import { buildTimetable } from '../test/builders';
import { expect, test } from './support/fixtures';

test.beforeEach(({ openApp }) =>
  openApp({ timetables: [buildTimetable(), buildTimetable({ name: 'Family', sortIndex: 1 })] }),
);

test('the timetable chosen in the drawer is open after a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Menu' }).tap();
  await page.getByRole('radio', { name: 'Family' }).tap();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Family' })).toBeVisible();
});

test('"All timetables" leads to the switcher', async ({ page }) => {
  await page.getByRole('button', { name: 'Menu' }).tap();

  await page.getByRole('button', { name: 'All timetables' }).tap();

  await expect(page.getByRole('heading', { name: 'Timetables' })).toBeVisible();
});
