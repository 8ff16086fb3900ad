import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import type { Placement } from '../../../../entities/event';
import { type Drag, DRAG_SLOP, getFeedback, resolveDrag, resolveHold } from '../../../../entities/worklets/drag';
import type { GridGeometry, Point } from '../../../../entities/worklets/gridGeometry';
import type { TouchTarget } from '../../../../entities/worklets/hitTest';
import type { DragOutcome } from '../../../../entities/worklets/placement';
import { useServices } from '../../../contexts/ServiceContext';

export type DragSession = {
  /** Changes only on lift and release, so that nothing renders while the finger moves. */
  activeTarget: TouchTarget | null;
  outcome: SharedValue<DragOutcome | null>;
  // The three functions are worklets.
  startDrag: (drag: Drag) => void;
  moveDrag: (point: Point) => void;
  endDrag: (isCanceled: boolean) => void;
};

/** `onDrop` is not called for a canceled drag, or for one that has drawn nothing. */
export const useDragSession = (
  geometry: GridGeometry,
  onDrop: (target: TouchTarget, placement: Placement) => void,
): DragSession => {
  const { playTick, playImpact } = useServices().haptics;
  const [activeTarget, setActiveTarget] = useState<TouchTarget | null>(null);
  const activeDrag = useSharedValue<Drag | null>(null);
  const hasLeftOrigin = useSharedValue(false);
  const outcome = useSharedValue<DragOutcome | null>(null);

  // One render both applies the edit and removes the overlay, so the block never shows at its old position.
  const finishDrag = useLatestCallback((target: TouchTarget, placement: Placement | null) => {
    setActiveTarget(null);
    if (placement) onDrop(target, placement);
  });

  const cancelDrag = useCallback(() => {
    activeDrag.set(null);
    setActiveTarget(null);
  }, [activeDrag]);

  // A rotation or an edit from elsewhere moves the grid under the finger.
  useEffect(() => cancelDrag, [cancelDrag, geometry]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', cancelDrag);
    return () => subscription.remove();
  }, [cancelDrag]);

  const startDrag = (drag: Drag): void => {
    'worklet';
    activeDrag.set(drag);
    hasLeftOrigin.set(false);
    outcome.set(resolveHold(geometry, drag));
    scheduleOnRN(setActiveTarget, drag.target);
    scheduleOnRN(drag.target.kind === 'block' ? playImpact : playTick);
  };

  const moveDrag = (point: Point): void => {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    if (!hasLeftOrigin.get() && Math.hypot(point.x - drag.origin.x, point.y - drag.origin.y) < DRAG_SLOP) return;
    hasLeftOrigin.set(true);

    const nextOutcome = resolveDrag(geometry, drag, point);
    const feedback = getFeedback(drag, outcome.get(), nextOutcome);
    if (feedback === 'unchanged') return;
    outcome.set(nextOutcome);
    if (feedback !== 'silent') scheduleOnRN(feedback === 'impact' ? playImpact : playTick);
  };

  const endDrag = (isCanceled: boolean): void => {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    activeDrag.set(null);
    scheduleOnRN(finishDrag, drag.target, isCanceled ? null : (outcome.get()?.placement ?? null));
  };

  return { activeTarget, outcome, startDrag, moveDrag, endDrag };
};
