import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../../entities/day';
import type { OfferedEvent } from '../../../entities/importedTimetable';
import { formatLongDate, formatShortDate } from '../../../entities/isoDate';
import { formatRotationWeek } from '../../../entities/rotation';
import { formatCount } from '../../../entities/timetableSummary';
import { formatTimeRange } from '../../../entities/worklets/time';
import { CheckMark } from '../../components/CheckMark';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useHour24 } from '../../hooks/useHour24';
import { sizes, spacing } from '../../styles/theme';

/** "Week A · From 6 Sep until 13 Dec · 2 dates skipped". Empty for an event that runs in every week. */
const describeDates = ({ event, isOneOff }: OfferedEvent): string => {
  const { weeks, firstDate, lastDate, skippedDates } = event;
  if (isOneOff && firstDate) return `Once, on ${formatLongDate(firstDate)}`;

  const bounds = [firstDate && `From ${formatShortDate(firstDate)}`, lastDate && `until ${formatShortDate(lastDate)}`];
  return [
    weeks && `Week ${weeks.map(formatRotationWeek).join(', ')}`,
    bounds.filter(Boolean).join(' '),
    skippedDates.length > 0 && `${formatCount(skippedDates.length, 'date')} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');
};

type Props = { offeredEvent: OfferedEvent; isSelected: boolean; onToggle: (eventId: string) => void };

export const OfferedEventRow = memo(({ offeredEvent, isSelected, onToggle }: Props) => {
  const { event } = offeredEvent;
  const timeText = `${formatDay(event.day, 'short')} ${formatTimeRange(event, useHour24())}`;
  const lines = [[timeText, event.location].filter(Boolean).join(' · '), describeDates(offeredEvent)].filter(Boolean);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[event.title, ...lines].join(', ')}
      onPress={() => onToggle(event.id)}
      style={styles.row}
    >
      <CheckMark isChecked={isSelected} color={event.color} />
      <View style={styles.content}>
        <Typography weight="medium">{event.title}</Typography>
        {lines.map((line) => (
          <Typography key={line} variant="caption" color="secondaryText" isTabular>
            {line}
          </Typography>
        ))}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, gap: spacing.xs / 2 },
});
