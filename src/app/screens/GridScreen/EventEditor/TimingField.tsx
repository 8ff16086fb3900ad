import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { sortDays } from '../../../../entities/day';
import { describeBoundTimes, findIdlePeriodError, listSharedPeriods } from '../../../../entities/draftPeriods';
import type { EventDraft } from '../../../../entities/eventDraft';
import {
  bindNearestPeriods,
  type EventTiming,
  unbindPeriods,
  updatePeriodTimes,
} from '../../../../entities/eventTiming';
import { isUnassigned } from '../../../../entities/periodBinding';
import type { PeriodPlan } from '../../../../entities/periodPlan';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useHour24 } from '../../../hooks/useHour24';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../styles/theme';
import { ClockTimesRow } from './ClockTimesRow';
import { PeriodsRow } from './PeriodsRow';
import { UnassignedBanner } from './UnassignedBanner';
import { useFieldError } from './useFieldError';

const MODE_OPTIONS = [
  { value: true, label: 'Periods' },
  { value: false, label: 'Clock times' },
];

export const TimingField = ({ periodPlan }: { periodPlan: PeriodPlan | null }): ReactElement => {
  const { trigger } = useFormContext<EventDraft>();
  const { field } = useController<EventDraft, 'timing'>({ name: 'timing' });
  const error = useFieldError('timing');
  const hour24 = useHour24();
  const days = sortDays(useWatch<EventDraft, 'days'>({ name: 'days' }), useSettings().weekStart);
  const timing = days[0] === undefined ? field.value : updatePeriodTimes(field.value, periodPlan, days[0]);
  const periods = periodPlan ? listSharedPeriods(periodPlan, days) : [];
  const idlePeriodError = findIdlePeriodError(periodPlan, timing, days);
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
      {!idlePeriodError && days.some((day) => isUnassigned({ ...timing, day }, periodPlan)) && <UnassignedBanner />}
      {isBound ? (
        <PeriodsRow
          timing={timing}
          periods={periods}
          description={describeBoundTimes(periodPlan, timing, days, hour24)}
          error={idlePeriodError ?? undefined}
          onChange={changeTiming}
        />
      ) : (
        <ClockTimesRow timing={timing} error={error} onChange={changeTiming} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
