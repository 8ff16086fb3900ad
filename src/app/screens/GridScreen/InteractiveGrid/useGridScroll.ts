import { useCallback, useEffect, useMemo } from 'react';
import Animated, {
  type AnimatedRef,
  type FrameInfo,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { getAutoScrollVelocity } from '../../../../entities/worklets/autoScroll';
import type { Point } from '../../../../entities/worklets/gridGeometry';
import { clamp } from '../../../../entities/worklets/time';
import type { DragSession } from './useDragSession';

/** The dragging finger, relative to the viewport. */
type Finger = Point & { originY: number };

export type GridScroll = {
  isScrollable: boolean;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  handleScroll: ReturnType<typeof useAnimatedScrollHandler>;
  /** While it is set, the grid scrolls when the finger is near the top or bottom edge. */
  finger: SharedValue<Finger | null>;
  /** A worklet that converts from the viewport's coordinates to the content's. */
  toContentPoint: (point: Point) => Point;
};

export const useGridScroll = (
  contentHeight: number,
  viewportHeight: number,
  { activeTarget, worklets: { moveDrag } }: DragSession,
): GridScroll => {
  const maxOffset = Math.max(0, contentHeight - viewportHeight);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const finger = useSharedValue<Finger | null>(null);

  // During a drag the frame callback owns the offset, and scroll events only echo its earlier values.
  const handleScroll = useAnimatedScrollHandler((event) => {
    if (!finger.get()) scrollOffset.set(event.contentOffset.y);
  });

  const toContentPoint = useCallback(
    ({ x, y }: Point): Point => {
      'worklet';
      return { x, y: y + clamp(scrollOffset.get(), 0, maxOffset) };
    },
    [scrollOffset, maxOffset],
  );

  const scrollNearEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo): void => {
      'worklet';
      const position = finger.get();
      if (!position) return;
      const velocity = getAutoScrollVelocity(position.y, position.originY, viewportHeight);
      const offset = clamp(scrollOffset.get() + (velocity * (timeSincePreviousFrame ?? 0)) / 1000, 0, maxOffset);
      if (offset === scrollOffset.get()) return;
      scrollOffset.set(offset);
      scrollTo(scrollViewRef, 0, offset, false);
      moveDrag(toContentPoint(position));
    },
    [finger, viewportHeight, scrollOffset, maxOffset, scrollViewRef, moveDrag, toContentPoint],
  );
  const autoScroll = useFrameCallback(scrollNearEdge, false);

  const isScrollable = maxOffset > 0;
  const isAutoScrollEnabled = isScrollable && activeTarget !== null;
  useEffect(() => autoScroll.setActive(isAutoScrollEnabled), [autoScroll, isAutoScrollEnabled]);

  return useMemo(
    () => ({ isScrollable, scrollViewRef, handleScroll, finger, toContentPoint }),
    [isScrollable, scrollViewRef, handleScroll, finger, toContentPoint],
  );
};
