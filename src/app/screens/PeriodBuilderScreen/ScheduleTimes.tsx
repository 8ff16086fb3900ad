import type { ReactElement } from 'react';

import { setClassLength, setPeriodTimes } from '../../../entities/dayScheduleEdits';
import {
  type DaySchedule,
  findScheduleError,
  listScheduledPeriods,
  type PeriodPlan,
} from '../../../entities/periodPlan';
import { STEP_MINUTES } from '../../../entities/worklets/time';
import { FieldError } from '../../components/FieldError';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Stepper } from '../../components/Stepper';
import { ScheduleTimesRow } from './ScheduleTimesRow';
import { MAX_STEPPER_MINUTES } from './StepperRow';

type Props = { plan: PeriodPlan; schedule: DaySchedule; onChange: (schedule: DaySchedule) => void };

export const ScheduleTimes = ({ plan, schedule, onChange }: Props): ReactElement => {
  const periods = listScheduledPeriods(plan, schedule);
  const error = findScheduleError(plan, schedule);
  const [firstPeriod] = periods;
  if (!firstPeriod) return <FieldError message={error?.message} />;

  return (
    <ListSection title="Times" footer="A new start keeps the period’s length.">
      <ListRow label="Make every period">
        <Stepper
          label="Length of every period"
          value={Math.max(firstPeriod.endMin - firstPeriod.startMin, 0)}
          onChange={(minutes) => onChange(setClassLength(schedule, minutes))}
          min={STEP_MINUTES}
          max={MAX_STEPPER_MINUTES}
          step={STEP_MINUTES}
          unit="min"
        />
      </ListRow>
      {periods.map((period) => (
        <ScheduleTimesRow
          key={period.index}
          period={period}
          error={error?.index === period.index ? error.message : undefined}
          onChange={(times) => onChange(setPeriodTimes(schedule, period.index, times))}
        />
      ))}
    </ListSection>
  );
};
