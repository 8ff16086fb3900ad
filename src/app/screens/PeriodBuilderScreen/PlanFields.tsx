import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { getPeriodNumber, MAX_PERIOD_COUNT, type PeriodPlan } from '../../../entities/periodPlan';
import { STEP_MINUTES } from '../../../entities/worklets/time';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { MAX_STEPPER_MINUTES, StepperRow } from './StepperRow';
import { TimeRow } from './TimeRow';

/** The position of the lunch stepper before the first period. */
const NO_LUNCH = 0;

type Props = { control: Control<PeriodPlan>; plan: PeriodPlan; isDisabled: boolean };

export const PlanFields = ({ control, plan, isDisabled }: Props): ReactElement => {
  const firstStartField = useController({ control, name: 'firstStartMin' }).field;
  const lunchAfterField = useController({ control, name: 'lunchAfter' }).field;
  const firstNumberField = useController({ control, name: 'firstNumber' }).field;
  const durationProps = { control, isDisabled, max: MAX_STEPPER_MINUTES, step: STEP_MINUTES, unit: 'min' };
  // Lunch lies between two periods, so there is none after the last one.
  const lunchAfter = plan.lunchAfter !== null && plan.lunchAfter < plan.count ? plan.lunchAfter : NO_LUNCH;

  return (
    <ListSection>
      <TimeRow
        label="First period starts"
        value={plan.firstStartMin}
        onChange={firstStartField.onChange}
        isDisabled={isDisabled}
      />
      <StepperRow name="classLen" label="Class length" min={STEP_MINUTES} {...durationProps} />
      <StepperRow name="breakLen" label="Break" min={0} {...durationProps} />
      <StepperRow
        name="count"
        label="Periods"
        min={1}
        max={MAX_PERIOD_COUNT}
        control={control}
        isDisabled={isDisabled}
      />
      <ListRow label="Lunch after period">
        <Stepper
          label="Lunch after period"
          value={lunchAfter}
          onChange={(index) => lunchAfterField.onChange(index === NO_LUNCH ? null : index)}
          min={NO_LUNCH}
          max={plan.count - 1}
          formatValue={(index) => (index === NO_LUNCH ? 'None' : String(getPeriodNumber(plan, index)))}
          isDisabled={isDisabled}
        />
      </ListRow>
      {lunchAfter !== NO_LUNCH && (
        <StepperRow name="lunchLen" label="Lunch length" min={STEP_MINUTES} {...durationProps} />
      )}
      <SwitchRow
        label="Start with period 0"
        value={plan.firstNumber === 0}
        onChange={(isOn) => firstNumberField.onChange(isOn ? 0 : 1)}
        isDisabled={isDisabled}
      />
    </ListSection>
  );
};
