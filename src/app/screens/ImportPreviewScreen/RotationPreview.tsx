import { type ReactElement, useMemo, useState } from 'react';

import { runsInRotationWeek } from '../../../entities/recurrence';
import type { Timetable } from '../../../entities/timetable';
import { RotationWeekControl } from '../../components/RotationWeekControl';
import { PreviewGrid } from './PreviewGrid';

/** The grid, one rotation week at a time. */
export const RotationPreview = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const [weekIndex, setWeekIndex] = useState(0);
  const weekTimetable = useMemo(
    () => ({ ...timetable, events: timetable.events.filter((event) => runsInRotationWeek(event, weekIndex)) }),
    [timetable, weekIndex],
  );

  return (
    <>
      <RotationWeekControl weekCount={timetable.rotationWeekCount} value={weekIndex} onChange={setWeekIndex} />
      <PreviewGrid timetable={weekTimetable} />
    </>
  );
};
