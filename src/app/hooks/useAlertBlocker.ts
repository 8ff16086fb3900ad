import { useStore } from 'zustand';

import type { Timetable } from '../../entities/timetable';
import { type AlertBlocker, findAlertBlocker } from '../../usecases/alertBlocker';
import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';

type BlockerControls = { blocker: AlertBlocker | null; resolveBlocker: () => void };

/** What keeps the alerts of `timetable` from firing on time, and the step that removes it. */
export const useAlertBlocker = (timetable: Timetable, hasAlerts: boolean): BlockerControls => {
  const { alertService } = useServices();
  const { showSnackbar } = useSnackbar();
  const blocker = useStore(alertService.store, ({ permission }) => findAlertBlocker(timetable, permission, hasAlerts));

  const resolveBlocker = () => {
    if (blocker === 'off') alertService.setAlertsEnabled(timetable.id, true);
    if (blocker === 'undetermined') void alertService.requestPermission();
    if (blocker === 'denied' || blocker === 'inexact') {
      alertService
        .openSettings(blocker)
        .catch(() => showSnackbar({ text: 'Open your device’s Settings app and find Sketchweek' }));
    }
  };

  return { blocker, resolveBlocker };
};
