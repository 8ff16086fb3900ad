import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServiceContext';

/** The permission, the time zone and the order of the alerts can all change while the app is in the background. */
export const useForegroundAlertSync = (): void => {
  const { alertService } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void alertService.syncAlerts();
    });
    return () => subscription.remove();
  }, [alertService]);
};
