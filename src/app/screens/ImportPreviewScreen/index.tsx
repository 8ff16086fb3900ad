import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServiceContext';
import { ImportForm } from './ImportForm';

export const ImportPreviewScreen = (): ReactElement | null => {
  const { importPreviewService } = useServices();
  const preview = useStore(importPreviewService.store);

  useEffect(() => importPreviewService.closePreview, [importPreviewService]);

  return preview && <ImportForm preview={preview} />;
};
