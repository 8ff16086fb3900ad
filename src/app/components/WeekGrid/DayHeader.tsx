import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type Day, formatDay } from '../../../entities/day';
import { findDateOfDay, formatShortDate } from '../../../entities/isoDate';
import type { Column } from '../../../entities/worklets/gridGeometry';
import { useTheme } from '../../contexts/ThemeContext';
import { opacities, radii, sizes, spacing } from '../../styles/theme';
import { GridText } from './GridText';

export const DAY_HEADER_HEIGHT = 36;
const MIN_SHORT_NAME_WIDTH = 36;
const PILL_WIDTH = 50;
const DAY_NUMBER_WIDTH = 16;

/** "Mon" or "M", with the day of the month if there is a `date` and room for it. */
const formatColumnName = (day: Day, date: string | undefined, width: number): string => {
  if (!date || width < MIN_SHORT_NAME_WIDTH) return formatDay(day, width < MIN_SHORT_NAME_WIDTH ? 'narrow' : 'short');
  const name = formatDay(day, width < MIN_SHORT_NAME_WIDTH + DAY_NUMBER_WIDTH ? 'narrow' : 'short');
  return `${name} ${parseISO(date).getDate()}`;
};

type Props = {
  columns: Column[];
  fontScale: number;
  height?: number;
  today?: Day;
  /** Adds the dates of the week that begins on it. */
  weekFirstDate?: string;
  widenedDay?: Day | null;
  /** Makes the days buttons. */
  onDayPress?: (day: Day) => void;
};

export const DayHeader = memo(
  ({ columns, fontScale, height = DAY_HEADER_HEIGHT, today, weekFirstDate, widenedDay, onDayPress }: Props) => {
    const { colors } = useTheme();

    const pillWidth = weekFirstDate ? PILL_WIDTH + DAY_NUMBER_WIDTH : PILL_WIDTH;
    const findDate = (day: Day) => weekFirstDate && findDateOfDay(weekFirstDate, day);

    const describeDay = (day: Day) => {
      const date = findDate(day);
      return [formatDay(day, 'long'), date && formatShortDate(date), day === today && 'today']
        .filter(Boolean)
        .join(', ');
    };

    const renderName = ({ day, width }: Column) => (
      <GridText
        variant="label"
        weight={day === today ? 'semiBold' : 'medium'}
        color={day === today ? 'onAccent' : 'secondaryText'}
        style={[
          styles.pill,
          { width: Math.min(width - 2, pillWidth * fontScale) },
          day === widenedDay && { backgroundColor: colors.field },
          day === today && { backgroundColor: colors.accent },
        ]}
      >
        {formatColumnName(day, findDate(day), width / fontScale)}
      </GridText>
    );

    return (
      <View style={[styles.header, { height, paddingLeft: columns[0]?.left, borderColor: colors.divider }]}>
        {columns.map((column) => {
          const { day, width } = column;
          return onDayPress ? (
            <Pressable
              key={day}
              role="button"
              aria-label={describeDay(day)}
              aria-expanded={day === widenedDay}
              accessibilityHint="Widens or narrows this column"
              hitSlop={{ top: sizes.touchTarget - height }}
              onPress={() => onDayPress(day)}
              style={({ pressed }) => [styles.cell, { width }, pressed && { opacity: opacities.pressed }]}
            >
              {renderName(column)}
            </Pressable>
          ) : (
            <View key={day} style={[styles.cell, { width }]}>
              {renderName(column)}
            </View>
          );
        })}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', borderBottomWidth: 1 },
  cell: { alignItems: 'center', justifyContent: 'center' },
  pill: { textAlign: 'center', paddingVertical: spacing.xs / 2, borderRadius: radii.pill },
});
