import { removeDaysOff, saveDaysOff } from '../../../entities/daysOffEdits';
import { createRotationLookup, formatRotationWeek } from '../../../entities/rotation';
import type { DaysOff } from '../../../entities/schoolYear';
import type { Timetable } from '../../../entities/timetable';
import { useTimetableEdit } from '../../hooks/useTimetableEdit';

/** Both return whether the edit was accepted. */
type DaysOffActions = {
  saveEntry: (saved: DaysOff, replaced?: DaysOff) => boolean;
  deleteEntry: (entry: DaysOff) => boolean;
};

export const useDaysOffActions = (timetable: Timetable, today: string): DaysOffActions => {
  const applyEdit = useTimetableEdit(timetable.id);

  // With `pausesRotation`, a change to a past week off shifts the rotation week of `today`.
  const applyAndConfirm = (label: string, edit: (current: Timetable) => Timetable, confirmation: string) => {
    const weekIndex = createRotationLookup(edit(timetable))(today);
    const hasShifted = weekIndex !== createRotationLookup(timetable)(today);
    return applyEdit(
      label,
      edit,
      hasShifted ? `${confirmation}. This week is now ${formatRotationWeek(weekIndex)}` : confirmation,
    );
  };

  return {
    saveEntry: (saved, replaced) =>
      applyAndConfirm(
        replaced ? 'Edit days off' : 'Add days off',
        (current) => saveDaysOff(current, saved, replaced),
        `“${saved.name}” saved`,
      ),
    deleteEntry: (entry) =>
      applyAndConfirm('Delete days off', (current) => removeDaysOff(current, entry), `“${entry.name}” deleted`),
  };
};
