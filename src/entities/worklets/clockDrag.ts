import type { Day } from '../day';
import type { BlockFrame, GridGeometry } from './gridGeometry';
import { createTimePlacement, type DragOutcome, hasSameTimes, moveToDay } from './placement';
import { findSnap, SNAP_MINUTES } from './snapping';
import { clamp, roundToStep, STEP_MINUTES, type TimeRange } from './time';
import { getAxisRange, getMinute, getOffset } from './timeAxis';

/** Absorbs the floating-point error of converting a minute to an offset and back. */
const EPSILON_MINUTES = 1e-6;

type EdgeMove = {
  day: Day;
  frame: BlockFrame;
  /** The unrounded minutes of the moved edges. The first one is the edge to position. */
  edgeMinutes: [number, ...number[]];
  minimum: number;
  maximum: number;
};

/** Snaps the first edge if a neighbor is near, and otherwise rounds it to a step. */
const positionEdge = (
  geometry: GridGeometry,
  { day, frame, edgeMinutes, minimum, maximum }: EdgeMove,
): { minute: number; guideMin: number | null } => {
  'worklet';
  const [edgeMin] = edgeMinutes;
  const snap = findSnap(geometry, {
    day,
    eventId: frame.eventId,
    edgeMinutes,
    minShift: Math.max(-SNAP_MINUTES, minimum - edgeMin) - EPSILON_MINUTES,
    maxShift: Math.min(SNAP_MINUTES, maximum - edgeMin) + EPSILON_MINUTES,
  });
  if (snap) return { minute: Math.round(edgeMin + snap.shift), guideMin: snap.targetMin };
  return { minute: clamp(roundToStep(edgeMin), minimum, maximum), guideMin: null };
};

const isBelowOneStep = (deltaMinutes: number): boolean => {
  'worklet';
  return Math.abs(deltaMinutes) < STEP_MINUTES - EPSILON_MINUTES;
};

/** An event whose times stay the same keeps its binding, even an unassigned one, and follows its periods to `day`. */
const createOutcome = (
  geometry: GridGeometry,
  day: Day,
  frame: BlockFrame,
  times: TimeRange,
  guideMin: number | null,
): DragOutcome => {
  'worklet';
  const { axis } = geometry;
  const unchanged = hasSameTimes(times, frame) ? moveToDay(axis, frame, day) : null;
  return { placement: unchanged ?? createTimePlacement(day, times, axis.periodsByDay[day]), guideMin };
};

/** Does not snap, so that a 5-minute gap can be drawn. Gives `null` until the finger has covered a step. */
export const drawOnClock = (geometry: GridGeometry, day: Day, fromY: number, toY: number): DragOutcome | null => {
  'worklet';
  const { axis } = geometry;
  const range = getAxisRange(axis, day);
  const anchorMin = clamp(roundToStep(getMinute(axis, day, fromY)), range.startMin, range.endMin);
  const fingerMin = clamp(roundToStep(getMinute(axis, day, toY)), range.startMin, range.endMin);
  if (isBelowOneStep(fingerMin - anchorMin)) return null;

  const times = { startMin: Math.min(anchorMin, fingerMin), endMin: Math.max(anchorMin, fingerMin) };
  const edgeMinutes = [fingerMin, anchorMin];
  const aligned = edgeMinutes.find((minute) =>
    findSnap(geometry, { day, eventId: null, edgeMinutes: [minute], minShift: 0, maxShift: 0 }),
  );
  return { placement: createTimePlacement(day, times, axis.periodsByDay[day]), guideMin: aligned ?? null };
};

export const moveOnClock = (
  geometry: GridGeometry,
  frame: BlockFrame,
  day: Day,
  fromY: number,
  toY: number,
): DragOutcome => {
  'worklet';
  const { axis } = geometry;
  const deltaMinutes = getMinute(axis, day, toY) - getMinute(axis, day, fromY);
  if (isBelowOneStep(deltaMinutes)) return createOutcome(geometry, day, frame, frame, null);

  // An event that already extends past the axis may stay that far out.
  const range = getAxisRange(axis, day);
  const duration = frame.endMin - frame.startMin;
  const { minute, guideMin } = positionEdge(geometry, {
    day,
    frame,
    edgeMinutes: [frame.startMin + deltaMinutes, frame.endMin + deltaMinutes],
    minimum: Math.min(range.startMin, frame.startMin),
    maximum: Math.max(range.endMin, frame.endMin) - duration,
  });
  return createOutcome(geometry, day, frame, { startMin: minute, endMin: minute + duration }, guideMin);
};

export const resizeOnClock = (
  geometry: GridGeometry,
  frame: BlockFrame,
  edge: keyof TimeRange,
  deltaY: number,
): DragOutcome => {
  'worklet';
  const { axis } = geometry;
  const { day, startMin, endMin } = frame;
  const edgeOffset = getOffset(axis, day, frame[edge]);
  const edgeMin = getMinute(axis, day, edgeOffset + deltaY);
  if (isBelowOneStep(edgeMin - getMinute(axis, day, edgeOffset)))
    return createOutcome(geometry, day, frame, frame, null);

  // The limits keep one step of the event on the axis, so that resizing cannot hide it.
  const range = getAxisRange(axis, day);
  const isStart = edge === 'startMin';
  const minimum = isStart ? range.startMin : Math.max(startMin, range.startMin) + STEP_MINUTES;
  const maximum = isStart ? Math.min(endMin, range.endMin) - STEP_MINUTES : range.endMin;
  if (minimum > maximum) return createOutcome(geometry, day, frame, frame, null);

  const { minute, guideMin } = positionEdge(geometry, { day, frame, edgeMinutes: [edgeMin], minimum, maximum });
  const times = isStart ? { startMin: minute, endMin } : { startMin, endMin: minute };
  return createOutcome(geometry, day, frame, times, guideMin);
};
