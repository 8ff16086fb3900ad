import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak `text` when it appears or changes. `aria-live` does that only on Android. */
export const useAnnouncement = (text: string | undefined): void => {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};
