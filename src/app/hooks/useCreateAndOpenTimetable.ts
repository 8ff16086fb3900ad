import type { PeriodPlan } from '../../entities/periodPlan';
import type { TimetableDetails } from '../../entities/timetable';
import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';

/** Opening the new timetable replaces the wizard's screens with the grid. */
export const useCreateAndOpenTimetable = (): ((details: TimetableDetails, plan: PeriodPlan | null) => void) => {
  const { timetableService } = useServices();
  const { showSnackbar } = useSnackbar();

  return (details, plan) => {
    const result = timetableService.createTimetable(details, plan);
    if (result.ok) timetableService.openTimetable(result.value.id);
    else showSnackbar({ text: result.message });
  };
};
