import { readFile } from 'node:fs/promises';

import { buildEvent, buildTimetable } from '../test/builders';
import { buildShareFileText } from '../test/shareFiles';
import { importFile, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

const timetable = buildTimetable({
  events: [buildEvent({ location: 'B204' }), buildEvent({ title: '미술 🎨', day: 3 })],
});

const downloadFile = async (page, buttonName) => {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
};

const openCalendarExport = async (page) => {
  await tapButton(page, 'Share');
  await tapButton(page, 'Calendar export');
};

test('an exported backup imports as a copy with identical events', async ({ page, openApp }) => {
  await openApp({ timetables: [timetable] });
  await tapButton(page, 'Share');
  const backup = await downloadFile(page, 'Backup file');
  await tapButton(page, 'Back');
  await tapButton(page, 'Menu');
  await tapButton(page, 'All timetables');

  await importFile(page, backup.buffer.toString());

  await expect(page.getByRole('heading', { name: 'Spring semester (copy)' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Math, Monday, 9:00 to 10:00, B204' })).toBeVisible();
  await expect(page.getByRole('button', { name: '미술 🎨, Wednesday, 9:00 to 10:00' })).toBeVisible();
});

test('importing a text file shows the error and adds no timetable', async ({ page, openApp }) => {
  await openApp();

  await importFile(page, 'Milk, eggs, bread');

  await expect(page.getByText("This file isn't a timetable")).toBeVisible();
  await page.reload();
  await expect(page.getByText('Create your first timetable')).toBeVisible();
});

test('an opened file asks before it discards a changed form', async ({ page, openApp }) => {
  await openApp({ timetables: [timetable] });
  await tapButton(page, 'Timetable settings');
  await page.getByRole('textbox', { name: 'Name' }).fill('Autumn');

  await page.evaluate((text) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text], 'Year 9.sketchweek'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, buildShareFileText());
  await tapButton(page, 'Discard and open');

  await expect(page.getByRole('heading', { name: 'Year 9 (copy)', exact: true })).toBeVisible();
});

test('events are added to a calendar over the picked dates', async ({ page, openApp }) => {
  await openApp({ timetables: [timetable] });
  await openCalendarExport(page);
  await page.getByRole('button', { name: 'First day' }).tap();
  await page.getByRole('radio', { name: 'Monday 15 March 2027' }).tap();

  await tapButton(page, 'Add to calendar');
  await tapButton(page, 'Add');

  await expect(page.getByText('Added 2 events to “Personal”')).toBeVisible();
});

test('a denied calendar permission offers the calendar file', async ({ page, openApp }) => {
  await openApp({ timetables: [timetable] });
  await page.goto(`${page.url()}&deny=calendar`);
  await openCalendarExport(page);

  await tapButton(page, 'Add to calendar');
  await page.getByText('You can share a calendar file instead').waitFor();
  const { buffer } = await downloadFile(page, 'Share calendar file');

  expect(buffer.toString()).toContain('DTSTART:20270315T090000');
});
