import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServiceContext';

/**
 * Writes the snapshot when the app returns to the foreground, because the date or the time format may have changed, and
 * when it leaves, because the timer of a delayed write stops in the background.
 */
export const useWidgetSync = (): void => {
  const { widgetService } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', widgetService.syncWidgets);
    return () => subscription.remove();
  }, [widgetService]);
};
