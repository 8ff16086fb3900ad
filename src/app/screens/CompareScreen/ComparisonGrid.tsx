import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { getMinimumAxisHeight } from '../../../entities/axisLayout';
import type { Comparison } from '../../../entities/comparison';
import { sortDays } from '../../../entities/day';
import { layoutColumns } from '../../../entities/gridLayout';
import { layoutWeek } from '../../../entities/weekLayout';
import { getOffset } from '../../../entities/worklets/timeAxis';
import { BlocksLayer } from '../../components/WeekGrid/BlocksLayer';
import { ColumnsLayer } from '../../components/WeekGrid/ColumnsLayer';
import { DAY_HEADER_HEIGHT, DayHeader } from '../../components/WeekGrid/DayHeader';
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
  /** Sets the height. Hours that need more scroll below the day header. */
  style: StyleProp<ViewStyle>;
  getBlockProps: BlockOptions['getViewProps'];
};

export const ComparisonGrid = ({ comparison, minDuration, style, getBlockProps }: Props): ReactElement => {
  const { weekStart } = useSettings();
  const hour24 = useHour24();
  const fontScale = useGridFontScale();
  const [widenedDay, toggleWidenedDay] = useWidenedDay();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scrollViewRef = useRef<ScrollView>(null);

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
    Math.max(height - DAY_HEADER_HEIGHT, getMinimumAxisHeight(comparison)),
  );
  const { axis } = geometry;
  const blockOptions = { hour24, fontScale, isPeriodDisplay: false, periodPlan: null, getViewProps: getBlockProps };

  // A night shift adds early hours, in which no free time is searched.
  const scrollToSearchRange = () => {
    const y = getOffset(axis, weekStart, comparison.searchRange.startMin);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  };

  return (
    <View testID="comparison-grid" style={style} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <>
          <DayHeader columns={columns} fontScale={fontScale} widenedDay={widenedDay} onDayPress={toggleWidenedDay} />
          <ScrollView
            ref={scrollViewRef}
            testID="comparison-hours"
            nestedScrollEnabled
            bounces={false}
            onContentSizeChange={scrollToSearchRange}
          >
            <GridFrame axis={axis}>
              <ColumnsLayer columns={columns} />
              <LinesLayer axis={axis} columns={columns} hour24={hour24} />
              <FreeTimeLayer axis={axis} columns={columns} comparison={comparison} minDuration={minDuration} />
              <GutterLayer axis={axis} columns={columns} hour24={hour24} fontScale={fontScale} />
              <BlocksLayer columns={columns} blocksByColumn={blocksByColumn} options={blockOptions} />
            </GridFrame>
          </ScrollView>
        </>
      )}
    </View>
  );
};
