import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { MAX_GRID_FONT_SCALE } from '../../../components/WeekGrid/GridText';
import { useServices } from '../../../contexts/ServiceContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { useSettings } from '../../../hooks/useSettings';
import { radii, sizes, spacing } from '../../../styles/theme';

type Props = { height: number; hasRotation: boolean; isEmpty: boolean; isScrollable: boolean };

/** Floats over the grid, so that showing or hiding a hint does not resize the rows. */
export const GridHints = memo(({ height, hasRotation, isEmpty, isScrollable }: Props) => {
  const { colors } = useTheme();
  const { settingsService } = useServices();
  const { isHoldHintDismissed } = useSettings();
  const hasHoldHint = isScrollable && !isHoldHintDismissed;
  if (!isEmpty && !hasHoldHint) return null;

  // The outline separates a hint from the lunch band, which has the same color.
  const floatingStyle = { backgroundColor: colors.field, borderWidth: 1, borderColor: colors.control };

  return (
    <View pointerEvents="box-none" style={[styles.overlay, { height }]}>
      <View pointerEvents="none" style={styles.center}>
        {isEmpty && (
          <View style={[styles.card, floatingStyle]}>
            <Icon name="touch" size={32} color={colors.accent} />
            <Typography weight="medium" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} style={styles.text}>
              {hasRotation
                ? 'Drag on the grid to add an event, or copy a week under Rotating weeks'
                : 'Drag on the grid to add your first event'}
            </Typography>
          </View>
        )}
      </View>
      {hasHoldHint && (
        <Banner
          icon="info"
          text="Swipe to scroll. Hold, then drag to draw."
          onDismiss={() => settingsService.updateSettings({ isHoldHintDismissed: true })}
          style={[styles.banner, floatingStyle]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center', padding: spacing.md },
  center: { flex: 1, justifyContent: 'center' },
  card: { alignItems: 'center', gap: spacing.sm, maxWidth: 280, padding: spacing.lg, borderRadius: radii.card },
  text: { textAlign: 'center' },
  banner: { width: '100%', maxWidth: sizes.maxContentWidth, borderRadius: radii.button },
});
