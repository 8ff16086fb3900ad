import type { Day } from '../day';
import { findNearest, getColumnIndex, type GridGeometry } from './gridGeometry';
import type { TimeRange } from './time';

export const SNAP_MINUTES = 10;

type SnapRequest = {
  day: Day;
  /** The event being dragged, whose own edges are not targets. */
  eventId: string | null;
  /** The unrounded minutes of the edges that the finger moves. */
  edgeMinutes: number[];
  /** The shifts, in minutes, that are near enough and keep the event valid. */
  minShift: number;
  maxShift: number;
};

/** Adding `shift` to the moved edges puts one of them on `targetMin`. */
type Snap = { targetMin: number; shift: number };

const findSnapAmong = (ranges: TimeRange[], { edgeMinutes, minShift, maxShift }: SnapRequest): Snap | undefined => {
  'worklet';
  const snaps: Snap[] = [];
  for (const range of ranges) {
    for (const targetMin of [range.startMin, range.endMin]) {
      for (const edgeMin of edgeMinutes) {
        const shift = targetMin - edgeMin;
        if (shift >= minShift && shift <= maxShift) snaps.push({ targetMin, shift });
      }
    }
  }
  return findNearest(snaps, (snap) => Math.abs(snap.shift));
};

/** The nearest event or period edge on the day itself, otherwise the nearest event edge in an adjacent column. */
export const findSnap = (geometry: GridGeometry, request: SnapRequest): Snap | undefined => {
  'worklet';
  const listNeighbors = (index: number): TimeRange[] =>
    (geometry.framesByColumn[index] ?? []).filter((frame) => frame.eventId !== request.eventId);
  const columnIndex = getColumnIndex(geometry.columns, request.day);

  return (
    findSnapAmong(listNeighbors(columnIndex).concat(geometry.axis.periodsByDay[request.day]), request) ??
    findSnapAmong(listNeighbors(columnIndex - 1).concat(listNeighbors(columnIndex + 1)), request)
  );
};
