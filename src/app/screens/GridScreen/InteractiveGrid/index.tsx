import { type ReactElement, useMemo } from 'react';

import { getDay, sortDays } from '../../../../entities/day';
import { layoutDaysOffBands } from '../../../../entities/daysOffBands';
import { layoutColumns } from '../../../../entities/gridLayout';
import { isPeriodDisplay, type Timetable } from '../../../../entities/timetable';
import { DAY_HEADER_HEIGHT, DayHeader } from '../../../components/WeekGrid/DayHeader';
import { DaysOffRow, getDaysOffRowHeight } from '../../../components/WeekGrid/DaysOffRow';
import { useGridFontScale } from '../../../components/WeekGrid/GridText';
import { getGutterWidth } from '../../../components/WeekGrid/GutterLayer';
import { useHour24 } from '../../../hooks/useHour24';
import { useSettings } from '../../../hooks/useSettings';
import { useWidenedDay } from '../../../hooks/useWidenedDay';
import type { EditorTarget } from '../editorTarget';
import type { ShownWeek } from '../useShownWeek';
import { GridBody } from './GridBody';

type Props = {
  /** Holds the events of `week`. */
  timetable: Timetable;
  week: ShownWeek;
  width: number;
  height: number;
  editorTarget: EditorTarget | null;
  onOpenEditor: (target: EditorTarget) => void;
};

export const InteractiveGrid = ({
  timetable,
  week,
  width,
  height,
  editorTarget,
  onOpenEditor,
}: Props): ReactElement => {
  const { weekStart } = useSettings();
  const hour24 = useHour24();
  const now = week.isCurrent ? week.now : null;
  const fontScale = useGridFontScale();
  const [widenedDay, toggleWidenedDay] = useWidenedDay();

  const gutterWidth = getGutterWidth(isPeriodDisplay(timetable), hour24, fontScale);
  const columns = useMemo(
    () => layoutColumns(sortDays(timetable.days, weekStart), gutterWidth, width, widenedDay),
    [timetable.days, weekStart, gutterWidth, width, widenedDay],
  );
  const daysOffBands = layoutDaysOffBands(timetable, week.view.firstDate, columns);
  const daysOffRowHeight = getDaysOffRowHeight(daysOffBands, fontScale);

  return (
    <>
      <DayHeader
        columns={columns}
        fontScale={fontScale}
        today={now ? getDay(now) : undefined}
        weekFirstDate={week.hasSwitch ? week.view.firstDate : undefined}
        widenedDay={widenedDay}
        onDayPress={toggleWidenedDay}
      />
      {daysOffBands.length > 0 && <DaysOffRow bands={daysOffBands} height={daysOffRowHeight} />}
      <GridBody
        timetable={timetable}
        view={week.view}
        columns={columns}
        height={height - DAY_HEADER_HEIGHT - daysOffRowHeight}
        now={now}
        hour24={hour24}
        fontScale={fontScale}
        editorTarget={editorTarget}
        onOpenEditor={onOpenEditor}
      />
    </>
  );
};
