import { type ReactElement, useState } from 'react';

import type { IncomingFile } from '../../clients/fileSource';
import type { Timetable } from '../../entities/timetable';
import type { ImportRefusal, ImportResult } from '../../usecases/importService';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useOutputAction } from './useOutputAction';

type FileImport = {
  /** Without `file`, it asks the user to pick one. */
  startImport: (file?: IncomingFile) => void;
  isImporting: boolean;
  hasOpenDialog: boolean;
  /** The caller renders them. */
  dialogs: ReactElement;
};

/** Imports a file and opens the copy. It asks first if opening would discard a draft. */
export const useFileImport = (): FileImport => {
  const { draftRegistry, importService, timetableService } = useServices();
  const { showSnackbar } = useSnackbar();
  const [refusal, setRefusal] = useState<ImportRefusal | null>(null);
  const [unopenedCopy, setUnopenedCopy] = useState<Timetable | null>(null);

  const openCopy = (copy: Timetable) => {
    setUnopenedCopy(null);
    timetableService.openTimetable(copy.id);
    showSnackbar({ text: `Imported “${copy.name}”` });
  };

  const showResult = (result: ImportResult) => {
    if (!result.ok) setRefusal(result);
    else if (draftRegistry.listDrafts().length > 0) setUnopenedCopy(result.value);
    else openCopy(result.value);
  };

  const { start, isPending } = useOutputAction({
    operation: 'import.read',
    failureText: 'Couldn’t read the file. Try again',
    run: async (openedFile?: IncomingFile) => {
      const file = openedFile ?? (await importService.pickFile());
      return file && importService.importFile(file);
    },
    onSuccess: (result) => result && showResult(result),
  });

  const pickAnotherFile = () => {
    setRefusal(null);
    start(undefined);
  };

  return {
    startImport: start,
    isImporting: isPending,
    hasOpenDialog: refusal !== null || unopenedCopy !== null,
    dialogs: (
      <>
        {refusal && (
          <ConfirmDialog
            isOpen
            title={refusal.message}
            message={refusal.cause}
            cancelLabel="Close"
            confirmLabel="Choose another file"
            onConfirm={pickAnotherFile}
            onCancel={() => setRefusal(null)}
          />
        )}
        {unopenedCopy && (
          <ConfirmDialog
            isOpen
            title={`Imported “${unopenedCopy.name}”`}
            message="It’s with your other timetables. Opening it now discards your unsaved changes."
            cancelLabel="Keep editing"
            confirmLabel="Discard and open"
            isDestructive
            onConfirm={() => openCopy(unopenedCopy)}
            onCancel={() => setUnopenedCopy(null)}
          />
        )}
      </>
    ),
  };
};
