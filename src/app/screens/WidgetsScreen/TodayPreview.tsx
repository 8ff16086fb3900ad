import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventTimeWrapping } from '../../../entities/timeWrapping';
import type { EventRow, WidgetState } from '../../../formats/widgetSnapshot/widgetState';
import { Typography } from '../../components/Typography';
import { radii, spacing } from '../../styles/theme';
import { NoTimetableCard, WidgetCard } from './WidgetCard';

const MAX_ROW_COUNT = 2;

const Row = ({ row: { event, detail, timeLabel, isNow } }: { row: EventRow }): ReactElement => (
  <View accessible style={styles.row}>
    <View style={[styles.colorBar, { backgroundColor: event.color }]} />
    <View style={styles.text}>
      <Typography weight="semiBold" numberOfLines={1}>
        {event.title}
      </Typography>
      {!!detail && (
        <Typography variant="caption" color="secondaryText" numberOfLines={1}>
          {detail}
        </Typography>
      )}
    </View>
    <Typography variant="label" weight="semiBold" color={isNow ? 'accent' : 'text'} isTabular style={styles.time}>
      {preventTimeWrapping(timeLabel)}
    </Typography>
  </View>
);

export const TodayPreview = ({ state }: { state: WidgetState | null }): ReactElement => {
  if (!state) return <NoTimetableCard />;

  return (
    <WidgetCard title="Today" caption={state.timetableName}>
      {state.todayMessage && (
        <Typography variant="label" color="secondaryText">
          {state.todayMessage}
        </Typography>
      )}
      {state.todayRows.slice(0, MAX_ROW_COUNT).map((row, index) => (
        <Row key={index} row={row} />
      ))}
    </WidgetCard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 36 },
  colorBar: { alignSelf: 'stretch', width: 4, marginVertical: 2, borderRadius: radii.pill },
  text: { flex: 1 },
  time: { maxWidth: '50%', textAlign: 'right' },
});
