import { type ReactElement, useMemo, useState } from 'react';

import { runsInRotationWeek } from '../../../entities/recurrence';
import { formatRotationWeek, listRotationWeeks } from '../../../entities/rotation';
import type { Timetable } from '../../../entities/timetable';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PreviewGrid } from './PreviewGrid';

/** The grid, one rotation week at a time. */
export const RotationPreview = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const [weekIndex, setWeekIndex] = useState(0);
  const weekTimetable = useMemo(
    () => ({ ...timetable, events: timetable.events.filter((event) => runsInRotationWeek(event, weekIndex)) }),
    [timetable, weekIndex],
  );
  const options = listRotationWeeks(timetable.rotationWeekCount).map((value) => ({
    value,
    label: `Week ${formatRotationWeek(value)}`,
  }));

  return (
    <>
      {options.length > 1 && (
        <SegmentedControl label="Week" options={options} value={weekIndex} onChange={setWeekIndex} />
      )}
      <PreviewGrid timetable={weekTimetable} />
    </>
  );
};
