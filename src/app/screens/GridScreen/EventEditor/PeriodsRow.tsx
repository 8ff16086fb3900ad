import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type EventTiming, setEndPeriod, setStartPeriod } from '../../../../entities/eventTiming';
import type { Period } from '../../../../entities/periodPlan';
import { formatTimeRange } from '../../../../entities/worklets/time';
import { FieldError } from '../../../components/FieldError';
import { RangeRow } from '../../../components/RangeRow';
import { Select } from '../../../components/Select';
import { useHour24 } from '../../../hooks/useHour24';

/** A picker without its value would show another period as selected. */
const MISSING_PERIOD_OPTION = { value: 0, label: 'Choose a period' };

type Props = {
  timing: EventTiming;
  periods: Period[];
  description: string;
  error?: string;
  onChange: (timing: EventTiming) => void;
};

export const PeriodsRow = ({ timing, periods, description, error, onChange }: Props): ReactElement => {
  const hour24 = useHour24();
  const options = periods.map((period) => ({
    value: period.index,
    label: `${period.label} · ${formatTimeRange(period, hour24)}`,
  }));

  const createEdge = (label: string, selectedIndex: number | null, setPeriod: typeof setStartPeriod) => {
    const period = periods.find(({ index }) => index === selectedIndex);
    const picker = (
      <Select
        label={label}
        options={period ? options : [MISSING_PERIOD_OPTION, ...options]}
        value={period?.index ?? MISSING_PERIOD_OPTION.value}
        onChange={(index) => onChange(setPeriod(timing, index, periods))}
      />
    );
    return { label, text: period?.label ?? 'None', isInvalid: !period, picker };
  };

  return (
    <View>
      <RangeRow
        icon="numberedList"
        label="Period"
        description={description}
        start={createEdge('Start period', timing.startPeriod, setStartPeriod)}
        end={createEdge('End period', timing.endPeriod, setEndPeriod)}
      />
      <FieldError message={error} />
    </View>
  );
};
