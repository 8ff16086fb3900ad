import type { GestureTouchEvent } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

export type MultiTouchState = { isMultiTouch: SharedValue<boolean>; isPanActive: SharedValue<boolean> };

type MultiTouchGuard = { beginTouch: () => void; onTouchesDown: (event: GestureTouchEvent) => void };

/** Worklets that keep `isMultiTouch` set from a second finger until the next first one. Every gesture calls both. */
export const createMultiTouchGuard = (
  { isMultiTouch, isPanActive }: MultiTouchState,
  cancelDrag: () => void,
): MultiTouchGuard => ({
  // A gesture that has lost to an active pan begins again with the second finger, and takes it for a first one.
  beginTouch: () => {
    'worklet';
    if (!isPanActive.get()) isMultiTouch.set(false);
  },
  onTouchesDown: ({ numberOfTouches }) => {
    'worklet';
    if (numberOfTouches === 1) return;
    isMultiTouch.set(true);
    cancelDrag();
  },
});
