import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { fontFamilies, MAX_BAR_FONT_SCALE, radii, sizes, spacing, typography } from '../styles/theme';

/** Clears the grid's toolbar. */
const BOTTOM_OFFSET = 60;
/** A screen reader's user has to navigate to the action first. */
const SCREEN_READER_ACTION_TIMEOUT_MS = 30_000;

export type SnackbarMessage = { text: string; action?: { label: string; onPress: () => void } };

const getTimeoutMs = async (hasAction: boolean): Promise<number> => {
  if (!hasAction) return Snackbar.DURATION_SHORT;
  return (await AccessibilityInfo.isScreenReaderEnabled()) ? SCREEN_READER_ACTION_TIMEOUT_MS : Snackbar.DURATION_MEDIUM;
};

export const SnackbarView = ({
  text,
  action,
  onDismiss,
}: SnackbarMessage & { onDismiss: () => void }): ReactElement => {
  const hasAction = !!action;
  const handleTimeout = useEffectEvent(onDismiss);

  // The priority keeps VoiceOver from interrupting `text` when a closing sheet returns the focus.
  useEffect(() => AccessibilityInfo.announceForAccessibilityWithOptions(text, { priority: 'high' }), [text]);

  useEffect(() => {
    const pendingTimeoutId = getTimeoutMs(hasAction).then((timeoutMs) => setTimeout(() => handleTimeout(), timeoutMs));
    return () => {
      void pendingTimeoutId.then(clearTimeout);
    };
  }, [hasAction]);

  const snackbarAction = action && {
    label: action.label,
    onPress: () => action.onPress(),
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    labelStyle: styles.actionLabel,
    contentStyle: styles.action,
  };

  return (
    <Snackbar
      visible
      action={snackbarAction}
      onDismiss={onDismiss}
      duration={Infinity}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  // `maxWidth` already clears the side insets, by which Paper would pad it.
  wrapper: { bottom: BOTTOM_OFFSET, paddingHorizontal: 0, alignSelf: 'center', maxWidth: sizes.maxContentWidth },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.button },
  action: { minHeight: sizes.touchTarget },
  actionLabel: { ...typography.body, fontFamily: fontFamilies.semiBold },
});
