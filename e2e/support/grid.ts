import type { Page } from '@playwright/test';

import { parseRange, parseTime } from '../../test/builders';
import type { Point } from './touch';

/** The point at `fraction` of the height of a day's column. */
export const getColumnPoint = async (page: Page, day: number, fraction: number): Promise<Point> => {
  const box = await page.getByTestId(`day-column-${day}`).boundingBox();
  if (!box) throw new Error(`Expected the column of day ${day} to be visible.`);

  return { x: box.x + box.width / 2, y: box.y + box.height * fraction };
};

/** The point of `time` in an unzoomed clock grid that shows `visibleRange`. */
export const getGridPoint = (page: Page, day: number, time: string, visibleRange = '8:00-18:00') => {
  const { startMin, endMin } = parseRange(visibleRange);
  return getColumnPoint(page, day, (parseTime(time) - startMin) / (endMin - startMin));
};
