import type { ReactElement } from 'react';

import { findLunch, listPeriods, type Period, type PeriodPlan } from '../../../entities/periodPlan';
import { hasOverride } from '../../../entities/periodPlanEdits';
import { formatTime } from '../../../entities/worklets/time';
import { ListSection } from '../../components/ListSection';
import { useHour24 } from '../../hooks/useHour24';
import { LunchRow } from './LunchRow';
import { PeriodRow } from './PeriodRow';

type Props = {
  plan: PeriodPlan;
  /** The index of the period that makes `plan` invalid. */
  invalidIndex?: number;
  /** Omit it for a read-only list. */
  onPressPeriod?: (period: Period) => void;
};

export const PeriodList = ({ plan, invalidIndex, onPressPeriod }: Props): ReactElement | null => {
  const hour24 = useHour24();
  const periods = listPeriods(plan);
  const lunch = findLunch(plan);
  const lastPeriod = periods.at(-1);
  if (!lastPeriod) return null;

  const status = invalidIndex
    ? 'These times don’t fit yet'
    : `Your day ends at ${formatTime(lastPeriod.endMin, hour24)}`;

  return (
    <ListSection isCard title={onPressPeriod ? `${status} · tap a period to change it` : status}>
      {periods.flatMap((period) => [
        <PeriodRow
          key={period.index}
          isOverridden={hasOverride(plan, period.index)}
          period={period}
          isInvalid={period.index === invalidIndex}
          onPress={onPressPeriod}
        />,
        lunch && period.index === plan.lunchAfter && <LunchRow key="lunch" lunch={lunch} />,
      ])}
    </ListSection>
  );
};
