import { buildTimetable, buildZoomRange } from '../test/builders';
import { expect, test } from './support/fixtures';
import { getColumnPoint } from './support/grid';

test('a drawing across a zoom boundary gets the exact times', async ({ page, openApp, touch }) => {
  await openApp({ timetables: [buildTimetable({ zoomRanges: [buildZoomRange('10:00-12:00', 3)] })] });
  // With two hours tripled, 8:00–18:00 is as tall as 14 unzoomed hours, and 10:00 is two of them from the top.
  const getPoint = (unzoomedHours: number) => getColumnPoint(page, 1, unzoomedHours / 14);

  await touch.drag(await getPoint(1.25), await getPoint(2 + 3 * (35 / 60)));

  await expect(page.getByRole('button', { name: 'Start, 9:15' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'End, 10:35' })).toBeVisible();
});

test('a zoom chosen in the sheet is stored with the timetable', async ({ page, openApp }) => {
  await openApp({ timetables: [buildTimetable()] });
  await page.getByRole('button', { name: 'Zoom' }).tap();
  await page.getByRole('button', { name: 'Zoom 8:00–10:00' }).tap();
  await page.getByRole('radio', { name: '3×' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await page.getByRole('button', { name: 'Zoom' }).tap();

  await expect(page.getByRole('radio', { name: '3×' })).toBeChecked();
});
