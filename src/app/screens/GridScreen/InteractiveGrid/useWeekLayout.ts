import { useEffect, useMemo, useRef } from 'react';

import { getMinimumAxisHeight } from '../../../../entities/axisLayout';
import type { Timetable } from '../../../../entities/timetable';
import { layoutWeek, type WeekLayout } from '../../../../entities/weekLayout';
import type { Column } from '../../../../entities/worklets/gridGeometry';

/** The axis fills `viewportHeight`, and is taller if its rows need it. */
export const useWeekLayout = (timetable: Timetable, columns: Column[], viewportHeight: number): WeekLayout => {
  const previousLayout = useRef<WeekLayout>(undefined);
  const layout = useMemo(
    () =>
      layoutWeek(timetable, columns, Math.max(viewportHeight, getMinimumAxisHeight(timetable)), previousLayout.current),
    [timetable, columns, viewportHeight],
  );

  useEffect(() => {
    previousLayout.current = layout;
  }, [layout]);

  return layout;
};
