import type { ReactElement } from 'react';

import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { DaysOffList } from './DaysOffList';

export const DaysOffScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);

  return timetable ? <DaysOffList timetable={timetable} /> : null;
};
