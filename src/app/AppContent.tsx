import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { useServices } from './contexts/ServiceContext';
import { useForegroundAlertSync } from './hooks/useForegroundAlertSync';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import { LoadFailureScreen } from './screens/LoadFailureScreen';
import { LoadingScreen } from './screens/LoadingScreen';

/** Loads the stored data, then shows the screens. */
export const AppContent = (): ReactElement => {
  const { diagnosticsService, importService, storageService, timetableService } = useServices();
  const loadStatus = useStore(storageService.store, (state) => state.loadStatus);

  useForegroundAlertSync();
  useEffect(() => {
    void storageService.loadAll();
  }, [storageService]);

  // Outside the error boundary, whose reset would otherwise report the file that launched the app again.
  useEffect(() => importService.watchOpenedFiles(), [importService]);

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
