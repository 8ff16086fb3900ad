import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALL_DAYS, formatDay } from '../../../entities/day';
import { formatTime, MINUTES_PER_HOUR } from '../../../entities/worklets/time';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListSection } from '../../components/ListSection';
import { PickerRow } from '../../components/PickerRow';
import { Select } from '../../components/Select';
import { useServices } from '../../contexts/ServiceContext';
import { useHour24 } from '../../hooks/useHour24';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../styles/theme';

const DAY_OPTIONS = ALL_DAYS.map((day) => ({ value: day, label: formatDay(day, 'long') }));

const TIME_FORMAT_OPTIONS = [
  { value: null, label: 'System' },
  { value: false, label: '12-hour' },
  { value: true, label: '24-hour' },
];

/** In the afternoon, where the two formats differ most. */
const EXAMPLE_MINUTE = 14.5 * MINUTES_PER_HOUR;

export const WeekAndTimeSection = (): ReactElement => {
  const { settingsService } = useServices();
  const settings = useSettings();
  const exampleTime = formatTime(EXAMPLE_MINUTE, useHour24());

  return (
    <ListSection title="Week and time" isCard>
      <View style={styles.firstDay}>
        <PickerRow label="First day of week" text={formatDay(settings.weekStart, 'long')}>
          <Select
            label="First day of week"
            options={DAY_OPTIONS}
            value={settings.weekStart}
            onChange={(weekStart) => settingsService.updateSettings({ weekStart })}
          />
        </PickerRow>
      </View>
      <ChoiceRow
        label="Time format"
        example={exampleTime}
        options={TIME_FORMAT_OPTIONS}
        value={settings.hour24}
        onChange={(hour24) => settingsService.updateSettings({ hour24 })}
      />
    </ListSection>
  );
};

const styles = StyleSheet.create({
  firstDay: { paddingVertical: spacing.xs },
});
