import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';

export const LoadFailureScreen = ({ onRetry }: { onRetry: () => void }): ReactElement => (
  <Screen>
    <ScrollContent>
      <EmptyState
        tone="danger"
        icon="warning"
        title="Your timetables didn’t load"
        message="Sketchweek couldn’t read this device’s storage. Nothing was changed or deleted."
      >
        <Button label="Retry" onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  </Screen>
);
