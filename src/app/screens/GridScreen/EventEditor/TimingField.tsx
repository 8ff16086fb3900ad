import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { EventDraft } from '../../../../entities/eventDraft';
import {
  bindNearestPeriods,
  type EventTiming,
  unbindPeriods,
  updatePeriodTimes,
} from '../../../../entities/eventTiming';
import { isUnassigned } from '../../../../entities/periodBinding';
import { listPeriods, type PeriodPlan } from '../../../../entities/periodPlan';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../styles/theme';
import { ClockTimesRow } from './ClockTimesRow';
import { PeriodsRow } from './PeriodsRow';
import { UnassignedBanner } from './UnassignedBanner';

const MODE_OPTIONS = [
  { value: true, label: 'Periods' },
  { value: false, label: 'Clock times' },
];

export const TimingField = ({ periodPlan }: { periodPlan: PeriodPlan | null }): ReactElement => {
  const { trigger, getValues } = useFormContext<EventDraft>();
  const { field, fieldState } = useController<EventDraft, 'timing'>({ name: 'timing' });
  const timing = updatePeriodTimes(field.value, periodPlan);
  const periods = periodPlan ? listPeriods(periodPlan) : [];
  const isBound = periodPlan !== null && timing.startPeriod !== null;

  // Unlike text, a picked time is complete, so it is validated at once.
  const changeTiming = (nextTiming: EventTiming) => {
    field.onChange(nextTiming);
    void trigger('timing');
  };

  const changeMode = (shouldBind: boolean) => {
    if (shouldBind !== isBound) changeTiming(shouldBind ? bindNearestPeriods(timing, periods) : unbindPeriods(timing));
  };

  return (
    <View style={styles.field}>
      {periodPlan && <SegmentedControl label="Time by" options={MODE_OPTIONS} value={isBound} onChange={changeMode} />}
      {getValues('days').some((day) => isUnassigned({ ...timing, day }, periodPlan)) && <UnassignedBanner />}
      {isBound ? (
        <PeriodsRow timing={timing} periods={periods} onChange={changeTiming} />
      ) : (
        <ClockTimesRow timing={timing} error={fieldState.error?.message} onChange={changeTiming} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
