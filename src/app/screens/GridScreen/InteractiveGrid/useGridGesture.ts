import { useMemo } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { BlockFrame, Point } from '../../../../entities/worklets/gridGeometry';
import { createGestureConfigs, type TouchDown } from './gestureConfigs';
import type { DragSession } from './useDragSession';
import type { GridScroll } from './useGridScroll';
import { useHoldHintDismissal } from './useHoldHintDismissal';
import { useUiValue } from './useUiValue';

type Options = {
  selectedFrame: BlockFrame | null;
  isLocked: boolean;
  session: DragSession;
  scroll: GridScroll;
  /** Must keep its identity. `point` is in content coordinates. */
  onTap: (point: Point) => void;
};

/** The gestures of the whole grid. They attach to the viewport and find their block by hit test. */
export const useGridGesture = (options: Options): ComposedGesture => {
  const { isLocked, onTap } = options;
  const { activeTarget, geometry, worklets } = options.session;
  const { finger, isScrollable, toContentPoint } = options.scroll;
  const selectedFrame = useUiValue(options.selectedFrame);
  const touchDown = useSharedValue<TouchDown | null>(null);
  const isMultiTouch = useSharedValue(false);

  useHoldHintDismissal(isScrollable && activeTarget?.kind === 'empty');

  // A new config is sent to the native handler, so an edit must not create one.
  const configs = useMemo(
    () =>
      createGestureConfigs({
        worklets,
        geometry,
        selectedFrame,
        touchDown,
        isMultiTouch,
        finger,
        isScrollable,
        toContentPoint,
        isLocked,
        onTap,
      }),
    [worklets, geometry, selectedFrame, touchDown, isMultiTouch, finger, isScrollable, toContentPoint, isLocked, onTap],
  );

  return useSimultaneousGestures(
    usePanGesture(configs.touchObserver),
    useCompetingGestures(
      usePanGesture(configs.immediateDrag),
      usePanGesture(configs.holdDrag),
      useTapGesture(configs.tap),
    ),
  );
};
