import { memo } from 'react';

import { formatDay } from '../../../entities/day';
import type { OfferedEvent } from '../../../entities/importedTimetable';
import { formatLongDate, formatShortDate } from '../../../entities/isoDate';
import { formatRotationWeek } from '../../../entities/rotation';
import { formatCount } from '../../../entities/timetableSummary';
import { formatTimeRange } from '../../../entities/worklets/time';
import { CheckMark } from '../../components/CheckMark';
import { ListRow } from '../../components/ListRow';
import { useHour24 } from '../../hooks/useHour24';

/** "Week A · From 6 Sep until 13 Dec · 2 dates skipped". Empty for an event that runs in every week. */
const describeDates = ({ event, isOneOff }: OfferedEvent): string => {
  const { weeks, firstDate, lastDate, skippedDates } = event;
  if (isOneOff && firstDate) return `Once, on ${formatLongDate(firstDate)}`;

  const bounds = [
    firstDate && `From ${formatShortDate(firstDate)}`,
    lastDate && `${firstDate ? 'until' : 'Until'} ${formatShortDate(lastDate)}`,
  ];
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
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[event.title, ...lines].join(', ')}
      marker={<CheckMark isChecked={isSelected} color={event.color} />}
      label={event.title}
      description={lines.join('\n')}
      onPress={() => onToggle(event.id)}
    />
  );
});
