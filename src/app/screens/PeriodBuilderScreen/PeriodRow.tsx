import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Period } from '../../../entities/periodPlan';
import { formatTime, formatTimeRange, MINUTES_PER_DAY } from '../../../entities/worklets/time';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { useHour24 } from '../../hooks/useHour24';
import { radii, spacing } from '../../styles/theme';
import { TimeListRow, useBadgeSize } from './TimeListRow';

type Props = {
  period: Period;
  /** Set for a period of a day schedule. Screen readers announce it first. */
  dayNames?: string;
  isOverridden?: boolean;
  isInvalid: boolean;
  onPress?: (period: Period) => void;
};

export const PeriodRow = ({ period, dayNames, isOverridden, isInvalid, onPress }: Props): ReactElement => {
  const { colors } = useTheme();
  const hour24 = useHour24();
  const badgeSize = useBadgeSize();
  const { label, startMin, endMin } = period;
  const isAfterMidnight = endMin > MINUTES_PER_DAY;

  const spokenTimes = isAfterMidnight
    ? 'ends after midnight'
    : `${formatTime(startMin, hour24)} to ${formatTime(endMin, hour24)}`;
  const accessibilityLabel = [dayNames, `Period ${label}`, spokenTimes, isOverridden && 'own times']
    .filter(Boolean)
    .join(', ');

  const row = (
    <TimeListRow
      badge={
        <View
          style={[
            styles.badge,
            { minWidth: badgeSize, minHeight: badgeSize, backgroundColor: isOverridden ? colors.accent : colors.field },
          ]}
        >
          <Typography variant="label" weight="semiBold" color={isOverridden ? 'onAccent' : 'text'} isTabular>
            {label}
          </Typography>
        </View>
      }
      text={isAfterMidnight ? 'Ends after midnight' : formatTimeRange(period, hour24)}
      color={isInvalid ? 'danger' : 'text'}
      durationMinutes={endMin - startMin}
    />
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress(period)}>
      {row}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel}>
      {row}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 1,
    borderRadius: radii.pill,
  },
});
