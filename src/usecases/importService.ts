import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileSource, IncomingFile } from '../clients/fileSource';
import type { Timetable } from '../entities/timetable';
import { readShareFile } from '../formats/shareFileReader';
import type { DiagnosticsService } from './diagnosticsService';
import type { TimetableService } from './timetableService';

const MAX_FILE_BYTE_COUNT = 5_000_000;

/** Nothing was written. Both texts are shown to the user. */
export type ImportRefusal = { ok: false; message: string; cause: string };
export type ImportResult = { ok: true; value: Timetable } | ImportRefusal;

export type ImportService = {
  /** The files that other apps opened and that are not imported yet, oldest first. */
  openedFileStore: StoreApi<IncomingFile[]>;
  /** Fills `openedFileStore` until the returned function is called. */
  watchOpenedFiles: () => () => void;
  pickFile: FileSource['pickFile'];
  /** Adds the file's timetable as a copy, without opening it. Rejects only if the device cannot read the file. */
  importFile: (file: IncomingFile) => Promise<ImportResult>;
};

const NEWER_VERSION_REFUSAL: ImportRefusal = {
  ok: false,
  message: 'Update Sketchweek to open this file',
  cause: 'It was made with a newer version of the app.',
};

const refuseFile = (cause: string): ImportRefusal => ({ ok: false, message: "This file isn't a timetable", cause });

type Dependencies = {
  fileSource: FileSource;
  timetableService: TimetableService;
  diagnosticsService: DiagnosticsService;
};

export const createImportService = ({
  fileSource,
  timetableService,
  diagnosticsService,
}: Dependencies): ImportService => {
  const openedFileStore = createStore<IncomingFile[]>(() => []);

  const addCopyFromFile = async (file: IncomingFile): Promise<ImportResult> => {
    if ((await file.getByteCount()) > MAX_FILE_BYTE_COUNT) return refuseFile('It’s larger than 5 MB.');

    const text = await file.readText();
    if (text === null) return refuseFile('It isn’t a Sketchweek backup file, which is UTF-8 text.');

    const content = readShareFile(text);
    if (content.status === 'newerVersion') return NEWER_VERSION_REFUSAL;
    if (content.status === 'invalid') return refuseFile(content.cause);

    const result = timetableService.addCopy(content.timetable);
    return result.ok ? result : refuseFile(result.message);
  };

  return {
    openedFileStore,
    watchOpenedFiles: () =>
      fileSource.subscribeToOpenedFiles((file) => openedFileStore.setState((files) => [...files, file], true)),
    pickFile: fileSource.pickFile,

    importFile: async (file) => {
      openedFileStore.setState((files) => files.filter((other) => other !== file), true);
      try {
        return await addCopyFromFile(file);
      } finally {
        file.deleteCopy().catch((error: unknown) => diagnosticsService.recordError('import.deleteCopy', error));
      }
    },
  };
};
