import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportedSchedule } from '../../../entities/importedSchedule';
import { formatTimetableSummary } from '../../../entities/timetableSummary';
import { Banner } from '../../components/Banner';
import { Typography } from '../../components/Typography';
import { useHour24 } from '../../hooks/useHour24';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../styles/theme';
import { RotationPreview } from './RotationPreview';
import type { EventSelection } from './useEventSelection';

const NO_EVENTS_TEXT =
  'Nothing in this file could be used. See why under “Left out”, fix the file and import it again.';

type Props = { selection: EventSelection; schedule: ImportedSchedule };

export const ImportSummary = ({ selection, schedule: { notices, omissions } }: Props): ReactElement => {
  const { weekStart } = useSettings();
  const hour24 = useHour24();
  const { offeredEvents, timetable, error } = selection;
  // The summary does not shrink with the selection, because the rows below it would move under the finger.
  const [minHeight, setMinHeight] = useState(0);

  return (
    <View
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
      style={[styles.summary, { minHeight }, !timetable && styles.centered]}
    >
      {timetable && (
        <Typography variant="label" color="secondaryText" isTabular>
          {formatTimetableSummary(timetable, weekStart, hour24)}
          {omissions.length > 0 && (
            <Typography
              variant="label"
              weight="semiBold"
              color="danger"
            >{` · ${omissions.length.toLocaleString('en-US')} left out`}</Typography>
          )}
        </Typography>
      )}
      {error && (
        <Banner icon="warning" tone="danger" text={offeredEvents.length > 0 ? error : NO_EVENTS_TEXT} isInset />
      )}
      {notices.map((notice) => (
        <Banner key={notice} icon="info" text={notice} isInset />
      ))}
      {timetable && <RotationPreview timetable={timetable} />}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  centered: { justifyContent: 'center' },
});
