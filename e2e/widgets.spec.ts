import { buildEvent, buildTimetable, parseRange } from '../test/builders';
import { expect, test } from './support/fixtures';

test('the Lock Screen widget shows the next event of the timetable assigned to it', async ({ page, openApp }) => {
  const swim = buildEvent({ title: 'Swim', location: 'Pool', day: 3, ...parseRange('16:00-17:00') });
  await openApp({
    timetables: [
      buildTimetable({ name: 'A', events: [buildEvent()] }),
      buildTimetable({ name: 'B', sortIndex: 1, events: [swim] }),
    ],
  });
  await page.getByRole('button', { name: 'Menu' }).tap();
  await page.getByRole('button', { name: 'Settings', exact: true }).tap();
  await page.getByRole('button', { name: /^Widgets/ }).tap();
  const preview = page.getByRole('group', { name: 'Next event preview' });
  await expect(preview).toHaveText('Choose a timetable in the app');

  await page.getByRole('button', { name: 'Next event, None' }).tap();
  await page.getByRole('combobox', { name: 'Next event timetable' }).selectOption({ label: 'B' });

  await expect(preview).toHaveText(/Next · 16:00\s*Swim\s*Pool/);
});
