import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Comparison, listFreeRanges } from '../../../entities/comparison';
import { type Day, formatDay, sortDays } from '../../../entities/day';
import { findDateOfDay, formatShortDate } from '../../../entities/isoDate';
import { formatDuration, formatTimeRange } from '../../../entities/worklets/time';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListSection } from '../../components/ListSection';
import { Typography } from '../../components/Typography';
import { useHour24 } from '../../hooks/useHour24';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../styles/theme';

const MIN_DURATION_OPTIONS = [0, 30, 60, 120].map((value) => ({ value, label: value ? formatDuration(value) : 'Any' }));

type Props = {
  comparison: Comparison;
  firstDate: string;
  minDuration: number;
  onMinDurationChange: (minutes: number) => void;
};

export const FreeTimeList = ({ comparison, firstDate, minDuration, onMinDurationChange }: Props): ReactElement => {
  const { weekStart } = useSettings();
  const hour24 = useHour24();

  const renderDay = (day: Day) => {
    const ranges = listFreeRanges(comparison, day, minDuration);
    return (
      <View key={day} testID={`free-time-day-${day}`} style={styles.day}>
        <Typography role="heading" weight="semiBold">
          {formatDay(day, 'long')}, {formatShortDate(findDateOfDay(firstDate, day))}
        </Typography>
        {ranges.map((range) => (
          <View key={range.startMin} accessible style={styles.range}>
            <Typography isTabular>{formatTimeRange(range, hour24)}</Typography>
            <Typography color="secondaryText" isTabular>
              {formatDuration(range.endMin - range.startMin)}
            </Typography>
          </View>
        ))}
        {ranges.length === 0 && (
          <Typography color="secondaryText">
            {minDuration === 0 ? 'No free time together' : `No free time of ${formatDuration(minDuration)} or more`}
          </Typography>
        )}
      </View>
    );
  };

  return (
    <ListSection>
      <ChoiceRow
        label="Free for at least"
        options={MIN_DURATION_OPTIONS}
        value={minDuration}
        onChange={onMinDurationChange}
      />
      {sortDays(comparison.days, weekStart).map(renderDay)}
    </ListSection>
  );
};

const styles = StyleSheet.create({
  day: { gap: spacing.xs, paddingVertical: spacing.md },
  range: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
