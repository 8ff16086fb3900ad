import type { Day } from './day';
import type { TimetableEvent } from './event';
import { assignLanes } from './overlapLayout';
import type { BlockFrame, Column } from './worklets/gridGeometry';
import { hasOverlap } from './worklets/time';
import { getAxisRange, getEndOffset, getOffset, type TimeAxis } from './worklets/timeAxis';

/** The share of the grid's width that a widened column takes. */
const WIDENED_COLUMN_SHARE = 0.6;
/** The gap on each side of a block, and the most of a small block's width or height that it may take. */
const BLOCK_INSET = 1;
const MAX_INSET_SHARE = 0.15;

export type Block = { event: TimetableEvent; frame: BlockFrame };

/** Divides the horizontal span from `left` to `right` among `days`, in their order. */
export const layoutColumns = (days: Day[], left: number, right: number, widenedDay: Day | null = null): Column[] => {
  const totalWidth = right - left;
  const isWidened = widenedDay !== null && days.includes(widenedDay) && days.length > 1;
  const widenedWidth = totalWidth * WIDENED_COLUMN_SHARE;
  const regularWidth = isWidened ? (totalWidth - widenedWidth) / (days.length - 1) : totalWidth / days.length;

  let nextLeft = left;
  return days.map((day) => {
    const column = { day, left: nextLeft, width: isWidened && day === widenedDay ? widenedWidth : regularWidth };
    nextLeft += column.width;
    return column;
  });
};

/** `dayEvents` come from `listEventsOnDay`. Those outside the axis get no block, and the rest are clipped to it. */
export const layoutBlocks = (dayEvents: TimetableEvent[], column: Column, axis: TimeAxis): Block[] => {
  const { day } = column;
  const range = getAxisRange(axis, day);

  return assignLanes(dayEvents.filter((event) => hasOverlap(event, range))).map(
    ({ item: event, laneIndex, laneSpan, laneCount }) => {
      const { startMin, endMin, startPeriod, endPeriod } = event;
      const laneWidth = column.width / laneCount;
      const width = laneWidth * laneSpan;
      const top = getOffset(axis, day, startMin);
      const height = getEndOffset(axis, day, endMin) - top;
      const insetX = Math.min(BLOCK_INSET, width * MAX_INSET_SHARE);
      const insetY = Math.min(BLOCK_INSET, height * MAX_INSET_SHARE);

      const frame = {
        eventId: event.id,
        day,
        startMin,
        endMin,
        startPeriod,
        endPeriod,
        left: column.left + laneWidth * laneIndex + insetX,
        top: top + insetY,
        width: width - 2 * insetX,
        height: height - 2 * insetY,
      };
      return { event, frame };
    },
  );
};
