import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Day, getDay, sortDays } from '../../../../entities/day';
import { layoutColumns } from '../../../../entities/gridLayout';
import { isPeriodDisplay, type Timetable } from '../../../../entities/timetable';
import { DAY_HEADER_HEIGHT, DayHeader } from '../../../components/WeekGrid/DayHeader';
import { MAX_GRID_FONT_SCALE } from '../../../components/WeekGrid/GridText';
import { getGutterWidth } from '../../../components/WeekGrid/GutterLayer';
import { useHour24 } from '../../../hooks/useHour24';
import { useNow } from '../../../hooks/useNow';
import { useSettings } from '../../../hooks/useSettings';
import type { EditorTarget } from '../editorTarget';
import { GridBody } from './GridBody';

type Props = {
  timetable: Timetable;
  width: number;
  height: number;
  editorTarget: EditorTarget | null;
  onOpenEditor: (target: EditorTarget) => void;
};

export const InteractiveGrid = ({ timetable, width, height, editorTarget, onOpenEditor }: Props): ReactElement => {
  const { weekStart } = useSettings();
  const hour24 = useHour24();
  const now = useNow();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
  const [widenedDay, setWidenedDay] = useState<Day | null>(null);
  const toggleWidenedDay = useCallback((day: Day) => setWidenedDay((current) => (current === day ? null : day)), []);

  const gutterWidth = getGutterWidth(isPeriodDisplay(timetable), hour24, fontScale);
  const columns = useMemo(
    () => layoutColumns(sortDays(timetable.days, weekStart), gutterWidth, width, widenedDay),
    [timetable.days, weekStart, gutterWidth, width, widenedDay],
  );

  return (
    <>
      <DayHeader
        columns={columns}
        fontScale={fontScale}
        today={getDay(now)}
        widenedDay={widenedDay}
        onDayPress={toggleWidenedDay}
      />
      <GridBody
        timetable={timetable}
        columns={columns}
        height={height - DAY_HEADER_HEIGHT}
        now={now}
        hour24={hour24}
        fontScale={fontScale}
        editorTarget={editorTarget}
        onOpenEditor={onOpenEditor}
      />
    </>
  );
};
