import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Day, formatDay } from '../../entities/day';
import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../styles/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const CHIP_INSET = 3;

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
  const { colors } = useTheme();

  const handlePress = (day: Day) => {
    if (isSingleSelect) onChange([day]);
    else onChange(value.includes(day) ? value.filter((selectedDay) => selectedDay !== day) : [...value, day]);
  };

  return (
    <View role={isSingleSelect ? 'radiogroup' : 'group'} aria-label={label} style={styles.row}>
      {days.map((day) => {
        const isSelected = value.includes(day);

        return (
          <Touchable
            key={day}
            role={isSingleSelect ? 'radio' : 'checkbox'}
            aria-label={formatDay(day, 'long')}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => handlePress(day)}
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.field }]}>
              <Typography
                variant="label"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'onAccent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatDay(day, 'short')}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  // On the narrowest phones, the row extends into the screen margins to keep its touch targets.
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -CHIP_INSET },
  // The gap between chips is part of the touch target.
  target: { flex: 1, minWidth: sizes.touchTarget, paddingHorizontal: CHIP_INSET },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
});
