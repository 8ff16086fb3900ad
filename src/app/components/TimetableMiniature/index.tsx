import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { createTimeAxis } from '../../../entities/axisLayout';
import { sortDays } from '../../../entities/day';
import { listEventsOnDay } from '../../../entities/event';
import { layoutBlocks, layoutColumns } from '../../../entities/gridLayout';
import { getWeekFirstDate, toIsoDate } from '../../../entities/isoDate';
import { listPeriods } from '../../../entities/periodPlan';
import type { Timetable } from '../../../entities/timetable';
import { createWeekView } from '../../../entities/weekView';
import { useServices } from '../../contexts/ServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { IdlePeriodsLayer } from '../WeekGrid/IdlePeriodsLayer';
import { MiniatureBlock } from './MiniatureBlock';
import { getGutterWidth, MiniatureFrame } from './MiniatureFrame';

const HEADER_HEIGHT = 20;

type Props = { timetable: Timetable; width: number; height: number };

/** A decorative picture of the current week, in the timetable's display. */
export const TimetableMiniature = ({ timetable, width, height }: Props): ReactElement | null => {
  const { weekStart } = useSettings();
  const { clock } = useServices();
  if (height <= HEADER_HEIGHT) return null;

  const view = createWeekView(timetable, getWeekFirstDate(toIsoDate(clock.getNow()), weekStart));
  const axis = createTimeAxis(view.timetable, height - HEADER_HEIGHT);
  const periods = axis.isPeriodDisplay && timetable.periodPlan ? listPeriods(timetable.periodPlan) : [];
  const columns = layoutColumns(sortDays(timetable.days, weekStart), getGutterWidth(periods), width);
  const blocks = columns.flatMap((column) =>
    layoutBlocks(listEventsOnDay(view.timetable.events, column.day), column, axis),
  );

  return (
    <View aria-hidden pointerEvents="none" style={{ width, height }}>
      <View style={styles.hatching}>
        <IdlePeriodsLayer axis={axis} columns={columns} />
      </View>
      <Svg width={width} height={height} viewBox={`0 ${-HEADER_HEIGHT} ${width} ${height}`}>
        <MiniatureFrame axis={axis} columns={columns} width={width} periods={periods} />
        {blocks.map((block) => (
          <MiniatureBlock key={block.event.id} block={block} isDimmed={view.inactiveEventIds.has(block.event.id)} />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  hatching: { position: 'absolute', top: HEADER_HEIGHT, bottom: 0, left: 0, right: 0 },
});
