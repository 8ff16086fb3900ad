import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../../entities/day';
import type { DaysOffBand } from '../../../entities/daysOffBands';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing, typography } from '../../styles/theme';
import { GridText } from './GridText';
import { estimateTextWidth } from './textMetrics';

const BAND_INSET = 2;

/** 0 without `bands`. A name that is wider than its band gets a second line. */
export const getDaysOffRowHeight = (bands: DaysOffBand[], fontScale: number): number => {
  if (bands.length === 0) return 0;
  const { fontSize, lineHeight } = typography.micro;
  const isWrapped = bands.some(({ name, width }) => estimateTextWidth(name, fontSize * fontScale) > width - spacing.sm);
  return Math.ceil((isWrapped ? 2 : 1) * lineHeight * fontScale) + spacing.md;
};

type Props = { bands: DaysOffBand[]; height: number };

/** Names the days off above their columns. */
export const DaysOffRow = ({ bands, height }: Props): ReactElement => {
  const { colors } = useTheme();

  return (
    <View style={[styles.row, { height, borderColor: colors.divider }]}>
      {bands.map(({ name, days, left, width }) => (
        <View
          key={left}
          accessible
          aria-label={`${name}: ${days.map((day) => formatDay(day, 'long')).join(', ')}`}
          style={[
            styles.band,
            { left: left + BAND_INSET, width: width - 2 * BAND_INSET, backgroundColor: colors.field },
          ]}
        >
          <GridText variant="micro" weight="semiBold" color="text" numberOfLines={2} style={styles.name}>
            {name}
          </GridText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  band: {
    position: 'absolute',
    top: BAND_INSET,
    bottom: BAND_INSET,
    justifyContent: 'center',
    borderRadius: radii.block,
  },
  name: { textAlign: 'center' },
});
