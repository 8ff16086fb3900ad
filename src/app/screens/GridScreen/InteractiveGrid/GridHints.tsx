import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { MAX_GRID_FONT_SCALE, useGridFontScale } from '../../../components/WeekGrid/GridText';
import { useServices } from '../../../contexts/ServiceContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { useSettings } from '../../../hooks/useSettings';
import { radii, sizes, spacing } from '../../../styles/theme';

/** Times the font scale. It breaks the first hint into two even lines. */
const MAX_CARD_WIDTH = 212;

type Props = { height: number; gutterWidth: number; hasRotation: boolean; isEmpty: boolean; isScrollable: boolean };

/** Floats over the day columns, so that showing or hiding a hint does not resize the rows. */
export const GridHints = memo(({ height, gutterWidth, hasRotation, isEmpty, isScrollable }: Props) => {
  const { colors } = useTheme();
  const { settingsService } = useServices();
  const { isHoldHintDismissed } = useSettings();
  const fontScale = useGridFontScale();
  const hasHoldHint = isScrollable && !isHoldHintDismissed;
  if (!isEmpty && !hasHoldHint) return null;

  // The outline separates a hint from the lunch band, which has the same color.
  const floatingStyle = { backgroundColor: colors.field, borderWidth: 1, borderColor: colors.control };

  return (
    <View testID="grid-hints" pointerEvents="box-none" style={[styles.overlay, { left: gutterWidth, height }]}>
      <View pointerEvents="none" style={styles.center}>
        {isEmpty && (
          <View style={[styles.card, floatingStyle, { maxWidth: MAX_CARD_WIDTH * fontScale }]}>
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
  overlay: { position: 'absolute', right: 0, bottom: 0, alignItems: 'center', padding: spacing.md },
  center: { flex: 1, justifyContent: 'center', maxWidth: '100%' },
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  text: { textAlign: 'center' },
  banner: { width: '100%', maxWidth: sizes.maxContentWidth, borderRadius: radii.button },
});
