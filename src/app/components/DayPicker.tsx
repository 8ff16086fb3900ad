import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Day, formatDay } from '../../entities/day';
import { CHIP_INSET, ChoiceChip } from './ChoiceChip';

type Props = {
  label: string;
  /** The days on offer, in display order. */
  days: readonly Day[];
  value: readonly Day[];
  onChange: (value: Day[]) => void;
  /** A tap replaces the selection instead of toggling one day. */
  isSingleSelect?: boolean;
  isDisabled?: boolean;
};

export const DayPicker = ({ label, days, value, onChange, isSingleSelect, isDisabled }: Props): ReactElement => {
  const handlePress = (day: Day) => {
    if (isSingleSelect) onChange([day]);
    else onChange(value.includes(day) ? value.filter((selectedDay) => selectedDay !== day) : [...value, day]);
  };

  return (
    <View role={isSingleSelect ? 'radiogroup' : 'group'} aria-label={label} style={styles.row}>
      {days.map((day) => (
        <ChoiceChip
          key={day}
          role={isSingleSelect ? 'radio' : 'checkbox'}
          label={formatDay(day, 'long')}
          text={formatDay(day, 'short')}
          isSelected={value.includes(day)}
          isDisabled={isDisabled}
          onPress={() => handlePress(day)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // On the narrowest phones, the row extends into the screen margins to keep its touch targets.
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -CHIP_INSET },
});
