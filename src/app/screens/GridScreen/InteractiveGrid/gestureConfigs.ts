import {
  GestureStateManager,
  type GestureTouchEvent,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Drag, DRAG_SLOP } from '../../../../entities/worklets/drag';
import type { BlockFrame, GridGeometry, Point } from '../../../../entities/worklets/gridGeometry';
import { findSwipeTarget, findTouchTarget } from '../../../../entities/worklets/hitTest';
import type { DragWorklets } from './dragWorklets';
import { createMultiTouchGuard, type MultiTouchState } from './multiTouchGuard';
import type { GridScroll } from './useGridScroll';

const HOLD_DURATION_MS = 200;
/** A finger that travels farther before the hold has elapsed is swiping. */
const SWIPE_DISTANCE = 10;

/** `holdDrag` and `swipeDrag` are what the touch starts with and without a hold. */
export type TouchDown = { viewportPoint: Point; holdDrag: Drag; swipeDrag: Drag };

type Dependencies = Pick<GridScroll, 'finger' | 'isScrollable' | 'toContentPoint'> &
  MultiTouchState & {
    worklets: DragWorklets;
    geometry: SharedValue<GridGeometry>;
    selectedFrame: SharedValue<BlockFrame | null>;
    touchDown: SharedValue<TouchDown | null>;
    isLocked: boolean;
    onTap: (point: Point) => void;
  };

type GestureConfigs = { immediateDrag: PanGestureConfig; holdDrag: PanGestureConfig; tap: TapGestureConfig };

export const createGestureConfigs = (dependencies: Dependencies): GestureConfigs => {
  const { geometry, selectedFrame, touchDown, isMultiTouch, isPanActive, isLocked, onTap } = dependencies;
  const { finger, isScrollable, toContentPoint } = dependencies;
  const { startDrag, moveDrag, endDrag } = dependencies.worklets;

  const { beginTouch, onTouchesDown } = createMultiTouchGuard(dependencies, () => {
    'worklet';
    finger.set(null);
    endDrag(true);
  });

  const onBegin = ({ x, y }: Point): void => {
    'worklet';
    beginTouch();
    const origin = toContentPoint({ x, y });
    touchDown.set({
      viewportPoint: { x, y },
      holdDrag: { origin, target: findTouchTarget(geometry.get(), selectedFrame.get(), origin) },
      swipeDrag: { origin, target: findSwipeTarget(geometry.get(), selectedFrame.get(), origin) },
    });
  };

  const onUpdate = ({ x, y }: Point): void => {
    'worklet';
    if (isMultiTouch.get()) return;
    finger.set({ x, y, originY: touchDown.get()?.viewportPoint.y ?? y });
    moveDrag(toContentPoint({ x, y }));
  };

  const activateDrag = (drag: Drag | undefined, point: Point): void => {
    'worklet';
    isPanActive.set(true);
    if (!drag || isMultiTouch.get()) return;
    startDrag(drag);
    onUpdate(point);
  };

  const onDeactivate = ({ canceled }: { canceled: boolean }): void => {
    'worklet';
    isPanActive.set(false);
    finger.set(null);
    endDrag(canceled);
  };

  // No hold is needed on the selected block and its handles, or on empty space that cannot scroll.
  const activateIfDraggable = ({ handlerTag, allTouches: [touch] }: GestureTouchEvent): void => {
    'worklet';
    const down = touchDown.get();
    if (!down || !touch || isPanActive.get()) return;
    const { target } = down.swipeDrag;
    const deltaY = touch.y - down.viewportPoint.y;
    const distance = target.kind === 'empty' ? Math.abs(deltaY) : Math.hypot(touch.x - down.viewportPoint.x, deltaY);
    const isDraggable = target.kind === 'empty' ? !isScrollable : target.frame.eventId === selectedFrame.get()?.eventId;
    if (isDraggable && distance >= DRAG_SLOP) GestureStateManager.activate(handlerTag);
  };

  const sharedPanConfig = { enabled: !isLocked, onTouchesDown, onBegin, onUpdate, onDeactivate };

  const immediateDrag: PanGestureConfig = {
    ...sharedPanConfig,
    testID: 'immediate-drag',
    manualActivation: true,
    onTouchesMove: activateIfDraggable,
    onActivate: (point) => {
      'worklet';
      activateDrag(touchDown.get()?.swipeDrag, point);
    },
  };

  const holdDrag: PanGestureConfig = {
    ...sharedPanConfig,
    testID: 'hold-drag',
    activateAfterLongPress: HOLD_DURATION_MS,
    failOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onActivate: (point) => {
      'worklet';
      activateDrag(touchDown.get()?.holdDrag, point);
    },
  };

  const tap: TapGestureConfig = {
    testID: 'tap',
    maxDistance: SWIPE_DISTANCE,
    onTouchesDown,
    onBegin: beginTouch,
    onActivate: ({ x, y }) => {
      'worklet';
      if (!isMultiTouch.get()) scheduleOnRN(onTap, toContentPoint({ x, y }));
    },
  };

  return { immediateDrag, holdDrag, tap };
};
