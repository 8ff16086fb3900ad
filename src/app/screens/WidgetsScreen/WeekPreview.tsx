import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WidgetState } from '../../../formats/widgetSnapshot/widgetState';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../styles/theme';
import { WeekPreviewGrid } from './WeekPreviewGrid';
import { NoTimetableCard, WidgetCard } from './WidgetCard';

export const WeekPreview = ({ state }: { state: WidgetState | null }): ReactElement => {
  const { colors } = useTheme();
  if (!state) return <NoTimetableCard />;

  const days = state.weekColumns.map(({ day }) => day);
  return (
    <WidgetCard title={state.timetableName} caption={state.weekCaption}>
      <View aria-hidden style={styles.labels}>
        {state.weekColumns.map(({ day, isToday }) => (
          <Typography
            key={day.shortName}
            variant="micro"
            weight={isToday ? 'bold' : 'regular'}
            color={isToday ? 'accent' : 'secondaryText'}
            allowFontScaling={false}
            style={styles.label}
          >
            {day.shortName}
          </Typography>
        ))}
      </View>
      <View style={styles.grid}>
        <WeekPreviewGrid days={days} />
        {days.every(({ events }) => events.length === 0) && (
          <Typography
            variant="label"
            color="secondaryText"
            style={[styles.message, { backgroundColor: colors.background }]}
          >
            {state.emptyMessage}
          </Typography>
        )}
      </View>
    </WidgetCard>
  );
};

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', marginBottom: -spacing.xs },
  label: { flex: 1, textAlign: 'center' },
  grid: { justifyContent: 'center' },
  message: { position: 'absolute', alignSelf: 'center', padding: spacing.xs, textAlign: 'center' },
});
