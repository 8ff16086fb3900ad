import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '../../../entities/day';
import { listRegularDays, replaceDaySchedule } from '../../../entities/dayScheduleEdits';
import type { DaySchedule, PeriodPlan } from '../../../entities/periodPlan';
import { Button } from '../../components/Button';
import { spacing } from '../../styles/theme';
import { DayScheduleCard } from './DayScheduleCard';
import { DayScheduleSheet } from './DayScheduleSheet';

type Props = { plan: PeriodPlan; visibleDays: Day[]; isLocked: boolean; onChange: (plan: PeriodPlan) => void };

/** The days with their own period times, and the sheet that edits them. */
export const DaySchedules = ({ plan, visibleDays, isLocked, onChange }: Props): ReactElement => {
  // A new `key` gives each opening a new form.
  const [sheet, setSheet] = useState<{ key: number; isOpen: boolean; schedule?: DaySchedule; scheduleIndex: number }>({
    key: 0,
    isOpen: false,
    scheduleIndex: 0,
  });
  const regularDays = listRegularDays(plan, visibleDays);

  const openSheet = (scheduleIndex: number) =>
    setSheet({ key: sheet.key + 1, isOpen: true, schedule: plan.daySchedules[scheduleIndex], scheduleIndex });
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  const submitSchedule = (schedule: DaySchedule | null) => {
    onChange(replaceDaySchedule(plan, sheet.scheduleIndex, schedule));
    closeSheet();
  };

  return (
    <View style={styles.cards}>
      {plan.daySchedules.map((schedule, index) => (
        <DayScheduleCard
          key={schedule.days.join()}
          plan={plan}
          schedule={schedule}
          onEdit={isLocked ? undefined : () => openSheet(index)}
        />
      ))}
      {regularDays.length > 0 && (
        <Button
          variant="card"
          icon="add"
          label="Different times on some days"
          isDisabled={isLocked}
          onPress={() => openSheet(plan.daySchedules.length)}
        />
      )}
      <DayScheduleSheet
        key={sheet.key}
        isOpen={sheet.isOpen}
        plan={plan}
        schedule={sheet.schedule}
        regularDays={regularDays}
        onSubmit={submitSchedule}
        onClose={closeSheet}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  cards: { gap: spacing.lg, paddingTop: spacing.lg },
});
