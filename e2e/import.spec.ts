import { buildListText, buildLongListText } from '../test/csvFiles';
import { ART_ENTRY, buildCalendar, buildEntry } from '../test/formats/calendarImport/calendarBuilders';
import { importFile, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a spreadsheet is imported without its unticked event', async ({ page, openApp }) => {
  await openApp();
  await importFile(page, 'Year 9\n;Lunes;Martes\n9:00;Math;Art\n9:30;Math;');
  await page.getByRole('checkbox', { name: /^Art/ }).tap();

  await tapButton(page, 'Import');

  await expect(page.getByRole('heading', { name: 'Year 9' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Math, Monday, 9:00 to 10:00' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Art/ })).toBeHidden();
});

test('a calendar file’s weekly event is imported, and its one-off is not', async ({ page, openApp }) => {
  await openApp();
  await importFile(page, buildCalendar(ART_ENTRY, buildEntry('SUMMARY:Exam', 'DTSTART:20270311T090000')));

  await tapButton(page, 'Import');

  await expect(page.getByRole('button', { name: /^Art, Tuesday, 14:00 to 15:00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Exam/ })).toBeHidden();
});

test('an ambiguous date is imported as answered', async ({ page, openApp }) => {
  await openApp();
  await importFile(page, buildListText('Math,05/04/2027,9:00,10:00'));

  await page.getByRole('radio', { name: /^Month first/ }).tap();
  await tapButton(page, 'Import');

  await expect(page.getByRole('button', { name: 'Math, Tuesday, 9:00 to 10:00' })).toBeVisible();
});

test('a spreadsheet’s rotation begins with the week that the user names', async ({ page, openApp }) => {
  await openApp();
  await importFile(page, 'Subject,Day,Time,Week\nMath,Mon,9:00-10:00,A\nArt,Mon,9:00-10:00,B');

  await page.getByRole('radio', { name: 'Week B' }).tap();
  await tapButton(page, 'Import');

  await expect(page.getByRole('button', { name: /^Art, Monday/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Math/ })).toBeHidden();
});

test('"Untick all" leaves the rows in place', async ({ page, openApp }) => {
  await openApp();
  await importFile(page, buildListText('Math,Mon,9:00,10:00'));
  await expect(page.getByRole('img', { name: 'Week with 1 event' })).toContainText('Math');
  const row = page.getByRole('checkbox', { name: /^Math/ });
  const { y: previousTop } = await row.boundingBox();

  await tapButton(page, 'Untick all');

  await expect(row).not.toBeChecked();
  expect((await row.boundingBox()).y).toBeCloseTo(previousTop, 0);
});

test('leaving the preview stores nothing', async ({ page, openApp }) => {
  await openApp();
  await importFile(page, buildListText('Math,Mon,9:00,10:00'));

  await tapButton(page, 'Back');
  await page.reload();

  await expect(page.getByText('Create your first timetable')).toBeVisible();
});

test('a spreadsheet in another encoding says how to save it', async ({ page, openApp }) => {
  await openApp();

  await importFile(page, Buffer.from(buildListText('Café,Mon,9:00,10:00'), 'latin1'));

  await expect(page.getByText('save it again as “CSV UTF-8”')).toBeVisible();
});

test('a 5 MB spreadsheet shows progress and can be cancelled', async ({ page, context, openApp }) => {
  await openApp();
  // Keeps the reading from ending before the tap on a fast computer.
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await importFile(page, buildLongListText(150_000));
  await page.getByRole('progressbar', { name: 'Reading the file…' }).waitFor();

  await tapButton(page, 'Cancel');

  await expect(page.getByRole('button', { name: 'Import file' })).toBeEnabled();
  await expect(page.getByRole('heading', { name: 'Import preview' })).toBeHidden();
});
