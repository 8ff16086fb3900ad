import { buildEvent, buildTimetable, parseRange } from '../test/builders';
import { expect, test } from './support/fixtures';
import { getGridPoint } from './support/grid';

const WHOLE_DAY = '0:00-24:00';
const getPoint = (page, time) => getGridPoint(page, 2, time, WHOLE_DAY);
const getScrollOffset = (page) => page.getByTestId('grid-scroll-view').evaluate((element) => element.scrollTop);
const buildTallGridData = (events = []) => ({
  timetables: [buildTimetable({ rangeStartMin: 0, rangeEndMin: 1440, events })],
  settings: { isHoldHintDismissed: true },
});

test.use({ viewport: { width: 320, height: 568 } });

test('a swipe scrolls a tall grid and draws nothing', async ({ page, openApp, touch }) => {
  await openApp(buildTallGridData());

  await touch.down(await getPoint(page, '10:00'));
  await touch.moveTo(await getPoint(page, '3:00'), 4);
  await touch.up();

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(100);
  await expect(page.getByText('New event')).toBeHidden();
});

test('a hold starts drawing on a scrolled grid', async ({ page, openApp, touch }) => {
  await openApp(buildTallGridData([buildEvent()]));
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(0);

  await touch.down(await getPoint(page, '12:00'));
  await touch.hold();
  await touch.moveTo(await getPoint(page, '14:30'));

  await expect(page.getByTestId('drag-start-label')).toHaveValue('12:00');
  await expect(page.getByTestId('drag-end-label')).toHaveValue('14:30');
});

test('a drag at the bottom edge scrolls to the end of the day', async ({ page, openApp, touch }) => {
  await openApp(buildTallGridData([buildEvent({ day: 2, ...parseRange('1:00-3:00') })]));
  const origin = await getPoint(page, '2:00');

  await touch.down(origin);
  await touch.hold();
  await touch.moveTo({ x: origin.x, y: 530 });
  await expect(page.getByTestId('drag-end-label')).toHaveValue('24:00');
  await touch.up();

  await expect(page.getByRole('button', { name: 'Math, Tuesday, 22:00 to 24:00' })).toBeVisible();
});

test('a handle resizes without a hold, instead of scrolling', async ({ page, openApp, touch }) => {
  await openApp(buildTallGridData([buildEvent({ day: 2, ...parseRange('1:00-3:00') })]));
  await touch.holdAndDrag(await getPoint(page, '2:00'), await getPoint(page, '6:00'));
  await page.getByTestId('start-handle').waitFor();

  await touch.drag(await getPoint(page, '5:00'), await getPoint(page, '3:00'));

  await expect(page.getByRole('button', { name: 'Math, Tuesday, 3:00 to 7:00' })).toBeVisible();
});
