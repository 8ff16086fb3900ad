import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR, STEP_MINUTES } from '../../../entities/worklets/time';
import { spacing } from '../../styles/theme';
import { Select } from '../Select';
import { SwitchRow } from '../SwitchRow';
import { Typography } from '../Typography';
import { END_OF_DAY_HOUR, listHourOptions, listMinuteOptions } from './options';

type Props = {
  /** Its two pickers are labelled "<label> hour" and "<label> minute". */
  label: string;
  /** Minutes from midnight. */
  value: number;
  onChange: (value: number) => void;
  hour24: boolean;
  /** Offers 24:00, for the end of a range. */
  includesEndOfDay?: boolean;
};

/** Shown below the row whose `ValueChip` is expanded. */
export const TimePicker = ({ label, value, onChange, hour24, includesEndOfDay }: Props): ReactElement => {
  const [isExact, setIsExact] = useState(value % STEP_MINUTES !== 0);
  const hour = Math.floor(value / MINUTES_PER_HOUR);
  const minute = value % MINUTES_PER_HOUR;

  const changeTime = (nextHour: number, nextMinute: number) =>
    onChange(Math.min(nextHour * MINUTES_PER_HOUR + nextMinute, MINUTES_PER_DAY));

  return (
    <View>
      <View style={styles.pickers}>
        <Select
          label={`${label} hour`}
          options={listHourOptions(hour24, includesEndOfDay || hour === END_OF_DAY_HOUR)}
          value={hour}
          onChange={(nextHour) => changeTime(nextHour, minute)}
          style={styles.picker}
        />
        <Typography aria-hidden variant="heading">
          :
        </Typography>
        <Select
          label={`${label} minute`}
          options={listMinuteOptions(hour, minute, isExact)}
          value={minute}
          onChange={(nextMinute) => changeTime(hour, nextMinute)}
          style={styles.picker}
        />
      </View>
      <SwitchRow label="Exact minutes" value={isExact} onChange={setIsExact} />
    </View>
  );
};

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  picker: { flex: 1 },
});
