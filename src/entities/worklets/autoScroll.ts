import { clamp } from './time';

const EDGE_ZONE_HEIGHT = 48;
const MAX_POINTS_PER_SECOND = 480;
/** A hold that begins inside an edge zone scrolls only after the finger has moved this far toward that edge. */
const MIN_TRAVEL = 12;

/** The scroll velocity in points per second, negative upward. Both positions are relative to the viewport. */
export const getAutoScrollVelocity = (fingerY: number, originY: number, viewportHeight: number): number => {
  'worklet';
  const topDepth = clamp(1 - fingerY / EDGE_ZONE_HEIGHT, 0, 1);
  const bottomDepth = clamp(1 - (viewportHeight - fingerY) / EDGE_ZONE_HEIGHT, 0, 1);
  if (topDepth > 0 && originY - fingerY >= MIN_TRAVEL) return -topDepth * MAX_POINTS_PER_SECOND;
  if (bottomDepth > 0 && fingerY - originY >= MIN_TRAVEL) return bottomDepth * MAX_POINTS_PER_SECOND;
  return 0;
};
