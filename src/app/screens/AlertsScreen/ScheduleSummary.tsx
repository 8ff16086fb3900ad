import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '../../../entities/timetableSummary';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useServices } from '../../contexts/ServiceContext';
import { spacing } from '../../styles/theme';

const DATED_FOOTER = 'With a term, days off or rotating weeks, an alert counts once for each date.';

/** Covers all timetables, because they share the device's cap. */
export const ScheduleSummary = (): ReactElement => {
  const { alertService } = useServices();
  const { maxPendingCount } = alertService;
  const { pendingCount, unscheduledAlerts, coverages } = useStore(alertService.store);
  const failedCount = unscheduledAlerts.filter(({ reason }) => reason === 'failed').length;
  const overCapCount = unscheduledAlerts.length - failedCount;
  const hasDatedAlerts = coverages.some(({ lastFireTime }) => lastFireTime !== null);

  return (
    <View style={styles.summary}>
      <ListSection title="All timetables" footer={hasDatedAlerts ? DATED_FOOTER : undefined}>
        <ListRow icon="clock" label="Scheduled" value={`${pendingCount} of ${maxPendingCount} possible`} />
      </ListSection>
      {failedCount > 0 && (
        <Banner
          icon="warning"
          tone="danger"
          text={`${formatCount(failedCount, 'alert')} couldn’t be scheduled`}
          action={{ label: 'Retry', onPress: alertService.syncAlerts }}
          isInset
        />
      )}
      {overCapCount > 0 && (
        <Banner
          icon="warning"
          tone="danger"
          text={`This device holds ${maxPendingCount} alerts, so Sketchweek picks the soonest each time it runs. That leaves out ${overCapCount} in the next seven days.`}
          isInset
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
