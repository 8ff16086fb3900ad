import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

type Props = { title: string; message: string; action: { label: string; onPress: () => void } };

/** Replaces the navigator, so no screen transition tells a screen reader about it. */
export const FailureScreen = ({ title, message, action }: Props): ReactElement => {
  useAnnouncement(title);

  return (
    <Screen>
      <ScrollContent>
        <EmptyState tone="danger" icon="warning" title={title} message={message}>
          <Button {...action} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
};
