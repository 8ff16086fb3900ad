import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Comparison, listFreeRanges } from '../../../entities/comparison';
import { getPlacementRectangle, type GridGeometry } from '../../../entities/worklets/gridGeometry';
import { createTimePlacement } from '../../../entities/worklets/placement';
import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../styles/theme';

type Props = Pick<GridGeometry, 'axis' | 'columns'> & { comparison: Comparison; minDuration: number };

export const FreeTimeLayer = ({ axis, columns, comparison, minDuration }: Props): ReactElement[] => {
  const { colors } = useTheme();

  return columns.flatMap(({ day }) =>
    listFreeRanges(comparison, day, minDuration).map((range) => (
      <View
        key={`${day}-${range.startMin}`}
        testID="free-time"
        style={[styles.frame, getPlacementRectangle(axis, columns, createTimePlacement(day, range, []))]}
      >
        <View style={[styles.fill, { backgroundColor: colors.freeTime }]} />
      </View>
    )),
  );
};

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: 1 },
  fill: { flex: 1, borderRadius: radii.block },
});
