import { useMemo } from 'react';
import { type ComposedGesture, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { BlockFrame, Point } from '../../../../entities/worklets/gridGeometry';
import { createGestureConfigs, type TouchDown } from './gestureConfigs';
import type { DragSession } from './useDragSession';
import type { GridScroll } from './useGridScroll';

/** An edit must change the identity of none of these. */
export type GestureOptions = Pick<DragSession, 'geometry' | 'worklets'> & {
  selectedFrame: SharedValue<BlockFrame | null>;
  isLocked: boolean;
  scroll: GridScroll;
  /** `point` is in content coordinates. */
  onTap: (point: Point) => void;
};

/** The gestures of the whole grid. They attach to the viewport and find their block by hit test. */
export const useGridGesture = (options: GestureOptions): ComposedGesture => {
  const { geometry, worklets, selectedFrame, isLocked, onTap } = options;
  const { finger, isScrollable, toContentPoint } = options.scroll;
  const touchDown = useSharedValue<TouchDown | null>(null);
  const isMultiTouch = useSharedValue(false);
  const isPanActive = useSharedValue(false);

  // A new config is sent to the native handler.
  const configs = useMemo(
    () =>
      createGestureConfigs({
        worklets,
        geometry,
        selectedFrame,
        touchDown,
        isMultiTouch,
        isPanActive,
        finger,
        isScrollable,
        toContentPoint,
        isLocked,
        onTap,
      }),
    [
      worklets,
      geometry,
      selectedFrame,
      touchDown,
      isMultiTouch,
      isPanActive,
      finger,
      isScrollable,
      toContentPoint,
      isLocked,
      onTap,
    ],
  );

  return useCompetingGestures(
    usePanGesture(configs.immediateDrag),
    usePanGesture(configs.holdDrag),
    useTapGesture(configs.tap),
  );
};
