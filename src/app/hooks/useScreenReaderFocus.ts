import { type RefObject, useEffect } from 'react';
import { AccessibilityInfo, type HostInstance, TextInput } from 'react-native';

import { ANIMATION_DURATION_MS } from '../styles/theme';

/**
 * Moves the screen reader's focus to `targetRef` each time `isActive` becomes true. It waits for the transition,
 * because a view that is off screen or transparent cannot take the focus. A focused text input keeps the focus.
 */
export const useScreenReaderFocus = (targetRef: RefObject<HostInstance | null>, isActive = true): void => {
  useEffect(() => {
    if (!isActive) return;

    const timeoutId = setTimeout(() => {
      const target = targetRef.current;
      if (!target || target.isConnected === false || TextInput.State.currentlyFocusedInput()) return;
      AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [targetRef, isActive]);
};
