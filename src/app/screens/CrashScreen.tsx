import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';

export const CrashScreen = ({ resetErrorBoundary }: FallbackProps): ReactElement => (
  <Screen>
    <ScrollContent>
      <EmptyState
        tone="danger"
        icon="warning"
        title="Something went wrong"
        message="This screen stopped working. Your timetables are still here."
      >
        <Button label="Back to timetables" onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollContent>
  </Screen>
);
