import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { fontFamilies, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../styles/theme';

/** Clears the grid's toolbar. */
const BOTTOM_OFFSET = 60;

export type SnackbarMessage = { text: string; action?: { label: string; onPress: () => void } };

export const SnackbarView = ({
  text,
  action,
  onDismiss,
}: SnackbarMessage & { onDismiss: () => void }): ReactElement => {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  const snackbarAction = action && {
    label: action.label,
    onPress: () => action.onPress(),
    labelStyle: styles.actionLabel,
    contentStyle: styles.action,
  };

  return (
    <Snackbar
      visible
      action={snackbarAction}
      onDismiss={onDismiss}
      duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, alignSelf: 'center', maxWidth: sizes.maxContentWidth },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.button },
  action: { minHeight: sizes.touchTarget },
  actionLabel: { ...typography.body, fontFamily: fontFamilies.semiBold },
});
