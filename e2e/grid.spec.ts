import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable, parseRange } from '../test/builders';
import { expect, test } from './support/fixtures';
import { getColumnPoint, getGridPoint } from './support/grid';
import { getCenter } from './support/touch';

const AT_START = { name: 'Math, Monday, 9:00 to 10:00' };
const buildGridData = (overrides = {}) => ({ timetables: [buildTimetable({ events: [buildEvent()], ...overrides })] });

test('acceptance check 2: a drawn event shows live labels, opens the editor and appears on save', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp(buildGridData({ events: [] }));

  await touch.down(await getGridPoint(page, 1, '9:00'));
  await touch.moveTo(await getGridPoint(page, 1, '9:45'));
  await expect(page.getByTestId('drag-start-label')).toHaveValue('9:00');
  await expect(page.getByTestId('drag-end-label')).toHaveValue('9:45');
  await touch.moveTo(await getGridPoint(page, 1, '10:30'));
  await expect(page.getByTestId('drag-end-label')).toHaveValue('10:30');
  await touch.up();

  await page.getByRole('textbox', { name: 'Title' }).fill('Math');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('button', { name: 'Math, Monday, 9:00 to 10:30' })).toBeVisible();
});

test('acceptance check 3: an end 3 minutes before a neighbor shows a guide and snaps', async ({
  page,
  openApp,
  touch,
}) => {
  const neighbors = ['9:00-10:00', '14:00-15:00'].map((range) =>
    buildEvent({ title: 'Art', day: 2, ...parseRange(range) }),
  );
  await openApp(buildGridData({ events: [buildEvent(), ...neighbors] }));

  await touch.down(await getGridPoint(page, 1, '9:30'));
  await touch.hold();
  await touch.moveTo(await getGridPoint(page, 2, '13:27'));
  await expect(page.getByTestId('snap-guide')).toHaveCSS('opacity', '1');
  await touch.up();

  await expect(page.getByRole('button', { name: 'Math, Tuesday, 13:00 to 14:00' })).toBeVisible();
});

test('acceptance check 4: undo returns a moved event and redo moves it again', async ({ page, openApp, touch }) => {
  await openApp(buildGridData());
  await touch.holdAndDrag(await getGridPoint(page, 1, '9:30'), await getGridPoint(page, 3, '14:30'));

  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(page.getByRole('button', AT_START)).toBeVisible();
  await page.getByRole('button', { name: 'Redo' }).tap();
  await expect(page.getByRole('button', { name: 'Math, Wednesday, 14:00 to 15:00' })).toBeVisible();
});

test('acceptance check 5: nothing moves in a locked timetable', async ({ page, openApp, touch }) => {
  await openApp(buildGridData());
  await page.getByRole('button', { name: 'Lock', exact: true }).tap();
  await expect(page.getByText('Timetable locked')).toBeVisible();

  await touch.holdAndDrag(await getCenter(page.getByRole('button', AT_START)), await getGridPoint(page, 3, '14:30'));

  await expect(page.getByRole('button', AT_START)).toBeVisible();
});

test('a moved and resized event is still there after a reload', async ({ page, openApp, touch }) => {
  await openApp(buildGridData());
  await touch.holdAndDrag(await getGridPoint(page, 1, '9:30'), await getGridPoint(page, 2, '11:30'));
  await page.getByTestId('end-handle').waitFor();
  await touch.drag(await getGridPoint(page, 2, '12:00'), await getGridPoint(page, 2, '13:15'));
  const block = page.getByRole('button', { name: 'Math, Tuesday, 11:00 to 13:15' });
  await block.waitFor();

  await page.reload();

  await expect(block).toBeVisible();
});

test('a lesson moves by period', async ({ page, openApp, touch }) => {
  await openApp({ timetables: [buildPeriodTimetable({ events: [buildLesson(1, 2)] })] });

  await touch.holdAndDrag(await getColumnPoint(page, 1, 0.1), await getColumnPoint(page, 4, 0.99));

  await expect(page.getByRole('button', { name: 'Math, Thursday, 12:10 to 13:50' })).toBeVisible();
});

for (const interruption of ['the system', 'a second finger']) {
  test(`a drag that ${interruption} interrupts changes nothing`, async ({ page, openApp, touch }) => {
    await openApp(buildGridData());
    await touch.down(await getGridPoint(page, 1, '9:30'));
    await touch.hold();
    await touch.moveTo(await getGridPoint(page, 3, '14:30'));
    await expect(page.getByTestId('drag-start-label')).toHaveValue('14:00');

    if (interruption === 'the system') {
      await touch.cancel();
    } else {
      await touch.addSecondFinger(await getGridPoint(page, 5, '10:00'));
      await touch.up();
    }

    await expect(page.getByTestId('drag-block')).toBeHidden();
    await expect(page.getByRole('button', AT_START)).toBeVisible();
  });
}

test('a second finger that rests starts no drag of its own', async ({ page, openApp, touch }) => {
  await openApp(buildGridData());
  await touch.down(await getGridPoint(page, 1, '9:30'));
  await touch.hold();

  await touch.addSecondFinger(await getGridPoint(page, 5, '10:00'));
  await touch.hold();

  await expect(page.getByTestId('drag-block')).toBeHidden();
});

test('the grid takes a drag again after a second finger', async ({ page, openApp, touch }) => {
  await openApp(buildGridData());
  await touch.down(await getGridPoint(page, 1, '9:30'));
  await touch.hold();
  await touch.addSecondFinger(await getGridPoint(page, 5, '10:00'));
  await touch.up();

  await touch.holdAndDrag(await getGridPoint(page, 1, '9:30'), await getGridPoint(page, 2, '9:30'));

  await expect(page.getByRole('button', { name: 'Math, Tuesday, 9:00 to 10:00' })).toBeVisible();
});
