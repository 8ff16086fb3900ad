import type { Day } from '../day';
import type { Period } from '../periodPlan';
import { clamp, type TimeRange } from './time';

/** A horizontal strip of the grid, in which time runs at a constant rate. On some days no time passes in it. */
export type AxisRow = TimeRange & {
  /** An `idlePeriod` is the row of a period that does not run on that day. */
  kind: 'clock' | 'period' | 'idlePeriod' | 'break' | 'lunch' | 'extra';
  top: number;
  height: number;
};

/** Converts between minutes and vertical offsets, in clock, zoomed and period display. */
export type TimeAxis = {
  height: number;
  isPeriodDisplay: boolean;
  /** Contiguous and never empty. These are the rows that the gutter labels. */
  rows: AxisRow[];
  /** The rows of each day. All days have the same offsets. */
  rowsByDay: Record<Day, AxisRow[]>;
  /** The periods that the gutter labels. Empty without a period plan. */
  periods: Period[];
  /** The periods of each day, in clock display too. */
  periodsByDay: Record<Day, Period[]>;
};

export const getAxisRange = (axis: TimeAxis, day: Day): TimeRange => {
  'worklet';
  const rows = axis.rowsByDay[day];
  return { startMin: rows[0]?.startMin ?? 0, endMin: rows.at(-1)?.endMin ?? 0 };
};

const interpolateOffset = (row: AxisRow, minute: number): number => {
  'worklet';
  return row.top + row.height * clamp((minute - row.startMin) / (row.endMin - row.startMin), 0, 1);
};

/** Where something that starts at `minute` begins. A minute outside the axis gives the offset of the nearest end. */
export const getOffset = (axis: TimeAxis, day: Day, minute: number): number => {
  'worklet';
  const row = axis.rowsByDay[day].find(({ startMin, endMin }) => minute < endMin && startMin < endMin);
  return row ? interpolateOffset(row, minute) : axis.height;
};

/** Where something that ends at `minute` stops: above any row in which no time passes, unlike `getOffset`. */
export const getEndOffset = (axis: TimeAxis, day: Day, minute: number): number => {
  'worklet';
  const row = axis.rowsByDay[day].find(({ startMin, endMin }) => minute <= endMin && startMin < endMin);
  return row ? interpolateOffset(row, minute) : axis.height;
};

/** The unrounded minute at `offset`. An offset outside the axis gives the minute of the nearest end. */
export const getMinute = (axis: TimeAxis, day: Day, offset: number): number => {
  'worklet';
  const row = axis.rowsByDay[day].find((candidate) => offset < candidate.top + candidate.height);
  if (!row) return getAxisRange(axis, day).endMin;
  return row.startMin + (row.endMin - row.startMin) * clamp((offset - row.top) / row.height, 0, 1);
};
