import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../styles/theme';
import { BlocksLayer } from '../WeekGrid/BlocksLayer';
import { ColumnsLayer } from '../WeekGrid/ColumnsLayer';
import { DayHeader } from '../WeekGrid/DayHeader';
import { GridFrame } from '../WeekGrid/GridFrame';
import { FixedFontScaleContext } from '../WeekGrid/GridText';
import { GutterLayer } from '../WeekGrid/GutterLayer';
import { IdlePeriodsLayer } from '../WeekGrid/IdlePeriodsLayer';
import { LinesLayer } from '../WeekGrid/LinesLayer';
import { GRID_BORDER_WIDTH } from './pageBodyLayout';
import type { PageLayout } from './pageLayout';

export const PageGrid = ({ layout }: { layout: PageLayout }): ReactElement => {
  const { colors } = useTheme();
  const { timetable, week, fontScale, hour24, dayHeaderHeight } = layout;
  const { axis, columns } = week.geometry;
  const { isPeriodDisplay } = axis;
  const blockOptions = { hour24, fontScale, isPeriodDisplay, periodPlan: timetable.periodPlan, hasEndTime: true };

  return (
    <FixedFontScaleContext value={fontScale}>
      <View style={[styles.grid, { borderColor: colors.divider }]}>
        <View style={{ backgroundColor: colors.field }}>
          <DayHeader columns={columns} fontScale={fontScale} height={dayHeaderHeight} />
        </View>
        <GridFrame axis={axis}>
          <ColumnsLayer columns={columns} />
          <IdlePeriodsLayer axis={axis} columns={columns} />
          <LinesLayer axis={axis} columns={columns} hour24={hour24} />
          <GutterLayer axis={axis} columns={columns} hour24={hour24} fontScale={fontScale} />
          <BlocksLayer columns={columns} blocksByColumn={week.blocksByColumn} options={blockOptions} />
        </GridFrame>
      </View>
    </FixedFontScaleContext>
  );
};

const styles = StyleSheet.create({
  grid: { borderWidth: GRID_BORDER_WIDTH, borderRadius: radii.field, overflow: 'hidden' },
});
