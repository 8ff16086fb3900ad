import { Fragment, type ReactElement } from 'react';
import { Line, Rect, Text } from 'react-native-svg';

import { formatDay } from '../../../entities/day';
import type { Period } from '../../../entities/periodPlan';
import type { Column } from '../../../entities/worklets/gridGeometry';
import type { TimeAxis } from '../../../entities/worklets/timeAxis';
import { useTheme } from '../../contexts/ThemeContext';
import { fontFamilies, spacing, typography } from '../../styles/theme';
import { estimateTextWidth } from '../WeekGrid/textMetrics';

const { fontSize } = typography.micro;
const PERIOD_FONT_SIZE = 9;

/** The width that the labels of `periods` need to the left of the columns. */
export const getGutterWidth = (periods: Period[]): number =>
  Math.max(0, ...periods.map(({ label }) => estimateTextWidth(label, PERIOD_FONT_SIZE) + spacing.sm));

type Props = { axis: TimeAxis; columns: Column[]; width: number; periods: Period[] };

/** The lines and labels behind the blocks. The day letters lie above y = 0, which is the top of `axis`. */
export const MiniatureFrame = ({ axis, columns, width, periods }: Props): ReactElement => {
  const { colors } = useTheme();
  const labelProps = { fill: colors.secondaryText, fontFamily: fontFamilies.medium };

  return (
    <>
      {columns.map(({ day, left, width: columnWidth }) => (
        <Fragment key={day}>
          <Text x={left + columnWidth / 2} y={-8} textAnchor="middle" fontSize={fontSize} {...labelProps}>
            {formatDay(day, 'narrow')}
          </Text>
          {left > 0 && <Line x1={left} x2={left} y1={0} y2={axis.height} stroke={colors.divider} />}
        </Fragment>
      ))}
      {axis.rows.map(({ kind, top, height, startMin }, index) => (
        <Fragment key={index}>
          {kind === 'lunch' && <Rect y={top} width={width} height={height} rx={2} fill={colors.field} />}
          {kind === 'period' && height >= PERIOD_FONT_SIZE && (
            <Text y={top + height / 2 + PERIOD_FONT_SIZE / 3} fontSize={PERIOD_FONT_SIZE} {...labelProps}>
              {periods.find((period) => period.startMin === startMin)?.label}
            </Text>
          )}
        </Fragment>
      ))}
    </>
  );
};
