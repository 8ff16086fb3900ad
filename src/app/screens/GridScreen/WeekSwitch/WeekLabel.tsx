import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { formatDateRange } from '../../../../entities/isoDate';
import { describeWeeks, formatMonths } from '../../../../entities/weekText';
import { listVisibleDates } from '../../../../entities/weekView';
import { GridText } from '../../../components/WeekGrid/GridText';
import { estimateTextWidth } from '../../../components/WeekGrid/textMetrics';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { opacities, sizes, typography } from '../../../styles/theme';
import type { ShownWeek } from '../useShownWeek';

const PREFERRED_WIDTH = 120;
const CURRENT_CAPTION = { full: 'This week', short: 'Now' };
const RETURN_CAPTION = { full: 'Back to today', short: 'Today' };

/** The dates of the week shown. In any other than the current week, it is the button that returns to it. */
export const WeekLabel = ({ week: { view, isCurrent, showCurrentWeek } }: { week: ShownWeek }): ReactElement => {
  const [width, setWidth] = useState(PREFERRED_WIDTH);
  const dates = listVisibleDates(view.timetable, view.firstDate);
  const range = { firstDate: dates[0] ?? view.firstDate, lastDate: dates.at(-1) ?? view.firstDate };
  const rangeText = formatDateRange(range, range.firstDate);
  // The day header has the day numbers, so a narrow label can do with the months.
  const titleText = estimateTextWidth(rangeText, typography.label.fontSize) <= width ? rangeText : formatMonths(range);
  const caption = isCurrent ? CURRENT_CAPTION : RETURN_CAPTION;
  useChangeAnnouncement(
    view.timetable.rotationWeekCount > 1 ? `${rangeText}, ${describeWeeks([view.weekIndex])}` : rangeText,
  );

  return (
    <Pressable
      role="button"
      aria-label={`${rangeText}, ${caption.full}`}
      disabled={isCurrent}
      onPress={showCurrentWeek}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={({ pressed }) => [styles.label, pressed && { opacity: opacities.pressed }]}
    >
      <GridText variant="label" weight="semiBold" color="text" adjustsFontSizeToFit>
        {titleText}
      </GridText>
      <GridText
        variant="micro"
        weight={isCurrent ? 'regular' : 'semiBold'}
        color={isCurrent ? 'secondaryText' : 'accent'}
        adjustsFontSizeToFit
      >
        {estimateTextWidth(caption.full, typography.micro.fontSize) <= width ? caption.full : caption.short}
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
