import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { FailureScreen } from '../components/FailureScreen';

export const CrashScreen = ({ resetErrorBoundary }: FallbackProps): ReactElement => (
  <FailureScreen
    title="Something went wrong"
    message="This screen stopped working. Your timetables are still here."
    action={{ label: 'Back to timetables', onPress: resetErrorBoundary }}
  />
);
