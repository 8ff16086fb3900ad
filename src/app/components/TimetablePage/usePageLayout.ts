import { useMemo } from 'react';

import type { Size } from '../../../entities/paper';
import type { Timetable } from '../../../entities/timetable';
import { useHour24 } from '../../hooks/useHour24';
import { useSettings } from '../../hooks/useSettings';
import { layoutPage, type PageLayout } from './pageLayout';

export const usePageLayout = (timetable: Timetable, { width, height }: Size): PageLayout => {
  const { weekStart } = useSettings();
  const hour24 = useHour24();

  return useMemo(
    () => layoutPage(timetable, { width, height }, { weekStart, hour24 }),
    [timetable, width, height, weekStart, hour24],
  );
};
