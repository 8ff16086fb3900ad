import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getMinimumAxisHeight } from '../../../entities/axisLayout';
import type { Comparison } from '../../../entities/comparison';
import { sortDays } from '../../../entities/day';
import { layoutColumns } from '../../../entities/gridLayout';
import { layoutWeek } from '../../../entities/weekLayout';
import { BlocksLayer } from '../../components/WeekGrid/BlocksLayer';
import { ColumnsLayer } from '../../components/WeekGrid/ColumnsLayer';
import { DayHeader } from '../../components/WeekGrid/DayHeader';
import type { BlockOptions } from '../../components/WeekGrid/EventBlock';
import { GridFrame } from '../../components/WeekGrid/GridFrame';
import { useGridFontScale } from '../../components/WeekGrid/GridText';
import { getGutterWidth, GutterLayer } from '../../components/WeekGrid/GutterLayer';
import { LinesLayer } from '../../components/WeekGrid/LinesLayer';
import { useHour24 } from '../../hooks/useHour24';
import { useSettings } from '../../hooks/useSettings';
import { useWidenedDay } from '../../hooks/useWidenedDay';
import { FreeTimeLayer } from './FreeTimeLayer';

type Props = {
  comparison: Comparison;
  minDuration: number;
  /** The grid is taller if its hours need it. */
  preferredHeight: number;
  getBlockProps: BlockOptions['getViewProps'];
};

export const ComparisonGrid = ({ comparison, minDuration, preferredHeight, getBlockProps }: Props): ReactElement => {
  const { weekStart } = useSettings();
  const hour24 = useHour24();
  const fontScale = useGridFontScale();
  const [widenedDay, toggleWidenedDay] = useWidenedDay();
  const [width, setWidth] = useState(0);

  const gutterWidth = getGutterWidth(false, hour24, fontScale);
  const columns = layoutColumns(
    sortDays(comparison.days, weekStart),
    gutterWidth,
    Math.max(width, gutterWidth),
    widenedDay,
  );
  const { geometry, blocksByColumn } = layoutWeek(
    comparison,
    columns,
    Math.max(preferredHeight, getMinimumAxisHeight(comparison)),
  );
  const { axis } = geometry;
  const blockOptions = { hour24, fontScale, isPeriodDisplay: false, periodPlan: null, getViewProps: getBlockProps };

  return (
    <View testID="comparison-grid" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <>
          <DayHeader columns={columns} fontScale={fontScale} widenedDay={widenedDay} onDayPress={toggleWidenedDay} />
          <GridFrame axis={axis}>
            <ColumnsLayer columns={columns} />
            <LinesLayer axis={axis} columns={columns} hour24={hour24} />
            <FreeTimeLayer axis={axis} columns={columns} comparison={comparison} minDuration={minDuration} />
            <GutterLayer axis={axis} columns={columns} hour24={hour24} fontScale={fontScale} />
            <BlocksLayer columns={columns} blocksByColumn={blocksByColumn} options={blockOptions} />
          </GridFrame>
        </>
      )}
    </View>
  );
};
