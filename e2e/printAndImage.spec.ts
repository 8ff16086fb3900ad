import { readFileSync } from 'node:fs';

import { buildEvent, buildTimetable, parseRange } from '../test/builders';
import { tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

const TITLES = [
  '선형대수학 Linear Algebra',
  '高等数学与概率论基础课程',
  'Gym ⚽⚽',
  'Биология и химия',
  'Thermodynamics',
];
const RANGES = ['7:00-7:10', '8:00-8:30', '9:00-10:00', '9:30-11:00', '20:00-21:00'];

const events = TITLES.flatMap((title, titleIndex) =>
  RANGES.map((range, index) => buildEvent({ title: `${title} ${index}`, day: titleIndex + 1, ...parseRange(range) })),
);
const storedData = { timetables: [buildTimetable({ name: '봄 학기', events })] };

const openOutput = async (page, name) => {
  await tapButton(page, 'Share');
  await tapButton(page, name);
};

const downloadWith = async (page, buttonName) => {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)]);
  return { fileName: download.suggestedFilename(), content: readFileSync(await download.path()) };
};

/** The page's texts that the browser shows without an ellipsis. */
const listCompleteTexts = (page) =>
  page
    .getByTestId('timetable-page')
    .locator('div[dir]')
    .evaluateAll((nodes) =>
      nodes
        .filter((node) => node.scrollWidth <= node.clientWidth && node.scrollHeight < node.clientHeight + 5)
        .map((node) => node.textContent),
    );

test('every title can be read in full on every paper', async ({ openApp, page }) => {
  await openApp(storedData);
  await openOutput(page, 'Print');

  for (const paperName of ['A4', 'A5', 'Letter', 'Legal']) {
    for (const orientation of ['Portrait', 'Landscape']) {
      await page.getByRole('radio', { name: paperName }).tap();
      await page.getByRole('radio', { name: orientation }).tap();

      const texts = await listCompleteTexts(page);
      const missingEvents = events.filter(({ title }) => !texts.some((text) => text.endsWith(title)));
      expect(missingEvents, `${paperName} ${orientation}`).toEqual([]);
    }
  }
});

test('the shared PDF is one page of the chosen size at 240 dpi', async ({ openApp, page }) => {
  await openApp(storedData);
  await openOutput(page, 'Print');
  await page.getByRole('radio', { name: 'Letter' }).tap();
  await page.getByRole('radio', { name: 'Landscape' }).tap();

  const { fileName, content } = await downloadWith(page, 'Share PDF');

  expect(fileName).toBe('봄 학기.pdf');
  expect(content.toString('latin1').match(/^\/(Width|Height|MediaBox) .*/gm)).toEqual([
    '/Width 2640',
    '/Height 2040',
    '/MediaBox [0 0 792 612]',
  ]);
});

test('the PDF of a rotation has a page for each week', async ({ openApp, page }) => {
  await openApp({ timetables: [buildTimetable({ rotationWeekCount: 3, rotationStartDate: '2027-03-01' })] });
  await openOutput(page, 'Print');

  const { content } = await downloadWith(page, 'Share PDF');

  expect(content.toString('latin1').match(/^\/MediaBox/gm)).toHaveLength(3);
});

test('Print opens the PDF in a new tab', async ({ openApp, page, context }) => {
  await openApp(storedData);
  await openOutput(page, 'Print');

  await tapButton(page, 'Print');

  await expect.poll(() => context.pages().length).toBe(2);
});

test('a timetable without events is saved as an image of 1800 by 2400 pixels', async ({ openApp, page }) => {
  await openApp({ timetables: [buildTimetable()] });
  await openOutput(page, 'Image');

  const { content } = await downloadWith(page, 'Save image');

  // The IHDR chunk of a PNG has the width at byte 16 and the height at byte 20.
  expect([content.readUInt32BE(16), content.readUInt32BE(20)]).toEqual([1800, 2400]);
});

test('after a denial, the image is saved once Settings grants the permission', async ({ openApp, page }) => {
  await openApp(storedData);
  await page.goto('/?deny=photos');
  await openOutput(page, 'Image');
  await tapButton(page, 'Save image');

  await tapButton(page, 'Open Settings');
  await tapButton(page, 'Try again');

  await expect(page.getByText('Saved to your photos')).toBeVisible();
});
