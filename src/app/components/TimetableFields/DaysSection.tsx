import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ALL_DAYS } from '../../../entities/day';
import type { TimetableDetails } from '../../../entities/timetable';
import { DayPickerSection } from '../DayPickerSection';

type Props = { control: Control<TimetableDetails>; isDisabled?: boolean };

export const DaysSection = ({ control, isDisabled }: Props): ReactElement => {
  const { field, fieldState } = useController({ control, name: 'days' });

  return (
    <DayPickerSection
      offeredDays={ALL_DAYS}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      isDisabled={isDisabled}
    />
  );
};
