import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useFileImport } from '../hooks/useFileImport';

/** Imports the files that other apps open, one at a time, whichever screen is showing. */
export const OpenedFileImporter = (): ReactElement => {
  const { showSnackbar } = useSnackbar();
  const nextFile = useStore(useServices().importService.openedFileStore, (files) => files[0]);
  const { startImport, isImporting, hasOpenDialog, dialogs } = useFileImport();

  useEffect(() => {
    if (!nextFile || isImporting || hasOpenDialog) return;

    showSnackbar({ text: 'Importing…' });
    startImport(nextFile);
  }, [nextFile, isImporting, hasOpenDialog, showSnackbar, startImport]);

  return dialogs;
};
