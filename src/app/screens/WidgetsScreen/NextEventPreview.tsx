import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_TIMETABLE_MESSAGE, type WidgetState } from '../../../formats/widgetSnapshot/widgetState';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../styles/theme';

export const NextEventPreview = ({ state }: { state: WidgetState | null }): ReactElement => {
  const { colors } = useTheme();
  const row = state?.nextEvent;
  const detail = row && (state.notice ?? row.detail);

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.lockScreenCard }]}>
      {state ? (
        <>
          <Typography variant="caption" color="onLockScreenCard" numberOfLines={1} isTabular>
            {row ? `Next · ${row.timeLabel}` : state.timetableName}
          </Typography>
          <Typography weight="bold" color="onLockScreenCard" numberOfLines={1}>
            {row?.event.title ?? state.emptyMessage}
          </Typography>
          {!!detail && (
            <Typography variant="caption" color="onLockScreenCard" numberOfLines={1}>
              {detail}
            </Typography>
          )}
        </>
      ) : (
        <Typography variant="label" weight="medium" color="onLockScreenCard">
          {NO_TIMETABLE_MESSAGE}
        </Typography>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    width: '100%',
    maxWidth: 240,
    minHeight: 72,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
