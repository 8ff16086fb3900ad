import type { DPDay } from '@rehookify/datepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { containsDate, type DateRange, toIsoDate } from '../../../entities/isoDate';
import { useServices } from '../../contexts/ServiceContext';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes } from '../../styles/theme';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const MARK_SIZE = 38;

type Props = { day: DPDay; highlightedRange: DateRange; onPress: (date: Date) => void };

export const DayCell = ({ day, highlightedRange, onPress }: Props): ReactElement => {
  const { clock } = useServices();
  const { colors } = useTheme();
  const { $date: date, selected: isSelected, disabled: isDisabled } = day;
  const dateString = toIsoDate(date);
  const isToday = dateString === toIsoDate(clock.getNow());
  const isFirst = dateString === highlightedRange.firstDate;
  const isLast = dateString === highlightedRange.lastDate;
  const unselectedColor = isToday ? 'accentOnField' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={format(date, 'EEEE d MMMM yyyy')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {containsDate(highlightedRange, dateString) && (
        <View
          style={[
            styles.band,
            isFirst && styles.bandStart,
            isLast && styles.bandEnd,
            { backgroundColor: colors.field },
          ]}
        />
      )}
      <View
        style={[
          styles.mark,
          (isFirst || isLast) && [styles.outlined, { borderColor: colors.accent }],
          (isFirst || isLast) && { backgroundColor: isSelected ? colors.accent : colors.background },
        ]}
      >
        <Typography
          color={isSelected ? 'onAccent' : unselectedColor}
          weight={isSelected || isToday ? 'bold' : 'regular'}
          isTabular
        >
          {date.getDate()}
        </Typography>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', height: sizes.touchTarget },
  band: { position: 'absolute', top: (sizes.touchTarget - MARK_SIZE) / 2, left: 0, right: 0, height: MARK_SIZE },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1.5 },
});
