import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { ALL_DAYS, type Day, sortDays } from '../../../../entities/day';
import type { EventDraft } from '../../../../entities/eventDraft';
import { moveRecurrence } from '../../../../entities/eventMove';
import type { Timetable } from '../../../../entities/timetable';
import { DayPicker } from '../../../components/DayPicker';
import { FieldError } from '../../../components/FieldError';
import { useSettings } from '../../../hooks/useSettings';
import { useFieldError } from './useFieldError';

type Props = { timetable: Timetable; weekFirstDate: string; isSingleSelect: boolean };

/** Replacing the single day moves the event, so its dates and weeks move along. */
export const DaysField = ({ timetable, weekFirstDate, isSingleSelect }: Props): ReactElement => {
  const { weekStart } = useSettings();
  const { field } = useController<EventDraft, 'days'>({ name: 'days' });
  const error = useFieldError('days');
  const { getValues, setValue, trigger } = useFormContext<EventDraft>();

  const changeDays = (days: Day[]) => {
    const [fromDay, toDay] = [field.value[0], days[0]];
    if (isSingleSelect && fromDay !== undefined && toDay !== undefined) {
      const recurrence = moveRecurrence(timetable, weekFirstDate, getValues('recurrence'), { fromDay, toDay });
      setValue('recurrence', recurrence, { shouldDirty: true });
    }
    field.onChange(days);
    void trigger(['timing', 'recurrence']);
  };

  return (
    <View>
      <DayPicker
        label={isSingleSelect ? 'Day' : 'Days'}
        days={sortDays(ALL_DAYS, weekStart)}
        value={field.value}
        onChange={changeDays}
        isSingleSelect={isSingleSelect}
      />
      <FieldError message={error} />
    </View>
  );
};
