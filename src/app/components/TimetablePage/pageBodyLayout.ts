import { getMinimumAxisHeight } from '../../../entities/axisLayout';
import { sortDays } from '../../../entities/day';
import { layoutColumns } from '../../../entities/gridLayout';
import type { Size } from '../../../entities/paper';
import { hasOwnDates } from '../../../entities/recurrence';
import { isPeriodDisplay, type Timetable } from '../../../entities/timetable';
import { layoutWeek, type WeekLayout } from '../../../entities/weekLayout';
import { clamp } from '../../../entities/worklets/time';
import { hasCompleteTitle } from '../WeekGrid/blockText';
import { DAY_HEADER_HEIGHT } from '../WeekGrid/DayHeader';
import { getGutterWidth } from '../WeekGrid/GutterLayer';
import { type EventListLayout, layoutEventList, type PageFormat } from './eventListLayout';

export const GRID_BORDER_WIDTH = 1;
/** The bounds of the list's maximum height, as shares of the height that it divides with the grid. */
const MIN_LIST_SHARE = 0.15;
const MAX_LIST_SHARE = 0.55;
/** The grid's labels still do not overlap at this share of the axis height that drawing needs. */
const MIN_AXIS_HEIGHT_SHARE = 0.5;

export type PageBodyLayout = {
  fontScale: number;
  dayHeaderHeight: number;
  week: WeekLayout;
  /** The events whose blocks do not show their whole title, and those with their own dates. */
  list: EventListLayout;
};

/** Divides `size` between the grid and the list beneath it. */
export const layoutPageBody = (
  timetable: Timetable,
  size: Size,
  fontScale: number,
  format: PageFormat,
): PageBodyLayout => {
  const gutterWidth = getGutterWidth(isPeriodDisplay(timetable), format.hour24, fontScale);
  const days = sortDays(timetable.days, format.weekStart);
  const columns = layoutColumns(days, gutterWidth, size.width - 2 * GRID_BORDER_WIDTH);
  const dayHeaderHeight = Math.round(DAY_HEADER_HEIGHT * fontScale);
  const sharedHeight = size.height - dayHeaderHeight - 2 * GRID_BORDER_WIDTH;
  const minAxisHeight = getMinimumAxisHeight(timetable) * MIN_AXIS_HEIGHT_SHARE * fontScale;
  const maxListHeight = clamp(
    sharedHeight - minAxisHeight,
    sharedHeight * MIN_LIST_SHARE,
    sharedHeight * MAX_LIST_SHARE,
  );

  // A taller list shrinks the blocks, which can lengthen the list. It only grows, up to its limit, so this ends.
  const layoutAboveList = (listHeight: number): PageBodyLayout => {
    const week = layoutWeek(timetable, columns, sharedHeight - listHeight);
    const listedEvents = week.blocksByColumn
      .flat()
      .filter(({ event, frame }) => hasOwnDates(event) || !hasCompleteTitle(event, frame, fontScale))
      .map(({ event }) => event);
    const list = layoutEventList(listedEvents, { width: size.width, height: maxListHeight }, fontScale, format);
    return list.height > listHeight ? layoutAboveList(list.height) : { fontScale, dayHeaderHeight, week, list };
  };
  return layoutAboveList(0);
};
