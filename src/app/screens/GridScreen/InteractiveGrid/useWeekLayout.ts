import { useEffect, useMemo, useRef } from 'react';

import type { Timetable } from '../../../../entities/timetable';
import { layoutWeek, type WeekLayout } from '../../../../entities/weekLayout';
import type { Column } from '../../../../entities/worklets/gridGeometry';

export const useWeekLayout = (timetable: Timetable, columns: Column[], height: number): WeekLayout => {
  const previousLayout = useRef<WeekLayout>(undefined);
  const layout = useMemo(
    () => layoutWeek(timetable, columns, height, previousLayout.current),
    [timetable, columns, height],
  );

  useEffect(() => {
    previousLayout.current = layout;
  }, [layout]);

  return layout;
};
