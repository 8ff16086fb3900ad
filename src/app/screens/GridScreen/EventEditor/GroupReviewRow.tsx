import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getColorName, getTextColor } from '../../../../entities/color';
import { formatDay } from '../../../../entities/day';
import type { TimetableEvent } from '../../../../entities/event';
import type { TitleAndColor } from '../../../../entities/preset';
import { preventTimeWrapping } from '../../../../entities/timeWrapping';
import { describeOwnDates, describeWeeks } from '../../../../entities/weekText';
import { formatTimeRange } from '../../../../entities/worklets/time';
import { CheckMark } from '../../../components/CheckMark';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../contexts/ThemeContext';
import { useFontScale } from '../../../hooks/useFontScale';
import { useHour24 } from '../../../hooks/useHour24';
import { radii, spacing } from '../../../styles/theme';

/** Times the font scale. Narrower blocks are stacked. */
const MIN_BLOCK_WIDTH = 88;

const describePair = ({ title, color }: TitleAndColor): string => `${title} in ${getColorName(color)}`;

const TitleBlock = ({ title, color, textColor = getTextColor(color) }: TitleAndColor & { textColor?: string }) => {
  const flexBasis = MIN_BLOCK_WIDTH * useFontScale();

  return (
    <View style={[styles.block, { flexBasis, backgroundColor: color }]}>
      <Typography variant="label" weight="semiBold" numberOfLines={2} style={{ color: textColor }}>
        {title}
      </Typography>
    </View>
  );
};

type Props = { event: TimetableEvent; change: TitleAndColor; isSelected: boolean; onPress: () => void };

export const GroupReviewRow = ({ event, change, isSelected, onPress }: Props): ReactElement => {
  const { colors } = useTheme();
  const timeText = [
    formatTimeRange(event, useHour24()),
    event.weeks && describeWeeks(event.weeks),
    describeOwnDates(event),
  ]
    .filter(Boolean)
    .join(' · ');
  const outcomeText = isSelected ? `becomes ${describePair(change)}` : 'stays unchanged';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${formatDay(event.day, 'long')} ${timeText}, ${describePair(event)} ${outcomeText}`}
      onPress={onPress}
      style={styles.row}
    >
      <CheckMark isChecked={isSelected} />
      <View style={styles.content}>
        <Typography variant="caption" color="secondaryText" isTabular>
          {formatDay(event.day, 'short')} {preventTimeWrapping(timeText)}
        </Typography>
        <View style={styles.comparison}>
          <TitleBlock title={event.title} color={event.color} />
          <Icon name="arrowForward" size={18} color={colors.secondaryText} />
          {isSelected ? (
            <TitleBlock title={change.title} color={change.color} />
          ) : (
            <TitleBlock title="Unchanged" color={colors.field} textColor={colors.secondaryText} />
          )}
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  comparison: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  block: { flexGrow: 1, padding: spacing.sm, borderRadius: radii.block },
});
