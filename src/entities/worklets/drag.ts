import type { Placement } from '../event';
import { drawOnClock, moveOnClock, resizeOnClock } from './clockDrag';
import { getDayAt, type GridGeometry, listFramesOnDay, type Point } from './gridGeometry';
import type { TouchTarget } from './hitTest';
import { drawOnPeriods, moveOnPeriods, resizeOnPeriods } from './periodDrag';
import { copyPlacementToDay, createTimePlacement, type DragOutcome, hasSameTimes } from './placement';
import { clamp, MINUTES_PER_HOUR } from './time';
import { getAxisRange, getMinute } from './timeAxis';

/** The distance in points that a finger can shift without meaning to move. */
export const DRAG_SLOP = 6;

/** Where the finger came down, and on what. Empty space is drawn on, a block is moved, and a handle resizes. */
export type Drag = { origin: Point; target: TouchTarget };

/**
 * What a tap on empty space adds: one period, or one hour from the full hour or from the end of the event above.
 * `null` on a period that does not run.
 */
export const getTapPlacement = (geometry: GridGeometry, point: Point): Placement | null => {
  'worklet';
  const { axis } = geometry;
  const day = getDayAt(geometry.columns, point.x);
  if (axis.isPeriodDisplay) return drawOnPeriods(axis, day, point.y, point.y);

  const range = getAxisRange(axis, day);
  const tapMin = getMinute(axis, day, point.y);
  const freeFromMin = listFramesOnDay(geometry, day).reduce(
    (latestMin, frame) => (frame.endMin <= tapMin ? Math.max(latestMin, frame.endMin) : latestMin),
    Math.floor(tapMin / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  );
  const duration = Math.min(MINUTES_PER_HOUR, range.endMin - range.startMin);
  const startMin = clamp(freeFromMin, range.startMin, range.endMin - duration);
  return createTimePlacement(day, { startMin, endMin: startMin + duration }, axis.periodsByDay[day]);
};

const withoutGuide = (placement: Placement | null): DragOutcome | null => {
  'worklet';
  return placement && { placement, guideMin: null };
};

/** The result of releasing `drag` at `point`. `null` while nothing is drawn, and over a period that does not run. */
export const resolveDrag = (geometry: GridGeometry, { origin, target }: Drag, point: Point): DragOutcome | null => {
  'worklet';
  const { axis, columns } = geometry;
  const deltaY = point.y - origin.y;

  if (target.kind === 'empty') {
    const day = getDayAt(columns, origin.x);
    if (!axis.isPeriodDisplay) return drawOnClock(geometry, day, origin.y, point.y);
    return withoutGuide(drawOnPeriods(axis, day, origin.y, point.y));
  }

  if (target.kind === 'block') {
    const day = getDayAt(columns, point.x);
    if (!axis.isPeriodDisplay) return moveOnClock(geometry, target.frame, day, origin.y, point.y);
    return withoutGuide(moveOnPeriods(axis, target.frame, day, deltaY));
  }

  const edge = target.kind === 'startHandle' ? 'startMin' : 'endMin';
  if (!axis.isPeriodDisplay) return resizeOnClock(geometry, target.frame, edge, deltaY);
  return withoutGuide(resizeOnPeriods(axis, target.frame, edge, deltaY));
};

/** The result of releasing `drag` before the finger has moved: what a tap would add, or the block as it is. */
export const resolveHold = (geometry: GridGeometry, { origin, target }: Drag): DragOutcome | null => {
  'worklet';
  const placement =
    target.kind === 'empty' ? getTapPlacement(geometry, origin) : copyPlacementToDay(target.frame.day, target.frame);
  return withoutGuide(placement);
};

/** How a change of outcome is felt: an impact when an edge snaps, and a tick for any other step. */
export const getFeedback = (
  { target }: Drag,
  previous: DragOutcome | null,
  next: DragOutcome | null,
): 'unchanged' | 'silent' | 'tick' | 'impact' => {
  'worklet';
  if (!previous || !next) return previous === next ? 'unchanged' : 'tick';
  const hasNewGuide = next.guideMin !== previous.guideMin;
  if (hasNewGuide && next.guideMin !== null && target.kind !== 'empty') return 'impact';
  if (next.placement.day !== previous.placement.day || !hasSameTimes(next.placement, previous.placement)) return 'tick';
  return hasNewGuide || next.placement.startPeriod !== previous.placement.startPeriod ? 'silent' : 'unchanged';
};
