import type { ReactElement } from 'react';

import { setClassLength, setPeriodTimes } from '../../../entities/dayScheduleEdits';
import {
  type DaySchedule,
  findScheduleError,
  listPeriods,
  listScheduledPeriods,
  type PeriodPlan,
} from '../../../entities/periodPlan';
import { STEP_MINUTES } from '../../../entities/worklets/time';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Stepper } from '../../components/Stepper';
import { ScheduleTimesRow } from './ScheduleTimesRow';
import { MAX_STEPPER_MINUTES } from './StepperRow';

type Props = { plan: PeriodPlan; schedule: DaySchedule; onChange: (schedule: DaySchedule) => void };

/** A period that is off keeps its row, so that the sheet keeps its height and the toggles stay under the finger. */
export const ScheduleTimes = ({ plan, schedule, onChange }: Props): ReactElement => {
  const periods = listScheduledPeriods(plan, schedule);
  const error = findScheduleError(plan, schedule);
  const [firstPeriod] = periods;

  return (
    <ListSection title="Times" footer="A new start keeps the period’s length.">
      <ListRow label="Make every period">
        <Stepper
          label="Length of every period"
          value={firstPeriod ? Math.max(firstPeriod.endMin - firstPeriod.startMin, 0) : plan.classLen}
          onChange={(minutes) => onChange(setClassLength(schedule, minutes))}
          min={STEP_MINUTES}
          max={MAX_STEPPER_MINUTES}
          step={STEP_MINUTES}
          unit="min"
          isDisabled={!firstPeriod}
        />
      </ListRow>
      {listPeriods(plan).map(({ index, label }) => {
        const period = periods.find((running) => running.index === index);
        if (!period) return <ListRow key={index} label={`Period ${label}`} value="Doesn’t run" />;

        return (
          <ScheduleTimesRow
            key={index}
            period={period}
            error={error?.index === index ? error.message : undefined}
            onChange={(times) => onChange(setPeriodTimes(schedule, index, times))}
          />
        );
      })}
    </ListSection>
  );
};
