import type { ReactElement } from 'react';

import type { Period } from '../../../entities/periodPlan';
import { moveToStart } from '../../../entities/periodPlanEdits';
import { formatTime, type TimeRange } from '../../../entities/worklets/time';
import { RangeRow } from '../../components/RangeRow';
import { TimePicker } from '../../components/TimePicker';
import { useHour24 } from '../../hooks/useHour24';

type Props = { period: Period; error?: string; onChange: (times: TimeRange) => void };

export const ScheduleTimesRow = ({ period, error, onChange }: Props): ReactElement => {
  const hour24 = useHour24();
  const name = `Period ${period.label}`;

  const createEdge = (
    label: string,
    value: number,
    getTimes: (minute: number) => TimeRange,
    includesEndOfDay = false,
  ) => ({
    label,
    text: formatTime(value, hour24),
    isInvalid: !!error,
    picker: (
      <TimePicker
        label={label}
        value={value}
        hour24={hour24}
        includesEndOfDay={includesEndOfDay}
        onChange={(minute) => onChange(getTimes(minute))}
      />
    ),
  });

  return (
    <RangeRow
      label={name}
      error={error}
      start={createEdge(`${name} start`, period.startMin, (startMin) => moveToStart(period, startMin))}
      end={createEdge(`${name} end`, period.endMin, (endMin) => ({ startMin: period.startMin, endMin }), true)}
    />
  );
};
