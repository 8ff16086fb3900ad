import { type ReactElement, useState } from 'react';

import { MAX_ROTATION_WEEK_COUNT } from '../../../entities/recurrence';
import type { RotationSpan } from '../../../entities/rotationCalendar';
import { setRotation } from '../../../entities/rotationEdits';
import { describeWeekChanges } from '../../../entities/rotationSummary';
import type { Timetable } from '../../../entities/timetable';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useTimetableEdit } from '../../hooks/useTimetableEdit';

const OPTIONS = Array.from({ length: MAX_ROTATION_WEEK_COUNT }, (_, index) => ({
  value: index + 1,
  label: index === 0 ? 'Off' : `${index + 1} weeks`,
}));

type Props = { timetable: Timetable; referenceSpan: RotationSpan };

export const WeekCountRow = ({ timetable, referenceSpan }: Props): ReactElement => {
  const applyEdit = useTimetableEdit(timetable.id);
  // The texts outlive `isOpen`, so that they do not change while the dialog fades out.
  const [dialog, setDialog] = useState({ isOpen: false, weekCount: 1, message: '' });
  const isTurningOff = dialog.weekCount === 1;

  const createEdit = (weekCount: number) => (current: Timetable) =>
    setRotation(current, weekCount, referenceSpan.firstDate, referenceSpan.weekIndex);

  const requestWeekCount = (weekCount: number) => {
    if (weekCount === timetable.rotationWeekCount) return;
    const changes = describeWeekChanges(timetable, createEdit(weekCount)(timetable));
    if (changes.length === 0) applyEdit('Change rotation', createEdit(weekCount));
    else
      setDialog({
        isOpen: true,
        weekCount,
        message: `${changes.join('\n')}\n\nNo event is deleted, but some may overlap. You can undo this.`,
      });
  };

  const closeDialog = () => setDialog({ ...dialog, isOpen: false });

  const confirmShortening = () => {
    closeDialog();
    applyEdit(
      'Shorten rotation',
      createEdit(dialog.weekCount),
      isTurningOff ? 'Rotation turned off' : `Rotation shortened to ${dialog.weekCount} weeks`,
    );
  };

  return (
    <>
      <ChoiceRow
        label="Rotation"
        options={OPTIONS}
        value={timetable.rotationWeekCount}
        onChange={requestWeekCount}
        isDisabled={timetable.locked}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={isTurningOff ? 'Turn off the rotation?' : `Shorten to ${dialog.weekCount} weeks?`}
        message={dialog.message}
        confirmLabel={isTurningOff ? 'Turn off' : 'Shorten'}
        onConfirm={confirmShortening}
        onCancel={closeDialog}
      />
    </>
  );
};
