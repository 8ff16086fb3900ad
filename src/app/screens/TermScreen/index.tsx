import type { ReactElement } from 'react';

import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { TermForm } from './TermForm';

export const TermScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);

  return timetable ? <TermForm key={timetable.id} timetable={timetable} /> : null;
};
