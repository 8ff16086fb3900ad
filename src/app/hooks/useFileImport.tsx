import { type ReactElement, useState } from 'react';

import type { IncomingFile } from '../../clients/fileSource';
import type { Timetable } from '../../entities/timetable';
import type { ImportPreview } from '../../usecases/importPreviewService';
import type { ImportRefusal, ImportResult } from '../../usecases/importService';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useOutputAction } from './useOutputAction';
import { useReadProgress } from './useReadProgress';

type FileImport = {
  /** Without `file`, it asks the user to pick one. */
  startImport: (file?: IncomingFile) => void;
  isImporting: boolean;
  hasOpenDialog: boolean;
  /** The caller renders them. */
  dialogs: ReactElement;
};

/** Reads a file, then opens its copy or its preview. It asks first if opening would discard a draft. */
export const useFileImport = (navigateToPreview: () => void): FileImport => {
  const { draftRegistry, importPreviewService, importService, timetableService } = useServices();
  const { showSnackbar } = useSnackbar();
  const [refusal, setRefusal] = useState<ImportRefusal | null>(null);
  const [unopenedCopy, setUnopenedCopy] = useState<Timetable | null>(null);
  const [unopenedPreview, setUnopenedPreview] = useState<ImportPreview | null>(null);
  const { trackRead, progressDialog } = useReadProgress();

  const openCopy = (copy: Timetable) => {
    setUnopenedCopy(null);
    timetableService.openTimetable(copy.id);
    showSnackbar({ text: `Imported “${copy.name}”` });
  };

  const openPreview = (preview: ImportPreview) => {
    setUnopenedPreview(null);
    importPreviewService.openPreview(preview);
    navigateToPreview();
  };

  const showResult = (result: ImportResult) => {
    if (!result.ok) return setRefusal(result);

    const hasDraft = draftRegistry.listDrafts().length > 0;
    if ('preview' in result) return hasDraft ? setUnopenedPreview(result.preview) : openPreview(result.preview);
    return hasDraft ? setUnopenedCopy(result.value) : openCopy(result.value);
  };

  const { start, isPending } = useOutputAction({
    operation: 'import.read',
    failureText: 'Couldn’t read the file. Try again',
    run: async (openedFile?: IncomingFile) => {
      const file = openedFile ?? (await importService.pickFile());
      return file && trackRead((control) => importService.importFile(file, control));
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
    hasOpenDialog: refusal !== null || unopenedCopy !== null || unopenedPreview !== null,
    dialogs: (
      <>
        {progressDialog}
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
        {unopenedPreview && (
          <ConfirmDialog
            isOpen
            title="Preview this file?"
            message="Opening the preview discards your unsaved changes. To keep them, save and open the file again."
            cancelLabel="Keep editing"
            confirmLabel="Discard and open"
            isDestructive
            onConfirm={() => openPreview(unopenedPreview)}
            onCancel={() => setUnopenedPreview(null)}
          />
        )}
      </>
    ),
  };
};
