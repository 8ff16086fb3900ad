import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Day } from '../../../entities/day';
import {
  findPlanError,
  findScheduleError,
  MAX_PERIOD_COUNT,
  type Period,
  type PeriodPlan,
  periodPlanSchema,
} from '../../../entities/periodPlan';
import { DEFAULT_PERIOD_PLAN } from '../../../entities/periodPlanEdits';
import type { Timetable } from '../../../entities/timetable';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/FormScreen';
import { LockedBanner } from '../../components/LockedBanner';
import { BuilderLayout } from './BuilderLayout';
import { DaySchedules } from './DaySchedules';
import { PeriodList } from './PeriodList';
import { PeriodSheet } from './PeriodSheet';
import { PlanFields } from './PlanFields';

type Props = {
  /** The source of the initial plan and of the lock. The wizard has no timetable yet. */
  timetable?: Timetable;
  visibleDays: Day[];
  isSaved?: boolean;
  onSubmit: (plan: PeriodPlan) => void;
};

export const PeriodPlanForm = ({ timetable, visibleDays, isSaved, onSubmit }: Props): ReactElement => {
  const [editedPeriod, setEditedPeriod] = useState<Period | null>(null);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(periodPlanSchema),
    defaultValues: timetable?.periodPlan ?? DEFAULT_PERIOD_PLAN,
    mode: 'onChange',
  });
  const values = watch();
  // A typed count can exceed the limit. Its field shows that error, and the list stops at the limit.
  const plan = { ...values, count: Math.min(values.count, MAX_PERIOD_COUNT) };
  const planError = findPlanError(plan);
  const firstError = planError ?? plan.daySchedules.map((schedule) => findScheduleError(plan, schedule)).find(Boolean);
  const isLocked = timetable?.locked ?? false;

  const applyCustomizations = ({ overrides, labels }: PeriodPlan) => {
    setValue('overrides', overrides, { shouldDirty: true });
    setValue('labels', labels, { shouldDirty: true });
    setEditedPeriod(null);
  };

  return (
    <FormScreen
      title="Periods"
      confirm={{
        label: 'Save',
        onPress: handleSubmit((validPlan) => onSubmit(validPlan)),
        isDisabled: isLocked || !!firstError,
      }}
      hasChanges={formState.isDirty}
      isSaved={isSaved}
    >
      {timetable && <LockedBanner timetable={timetable} />}
      <BuilderLayout
        fields={<PlanFields control={control} plan={plan} isDisabled={isLocked} />}
        list={
          <>
            <PeriodList
              plan={plan}
              invalidIndex={planError?.index}
              onPressPeriod={isLocked ? undefined : setEditedPeriod}
            />
            <DaySchedules
              plan={plan}
              visibleDays={visibleDays}
              isLocked={isLocked}
              onChange={({ daySchedules }) => setValue('daySchedules', daySchedules, { shouldDirty: true })}
            />
          </>
        }
      />
      {firstError && <Banner icon="warning" tone="danger" text={firstError.message} />}
      <PeriodSheet
        plan={plan}
        period={editedPeriod}
        onChange={applyCustomizations}
        onClose={() => setEditedPeriod(null)}
      />
    </FormScreen>
  );
};
