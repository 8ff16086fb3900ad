import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridGeometry } from '../../../entities/worklets/gridGeometry';
import { clamp, formatTimeRange, MINUTES_PER_HOUR } from '../../../entities/worklets/time';
import type { AxisRow } from '../../../entities/worklets/timeAxis';
import { useTheme } from '../../contexts/ThemeContext';
import { typography } from '../../styles/theme';
import { GridText, MAX_GRID_FONT_SCALE } from './GridText';
import { getFillStyle } from './sharedStyles';

type Props = Pick<GridGeometry, 'axis' | 'columns'> & { hour24: boolean };

/** A row this thin is covered by the line of the next row. */
const MIN_OUTLINED_ROW_HEIGHT = 4;
/** A thinner lunch band would cut its label. */
const MIN_LABELED_BAND_HEIGHT = 12;

const isWholeHour = (row: AxisRow): boolean => row.kind === 'clock' && row.endMin - row.startMin === MINUTES_PER_HOUR;

/** The lines between hours, half hours and periods, and the lunch band. */
export const LinesLayer = memo(({ axis, columns, hour24 }: Props) => {
  const { colors } = useTheme();
  const gutterWidth = columns[0]?.left;

  return axis.rows.flatMap((row) => {
    const { kind, top, height } = row;
    if (kind === 'lunch') {
      return (
        <View key={top} style={[styles.lunchBand, { top, height, backgroundColor: colors.field }]}>
          {height >= MIN_LABELED_BAND_HEIGHT && (
            <GridText
              variant="micro"
              isTabular
              maxFontSizeMultiplier={clamp(height / typography.micro.lineHeight, 1, MAX_GRID_FONT_SCALE)}
            >{`Lunch · ${formatTimeRange(row, hour24)}`}</GridText>
          )}
        </View>
      );
    }
    return [
      top > 0 && height >= MIN_OUTLINED_ROW_HEIGHT && (
        <View key={top} style={[styles.line, getFillStyle(colors.divider), { top }]} />
      ),
      isWholeHour(row) && (
        <View
          key={`${top}-half`}
          style={[styles.line, getFillStyle(colors.halfHourLine), { top: top + height / 2, left: gutterWidth }]}
        />
      ),
    ];
  });
});

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, height: 1 },
  lunchBand: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
