import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { timetableDetailsSchema } from '../../../entities/timetable';
import { DEFAULT_TIMETABLE_DETAILS } from '../../../entities/timetableDetails';
import { FormScreen } from '../../components/FormScreen';
import { ScrollContent } from '../../components/ScrollContent';
import { DaysSection } from '../../components/TimetableFields/DaysSection';
import { HoursSection } from '../../components/TimetableFields/HoursSection';
import { NameField } from '../../components/TimetableFields/NameField';
import { Typography } from '../../components/Typography';
import { useCreateAndOpenTimetable } from '../../hooks/useCreateAndOpenTimetable';
import { spacing } from '../../styles/theme';
import { ModePicker, type TimetableMode } from './ModePicker';

export const NewTimetableScreen = (): ReactElement => {
  const navigation = useNavigation();
  const createTimetable = useCreateAndOpenTimetable();
  const [mode, setMode] = useState<TimetableMode>('clock');
  const { control, formState, getFieldState, handleSubmit, resetField } = useForm({
    resolver: zodResolver(timetableDetailsSchema),
    defaultValues: DEFAULT_TIMETABLE_DETAILS,
    mode: 'onChange',
  });

  const changeMode = (nextMode: TimetableMode) => {
    // Period mode hides the hours, where their error would block the form without being shown.
    if (nextMode === 'period' && getFieldState('rangeEndMin').invalid) {
      resetField('rangeStartMin');
      resetField('rangeEndMin');
    }
    setMode(nextMode);
  };

  const submitDetails = handleSubmit((details) => {
    Keyboard.dismiss();
    if (mode === 'clock') createTimetable(details, null);
    else navigation.navigate('NewTimetablePeriods', { details });
  });

  return (
    <FormScreen
      title="New timetable"
      confirm={{ label: mode === 'clock' ? 'Save' : 'Next', onPress: submitDetails }}
      hasChanges={formState.isDirty}
    >
      <ScrollContent contentStyle={styles.content}>
        <NameField control={control} autoFocus />
        <ModePicker value={mode} onChange={changeMode} />
        <DaysSection control={control} />
        {mode === 'clock' ? (
          <HoursSection control={control} footer="You can change the days and hours later." />
        ) : (
          <Typography variant="caption" color="secondaryText">
            Next, you’ll enter your school’s class times.
          </Typography>
        )}
      </ScrollContent>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
});
