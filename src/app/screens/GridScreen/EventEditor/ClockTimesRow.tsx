import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  type EventTiming,
  passesMidnight,
  setEndTime,
  setStartTime,
  splitAtMidnight,
} from '../../../../entities/eventTiming';
import { formatTime, formatTimeRange } from '../../../../entities/worklets/time';
import { FieldError } from '../../../components/FieldError';
import { RangeRow } from '../../../components/RangeRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { TimePicker } from '../../../components/TimePicker';
import { useHour24 } from '../../../hooks/useHour24';

type Props = { timing: EventTiming; error?: string; onChange: (timing: EventTiming) => void };

export const ClockTimesRow = ({ timing, error, onChange }: Props): ReactElement => {
  const hour24 = useHour24();
  const { startMin, endMin, isSplit } = timing;
  const rangeTexts = splitAtMidnight(timing).map((range) => formatTimeRange(range, hour24));

  return (
    <View>
      <RangeRow
        icon="clock"
        label="Time"
        start={{
          label: 'Start',
          text: formatTime(startMin, hour24),
          picker: (
            <TimePicker
              label="Start"
              value={startMin}
              hour24={hour24}
              onChange={(minute) => onChange(setStartTime(timing, minute))}
            />
          ),
        }}
        end={{
          label: 'End',
          text: formatTime(endMin, hour24),
          isInvalid: !!error,
          picker: (
            <TimePicker
              label="End"
              value={endMin}
              hour24={hour24}
              includesEndOfDay
              onChange={(minute) => onChange(setEndTime(timing, minute))}
            />
          ),
        }}
      />
      <FieldError message={error} />
      {passesMidnight(timing) && (
        <SwitchRow
          icon="night"
          label="Split at midnight"
          description={`${rangeTexts.join(', then ')} the next day`}
          value={isSplit}
          onChange={(value) => onChange({ ...timing, isSplit: value })}
        />
      )}
    </View>
  );
};
