import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { createTimeAxis } from '../../../entities/axisLayout';
import { sortDays } from '../../../entities/day';
import { listEventsOnDay } from '../../../entities/event';
import { layoutBlocks, layoutColumns } from '../../../entities/gridLayout';
import { listPeriods } from '../../../entities/periodPlan';
import type { Timetable } from '../../../entities/timetable';
import { useSettings } from '../../hooks/useSettings';
import { MiniatureBlock } from './MiniatureBlock';
import { getGutterWidth, MiniatureFrame } from './MiniatureFrame';

const HEADER_HEIGHT = 20;

type Props = { timetable: Timetable; width: number; height: number };

/** A decorative picture of the timetable in its current display. */
export const TimetableMiniature = ({ timetable, width, height }: Props): ReactElement | null => {
  const { weekStart } = useSettings();
  if (height <= HEADER_HEIGHT) return null;

  const axis = createTimeAxis(timetable, height - HEADER_HEIGHT);
  const periods = axis.isPeriodDisplay && timetable.periodPlan ? listPeriods(timetable.periodPlan) : [];
  const columns = layoutColumns(sortDays(timetable.days, weekStart), getGutterWidth(periods), width);
  const blocks = columns.flatMap((column) => layoutBlocks(listEventsOnDay(timetable.events, column.day), column, axis));

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 ${-HEADER_HEIGHT} ${width} ${height}`}
      aria-hidden
      pointerEvents="none"
    >
      <MiniatureFrame axis={axis} columns={columns} width={width} periods={periods} />
      {blocks.map((block) => (
        <MiniatureBlock key={block.event.id} block={block} />
      ))}
    </Svg>
  );
};
