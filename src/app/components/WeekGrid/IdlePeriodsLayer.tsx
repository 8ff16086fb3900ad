import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { GridGeometry } from '../../../entities/worklets/gridGeometry';
import { useTheme } from '../../contexts/ThemeContext';

const HATCH_SPACING = 8;

/** Diagonal lines that cover a rectangle. The `Svg` of that size clips them. */
const createHatchPath = (width: number, height: number): string =>
  Array.from(
    { length: Math.ceil((width + height) / HATCH_SPACING) },
    (_, index) => `M${index * HATCH_SPACING} 0l${-height} ${height}`,
  ).join('');

/** Hatches the periods that do not run on a day. */
export const IdlePeriodsLayer = memo(({ axis, columns }: Pick<GridGeometry, 'axis' | 'columns'>) => {
  const { colors } = useTheme();

  return columns.flatMap(({ day, left, width }) =>
    axis.rowsByDay[day]
      .filter((row) => row.kind === 'idlePeriod')
      .map(({ top, height }) => (
        <Svg
          key={`${day}-${top}`}
          testID="idle-period"
          width={width}
          height={height}
          style={[styles.hatch, { left, top }]}
        >
          <Path d={createHatchPath(width, height)} stroke={colors.control} strokeWidth={0.75} />
        </Svg>
      )),
  );
});

const styles = StyleSheet.create({
  hatch: { position: 'absolute' },
});
