import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useFileImport } from '../hooks/useFileImport';

/** Imports the files that other apps open, one at a time, whichever screen is showing. */
export const OpenedFileImporter = (): ReactElement => {
  const { importPreviewService, importService, navigationService } = useServices();
  const { hideSnackbar, showSnackbar } = useSnackbar();
  const nextFile = useStore(importService.openedFileStore, (files) => files[0]);
  const hasOpenPreview = useStore(importPreviewService.store, (preview) => preview !== null);

  // A restart closes any sheet, which would otherwise cover the preview.
  const navigateToPreview = () => {
    hideSnackbar();
    navigationService.restartNavigation(null, { kind: 'importPreview' });
  };
  const { startImport, isImporting, hasOpenDialog, dialogs } = useFileImport(navigateToPreview);

  useEffect(() => {
    if (!nextFile || isImporting || hasOpenDialog || hasOpenPreview) return;

    showSnackbar({ text: 'Importing…' });
    startImport(nextFile);
  }, [nextFile, isImporting, hasOpenDialog, hasOpenPreview, showSnackbar, startImport]);

  return dialogs;
};
