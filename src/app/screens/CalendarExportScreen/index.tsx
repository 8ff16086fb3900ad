import type { ReactElement } from 'react';

import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { CalendarExportForm } from './CalendarExportForm';

export const CalendarExportScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);

  return timetable ? <CalendarExportForm timetable={timetable} /> : null;
};
