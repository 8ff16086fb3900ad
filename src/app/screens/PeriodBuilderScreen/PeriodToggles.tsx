import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { togglePeriod } from '../../../entities/dayScheduleEdits';
import { type DaySchedule, findScheduleError, listPeriods, type PeriodPlan } from '../../../entities/periodPlan';
import { CHIP_INSET, ChoiceChip } from '../../components/ChoiceChip';
import { FieldError } from '../../components/FieldError';

/** As many as fit the narrowest phone. */
const MAX_COLUMN_COUNT = 7;

type Props = { plan: PeriodPlan; schedule: DaySchedule; onChange: (schedule: DaySchedule) => void };

export const PeriodToggles = ({ plan, schedule, onChange }: Props): ReactElement => {
  const periods = listPeriods(plan);
  // The error of a single period is shown beside its times.
  const error = findScheduleError(plan, schedule);
  const rowCount = Math.ceil(periods.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(periods.length / rowCount);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    periods.slice(index * columnCount, (index + 1) * columnCount),
  );

  return (
    <View role="group" aria-label="Periods that run">
      {rows.map((rowPeriods, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowPeriods.map((period) => (
            <ChoiceChip
              key={period.index}
              role="checkbox"
              label={`Period ${period.label}`}
              text={period.label}
              isSelected={schedule.periods.some(({ index }) => index === period.index)}
              onPress={() => onChange(togglePeriod(schedule, period))}
            />
          ))}
        </View>
      ))}
      <FieldError message={error?.index === undefined ? error?.message : undefined} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -CHIP_INSET },
});
