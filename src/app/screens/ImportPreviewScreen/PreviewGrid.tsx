import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMinimumAxisHeight } from '../../../entities/axisLayout';
import { sortDays } from '../../../entities/day';
import { layoutColumns } from '../../../entities/gridLayout';
import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import { layoutWeek } from '../../../entities/weekLayout';
import { BlocksLayer } from '../../components/WeekGrid/BlocksLayer';
import { ColumnsLayer } from '../../components/WeekGrid/ColumnsLayer';
import { DayHeader } from '../../components/WeekGrid/DayHeader';
import { GridFrame } from '../../components/WeekGrid/GridFrame';
import { useGridFontScale } from '../../components/WeekGrid/GridText';
import { getGutterWidth, GutterLayer } from '../../components/WeekGrid/GutterLayer';
import { LinesLayer } from '../../components/WeekGrid/LinesLayer';
import { useTheme } from '../../contexts/ThemeContext';
import { useHour24 } from '../../hooks/useHour24';
import { useSettings } from '../../hooks/useSettings';
import { radii } from '../../styles/theme';

const MIN_HEIGHT_TO_WIDTH_RATIO = 0.8;

/** Screen readers get the events from the list instead. */
export const PreviewGrid = memo(({ timetable }: { timetable: Timetable }) => {
  const { colors } = useTheme();
  const { weekStart } = useSettings();
  const hour24 = useHour24();
  const fontScale = useGridFontScale();
  const [width, setWidth] = useState(0);

  const columns = layoutColumns(sortDays(timetable.days, weekStart), getGutterWidth(false, hour24, fontScale), width);
  const height = Math.max(getMinimumAxisHeight(timetable), width * MIN_HEIGHT_TO_WIDTH_RATIO);
  const { geometry, blocksByColumn } = layoutWeek(timetable, columns, height);
  const { axis } = geometry;

  return (
    <View
      accessible
      role="img"
      aria-label={`Week with ${formatCount(timetable.events.length, 'event')}`}
      style={[styles.grid, { borderColor: colors.divider }]}
    >
      <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <>
            <DayHeader columns={columns} fontScale={fontScale} />
            <GridFrame axis={axis}>
              <ColumnsLayer columns={columns} />
              <LinesLayer axis={axis} columns={columns} hour24={hour24} />
              <GutterLayer axis={axis} columns={columns} hour24={hour24} fontScale={fontScale} />
              <BlocksLayer
                columns={columns}
                blocksByColumn={blocksByColumn}
                options={{ hour24, fontScale, isPeriodDisplay: false, periodPlan: null }}
              />
            </GridFrame>
          </>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { borderWidth: 1, borderRadius: radii.field, overflow: 'hidden' },
});
