import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ALL_DAYS, sortDays } from '../../../../entities/day';
import type { EventDraft } from '../../../../entities/eventDraft';
import { DayPicker } from '../../../components/DayPicker';
import { FieldError } from '../../../components/FieldError';
import { useSettings } from '../../../hooks/useSettings';

export const DaysField = ({ isSingleSelect }: { isSingleSelect: boolean }): ReactElement => {
  const { weekStart } = useSettings();
  const { field, fieldState } = useController<EventDraft, 'days'>({ name: 'days' });

  return (
    <View>
      <DayPicker
        label={isSingleSelect ? 'Day' : 'Days'}
        days={sortDays(ALL_DAYS, weekStart)}
        value={field.value}
        onChange={field.onChange}
        isSingleSelect={isSingleSelect}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};
