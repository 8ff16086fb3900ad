import { buildTimetable } from '../test/builders';
import { tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

for (const [role, name] of [
  ['radio', 'Red'],
  ['checkbox', 'Monday'],
]) {
  test(`the editor's ${role} "${name}" is 44 points wide on a small phone`, async ({ page, openApp }) => {
    await openApp({ timetables: [buildTimetable()] });

    await tapButton(page, 'Add');

    expect((await page.getByRole(role, { name }).boundingBox()).width).toBeGreaterThanOrEqual(44);
  });
}
