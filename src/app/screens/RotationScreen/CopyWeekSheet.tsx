import { type ReactElement, useState } from 'react';

import { formatRotationWeek } from '../../../entities/rotation';
import { copyWeek, listEventsToCopy } from '../../../entities/rotationEdits';
import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Sheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { useTimetableEdit } from '../../hooks/useTimetableEdit';
import { CopySummary } from './CopySummary';
import { listWeekOptions } from './weekOptions';

const TITLE = 'Copy a week';

type Props = { isOpen: boolean; timetable: Timetable; onClose: () => void };

export const CopyWeekSheet = ({ isOpen, timetable, onClose }: Props): ReactElement => {
  const applyEdit = useTimetableEdit(timetable.id);
  const [{ sourceWeek, targetWeek }, setWeeks] = useState({ sourceWeek: 0, targetWeek: 1 });
  const options = listWeekOptions(timetable.rotationWeekCount);
  const [source, target] = [sourceWeek, targetWeek].map(formatRotationWeek);
  const copyCount = listEventsToCopy(timetable, sourceWeek, targetWeek).length;
  const label = `Copy week ${source} to ${target}`;

  // Choosing the week of the other row swaps the two.
  const chooseSource = (week: number) =>
    setWeeks({ sourceWeek: week, targetWeek: week === targetWeek ? sourceWeek : targetWeek });
  const chooseTarget = (week: number) =>
    setWeeks({ sourceWeek: week === sourceWeek ? targetWeek : sourceWeek, targetWeek: week });

  const applyCopy = () => {
    applyEdit(
      label,
      (current) => copyWeek(current, sourceWeek, targetWeek),
      `${formatCount(copyCount, 'event')} copied to week ${target}`,
    );
    onClose();
  };

  return (
    <Sheet
      isOpen={isOpen}
      label={TITLE}
      header={<SheetHeader title={TITLE} onCancel={onClose} />}
      onRequestClose={onClose}
    >
      <ChoiceRow label="From" options={options} value={sourceWeek} onChange={chooseSource} />
      <ChoiceRow label="To" options={options} value={targetWeek} onChange={chooseTarget} />
      <CopySummary timetable={timetable} sourceWeek={sourceWeek} targetWeek={targetWeek} copyCount={copyCount} />
      <Button icon="copy" label={label} isDisabled={copyCount === 0} onPress={applyCopy} />
    </Sheet>
  );
};
