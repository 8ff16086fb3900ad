import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServiceContext';
import { Banner } from './Banner';

/** Siri has already accepted the request, so the refusal stays on screen until the user dismisses it. */
export const CommandRefusalBanner = (): ReactElement | null => {
  const { commandService } = useServices();
  const message = useStore(commandService.store, (state) => state.refusalMessages[0]);

  if (!message) return null;

  return <Banner tone="danger" icon="voice" text={message} onDismiss={commandService.dismissOldestRefusal} />;
};
