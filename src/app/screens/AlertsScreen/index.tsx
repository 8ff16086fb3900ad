import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { hasAlerts } from '../../../entities/alertPlan';
import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { AlertNotice } from '../../components/AlertNotice';
import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { Divider } from '../../components/Divider';
import { LockedBanner } from '../../components/LockedBanner';
import { Screen } from '../../components/Screen';
import { contentColumnStyle } from '../../components/ScrollContent';
import { SwitchRow } from '../../components/SwitchRow';
import { Typography } from '../../components/Typography';
import { useServices } from '../../contexts/ServiceContext';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { spacing } from '../../styles/theme';
import { AllEventsSection } from './AllEventsSection';
import { ScheduleSummary } from './ScheduleSummary';
import { UnscheduledAlertRow } from './UnscheduledAlertRow';

/** The alert settings of the open timetable, above the alerts of any timetable that are not scheduled. */
export const AlertsScreen = (): ReactElement | null => {
  const { alertService } = useServices();
  const timetable = useTimetableStore(selectOpenTimetable);
  const unscheduledAlerts = useStore(alertService.store, (state) => state.unscheduledAlerts);
  if (!timetable) return null;

  const header = (
    <View style={styles.header}>
      <View>
        <SwitchRow
          label="Send alerts"
          description="Turning this off keeps each event’s alerts."
          value={timetable.alertsEnabled}
          onChange={(alertsEnabled) => alertService.setAlertsEnabled(timetable.id, alertsEnabled)}
        />
        {timetable.alertsEnabled && <AlertNotice timetable={timetable} hasAlerts={hasAlerts(timetable)} />}
      </View>
      <AllEventsSection timetable={timetable} />
      <ScheduleSummary />
      {unscheduledAlerts.length > 0 && (
        <Typography role="heading" variant="caption" color="secondaryText">
          Not scheduled
        </Typography>
      )}
    </View>
  );

  return (
    <Screen appBar={<AppBar title="Alerts" subtitle={timetable.name} left={<BackButton />} />}>
      <LockedBanner timetable={timetable} />
      <FlatList
        data={unscheduledAlerts}
        keyExtractor={({ event, alert }) => `${event.id}/${alert.slot}`}
        renderItem={({ item }) => <UnscheduledAlertRow {...item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        contentContainerStyle={contentColumnStyle}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingVertical: spacing.sm },
});
