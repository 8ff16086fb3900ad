import { buildEvent, buildTimetable, parseRange } from '../test/builders';
import { tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, openApp }) => {
  const timetables = [
    buildTimetable({ name: 'School', events: [buildEvent(parseRange('8:00-13:00'))] }),
    buildTimetable({
      name: 'Work',
      events: [
        buildEvent({ title: 'Shift', ...parseRange('13:45-16:00') }),
        buildEvent({ day: 2, ...parseRange('0:00-24:00') }),
      ],
    }),
  ];
  await openApp({ timetables, settings: { lastOpenedTimetableId: null } });
  await tapButton(page, 'Compare');
  await tapButton(page, 'Find free time');
});

test('both timetables are on one grid', async ({ page }) => {
  await expect(page.getByRole('img', { name: /^School: .*Monday, 8:00 to 13:00/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Work: Shift, Monday, 13:45 to 16:00' })).toBeVisible();
});

test('the list starts on the first screen, below a grid of 24 hours', async ({ page }) => {
  await expect(page.getByRole('img', { name: /^Work: Shift/ })).toBeVisible();
  await expect(page.getByText('Free for at least')).toBeInViewport();
});

test('a minimum length hides the shorter free time', async ({ page }) => {
  const monday = page.getByTestId('free-time-day-1');
  await monday.getByText('13:00–13:45').waitFor();

  await page.getByRole('radio', { name: '1 h' }).tap();

  await expect(monday).not.toContainText('13:00–13:45');
  await expect(monday).toContainText('16:00–18:00');
});
