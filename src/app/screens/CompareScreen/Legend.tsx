import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getComparisonColor } from '../../../entities/comparison';
import type { Timetable } from '../../../entities/timetable';
import { ColorDot } from '../../components/ColorDot';
import { GridText } from '../../components/WeekGrid/GridText';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../styles/theme';

export const Legend = ({ timetables }: { timetables: Timetable[] }): ReactElement => {
  const { colors } = useTheme();
  const entries = [
    ...timetables.map(({ name }, index) => ({ name, color: getComparisonColor(index) })),
    { name: 'Everyone is free', color: colors.freeTime },
  ];

  return (
    <View style={styles.legend}>
      {entries.map(({ name, color }) => (
        <View key={color} style={styles.entry}>
          <ColorDot color={color} size={12} />
          <GridText variant="label" color="text" style={styles.name}>
            {name}
          </GridText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
