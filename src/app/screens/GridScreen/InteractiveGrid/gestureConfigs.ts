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
import { findTouchTarget } from '../../../../entities/worklets/hitTest';
import type { DragWorklets } from './dragWorklets';
import type { GridScroll } from './useGridScroll';

const HOLD_DURATION_MS = 200;
/** A finger that travels farther before the hold has elapsed is swiping. */
const SWIPE_DISTANCE = 10;

export type TouchDown = { viewportPoint: Point; drag: Drag };

type Dependencies = Pick<GridScroll, 'finger' | 'isScrollable' | 'toContentPoint'> & {
  worklets: DragWorklets;
  geometry: SharedValue<GridGeometry>;
  selectedFrame: SharedValue<BlockFrame | null>;
  touchDown: SharedValue<TouchDown | null>;
  isMultiTouch: SharedValue<boolean>;
  isLocked: boolean;
  onTap: (point: Point) => void;
};

type GestureConfigs = Record<'immediateDrag' | 'holdDrag' | 'touchObserver', PanGestureConfig> & {
  tap: TapGestureConfig;
};

export const createGestureConfigs = (dependencies: Dependencies): GestureConfigs => {
  const { geometry, selectedFrame, touchDown, isMultiTouch, isLocked, onTap } = dependencies;
  const { finger, isScrollable, toContentPoint } = dependencies;
  const { startDrag, moveDrag, endDrag } = dependencies.worklets;

  const handleBegin = ({ x, y }: Point): void => {
    'worklet';
    const origin = toContentPoint({ x, y });
    touchDown.set({
      viewportPoint: { x, y },
      drag: { origin, target: findTouchTarget(geometry.get(), selectedFrame.get(), origin) },
    });
  };

  const handleUpdate = ({ x, y }: Point): void => {
    'worklet';
    if (isMultiTouch.get()) return;
    finger.set({ x, y, originY: touchDown.get()?.viewportPoint.y ?? y });
    moveDrag(toContentPoint({ x, y }));
  };

  const handleActivate = (point: Point): void => {
    'worklet';
    const drag = touchDown.get()?.drag;
    if (!drag || isMultiTouch.get()) return;
    startDrag(drag);
    handleUpdate(point);
  };

  const handleDeactivate = ({ canceled }: { canceled: boolean }): void => {
    'worklet';
    finger.set(null);
    endDrag(canceled);
  };

  // No hold is needed on the selected block and its handles, or on empty space that cannot scroll.
  const activateIfDraggable = ({ handlerTag, allTouches: [touch] }: GestureTouchEvent): void => {
    'worklet';
    const down = touchDown.get();
    if (!down || !touch || finger.get()) return;
    const { target } = down.drag;
    const deltaY = touch.y - down.viewportPoint.y;
    const distance = target.kind === 'empty' ? Math.abs(deltaY) : Math.hypot(touch.x - down.viewportPoint.x, deltaY);
    const isDraggable = target.kind === 'empty' ? !isScrollable : target.frame.eventId === selectedFrame.get()?.eventId;
    if (isDraggable && distance >= DRAG_SLOP) GestureStateManager.activate(handlerTag);
  };

  const immediateDrag: PanGestureConfig = {
    testID: 'immediate-drag',
    enabled: !isLocked,
    manualActivation: true,
    onBegin: handleBegin,
    onTouchesMove: activateIfDraggable,
    onActivate: handleActivate,
    onUpdate: handleUpdate,
    onDeactivate: handleDeactivate,
  };

  const holdDrag: PanGestureConfig = {
    testID: 'hold-drag',
    enabled: !isLocked,
    activateAfterLongPress: HOLD_DURATION_MS,
    failOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onBegin: handleBegin,
    onActivate: handleActivate,
    onUpdate: handleUpdate,
    onDeactivate: handleDeactivate,
  };

  const tap: TapGestureConfig = {
    testID: 'tap',
    maxDistance: SWIPE_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      if (!isMultiTouch.get()) scheduleOnRN(onTap, toContentPoint({ x, y }));
    },
  };

  // Never activates. It sees every finger, whereas a gesture that has lost takes a second finger for a first one.
  const touchObserver: PanGestureConfig = {
    manualActivation: true,
    onTouchesDown: ({ numberOfTouches }) => {
      'worklet';
      isMultiTouch.set(numberOfTouches > 1);
      if (numberOfTouches > 1) handleDeactivate({ canceled: true });
    },
  };

  return { immediateDrag, holdDrag, tap, touchObserver };
};
