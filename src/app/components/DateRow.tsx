import type { ReactElement } from 'react';

import { getSelectableRange } from '../../entities/calendarRange';
import { type DateRange, formatLongDate, toIsoDate } from '../../entities/isoDate';
import { useServices } from '../contexts/ServiceContext';
import { Button } from './Button';
import { DatePicker } from './DatePicker';
import { PickerRow } from './PickerRow';

type Props = {
  label: string;
  value: string | null;
  onChange: (date: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  /** The range of which `value` is one end. */
  range: Record<keyof DateRange, string | null>;
  /** Shown while `value` is `null`. */
  emptyText?: string;
  error?: string;
  isDisabled?: boolean;
};

export const DateRow = ({
  label,
  value,
  onChange,
  onClear,
  range,
  emptyText = 'Not set',
  error,
  isDisabled,
}: Props): ReactElement => {
  const now = useServices().clock.getNow();
  const shownDate = value ?? range.firstDate ?? toIsoDate(now);

  return (
    <PickerRow label={label} text={value ? formatLongDate(value) : emptyText} error={error} isDisabled={isDisabled}>
      <DatePicker
        value={value}
        onChange={onChange}
        selectableRange={getSelectableRange(now)}
        highlightedRange={{ firstDate: range.firstDate ?? shownDate, lastDate: range.lastDate ?? shownDate }}
      />
      {value && onClear && <Button variant="text" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />}
    </PickerRow>
  );
};
