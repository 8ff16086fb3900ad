import type { ReactElement } from 'react';

import { formatDays } from '../../../entities/day';
import {
  type DaySchedule,
  findScheduleError,
  listPeriods,
  listScheduledPeriods,
  type PeriodPlan,
} from '../../../entities/periodPlan';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useSettings } from '../../hooks/useSettings';
import { PeriodRow } from './PeriodRow';

type Props = {
  plan: PeriodPlan;
  schedule: DaySchedule;
  /** Omit it for a read-only card. */
  onEdit?: () => void;
};

export const DayScheduleCard = ({ plan, schedule, onEdit }: Props): ReactElement => {
  const dayNames = formatDays(schedule.days, useSettings().weekStart);
  const periods = listScheduledPeriods(plan, schedule);
  const invalidIndex = findScheduleError(plan, schedule)?.index;
  const idleLabels = listPeriods(plan)
    .filter((regular) => !periods.some(({ index }) => index === regular.index))
    .map(({ label }) => label);

  return (
    <ListSection
      isCard
      footer={idleLabels.length > 0 ? `No period ${idleLabels.join(', ')} on ${dayNames}.` : undefined}
    >
      <ListRow
        icon="calendar"
        label={`Times on ${dayNames}`}
        value={onEdit && 'Edit'}
        hasChevron={!!onEdit}
        onPress={onEdit}
      />
      {periods.map((period) => (
        <PeriodRow
          key={period.index}
          period={period}
          dayNames={dayNames}
          isInvalid={period.index === invalidIndex}
          onPress={onEdit}
        />
      ))}
    </ListSection>
  );
};
