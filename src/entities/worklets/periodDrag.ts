import type { Day } from '../day';
import type { Placement } from '../event';
import { findNearest, type Rectangle } from './gridGeometry';
import { copyPlacementToDay, createPeriodPlacement, moveToDay } from './placement';
import type { TimeRange } from './time';
import { type AxisRow, getEndOffset, getOffset, type TimeAxis } from './timeAxis';

// A drag chooses among the period rows, which all days share. It gives `null` if the chosen period does not run.

type Span = Pick<Rectangle, 'top' | 'height'>;

/** The row at position 0 is that of the period with index 1. */
const listPeriodRows = (axis: TimeAxis): AxisRow[] => {
  'worklet';
  return axis.rows.filter((row) => row.kind === 'period');
};

const findNearestIndex = (rows: AxisRow[], getDistance: (row: AxisRow) => number): number => {
  'worklet';
  const nearest = findNearest(rows, getDistance);
  return nearest ? rows.indexOf(nearest) + 1 : 1;
};

/** The index of the period whose row contains `y`, or is nearest to it. */
const findIndexAt = (rows: AxisRow[], y: number): number => {
  'worklet';
  return findNearestIndex(rows, (row) => Math.max(row.top - y, y - row.top - row.height));
};

const findPeriodPlacement = (axis: TimeAxis, day: Day, firstIndex: number, lastIndex: number): Placement | null => {
  'worklet';
  const first = axis.periodsByDay[day].find((period) => period.index === firstIndex);
  const last = axis.periodsByDay[day].find((period) => period.index === lastIndex);
  return first && last ? createPeriodPlacement(day, first, last) : null;
};

const getSpan = (axis: TimeAxis, { day, startMin, endMin }: Placement): Span => {
  'worklet';
  const top = getOffset(axis, day, startMin);
  return { top, height: getEndOffset(axis, day, endMin) - top };
};

/** The first and the last period that `span` reaches into, or the nearest one twice if it lies between periods. */
const findCoveredIndices = (rows: AxisRow[], { top, height }: Span): [number, number] => {
  'worklet';
  // The margin keeps an edge that lies on a row boundary out of the neighboring row.
  const covered = rows.filter((row) => row.top < top + height - 0.01 && top + 0.01 < row.top + row.height);
  const firstIndex = covered[0] ? rows.indexOf(covered[0]) + 1 : findIndexAt(rows, top);
  return [firstIndex, firstIndex + Math.max(0, covered.length - 1)];
};

/** Half the height of the smallest period: the movement after which an event binds to the nearest periods. */
const isBelowOneStep = (rows: AxisRow[], deltaY: number): boolean => {
  'worklet';
  return rows.every((row) => Math.abs(deltaY) < row.height / 2);
};

export const drawOnPeriods = (axis: TimeAxis, day: Day, fromY: number, toY: number): Placement | null => {
  'worklet';
  const rows = listPeriodRows(axis);
  return findPeriodPlacement(
    axis,
    day,
    findIndexAt(rows, Math.min(fromY, toY)),
    findIndexAt(rows, Math.max(fromY, toY)),
  );
};

export const moveOnPeriods = (axis: TimeAxis, original: Placement, day: Day, deltaY: number): Placement | null => {
  'worklet';
  const rows = listPeriodRows(axis);
  if (isBelowOneStep(rows, deltaY)) return moveToDay(axis, original, day);

  const span = getSpan(axis, original);
  const [firstIndex, lastIndex] = findCoveredIndices(rows, span);
  const extraCount = lastIndex - firstIndex;
  const candidates = rows.slice(0, rows.length - extraCount);
  const movedIndex = findNearestIndex(candidates, (row) => Math.abs(row.top - span.top - deltaY));
  return findPeriodPlacement(axis, day, movedIndex, movedIndex + extraCount);
};

export const resizeOnPeriods = (
  axis: TimeAxis,
  original: Placement,
  edge: keyof TimeRange,
  deltaY: number,
): Placement | null => {
  'worklet';
  const { day } = original;
  const rows = listPeriodRows(axis);
  if (isBelowOneStep(rows, deltaY)) return copyPlacementToDay(day, original);

  const span = getSpan(axis, original);
  const [firstIndex, lastIndex] = findCoveredIndices(rows, span);
  if (edge === 'startMin') {
    const startIndex = findNearestIndex(rows, (row) => Math.abs(row.top - span.top - deltaY));
    return findPeriodPlacement(axis, day, Math.min(startIndex, lastIndex), lastIndex);
  }
  const endIndex = findNearestIndex(rows, (row) => Math.abs(row.top + row.height - span.top - span.height - deltaY));
  return findPeriodPlacement(axis, day, firstIndex, Math.max(endIndex, firstIndex));
};
