import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { isPeriodDisplay, type Timetable, timetableDetailsSchema } from '../../../entities/timetable';
import { getTimetableDetails } from '../../../entities/timetableDetails';
import { FormScreen } from '../../components/FormScreen';
import { LockedBanner } from '../../components/LockedBanner';
import { ScrollContent } from '../../components/ScrollContent';
import { DaysSection } from '../../components/TimetableFields/DaysSection';
import { HoursSection } from '../../components/TimetableFields/HoursSection';
import { NameField } from '../../components/TimetableFields/NameField';
import { useTimetableEdit } from '../../hooks/useTimetableEdit';
import { spacing } from '../../styles/theme';
import { AlertsSection } from './AlertsSection';
import { HiddenEventsNotice } from './HiddenEventsNotice';
import { PeriodsSection } from './PeriodsSection';
import { SchoolYearSection } from './SchoolYearSection';

export const TimetableSettingsForm = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const { id, locked } = timetable;
  const applyEdit = useTimetableEdit(id);
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(timetableDetailsSchema),
    // The Period Builder can extend the hours while this form is open below it.
    values: getTimetableDetails(timetable),
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });

  const saveDetails = handleSubmit((details) =>
    setIsSaved(applyEdit('Change timetable settings', (current) => ({ ...current, ...details }))),
  );

  return (
    <FormScreen
      title="Timetable settings"
      confirm={{ label: 'Save', onPress: saveDetails, isDisabled: locked }}
      hasChanges={formState.isDirty}
      isSaved={isSaved}
    >
      <LockedBanner timetable={timetable} />
      <ScrollContent contentStyle={styles.content}>
        <NameField control={control} readOnly={locked} />
        <DaysSection control={control} isDisabled={locked} />
        <HoursSection
          control={control}
          isDisabled={locked}
          footer={isPeriodDisplay(timetable) ? 'These hours apply when you switch to Clock.' : undefined}
        />
        <PeriodsSection plan={timetable.periodPlan} />
        <SchoolYearSection timetable={timetable} />
        <AlertsSection timetable={timetable} />
      </ScrollContent>
      <HiddenEventsNotice timetable={{ ...timetable, ...watch() }} />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
});
