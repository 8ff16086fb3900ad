import { buildEvent } from '../test/builders';
import { buildRotatingTimetable } from '../test/weekBuilders';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getGridPoint } from './support/grid';

test('an event drawn into week B stays out of week A after a reload', async ({ page, openApp, touch }) => {
  await openApp({ timetables: [buildRotatingTimetable()] });
  await page.getByRole('tab', { name: 'Week B' }).tap();

  await touch.drag(await getGridPoint(page, 1, '9:00'), await getGridPoint(page, 1, '10:00'));
  await page.getByLabel('Title', { exact: true }).fill('Art');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, /^Art/)).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Week A' })).toHaveAttribute('aria-selected', 'true');
  await expect(getButton(page, /^Art/)).toBeHidden();
  await page.getByRole('tab', { name: 'Week B' }).tap();
  await expect(getButton(page, /^Art/)).toBeVisible();
});

test('a weekly event dragged in week A only keeps its day in week B', async ({ page, openApp, touch }) => {
  await openApp({ timetables: [buildRotatingTimetable({ events: [buildEvent()] })] });

  await touch.holdAndDrag(await getGridPoint(page, 1, '9:30'), await getGridPoint(page, 3, '9:30'));
  await getButton(page, 'Only week A').tap();
  await expect(getButton(page, 'Math, Wednesday, 9:00 to 10:00')).toBeVisible();

  await page.getByRole('tab', { name: 'Week B' }).tap();
  await expect(getButton(page, 'Math, Monday, 9:00 to 10:00')).toBeVisible();
});
