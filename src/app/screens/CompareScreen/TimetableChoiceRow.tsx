import type { ReactElement } from 'react';

import type { Timetable } from '../../../entities/timetable';
import { formatTimetableSummary } from '../../../entities/timetableSummary';
import { CheckMark } from '../../components/CheckMark';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useHour24 } from '../../hooks/useHour24';
import { useSettings } from '../../hooks/useSettings';

type Props = {
  timetable: Timetable;
  /** The timetable's color in the comparison, or `null` if it is not chosen. */
  color: string | null;
  isDisabled: boolean;
  onPress: () => void;
};

export const TimetableChoiceRow = ({ timetable, color, isDisabled, onPress }: Props): ReactElement => {
  const summary = formatTimetableSummary(timetable, useSettings().weekStart, useHour24());

  return (
    <Touchable
      role="checkbox"
      aria-label={timetable.name}
      aria-checked={color !== null}
      disabled={isDisabled}
      onPress={onPress}
    >
      <ListRow
        label={timetable.name}
        description={summary}
        accessory={<CheckMark isChecked={color !== null} color={color ?? undefined} />}
      />
    </Touchable>
  );
};
