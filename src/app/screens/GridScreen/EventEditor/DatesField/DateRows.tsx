import { type ReactElement, useState } from 'react';

import { type Day, formatDay } from '../../../../../entities/day';
import { formatLongDate, getDayOfDate } from '../../../../../entities/isoDate';
import { type Recurrence, toggleSkippedDate } from '../../../../../entities/recurrence';
import { DateRow } from '../../../../components/DateRow';
import { IconButton } from '../../../../components/IconButton';
import { ListRow } from '../../../../components/ListRow';
import { ListSection } from '../../../../components/ListSection';

type Props = { recurrence: Recurrence; days: Day[]; onChange: (recurrence: Recurrence) => void };

export const DateRows = ({ recurrence, days, onChange }: Props): ReactElement => {
  const [skipError, setSkipError] = useState<string>();
  const { skippedDates } = recurrence;

  const renderBound = (key: 'firstDate' | 'lastDate', label: string) => (
    <DateRow
      label={label}
      value={recurrence[key]}
      range={recurrence}
      onChange={(date) => onChange({ ...recurrence, [key]: date })}
      onClear={() => onChange({ ...recurrence, [key]: null })}
    />
  );

  const skipDate = (date: string) => {
    const day = getDayOfDate(date);
    setSkipError(days.includes(day) ? undefined : `This event doesn’t run on ${formatDay(day, 'long')}s`);
    if (days.includes(day) && !skippedDates.includes(date)) onChange(toggleSkippedDate(recurrence, date));
  };

  return (
    <ListSection>
      {renderBound('firstDate', 'First date')}
      {renderBound('lastDate', 'Last date')}
      {skippedDates.map((date) => (
        <ListRow
          key={date}
          label="Skipped"
          value={formatLongDate(date)}
          accessory={
            <IconButton
              icon="close"
              label={`Don’t skip ${formatLongDate(date)}`}
              size={18}
              onPress={() => onChange(toggleSkippedDate(recurrence, date))}
            />
          }
        />
      ))}
      <DateRow
        key={skippedDates.length}
        label="Skip a date"
        value={null}
        emptyText="Choose"
        range={{ firstDate: skippedDates.at(-1) ?? recurrence.firstDate, lastDate: null }}
        error={skipError}
        onChange={skipDate}
      />
    </ListSection>
  );
};
