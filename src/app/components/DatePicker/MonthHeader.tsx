import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALL_DAYS, formatDay, sortDays } from '../../../entities/day';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../styles/theme';
import { IconButton } from '../IconButton';
import { Typography } from '../Typography';
import { useDatePickerProps } from './DatePickerContext';

/** The props that the calendar library passes to a custom header. */
type Props = { month: Pick<Date, 'getFullYear' | 'getMonth'>; addMonth: (monthCount: number) => void };

export const MonthHeader = ({ month, addMonth }: Props): ReactElement => {
  const { selectableRange } = useDatePickerProps();
  const { weekStart } = useSettings();
  const monthStart = new Date(month.getFullYear(), month.getMonth());
  const isoMonth = format(monthStart, 'yyyy-MM');

  return (
    <>
      <View style={styles.row}>
        <Typography role="heading" weight="semiBold" style={styles.month}>
          {format(monthStart, 'MMMM yyyy')}
        </Typography>
        <IconButton
          icon="chevronLeft"
          label="Previous month"
          isDisabled={selectableRange.firstDate.startsWith(isoMonth)}
          onPress={() => addMonth(-1)}
        />
        <IconButton
          icon="chevronRight"
          label="Next month"
          isDisabled={selectableRange.lastDate.startsWith(isoMonth)}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {sortDays(ALL_DAYS, weekStart).map((day) => (
          <Typography key={day} variant="caption" color="secondaryText" style={styles.dayName}>
            {formatDay(day, 'narrow')}
          </Typography>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingLeft: spacing.lg },
  dayName: { flex: 1, paddingVertical: spacing.xs, textAlign: 'center' },
});
