import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeOffset } from '../../../entities/alert';
import type { PlannedAlert } from '../../../entities/alertPlan';
import { formatDay } from '../../../entities/day';
import { formatTime } from '../../../entities/worklets/time';
import { ColorDot } from '../../components/ColorDot';
import { Typography } from '../../components/Typography';
import { useHour24 } from '../../hooks/useHour24';
import { sizes, spacing } from '../../styles/theme';

export const UnscheduledAlertRow = ({ timetable, event, alert }: PlannedAlert): ReactElement => {
  const startText = `${formatDay(event.day, 'short')} ${formatTime(event.startMin, useHour24())}`;

  return (
    <View accessible style={styles.row}>
      <ColorDot color={event.color} size={12} />
      <View style={styles.labels}>
        <Typography>{event.title}</Typography>
        <Typography variant="caption" color="secondaryText" isTabular>
          {[startText, describeOffset(alert.offsetMin), timetable.name].join(' · ')}
        </Typography>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.row,
    paddingLeft: spacing.xs,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
});
