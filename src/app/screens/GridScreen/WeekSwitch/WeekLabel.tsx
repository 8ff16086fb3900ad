import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { formatMonths, formatShortRange } from '../../../../entities/weekText';
import { listVisibleDates } from '../../../../entities/weekView';
import { GridText } from '../../../components/WeekGrid/GridText';
import { opacities, sizes } from '../../../styles/theme';
import type { ShownWeek } from '../useShownWeek';

const PREFERRED_WIDTH = 120;
/** A narrower label names only the months. The day header has the day numbers. */
const MIN_RANGE_WIDTH = 90;

/** The dates of the week shown. In any other than the current week, it is the button that returns to it. */
export const WeekLabel = ({ week: { view, isCurrent, showCurrentWeek } }: { week: ShownWeek }): ReactElement => {
  const [isNarrow, setIsNarrow] = useState(false);
  const dates = listVisibleDates(view.timetable, view.firstDate);
  const range = { firstDate: dates[0] ?? view.firstDate, lastDate: dates.at(-1) ?? view.firstDate };
  const returnText = isNarrow ? 'Today' : 'Back to today';

  return (
    <Pressable
      role="button"
      aria-label={`${formatShortRange(range)}, ${isCurrent ? 'This week' : 'Back to today'}`}
      aria-live="polite"
      disabled={isCurrent}
      onPress={showCurrentWeek}
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < MIN_RANGE_WIDTH)}
      style={({ pressed }) => [styles.label, pressed && { opacity: opacities.pressed }]}
    >
      <GridText variant="label" weight="semiBold" color="text" adjustsFontSizeToFit>
        {isNarrow ? formatMonths(range) : formatShortRange(range)}
      </GridText>
      <GridText
        variant="micro"
        weight={isCurrent ? 'regular' : 'semiBold'}
        color={isCurrent ? 'secondaryText' : 'accent'}
        adjustsFontSizeToFit
      >
        {isCurrent ? 'This week' : returnText}
      </GridText>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    width: PREFERRED_WIDTH,
    minHeight: sizes.touchTarget,
  },
});
