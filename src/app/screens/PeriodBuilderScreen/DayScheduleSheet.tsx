import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Day } from '../../../entities/day';
import { createDaySchedule, createScheduleSchema } from '../../../entities/dayScheduleEdits';
import type { DaySchedule, PeriodPlan } from '../../../entities/periodPlan';
import { Button } from '../../components/Button';
import { DayPickerSection } from '../../components/DayPickerSection';
import { FormSheet } from '../../components/FormSheet';
import { ListSection } from '../../components/ListSection';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { spacing } from '../../styles/theme';
import { PeriodToggles } from './PeriodToggles';
import { ScheduleTimes } from './ScheduleTimes';

type Props = {
  isOpen: boolean;
  plan: PeriodPlan;
  /** Without it, the sheet starts from the regular times. */
  schedule?: DaySchedule;
  /** The visible days that no schedule has. */
  regularDays: Day[];
  /** `null` removes `schedule`. */
  onSubmit: (schedule: DaySchedule | null) => void;
  onClose: () => void;
};

export const DayScheduleSheet = ({ isOpen, plan, schedule, regularDays, onSubmit, onClose }: Props): ReactElement => {
  const { showSnackbar } = useSnackbar();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createScheduleSchema(plan)),
    defaultValues: schedule ?? createDaySchedule(plan),
  });
  const days = useController({ control, name: 'days' });
  const periods = useController({ control, name: 'periods' });
  const periodProps = {
    plan,
    schedule: { days: days.field.value, periods: periods.field.value },
    onChange: (changed: DaySchedule) => periods.field.onChange(changed.periods),
  };

  // In a long sheet, the field with the error can be scrolled out of view.
  const submitSchedule = handleSubmit(
    (submitted) => onSubmit(submitted),
    (errors) => showSnackbar({ text: errors.days ? 'Choose the days for these times' : 'These times don’t fit yet' }),
  );

  return (
    <FormSheet
      isOpen={isOpen}
      title="Different times"
      confirm={{ label: 'Done', onPress: submitSchedule }}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <DayPickerSection
          offeredDays={[...regularDays, ...(schedule?.days ?? [])]}
          value={days.field.value}
          onChange={days.field.onChange}
          error={days.fieldState.error?.message}
        />
        <ListSection title="Periods that run">
          <PeriodToggles {...periodProps} />
        </ListSection>
        <ScheduleTimes {...periodProps} />
        {schedule && (
          <Button variant="tonal" icon="undo" label="Use the regular times" onPress={() => onSubmit(null)} />
        )}
      </View>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
