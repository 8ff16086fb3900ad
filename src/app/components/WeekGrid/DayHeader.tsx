import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type Day, formatDay } from '../../../entities/day';
import type { Column } from '../../../entities/worklets/gridGeometry';
import { useTheme } from '../../contexts/ThemeContext';
import { opacities, radii, sizes, spacing } from '../../styles/theme';
import { GridText } from './GridText';

export const DAY_HEADER_HEIGHT = 36;
const MIN_SHORT_NAME_WIDTH = 36;

type Props = {
  columns: Column[];
  fontScale: number;
  height?: number;
  today?: Day;
  widenedDay?: Day | null;
  /** Makes the days buttons. */
  onDayPress?: (day: Day) => void;
};

export const DayHeader = memo(
  ({ columns, fontScale, height = DAY_HEADER_HEIGHT, today, widenedDay, onDayPress }: Props) => {
    const { colors } = useTheme();

    const renderName = ({ day, width }: Column) => (
      <View
        style={[
          styles.pill,
          { width: Math.min(width - 2, 50 * fontScale) },
          day === widenedDay && { backgroundColor: colors.field },
          day === today && { backgroundColor: colors.accent },
        ]}
      >
        <GridText
          variant="label"
          weight={day === today ? 'semiBold' : 'medium'}
          color={day === today ? 'onAccent' : 'secondaryText'}
        >
          {formatDay(day, width < MIN_SHORT_NAME_WIDTH * fontScale ? 'narrow' : 'short')}
        </GridText>
      </View>
    );

    return (
      <View style={[styles.header, { height, paddingLeft: columns[0]?.left, borderColor: colors.divider }]}>
        {columns.map((column) => {
          const { day, width } = column;
          return onDayPress ? (
            <Pressable
              key={day}
              role="button"
              aria-label={day === today ? `${formatDay(day, 'long')}, today` : formatDay(day, 'long')}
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
  pill: { alignItems: 'center', paddingVertical: spacing.xs / 2, borderRadius: radii.pill },
});
