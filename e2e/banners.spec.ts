import { buildAlert, buildEvent, buildTimetable } from '../test/builders';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 844, height: 390 } });

test('three banners share one row in landscape', async ({ page, openApp }) => {
  const events = [buildEvent({ day: 6, alerts: [buildAlert()] })];
  await openApp({ timetables: [buildTimetable({ events, locked: true, alertsEnabled: false })] });

  const getTop = async (name: string) => (await getButton(page, name).boundingBox()).y;
  const tops = await Promise.all(['Unlock', 'Turn on alerts', 'Show'].map(getTop));

  expect(new Set(tops).size).toBe(1);
});
