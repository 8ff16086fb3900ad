import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import type { Placement } from '../../../../entities/event';
import type { Drag } from '../../../../entities/worklets/drag';
import type { GridGeometry } from '../../../../entities/worklets/gridGeometry';
import type { TouchTarget } from '../../../../entities/worklets/hitTest';
import type { DragOutcome } from '../../../../entities/worklets/placement';
import { useServices } from '../../../contexts/ServiceContext';
import { createDragWorklets, type DragWorklets } from './dragWorklets';
import { useUiValue } from './useUiValue';

export type DragSession = {
  /** Changes only on lift and release, so that nothing renders while the finger moves. */
  activeTarget: TouchTarget | null;
  geometry: SharedValue<GridGeometry>;
  outcome: SharedValue<DragOutcome | null>;
  worklets: DragWorklets;
};

/** `onDrop` is not called for a canceled drag, or for one that has drawn nothing. */
export const useDragSession = (
  renderedGeometry: GridGeometry,
  onDrop: (target: TouchTarget, placement: Placement) => void,
): DragSession => {
  const { playTick, playImpact } = useServices().haptics;
  const [activeTarget, setActiveTarget] = useState<TouchTarget | null>(null);
  const geometry = useUiValue(renderedGeometry);
  const activeDrag = useSharedValue<Drag | null>(null);
  const hasLeftOrigin = useSharedValue(false);
  const outcome = useSharedValue<DragOutcome | null>(null);

  // One render both applies the edit and removes the overlay, so the block never shows at its old position.
  const onEnd = useLatestCallback((target: TouchTarget, placement: Placement | null) => {
    setActiveTarget(null);
    if (placement) onDrop(target, placement);
  });

  const worklets = useMemo(
    () =>
      createDragWorklets({
        geometry,
        activeDrag,
        hasLeftOrigin,
        outcome,
        playTick,
        playImpact,
        onStart: setActiveTarget,
        onEnd,
      }),
    [geometry, activeDrag, hasLeftOrigin, outcome, playTick, playImpact, onEnd],
  );

  const cancelDrag = useLatestCallback(() => {
    if (!activeTarget) return;
    activeDrag.set(null);
    setActiveTarget(null);
  });

  // A rotation or an edit from elsewhere moves the grid under the finger.
  useEffect(() => cancelDrag, [cancelDrag, renderedGeometry]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', cancelDrag);
    return () => subscription.remove();
  }, [cancelDrag]);

  return { activeTarget, geometry, outcome, worklets };
};
