import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Day, sortDays } from '../../entities/day';
import { useSettings } from '../hooks/useSettings';
import { DayPicker } from './DayPicker';
import { FieldError } from './FieldError';
import { ListSection } from './ListSection';

type Props = {
  offeredDays: readonly Day[];
  value: Day[];
  /** `days` start on Sunday. In a fixed order, turning a day off and on again is no change to a form. */
  onChange: (days: Day[]) => void;
  error?: string;
  isDisabled?: boolean;
};

export const DayPickerSection = ({ offeredDays, value, onChange, error, isDisabled }: Props): ReactElement => {
  const { weekStart } = useSettings();

  return (
    <ListSection title="Days">
      <View>
        <DayPicker
          label="Days"
          days={sortDays(offeredDays, weekStart)}
          value={value}
          onChange={(days) => onChange(sortDays(days, 0))}
          isDisabled={isDisabled}
        />
        <FieldError message={error} />
      </View>
    </ListSection>
  );
};
