import {
  type BlockFrame,
  findNearest,
  getDayAt,
  type GridGeometry,
  listFramesOnDay,
  type Point,
  type Rectangle,
} from './gridGeometry';

const TOUCH_TARGET_SIZE = 44;
/** The side length up to which a small block also takes the touches around it. */
const MIN_BLOCK_TARGET_SIZE = 24;

export type TouchTarget = { kind: 'empty' } | { kind: 'block' | 'startHandle' | 'endHandle'; frame: BlockFrame };

const getDistance = ({ left, top, width, height }: Rectangle, { x, y }: Point): number => {
  'worklet';
  return Math.hypot(Math.max(left - x, 0, x - left - width), Math.max(top - y, 0, y - top - height));
};

const isNearBlock = (frame: Rectangle, point: Point): boolean => {
  'worklet';
  return (
    Math.abs(point.x - frame.left - frame.width / 2) <= Math.max(frame.width, MIN_BLOCK_TARGET_SIZE) / 2 &&
    Math.abs(point.y - frame.top - frame.height / 2) <= Math.max(frame.height, MIN_BLOCK_TARGET_SIZE) / 2
  );
};

/** A handle's target covers at most a quarter of the block and extends outward, so a short block can still be moved. */
const findHandle = (frame: BlockFrame, point: Point): TouchTarget | null => {
  'worklet';
  if (Math.abs(point.x - frame.left - frame.width / 2) > Math.max(frame.width, TOUCH_TARGET_SIZE) / 2) return null;
  const innerReach = Math.min(TOUCH_TARGET_SIZE / 2, frame.height / 4);
  const outerReach = TOUCH_TARGET_SIZE - innerReach;
  const belowTop = point.y - frame.top;
  const aboveBottom = frame.top + frame.height - point.y;
  if (belowTop >= -outerReach && belowTop <= innerReach) return { kind: 'startHandle', frame };
  if (aboveBottom >= -outerReach && aboveBottom <= innerReach) return { kind: 'endHandle', frame };
  return null;
};

/** `selectedFrame` is the block that shows resize handles. */
export const findTouchTarget = (
  geometry: GridGeometry,
  selectedFrame: BlockFrame | null,
  point: Point,
): TouchTarget => {
  'worklet';
  const handle = selectedFrame && findHandle(selectedFrame, point);
  if (handle) return handle;

  const frames = listFramesOnDay(geometry, getDayAt(geometry.columns, point.x));
  const frame = findNearest(frames, (candidate) =>
    isNearBlock(candidate, point) ? getDistance(candidate, point) : Infinity,
  );
  return frame ? { kind: 'block', frame } : { kind: 'empty' };
};

/** What a drag without a hold acts on. Beside a small block that is not selected, it draws. */
export const findSwipeTarget = (
  geometry: GridGeometry,
  selectedFrame: BlockFrame | null,
  point: Point,
): TouchTarget => {
  'worklet';
  const target = findTouchTarget(geometry, selectedFrame, point);
  if (target.kind !== 'block' || target.frame.eventId === selectedFrame?.eventId) return target;
  return getDistance(target.frame, point) > 0 ? { kind: 'empty' } : target;
};
