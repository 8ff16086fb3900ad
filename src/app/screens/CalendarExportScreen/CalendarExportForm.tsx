import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type CalendarExportOptions, listExportedEvents } from '../../../entities/calendarEntry';
import { calendarExportOptionsSchema, getDefaultExportOptions } from '../../../entities/calendarRange';
import type { Timetable } from '../../../entities/timetable';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../contexts/ServiceContext';
import { useOutputAction } from '../../hooks/useOutputAction';
import { spacing } from '../../styles/theme';
import { type CalendarProblem, CalendarProblemBanner } from './CalendarProblemBanner';
import { describeExportedCount } from './calendarText';
import { DatesSection } from './DatesSection';
import { useCalendarExport } from './useCalendarExport';
import { useCalendarRemoval } from './useCalendarRemoval';

export const CalendarExportForm = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const navigation = useNavigation();
  const { calendarService, clock } = useServices();
  const [problem, setProblem] = useState<CalendarProblem | null>(null);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(calendarExportOptionsSchema),
    defaultValues: getDefaultExportOptions(timetable, clock.getNow()),
    mode: 'onChange',
  });

  const calendarExport = useCalendarExport(timetable, setProblem);
  const calendarRemoval = useCalendarRemoval(timetable, setProblem);
  const shareAction = useOutputAction({
    operation: 'calendar.shareFile',
    failureText: 'Couldn’t share the calendar file. Try again',
    run: (options: CalendarExportOptions) => calendarService.shareCalendarFile(timetable, options),
  });

  // The screen stays until it can report what was written.
  const isWriting = calendarExport.progressText !== null || calendarRemoval.isRemoving;
  usePreventRemove(isWriting, () => {});

  const { firstDate, lastDate, includeAlerts } = watch();
  const exportedCount = useMemo(
    () => listExportedEvents(timetable, { firstDate, lastDate, includeAlerts: false }).length,
    [timetable, firstDate, lastDate],
  );
  const hasRangeError = !!formState.errors.lastDate;
  const canExport = !hasRangeError && exportedCount > 0 && !calendarRemoval.isPending;
  const hasAlerts = timetable.events.some((event) => event.alerts.length > 0);
  const isFilePreferred = problem?.kind === 'denied' || problem?.kind === 'noCalendar';

  return (
    <Screen
      appBar={
        <AppBar
          title="Calendar export"
          subtitle={timetable.name}
          left={<IconButton icon="back" label="Back" isDisabled={isWriting} onPress={navigation.goBack} />}
        />
      }
    >
      {problem && <CalendarProblemBanner problem={problem} onDismiss={() => setProblem(null)} />}
      <ScrollContent contentStyle={styles.content}>
        <DatesSection
          control={control}
          footer={hasRangeError ? undefined : describeExportedCount(exportedCount, timetable.events.length)}
        />
        <SwitchRow
          label="Include alerts"
          description={hasAlerts ? 'Your calendar will remind you too' : 'No event has an alert'}
          value={includeAlerts}
          isDisabled={!hasAlerts}
          onChange={(value) => setValue('includeAlerts', value)}
        />
        <View style={styles.buttons}>
          <Button
            variant={isFilePreferred ? 'tonal' : 'filled'}
            icon="calendar"
            label={calendarExport.progressText ?? 'Add to calendar'}
            isBusy={calendarExport.isPending}
            isDisabled={!canExport}
            onPress={handleSubmit((options) => calendarExport.start(options))}
          />
          <Button
            variant={isFilePreferred ? 'filled' : 'tonal'}
            icon="share"
            label="Share calendar file"
            isBusy={shareAction.isPending}
            isDisabled={!canExport}
            onPress={handleSubmit((options) => shareAction.start(options))}
          />
        </View>
        <ListSection title="Earlier exports">
          <ListRow
            icon="delete"
            label="Remove from calendar"
            description="Only events added from this timetable"
            isDanger
            isBusy={calendarRemoval.isPending}
            isDisabled={calendarExport.isPending}
            onPress={calendarRemoval.start}
          />
        </ListSection>
      </ScrollContent>
      {calendarExport.modals}
      {calendarRemoval.dialog}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
  buttons: { gap: spacing.sm },
});
