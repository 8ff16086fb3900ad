import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Haptics } from '../../../../clients/haptics';
import type { Placement } from '../../../../entities/event';
import { type Drag, DRAG_SLOP, getFeedback, resolveDrag, resolveHold } from '../../../../entities/worklets/drag';
import type { GridGeometry, Point } from '../../../../entities/worklets/gridGeometry';
import type { TouchTarget } from '../../../../entities/worklets/hitTest';
import type { DragOutcome } from '../../../../entities/worklets/placement';

export type DragWorklets = {
  startDrag: (drag: Drag) => void;
  moveDrag: (point: Point) => void;
  endDrag: (isCanceled: boolean) => void;
};

type Dependencies = Haptics & {
  geometry: SharedValue<GridGeometry>;
  activeDrag: SharedValue<Drag | null>;
  hasLeftOrigin: SharedValue<boolean>;
  outcome: SharedValue<DragOutcome | null>;
  // Both run on the JavaScript thread. `placement` is `null` if the drag was canceled or has drawn nothing.
  onStart: (target: TouchTarget) => void;
  onEnd: (target: TouchTarget, placement: Placement | null) => void;
};

export const createDragWorklets = ({
  geometry,
  activeDrag,
  hasLeftOrigin,
  outcome,
  playTick,
  playImpact,
  onStart,
  onEnd,
}: Dependencies): DragWorklets => ({
  startDrag: (drag) => {
    'worklet';
    activeDrag.set(drag);
    hasLeftOrigin.set(false);
    outcome.set(resolveHold(geometry.get(), drag));
    scheduleOnRN(onStart, drag.target);
    scheduleOnRN(drag.target.kind === 'block' ? playImpact : playTick);
  },

  moveDrag: (point) => {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    if (!hasLeftOrigin.get() && Math.hypot(point.x - drag.origin.x, point.y - drag.origin.y) < DRAG_SLOP) return;
    hasLeftOrigin.set(true);

    const nextOutcome = resolveDrag(geometry.get(), drag, point);
    const feedback = getFeedback(drag, outcome.get(), nextOutcome);
    if (feedback === 'unchanged') return;
    outcome.set(nextOutcome);
    if (feedback !== 'silent') scheduleOnRN(feedback === 'impact' ? playImpact : playTick);
  },

  endDrag: (isCanceled) => {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    activeDrag.set(null);
    scheduleOnRN(onEnd, drag.target, isCanceled ? null : (outcome.get()?.placement ?? null));
  },
});
