import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '../../../entities/day';
import type { Column } from '../../../entities/worklets/gridGeometry';
import { useTheme } from '../../contexts/ThemeContext';

type Props = { columns: Column[]; today?: Day };

/** The day columns with their dividers, and a tint on today's. */
export const ColumnsLayer = memo(({ columns, today }: Props) => {
  const { colors } = useTheme();

  return columns.map(({ day, left, width }) => (
    <View
      key={day}
      testID={`day-column-${day}`}
      style={[
        styles.column,
        { left, width, borderColor: colors.divider },
        day === today && { backgroundColor: colors.accentTint },
      ]}
    />
  ));
});

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1 },
});
