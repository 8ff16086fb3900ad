import type { Page } from '@playwright/test';

import { buildLesson, buildPeriodTimetable } from '../test/builders';
import { US_SCHOOL_PLAN } from '../test/schoolSchedules';
import { tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

const pickTime = async (page: Page, label: string, hour: string, minute: string) => {
  const chipName = new RegExp(`^${label}, `);
  await tapButton(page, chipName);
  await page.getByRole('switch', { name: 'Exact minutes' }).check();
  await page.getByLabel(`${label} hour`).selectOption({ label: hour });
  await page.getByLabel(`${label} minute`).selectOption({ label: minute });
  await tapButton(page, chipName);
};

test('the day of a real school comes out to the minute', async ({ page, openApp }) => {
  await openApp();
  await tapButton(page, 'New timetable');
  await page.getByRole('textbox', { name: 'Name' }).fill('Year 10');
  await page.getByRole('radio', { name: 'Periods' }).tap();
  await tapButton(page, 'Next');

  await pickTime(page, 'First period starts', '9', '00');
  await page.getByRole('textbox', { name: 'Class length' }).fill('54');
  await page.getByRole('textbox', { name: 'Break' }).fill('0');
  await tapButton(page, 'Increase Lunch after period');
  await tapButton(page, /^Period 3,/);
  await pickTime(page, 'Start', '11', '08');
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');
  await tapButton(page, 'Timetable settings');
  await tapButton(page, /^Periods, /);

  await expect(page.getByRole('button', { name: /^Period \d/ })).toContainText([
    '9:00–9:54',
    '9:54–10:48',
    '11:08–12:02',
    '12:02–12:56',
    '13:36–14:30',
    '14:30–15:24',
  ]);
});

test('the block days of a real school come out to the minute', async ({ page, openApp }) => {
  const events = [buildLesson(7, 7, { day: 4 }, US_SCHOOL_PLAN)];
  await openApp({ timetables: [buildPeriodTimetable({ periodPlan: US_SCHOOL_PLAN, events })] });
  await tapButton(page, 'Timetable settings');
  await tapButton(page, /^Periods, /);

  await tapButton(page, 'Different times on some days');
  for (const name of ['Tuesday', 'Thursday', 'Period 2', 'Period 4', 'Period 6']) {
    await page.getByRole('checkbox', { name }).tap();
  }
  await page.getByRole('textbox', { name: 'Length of every period' }).fill('90');
  await pickTime(page, 'Period 3 start', '10', '15');
  await pickTime(page, 'Period 5 start', '12', '32');
  await pickTime(page, 'Period 7 start', '14', '09');
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Tue, Thu, Period/ })).toContainText([
    '8:30–10:00',
    '10:15–11:45',
    '12:32–14:02',
    '14:09–15:39',
  ]);

  await tapButton(page, 'Save');
  await tapButton(page, 'Rebuild');
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Math, Thursday, 14:09 to 15:39' })).toBeVisible();
});

test.describe('a rebuild with 50-minute classes', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ timetables: [buildPeriodTimetable({ events: [buildLesson(4, 4)] })] });
    await tapButton(page, 'Timetable settings');
    await tapButton(page, /^Periods, /);
    await expect(page.getByRole('button', { name: 'Period 4, 11:15 to 12:00' })).toBeVisible();

    await tapButton(page, 'Increase Class length');
    await tapButton(page, 'Save');
    await tapButton(page, 'Rebuild');
    await tapButton(page, 'Back');
  });

  test('moves a bound event to the new times', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Math, Monday, 11:30 to 12:20' })).toBeVisible();
  });

  test('is undone in one step', async ({ page }) => {
    await tapButton(page, 'Undo');

    await expect(page.getByRole('button', { name: 'Math, Monday, 11:15 to 12:00' })).toBeVisible();
  });
});
