import type { Page } from '@playwright/test';

import { buildEvent, buildPreset, buildTimetable, parseRange } from '../test/builders';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getGridPoint } from './support/grid';
import { getCenter } from './support/touch';

const GREEN_RGB = 'rgb(27, 133, 82)';

const tapBlock = async (page: Page, name: RegExp) => {
  const { x, y } = await getCenter(getButton(page, name));
  await page.touchscreen.tap(x, y);
};

test('a drawn event is typed at once, saved and kept after a reload', async ({ page, openApp, touch }) => {
  await openApp({ timetables: [buildTimetable()] });

  await touch.drag(await getGridPoint(page, 1, '9:00'), await getGridPoint(page, 1, '10:30'));
  await expect(getButton(page, 'Start, 9:00')).toBeVisible();
  await expect(getButton(page, 'End, 10:30')).toBeVisible();
  await page.keyboard.type('Math');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Math, Monday, 9:00 to 10:30')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Math, Monday, 9:00 to 10:30')).toBeVisible();
});

test('a class with a preset takes one drag and two taps', async ({ page, openApp, touch }) => {
  await openApp({ timetables: [buildTimetable()], presets: [buildPreset({ title: 'Biology', color: '#1B8552' })] });

  await touch.drag(await getGridPoint(page, 2, '13:00'), await getGridPoint(page, 2, '14:00'));
  await getButton(page, 'Use Biology, Green').tap();
  await getButton(page, 'Save').tap();

  await expect(getButton(page, 'Biology, Tuesday, 13:00 to 14:00')).toHaveCSS('background-color', GREEN_RGB);
});

test('a group change recolors three events and keeps their times and notes', async ({ page, openApp }) => {
  const events = [
    buildEvent(),
    buildEvent({ day: 2, notes: 'Quiz', ...parseRange('11:00-12:00') }),
    buildEvent({ day: 3 }),
  ];
  await openApp({ timetables: [buildTimetable({ events })] });

  await tapBlock(page, /^Math, Monday/);
  await page.getByRole('radio', { name: 'Green' }).tap();
  await getButton(page, 'Apply to group…').tap();
  await expect(page.getByRole('checkbox', { name: 'Math in Blue becomes Math in Green' })).toHaveCount(3);
  await getButton(page, 'Apply to 3 events').tap();

  for (const time of ['Monday, 9:00 to 10:00', 'Tuesday, 11:00 to 12:00', 'Wednesday, 9:00 to 10:00']) {
    await expect(getButton(page, `Math, ${time}`)).toHaveCSS('background-color', GREEN_RGB);
  }
  await tapBlock(page, /^Math, Tuesday/);
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Quiz');
});

test('dragging the hue slider picks a custom color', async ({ page, openApp, touch }) => {
  await openApp({ timetables: [buildTimetable({ events: [buildEvent()] })] });
  await tapBlock(page, /^Math/);
  await getButton(page, 'Custom color').tap();
  const slider = page.getByLabel('Hue');
  // A trial tap waits until the sheet stops moving.
  await slider.tap({ trial: true });

  const center = await getCenter(slider);
  await touch.drag(center, { ...center, x: 0 });

  await expect(page.getByRole('textbox', { name: 'Hex color' })).toHaveValue('#CF1B1B');
});

test('a preset added on the Presets screen is suggested after a reload', async ({ page, openApp }) => {
  await openApp({ timetables: [buildTimetable()] });
  await getButton(page, 'Menu').tap();
  await getButton(page, 'Presets').tap();

  await getButton(page, 'Add preset').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Choir');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Edit Choir, Red')).toBeVisible();
  await page.reload();
  await getButton(page, 'Add').tap();

  await expect(getButton(page, 'Use Choir, Red')).toBeVisible();
});

test('a sheet takes the full height when the phone turns to landscape', async ({ page, openApp }) => {
  await openApp({ timetables: [buildTimetable()] });
  await getButton(page, 'Add').tap();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(async () => (await getCenter(page.getByTestId('sheet-handle'))).y).toBeLessThan(40);
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ timetables: [buildTimetable({ events: [buildEvent()] })] });
    await tapBlock(page, /^Math/);
    await page.getByRole('textbox', { name: 'Title' }).fill('Algebra');
  });

  test('saving keeps a move made beside the pane', async ({ page, touch }) => {
    await touch.holdAndDrag(await getGridPoint(page, 1, '9:30'), await getGridPoint(page, 3, '13:30'));
    await expect(getButton(page, 'Start, 13:00')).toBeVisible();

    await getButton(page, 'Save').tap();

    await expect(getButton(page, 'Algebra, Wednesday, 13:00 to 14:00')).toBeVisible();
  });

  test('the draft survives the change from pane to sheet', async ({ page }) => {
    await page.setViewportSize({ width: 500, height: 820 });

    await expect(page.getByRole('dialog').getByRole('textbox', { name: 'Title' })).toHaveValue('Algebra');
  });

  test('the back button asks before it discards the draft', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(page.getByRole('heading', { name: 'Discard changes?' })).toBeVisible();
  });
});
