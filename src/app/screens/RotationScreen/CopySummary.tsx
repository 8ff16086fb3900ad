import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { runsInRotationWeek } from '../../../entities/recurrence';
import { formatRotationWeek } from '../../../entities/rotation';
import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import { Typography } from '../../components/Typography';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { spacing } from '../../styles/theme';

type Props = { timetable: Timetable; sourceWeek: number; targetWeek: number; copyCount: number };

const describeCopy = ({ timetable, sourceWeek, targetWeek, copyCount }: Props): string => {
  const [source, target] = [sourceWeek, targetWeek].map(formatRotationWeek);
  if (copyCount > 0) {
    return `${formatCount(copyCount, 'event')} will also run in week ${target}. What is already there stays.`;
  }
  return timetable.events.some((event) => runsInRotationWeek(event, sourceWeek))
    ? `Week ${target} already has everything in week ${source}.`
    : `Week ${source} has no events to copy yet.`;
};

export const CopySummary = (props: Props): ReactElement => {
  const text = describeCopy(props);
  useChangeAnnouncement(text);

  return (
    <Typography variant="label" color="secondaryText" style={styles.summary}>
      {text}
    </Typography>
  );
};

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.lg },
});
