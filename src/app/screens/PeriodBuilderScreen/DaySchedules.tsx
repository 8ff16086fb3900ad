import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PeriodPlan } from '../../../entities/periodPlan';
import { Button } from '../../components/Button';
import { spacing } from '../../styles/theme';
import { DayScheduleCard } from './DayScheduleCard';

type Props = {
  plan: PeriodPlan;
  hasRegularDays: boolean;
  isLocked: boolean;
  /** `scheduleIndex` is the length of `plan.daySchedules` for a new schedule. */
  onEdit: (scheduleIndex: number) => void;
};

/** The days with their own period times. */
export const DaySchedules = ({ plan, hasRegularDays, isLocked, onEdit }: Props): ReactElement => (
  <View style={styles.cards}>
    {plan.daySchedules.map((schedule, index) => (
      <DayScheduleCard
        key={schedule.days.join()}
        plan={plan}
        schedule={schedule}
        onEdit={isLocked ? undefined : () => onEdit(index)}
      />
    ))}
    {hasRegularDays && (
      <Button
        variant="card"
        icon="add"
        label="Different times on some days"
        isDisabled={isLocked}
        onPress={() => onEdit(plan.daySchedules.length)}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  cards: { gap: spacing.lg, paddingTop: spacing.lg },
});
