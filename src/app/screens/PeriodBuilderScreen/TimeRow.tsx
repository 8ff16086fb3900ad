import type { ReactElement } from 'react';

import { formatTime } from '../../../entities/worklets/time';
import { PickerRow } from '../../components/PickerRow';
import { TimePicker } from '../../components/TimePicker';
import { useHour24 } from '../../hooks/useHour24';

type Props = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  includesEndOfDay?: boolean;
  error?: string;
  isDisabled?: boolean;
};

export const TimeRow = ({ error, isDisabled, ...pickerProps }: Props): ReactElement => {
  const hour24 = useHour24();

  return (
    <PickerRow
      label={pickerProps.label}
      text={formatTime(pickerProps.value, hour24)}
      error={error}
      isDisabled={isDisabled}
    >
      <TimePicker hour24={hour24} {...pickerProps} />
    </PickerRow>
  );
};
