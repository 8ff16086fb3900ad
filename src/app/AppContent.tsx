import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { useServices } from './contexts/ServiceContext';
import { useCommandSnackbar } from './hooks/useCommandSnackbar';
import { useForegroundListener } from './hooks/useForegroundListener';
import { useWidgetSync } from './hooks/useWidgetSync';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import { LoadFailureScreen } from './screens/LoadFailureScreen';
import { LoadingScreen } from './screens/LoadingScreen';

/** Loads the stored data, then shows the screens. */
export const AppContent = (): ReactElement => {
  const {
    alertService,
    commandService,
    diagnosticsService,
    importService,
    linkService,
    storageService,
    timetableService,
    widgetService,
  } = useServices();
  const loadStatus = useStore(storageService.store, (state) => state.loadStatus);

  // The permission, the time zone and the order of the alerts can all change while the app is in the background.
  useForegroundListener(alertService.syncAlerts);
  // The user may have left to free up storage.
  useForegroundListener(storageService.retryFailedWrites);
  useForegroundListener(commandService.applyCommands);
  useCommandSnackbar();
  useWidgetSync();

  useEffect(() => {
    void storageService.loadAll();
  }, [storageService]);

  // A background refresh may have loaded the data hours ago. Before the load, these calls do nothing.
  useEffect(() => {
    void commandService.applyCommands();
    void alertService.syncAlerts();
    void widgetService.syncWidgets();
  }, [alertService, commandService, widgetService]);

  // Outside the error boundary, whose reset would otherwise report the file or link that launched the app again.
  useEffect(() => importService.watchOpenedFiles(), [importService]);
  useEffect(() => linkService.watchLinks(), [linkService]);

  if (loadStatus === 'failed') return <LoadFailureScreen onRetry={storageService.loadAll} />;
  if (loadStatus !== 'loaded') return <LoadingScreen />;

  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => diagnosticsService.recordError('render', error)}
      onReset={timetableService.closeTimetable}
    >
      <RootNavigator />
    </ErrorBoundary>
  );
};
