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
  const [pendingWeekCount, setPendingWeekCount] = useState<number | null>(null);
  const isTurningOff = pendingWeekCount === 1;

  const createEdit = (weekCount: number) => (current: Timetable) =>
    setRotation(current, weekCount, referenceSpan.firstDate, referenceSpan.weekIndex);

  const listChanges = (weekCount: number) => describeWeekChanges(timetable, createEdit(weekCount)(timetable));

  const requestWeekCount = (weekCount: number) => {
    if (weekCount === timetable.rotationWeekCount) return;
    if (listChanges(weekCount).length === 0) applyEdit('Change rotation', createEdit(weekCount));
    else setPendingWeekCount(weekCount);
  };

  const shortenRotation = (weekCount: number) => {
    setPendingWeekCount(null);
    const confirmation = isTurningOff ? 'Rotation turned off' : `Rotation shortened to ${weekCount} weeks`;
    applyEdit('Shorten rotation', createEdit(weekCount), confirmation);
  };

  const changes = pendingWeekCount === null ? [] : listChanges(pendingWeekCount);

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
        isOpen={pendingWeekCount !== null}
        title={isTurningOff ? 'Turn off the rotation?' : `Shorten to ${pendingWeekCount} weeks?`}
        message={`${changes.join('\n')}\n\nNo event is deleted, but some may overlap. You can undo this.`}
        confirmLabel={isTurningOff ? 'Turn off' : 'Shorten'}
        onConfirm={() => pendingWeekCount && shortenRotation(pendingWeekCount)}
        onCancel={() => setPendingWeekCount(null)}
      />
    </>
  );
};
