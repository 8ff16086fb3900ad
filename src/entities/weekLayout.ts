import { createTimeAxis } from './axisLayout';
import { hasSameAxisInputs } from './axisRows';
import { listEventsOnDay, type TimetableEvent } from './event';
import { type Block, layoutBlocks } from './gridLayout';
import { hasSameJson } from './jsonEquality';
import { getMinuteOfDay } from './minute';
import type { Timetable } from './timetable';
import type { BlockFrame, Column, GridGeometry, Rectangle } from './worklets/gridGeometry';
import { MINUTES_PER_HOUR } from './worklets/time';
import { getOffset, type TimeAxis } from './worklets/timeAxis';

type ColumnLayout = { column: Column; events: TimetableEvent[]; blocks: Block[]; frames: BlockFrame[] };

export type WeekLayout = {
  timetable: Timetable;
  geometry: GridGeometry;
  blocksByColumn: Block[][];
  columnLayouts: ColumnLayout[];
};

const hasSameEvents = (first: TimetableEvent[], second: TimetableEvent[]): boolean =>
  first.length === second.length && first.every((event, index) => event === second[index]);

const isSameRectangle = (first: Rectangle, second: Rectangle): boolean =>
  first.left === second.left &&
  first.top === second.top &&
  first.width === second.width &&
  first.height === second.height;

/**
 * Replaces each of `blocks` with its equal in `previousBlocks`, if there is one. It also keeps their order, because React
 * would detach and insert again every view that a moved event passes.
 */
const reuseBlocks = (blocks: Block[], previousBlocks: Block[]): Block[] => {
  const remainingById = new Map(blocks.map((block) => [block.event.id, block]));
  const keptBlocks: Block[] = [];
  for (const previous of previousBlocks) {
    const block = remainingById.get(previous.event.id);
    if (!block) continue;
    remainingById.delete(previous.event.id);
    keptBlocks.push(block.event === previous.event && isSameRectangle(block.frame, previous.frame) ? previous : block);
  }
  return [...keptBlocks, ...remainingById.values()];
};

/** Returns the axis of `previous` if the new one would equal it. */
const resolveAxis = (timetable: Timetable, height: number, previous?: WeekLayout): TimeAxis => {
  const previousAxis = previous?.geometry.axis;
  if (previous && previousAxis?.height === height && hasSameAxisInputs(previous.timetable, timetable))
    return previousAxis;

  const axis = createTimeAxis(timetable, height);
  return previousAxis && hasSameJson(previousAxis, axis) ? previousAxis : axis;
};

/**
 * Places the timetable's events in `columns`, on an axis of `height`. The unchanged parts of `previous` keep their
 * identity, so an edit renders only the blocks that it changes and copies only those to the UI thread.
 */
export const layoutWeek = (
  timetable: Timetable,
  columns: Column[],
  height: number,
  previous?: WeekLayout,
): WeekLayout => {
  const axis = resolveAxis(timetable, height, previous);
  const reusable = previous?.geometry.axis === axis ? previous : undefined;

  const columnLayouts = columns.map((column, index): ColumnLayout => {
    const events = timetable.events.filter((event) => event.day === column.day);
    const candidate = reusable?.columnLayouts[index];
    if (candidate?.column === column && hasSameEvents(candidate.events, events)) return candidate;

    const newBlocks = layoutBlocks(listEventsOnDay(events, column.day), column, axis);
    const blocks = candidate ? reuseBlocks(newBlocks, candidate.blocks) : newBlocks;
    return { column, events, blocks, frames: blocks.map((block) => block.frame) };
  });

  return {
    timetable,
    geometry: { axis, columns, framesByColumn: columnLayouts.map((layout) => layout.frames) },
    blocksByColumn: columnLayouts.map((layout) => layout.blocks),
    columnLayouts,
  };
};

export const findBlock = ({ blocksByColumn }: WeekLayout, eventId: string | null): Block | undefined =>
  eventId === null ? undefined : blocksByColumn.flat().find((block) => block.event.id === eventId);

/** An hour above today's current or next block. If today has none left, an hour above the week's earliest block. */
export const getInitialScrollOffset = ({ axis, framesByColumn }: GridGeometry, now: Date | null): number => {
  const frames = framesByColumn.flat();
  const frame =
    frames.find(({ day, endMin }) => now && day === now.getDay() && endMin > getMinuteOfDay(now)) ??
    frames.sort((first, second) => first.top - second.top)[0];
  return frame ? getOffset(axis, frame.day, frame.startMin - MINUTES_PER_HOUR) : 0;
};
