import { applyPeriodPlan } from '../entities/periodBinding';
import type { PeriodPlan } from '../entities/periodPlan';
import type { Timetable } from '../entities/timetable';
import type { EditService } from './editService';
import type { Result } from './result';

/** Rebuilds the periods in one undo step. The first plan of a timetable also turns on period display. */
export const savePeriodPlan = (editService: EditService, timetable: Timetable, plan: PeriodPlan): Result => {
  const result = editService.applyEdit(timetable.id, 'Change periods', (current) => applyPeriodPlan(current, plan));
  const isFirstPlan = timetable.periodPlan === null;
  return result.ok && isFirstPlan ? editService.setOptions(timetable.id, { showPeriods: true }) : result;
};
