import type { Page } from '@playwright/test';

import { buildEvent, buildTimetable } from '../test/builders';
import { expect, test } from './support/fixtures';

const buildTimetables = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    buildTimetable({ name: `Week ${index + 1}`, sortIndex: index, events: [buildEvent()] }),
  );

const getCard = (page: Page, name: string) => page.getByRole('button', { name: `${name}, Mon–Fri` });
const expectCurrentCard = (page: Page, name: string) => expect(getCard(page, name)).toBeInViewport({ ratio: 1 });

const openSwitcher = async (page: Page) => {
  await page.getByRole('button', { name: 'Menu' }).tap();
  await page.getByRole('button', { name: 'All timetables' }).tap();
};

test('a fresh install creates a clock timetable with five empty columns', async ({ page, openApp }) => {
  await openApp();

  await page.getByRole('button', { name: 'Create your first timetable' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Spring semester');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('heading', { name: 'Spring semester' })).toBeVisible();
  await expect(page.getByTestId(/^day-column-/)).toHaveCount(5);
  await expect(page.getByText('Drag on the grid to add your first event')).toBeVisible();
});

test('a swipe turns to the next card', async ({ page, openApp, touch }) => {
  await openApp({ timetables: buildTimetables(3), settings: { lastOpenedTimetableId: null } });

  await touch.drag({ x: 330, y: 400 }, { x: 100, y: 400 });

  await expectCurrentCard(page, 'Week 2');
  await expect(page.getByRole('status', { name: 'Page 2 of 3' })).toBeVisible();
});

test('a card shows a miniature of its events', async ({ page, openApp }) => {
  await openApp({ timetables: buildTimetables(1), settings: { lastOpenedTimetableId: null } });

  await expect(getCard(page, 'Week 1').locator('svg').getByText('Math')).toBeVisible();
});

test('a duplicate comes into view', async ({ page, openApp }) => {
  await openApp({ timetables: buildTimetables(12), settings: { lastOpenedTimetableId: null } });

  await page.getByRole('button', { name: 'Options for Week 1', exact: true }).tap();
  await page.getByRole('button', { name: 'Duplicate' }).tap();

  await expectCurrentCard(page, 'Week 1 (copy)');
});

test.describe('with 100 timetables', () => {
  test.beforeEach(async ({ page, openApp }) => {
    const timetables = buildTimetables(100);
    await openApp({ timetables, settings: { lastOpenedTimetableId: timetables[59]?.id } });
    await openSwitcher(page);
    await expectCurrentCard(page, 'Week 60');
  });

  test('only the cards near the last opened one are mounted', async ({ page }) => {
    expect(await page.getByRole('button', { name: 'Options for' }).count()).toBeLessThan(10);
  });

  test('a mouse click turns to the previous card', async ({ page }) => {
    await page.getByRole('button', { name: 'Previous timetable' }).click();

    await expectCurrentCard(page, 'Week 59');
  });

  test('a rotation keeps the current card', async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });

    await expectCurrentCard(page, 'Week 60');
    await expect(page.getByText('60 of 100')).toBeVisible();
  });

  test('the next card takes over after a deletion', async ({ page }) => {
    await page.getByRole('button', { name: 'Options for Week 60' }).tap();
    await page.getByRole('button', { name: 'Delete' }).tap();
    await page.getByRole('dialog', { name: 'Delete “Week 60”?' }).getByRole('button', { name: 'Delete' }).tap();

    await expectCurrentCard(page, 'Week 61');
    await expect(page.getByText('60 of 99')).toBeVisible();
  });
});
