import type { Day } from '../day';
import type { Placement } from '../event';
import { getEndOffset, getOffset, type TimeAxis } from './timeAxis';

/** Relative to the top left corner of the scrolled grid content, gutter included. */
export type Point = { x: number; y: number };
export type Rectangle = { left: number; top: number; width: number; height: number };

export type Column = { day: Day; left: number; width: number };
export type BlockFrame = Rectangle & Placement & { eventId: string };

/** Everything that a gesture reads. It is plain data, so that it can be copied to the UI thread. */
export type GridGeometry = {
  axis: TimeAxis;
  /** From left to right, and never empty. */
  columns: Column[];
  /** Parallel to `columns`. */
  framesByColumn: BlockFrame[][];
};

/** The item with the least distance. Of several, the first. */
export const findNearest = <Item>(items: Item[], getDistance: (item: Item) => number): Item | undefined => {
  'worklet';
  let nearest: Item | undefined;
  let leastDistance = Infinity;
  for (const item of items) {
    const distance = getDistance(item);
    if (distance < leastDistance) {
      nearest = item;
      leastDistance = distance;
    }
  }
  return nearest;
};

/** The day of the column at `x`, or of the nearest column if `x` is beside the grid. */
export const getDayAt = (columns: Column[], x: number): Day => {
  'worklet';
  const column = columns.find((candidate) => x < candidate.left + candidate.width) ?? columns.at(-1);
  if (!column) throw new Error('columns must not be empty');
  return column.day;
};

export const getColumnIndex = (columns: Column[], day: Day): number => {
  'worklet';
  return columns.findIndex((column) => column.day === day);
};

export const listFramesOnDay = (geometry: GridGeometry, day: Day): BlockFrame[] => {
  'worklet';
  return geometry.framesByColumn[getColumnIndex(geometry.columns, day)] ?? [];
};

/** The full width of the placement's column, or no width if that day has no column. */
export const getPlacementRectangle = (axis: TimeAxis, columns: Column[], placement: Placement): Rectangle => {
  'worklet';
  const { day, startMin, endMin } = placement;
  const { left, width } = columns[getColumnIndex(columns, day)] ?? { left: 0, width: 0 };
  const top = getOffset(axis, day, startMin);
  return { left, top, width, height: getEndOffset(axis, day, endMin) - top };
};
