import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_TIMETABLE_MESSAGE } from '../../../formats/widgetSnapshot/widgetState';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../styles/theme';

const MAX_WIDTH = 364;

export const WidgetCard = ({
  title,
  caption,
  children,
}: PropsWithChildren<{ title: string; caption: string }>): ReactElement => {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.background }]}>
      <View accessible style={styles.header}>
        <Typography weight="bold" numberOfLines={1} style={styles.text}>
          {title}
        </Typography>
        <Typography variant="caption" color="secondaryText" numberOfLines={2} style={styles.text}>
          {caption}
        </Typography>
      </View>
      {children}
    </View>
  );
};

export const NoTimetableCard = (): ReactElement => {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, styles.noTimetable, { backgroundColor: colors.background }]}>
      <Icon name="timetable" size={28} color={colors.accent} />
      <Typography variant="label" color="secondaryText" style={styles.message}>
        {NO_TIMETABLE_MESSAGE}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    minHeight: 128,
    gap: spacing.sm,
    padding: spacing.md + 2,
    borderRadius: radii.card,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  noTimetable: { alignItems: 'center', justifyContent: 'center' },
  message: { textAlign: 'center' },
});
