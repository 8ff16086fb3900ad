import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { fitHoursToPlan } from '../../../entities/timetableDetails';
import { useCreateAndOpenTimetable } from '../../hooks/useCreateAndOpenTimetable';
import type { RootStackParamList } from '../../navigation/routes';
import { PeriodPlanForm } from './PeriodPlanForm';

type Props = NativeStackScreenProps<RootStackParamList, 'NewTimetablePeriods'>;

/** The Period Builder as the wizard's second step. The timetable does not exist until this is saved. */
export const NewTimetablePeriodsScreen = ({ route }: Props): ReactElement => {
  const createTimetable = useCreateAndOpenTimetable();
  const { details } = route.params;

  return (
    <PeriodPlanForm
      visibleDays={details.days}
      onSubmit={(plan) => createTimetable(fitHoursToPlan(details, plan), plan)}
    />
  );
};
