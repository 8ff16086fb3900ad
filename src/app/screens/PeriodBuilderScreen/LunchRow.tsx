import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTimeRange, MINUTES_PER_DAY, type TimeRange } from '../../../entities/worklets/time';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../contexts/ThemeContext';
import { useHour24 } from '../../hooks/useHour24';
import { TimeListRow } from './TimeListRow';

export const LunchRow = ({ lunch }: { lunch: TimeRange }): ReactElement => {
  const { colors } = useTheme();
  const hour24 = useHour24();

  return (
    <View accessible>
      <TimeListRow
        badge={<Icon name="lunch" size={18} color={colors.secondaryText} />}
        text={lunch.endMin > MINUTES_PER_DAY ? 'Lunch' : `Lunch ${formatTimeRange(lunch, hour24)}`}
        color="secondaryText"
        durationMinutes={lunch.endMin - lunch.startMin}
      />
    </View>
  );
};
