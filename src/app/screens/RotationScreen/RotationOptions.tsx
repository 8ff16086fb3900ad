import { type ReactElement, useState } from 'react';

import { formatDateRange } from '../../../entities/isoDate';
import type { RotationSpan } from '../../../entities/rotationCalendar';
import { setRotation, setRotationPause } from '../../../entities/rotationEdits';
import type { Timetable } from '../../../entities/timetable';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { SwitchRow } from '../../components/SwitchRow';
import { useTimetableEdit } from '../../hooks/useTimetableEdit';
import { CopyWeekSheet } from './CopyWeekSheet';
import { listWeekOptions } from './weekOptions';

type Props = { timetable: Timetable; referenceSpan: RotationSpan; today: string };

const getSpanLabel = ({ firstDate, isPaused }: RotationSpan, today: string): string => {
  if (firstDate > today) return 'Term starts with';
  return isPaused ? 'After this break comes' : 'This week is';
};

export const RotationOptions = ({ timetable, referenceSpan, today }: Props): ReactElement => {
  const { id, locked, pausesRotation, rotationWeekCount } = timetable;
  const applyEdit = useTimetableEdit(id);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);

  const changeReferenceWeek = (weekIndex: number) => {
    if (weekIndex === referenceSpan.weekIndex) return;
    applyEdit('Change this week', (current) =>
      setRotation(current, rotationWeekCount, referenceSpan.firstDate, weekIndex),
    );
  };

  return (
    <>
      <ListSection>
        <ChoiceRow
          label={getSpanLabel(referenceSpan, today)}
          example={referenceSpan.isPaused ? undefined : formatDateRange(referenceSpan, today)}
          options={listWeekOptions(rotationWeekCount)}
          value={referenceSpan.weekIndex}
          onChange={changeReferenceWeek}
          isDisabled={locked}
        />
        <SwitchRow
          label="Pause over weeks off"
          description="After a whole week off, carry on where you left off."
          value={pausesRotation}
          onChange={(isOn) =>
            applyEdit('Change rotation pause', (current) => setRotationPause(current, isOn, referenceSpan.firstDate))
          }
          isDisabled={locked}
        />
        <ListRow
          label="Copy a week"
          description="Start one week from another, without redrawing."
          hasChevron
          isDisabled={locked}
          onPress={() => setIsCopySheetOpen(true)}
        />
      </ListSection>
      {/* A new `key` resets the chosen weeks, which a shorter rotation may not have. */}
      <CopyWeekSheet
        key={rotationWeekCount}
        isOpen={isCopySheetOpen}
        timetable={timetable}
        onClose={() => setIsCopySheetOpen(false)}
      />
    </>
  );
};
