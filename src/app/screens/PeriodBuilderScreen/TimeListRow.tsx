import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '../../components/Typography';
import { type ColorToken, sizes, spacing } from '../../styles/theme';

type Props = { badge: ReactNode; text: string; color: ColorToken; durationMinutes: number };

/** The columns that the rows of the period list share. */
export const TimeListRow = ({ badge, text, color, durationMinutes }: Props): ReactElement => (
  <View style={styles.row}>
    <View style={styles.badge}>{badge}</View>
    <Typography color={color} isTabular style={styles.text}>
      {text}
    </Typography>
    <Typography variant="label" color="secondaryText" isTabular>
      {durationMinutes} min
    </Typography>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingVertical: spacing.xs,
  },
  badge: { minWidth: 28, alignItems: 'center' },
  text: { flex: 1 },
});
