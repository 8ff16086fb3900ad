import type { PlannedAlert } from './alertPlan';
import type { AlertSchedule, ScheduleEntry } from './alertSchedule';

export type UnscheduledAlert = PlannedAlert & { reason: 'failed' | 'overCap' };

/** Lists a dated alert once, however many of its firings are missing. */
export const listUnscheduledAlerts = (
  { overCapAlerts }: AlertSchedule,
  failedEntries: ScheduleEntry[],
): UnscheduledAlert[] => {
  const alertsByKey = new Map<string, UnscheduledAlert>();
  const addAlert = (plannedAlert: PlannedAlert, reason: UnscheduledAlert['reason']): void => {
    const key = `${plannedAlert.event.id}/${plannedAlert.alert.slot}`;
    if (!alertsByKey.has(key)) alertsByKey.set(key, { ...plannedAlert, reason });
  };
  for (const { alert } of failedEntries) if (alert) addAlert(alert, 'failed');
  for (const alert of overCapAlerts) addAlert(alert, 'overCap');
  return [...alertsByKey.values()];
};
