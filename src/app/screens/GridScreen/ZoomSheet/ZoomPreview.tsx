import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createTimeAxis } from '../../../../entities/axisLayout';
import { sortDays } from '../../../../entities/day';
import { listEventsOnDay } from '../../../../entities/event';
import { layoutBlocks, layoutColumns } from '../../../../entities/gridLayout';
import type { WeekView } from '../../../../entities/weekView';
import { clamp } from '../../../../entities/worklets/time';
import type { AxisRow, TimeAxis } from '../../../../entities/worklets/timeAxis';
import { BlocksLayer } from '../../../components/WeekGrid/BlocksLayer';
import { ColumnsLayer } from '../../../components/WeekGrid/ColumnsLayer';
import { GridFrame } from '../../../components/WeekGrid/GridFrame';
import { FixedFontScaleContext } from '../../../components/WeekGrid/GridText';
import { getGutterWidth, GutterLayer } from '../../../components/WeekGrid/GutterLayer';
import { IdlePeriodsLayer } from '../../../components/WeekGrid/IdlePeriodsLayer';
import { LinesLayer } from '../../../components/WeekGrid/LinesLayer';
import { useTheme } from '../../../contexts/ThemeContext';
import { useHour24 } from '../../../hooks/useHour24';
import { useSettings } from '../../../hooks/useSettings';
import { radii, typography } from '../../../styles/theme';
import { ZoomedRowsLayer } from './ZoomedRowsLayer';

const WINDOW_HEIGHT_SHARE = 0.36;
const MIN_HEIGHT = 160;
const MAX_HEIGHT = 320;
/** The preview's height is fixed, so larger text would be cut or dropped. */
const FONT_SCALE = 1;

/** A row of the preview can be shorter than its label. It then extends over the next rows, which get no label. */
const listLabeledRows = ({ rows, height }: TimeAxis, labelHeight: number): AxisRow[] => {
  const labeledRows: AxisRow[] = [];
  for (const row of rows.filter(({ kind }) => kind === 'clock' || kind === 'period')) {
    const previous = labeledRows.at(-1);
    const hasSpace = (!previous || row.top >= previous.top + labelHeight) && row.top + labelHeight <= height;
    if (hasSpace) labeledRows.push({ ...row, height: Math.max(row.height, labelHeight) });
  }
  return labeledRows;
};

/** The whole week at a fixed height, with the proportions that `timetable.zoomRanges` give it. */
export const ZoomPreview = ({
  timetable,
  inactiveEventIds,
}: Pick<WeekView, 'timetable' | 'inactiveEventIds'>): ReactElement => {
  const { colors } = useTheme();
  const { weekStart } = useSettings();
  const hour24 = useHour24();
  const dimensions = useWindowDimensions();
  const [width, setWidth] = useState(0);

  const axis = createTimeAxis(timetable, clamp(dimensions.height * WINDOW_HEIGHT_SHARE, MIN_HEIGHT, MAX_HEIGHT));
  const { isPeriodDisplay } = axis;
  const gutterAxis = { ...axis, rows: listLabeledRows(axis, typography.caption.lineHeight) };
  const gutterWidth = getGutterWidth(isPeriodDisplay, hour24, FONT_SCALE);
  const columns = layoutColumns(sortDays(timetable.days, weekStart), gutterWidth, width);

  return (
    <View accessible role="img" aria-label="Preview" style={[styles.preview, { borderColor: colors.divider }]}>
      <View testID="zoom-preview" aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <GridFrame axis={axis}>
          {width > 0 && (
            <FixedFontScaleContext value={FONT_SCALE}>
              <ZoomedRowsLayer axis={axis} zoomRanges={timetable.zoomRanges} />
              <ColumnsLayer columns={columns} />
              <IdlePeriodsLayer axis={axis} columns={columns} />
              <LinesLayer axis={axis} columns={columns} hour24={hour24} />
              <GutterLayer axis={gutterAxis} columns={columns} hour24={hour24} fontScale={FONT_SCALE} />
              <BlocksLayer
                columns={columns}
                blocksByColumn={columns.map((column) =>
                  layoutBlocks(listEventsOnDay(timetable.events, column.day), column, axis),
                )}
                inactiveEventIds={inactiveEventIds}
                options={{ hour24, fontScale: FONT_SCALE, isPeriodDisplay, periodPlan: timetable.periodPlan }}
              />
            </FixedFontScaleContext>
          )}
        </GridFrame>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { borderWidth: 1, borderRadius: radii.field, overflow: 'hidden' },
});
