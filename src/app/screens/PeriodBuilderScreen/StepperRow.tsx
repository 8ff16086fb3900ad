import type { ComponentProps, ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { PeriodPlan } from '../../../entities/periodPlan';
import { FieldError } from '../../components/FieldError';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';

export const MAX_STEPPER_MINUTES = 995;

type Props = Omit<ComponentProps<typeof Stepper>, 'value' | 'onChange'> & {
  control: Control<PeriodPlan>;
  name: 'classLen' | 'breakLen' | 'count' | 'lunchLen';
};

export const StepperRow = ({ control, name, ...stepperProps }: Props): ReactElement => {
  const { field, fieldState } = useController({ control, name });

  return (
    <View>
      <ListRow label={stepperProps.label}>
        <Stepper value={field.value} onChange={field.onChange} {...stepperProps} />
      </ListRow>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};
