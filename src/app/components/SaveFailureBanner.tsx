import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServiceContext';
import { Banner } from './Banner';

export const SaveFailureBanner = (): ReactElement | null => {
  const { storageService } = useServices();
  const hasFailedWrite = useStore(storageService.store, (state) => state.hasFailedWrite);

  if (!hasFailedWrite) return null;

  return (
    <Banner
      tone="danger"
      icon="warning"
      text="Your latest changes aren’t saved"
      action={{ label: 'Retry', onPress: storageService.retryFailedWrites }}
    />
  );
};
