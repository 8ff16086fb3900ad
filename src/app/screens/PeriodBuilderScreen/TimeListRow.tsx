import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventTimeWrapping } from '../../../entities/timeWrapping';
import { Typography } from '../../components/Typography';
import { useFontScale } from '../../hooks/useFontScale';
import { type ColorToken, sizes, spacing, typography } from '../../styles/theme';

const BADGE_MARGIN = 10;

/** The diameter of a badge that holds one line of `label` text. */
export const useBadgeSize = (): number => typography.label.lineHeight * useFontScale() + BADGE_MARGIN;

type Props = { badge: ReactNode; text: string; color: ColorToken; durationMinutes: number };

/** The columns that the rows of the period list share. The duration moves below `text` if it does not fit beside it. */
export const TimeListRow = ({ badge, text, color, durationMinutes }: Props): ReactElement => (
  <View style={styles.row}>
    <View style={[styles.badge, { minWidth: useBadgeSize() }]}>{badge}</View>
    <View style={styles.texts}>
      <Typography color={color} isTabular style={styles.times}>
        {preventTimeWrapping(text)}
      </Typography>
      <Typography color="secondaryText" isTabular>
        {durationMinutes} min
      </Typography>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  badge: { alignItems: 'center' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  times: { flexShrink: 1 },
});
