import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ALL_DAYS, sortDays } from '../../../entities/day';
import type { TimetableDetails } from '../../../entities/timetable';
import { useSettings } from '../../hooks/useSettings';
import { DayPicker } from '../DayPicker';
import { FieldError } from '../FieldError';
import { ListSection } from '../ListSection';

type Props = { control: Control<TimetableDetails>; isDisabled?: boolean };

export const DaysSection = ({ control, isDisabled }: Props): ReactElement => {
  const { weekStart } = useSettings();
  const { field, fieldState } = useController({ control, name: 'days' });

  return (
    <ListSection title="Days">
      <View>
        <DayPicker
          label="Days"
          days={sortDays(ALL_DAYS, weekStart)}
          value={field.value}
          // In a fixed order, turning a day off and on again is no change.
          onChange={(days) => field.onChange(sortDays(days, 0))}
          isDisabled={isDisabled}
        />
        <FieldError message={fieldState.error?.message} />
      </View>
    </ListSection>
  );
};
