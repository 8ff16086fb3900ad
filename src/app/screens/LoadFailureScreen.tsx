import type { ReactElement } from 'react';

import { FailureScreen } from '../components/FailureScreen';

export const LoadFailureScreen = ({ onRetry }: { onRetry: () => void }): ReactElement => (
  <FailureScreen
    title="Your timetables didn’t load"
    message="Sketchweek couldn’t read this device’s storage. Nothing was changed or deleted."
    action={{ label: 'Retry', onPress: onRetry }}
  />
);
