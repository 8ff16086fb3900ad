import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { TimetableDetails } from '../../../entities/timetable';
import { formatTime, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../entities/worklets/time';
import { useHour24 } from '../../hooks/useHour24';
import { ListSection } from '../ListSection';
import { PickerRow } from '../PickerRow';
import { Select } from '../Select';

const START_MINUTES = Array.from({ length: 24 }, (_, hour) => hour * MINUTES_PER_HOUR);
const END_MINUTES = START_MINUTES.map((minute) => minute + MINUTES_PER_HOUR);

type FieldProps = { control: Control<TimetableDetails>; isDisabled?: boolean };
type HourRowProps = FieldProps & { name: 'rangeStartMin' | 'rangeEndMin'; label: string; minutes: number[] };

const HourRow = ({ control, isDisabled, name, label, minutes }: HourRowProps): ReactElement => {
  const hour24 = useHour24();
  const { field, fieldState } = useController({ control, name, rules: { deps: 'rangeEndMin' } });
  const formatOption = (minute: number) =>
    minute === MINUTES_PER_DAY && !hour24 ? 'Midnight' : formatTime(minute, hour24);
  // The stored value need not be a whole hour, and a picker without its value shows another one.
  const options = [...new Set([...minutes, field.value])]
    .sort((first, second) => first - second)
    .map((minute) => ({ value: minute, label: formatOption(minute) }));

  return (
    <PickerRow label={label} text={formatOption(field.value)} error={fieldState.error?.message} isDisabled={isDisabled}>
      <Select label={`${label} hour`} options={options} value={field.value} onChange={field.onChange} />
    </PickerRow>
  );
};

export const HoursSection = ({ footer, ...fieldProps }: FieldProps & { footer?: string }): ReactElement => (
  <ListSection title="Hours" footer={footer}>
    <HourRow name="rangeStartMin" label="Start" minutes={START_MINUTES} {...fieldProps} />
    <HourRow name="rangeEndMin" label="End" minutes={END_MINUTES} {...fieldProps} />
  </ListSection>
);
