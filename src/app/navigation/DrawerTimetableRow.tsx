import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDays } from '../../entities/day';
import type { Timetable } from '../../entities/timetable';
import { formatCount } from '../../entities/timetableSummary';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { useTheme } from '../contexts/ThemeContext';
import { useSettings } from '../hooks/useSettings';
import { radii, sizes, spacing } from '../styles/theme';

type Props = { timetable: Timetable; isOpen: boolean; onPress: (timetableId: string) => void };

export const DrawerTimetableRow = memo(({ timetable, isOpen, onPress }: Props) => {
  const { colors } = useTheme();
  const { weekStart } = useSettings();
  const { name, days, events, locked } = timetable;

  return (
    <Touchable
      role="radio"
      aria-label={locked ? `${name}, locked` : name}
      aria-checked={isOpen}
      onPress={() => onPress(timetable.id)}
      style={[styles.row, isOpen && { backgroundColor: colors.accentTint }]}
    >
      <View style={styles.labels}>
        <View style={styles.title}>
          <Typography weight={isOpen ? 'semiBold' : 'medium'} numberOfLines={2} style={styles.name}>
            {name}
          </Typography>
          {locked && <Icon name="lock" size={16} color={colors.secondaryText} />}
        </View>
        <Typography variant="caption" color="secondaryText">
          {formatDays(days, weekStart)} · {formatCount(events.length, 'event')}
        </Typography>
      </View>
      {isOpen && <Icon name="check" color={colors.accent} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  labels: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1, textAlign: 'left' },
});
