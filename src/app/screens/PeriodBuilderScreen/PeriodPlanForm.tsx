import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Day } from '../../../entities/day';
import { listRegularDays, replaceDaySchedule } from '../../../entities/dayScheduleEdits';
import {
  type DaySchedule,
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
import { useSheetState } from '../../hooks/useSheetState';
import { BuilderLayout } from './BuilderLayout';
import { DaySchedules } from './DaySchedules';
import { DayScheduleSheet } from './DayScheduleSheet';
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
  const periodSheet = useSheetState<Period>();
  const scheduleSheet = useSheetState<number>();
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
  const regularDays = listRegularDays(plan, visibleDays);
  const scheduleIndex = scheduleSheet.subject ?? 0;

  const applyCustomizations = ({ overrides, labels }: PeriodPlan) => {
    setValue('overrides', overrides, { shouldDirty: true });
    setValue('labels', labels, { shouldDirty: true });
    periodSheet.close();
  };

  const applySchedule = (schedule: DaySchedule | null) => {
    setValue('daySchedules', replaceDaySchedule(plan, scheduleIndex, schedule).daySchedules, { shouldDirty: true });
    scheduleSheet.close();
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
              onPressPeriod={isLocked ? undefined : periodSheet.open}
            />
            <DaySchedules
              plan={plan}
              hasRegularDays={regularDays.length > 0}
              isLocked={isLocked}
              onEdit={scheduleSheet.open}
            />
          </>
        }
      />
      {firstError && <Banner icon="warning" tone="danger" text={firstError.message} />}
      {periodSheet.subject && (
        <PeriodSheet
          key={`period-${periodSheet.key}`}
          isOpen={periodSheet.isOpen}
          plan={plan}
          period={periodSheet.subject}
          onChange={applyCustomizations}
          onClose={periodSheet.close}
        />
      )}
      <DayScheduleSheet
        key={`schedule-${scheduleSheet.key}`}
        isOpen={scheduleSheet.isOpen}
        plan={plan}
        schedule={plan.daySchedules[scheduleIndex]}
        regularDays={regularDays}
        onSubmit={applySchedule}
        onClose={scheduleSheet.close}
      />
    </FormScreen>
  );
};
