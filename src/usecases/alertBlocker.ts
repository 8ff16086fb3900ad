import type { PermissionStatus } from '../clients/alertScheduler';
import type { Timetable } from '../entities/timetable';

export type AlertBlocker = 'off' | Exclude<PermissionStatus, 'granted'>;

/** Before there is an alert, only what the user has turned off counts. `permission` is `null` while it is unknown. */
export const findAlertBlocker = (
  timetable: Timetable,
  permission: PermissionStatus | null,
  hasAlerts: boolean,
): AlertBlocker | null => {
  if (!timetable.alertsEnabled) return 'off';
  if (permission === 'granted') return null;
  return hasAlerts || permission === 'denied' ? permission : null;
};
