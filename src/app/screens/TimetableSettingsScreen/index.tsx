import type { ReactElement } from 'react';

import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { TimetableSettingsForm } from './TimetableSettingsForm';

export const TimetableSettingsScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);

  return timetable ? <TimetableSettingsForm key={timetable.id} timetable={timetable} /> : null;
};
