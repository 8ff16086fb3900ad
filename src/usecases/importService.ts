import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileSource, IncomingFile } from '../clients/fileSource';
import type { Timetable } from '../entities/timetable';
import { detectFileKind } from '../formats/fileKind';
import { readShareFile } from '../formats/shareFileReader';
import type { DiagnosticsService } from './diagnosticsService';
import {
  type ImportPreview,
  type ImportPreviewService,
  MIN_PROGRESS_LENGTH,
  type ReadControl,
} from './importPreviewService';
import type { TimetableService } from './timetableService';

const MAX_FILE_BYTE_COUNT = 5_000_000;

/** Nothing was written. Both texts are shown to the user. */
export type ImportRefusal = { ok: false; message: string; cause: string };
/** A backup is added at once. A calendar file or a spreadsheet gives a preview, and nothing is written. */
export type ImportResult = { ok: true; value: Timetable } | { ok: true; preview: ImportPreview } | ImportRefusal;

export type ImportService = {
  /** The files that other apps opened and that are not imported yet, oldest first. */
  openedFileStore: StoreApi<IncomingFile[]>;
  /** Fills `openedFileStore` until the returned function is called. */
  watchOpenedFiles: () => () => void;
  pickFile: FileSource['pickFile'];
  /** Opens nothing. Resolves with `null` on cancellation, and rejects only if the device cannot read the file. */
  importFile: (file: IncomingFile, control: ReadControl) => Promise<ImportResult | null>;
};

const NEWER_VERSION_REFUSAL: ImportRefusal = {
  ok: false,
  message: 'Update Sketchweek to open this file',
  cause: 'It was made with a newer version of the app.',
};

const NOT_UTF8_CAUSE =
  'It isn’t UTF-8 text. If it’s a spreadsheet, save it again as “CSV UTF-8” in Excel, or export it as CSV from Numbers or Google Sheets.';

const refuseFile = (cause: string): ImportRefusal => ({ ok: false, message: "This file isn't a timetable", cause });

type Dependencies = {
  fileSource: FileSource;
  timetableService: TimetableService;
  importPreviewService: ImportPreviewService;
  diagnosticsService: DiagnosticsService;
};

export const createImportService = ({
  fileSource,
  timetableService,
  importPreviewService,
  diagnosticsService,
}: Dependencies): ImportService => {
  const openedFileStore = createStore<IncomingFile[]>(() => []);

  const addBackupCopy = (text: string): ImportResult => {
    const content = readShareFile(text);
    if (content.status === 'newerVersion') return NEWER_VERSION_REFUSAL;
    if (content.status === 'invalid') return refuseFile(content.cause);

    const result = timetableService.addCopy(content.timetable);
    return result.ok ? result : refuseFile(result.message);
  };

  const readFile: ImportService['importFile'] = async (file, control) => {
    const byteCount = await file.getByteCount();
    if (byteCount > MAX_FILE_BYTE_COUNT) return refuseFile('It’s larger than 5 MB.');
    if (byteCount >= MIN_PROGRESS_LENGTH) control.onProgress(0);

    const text = await file.readText();
    if (control.signal.aborted) return null;
    // UTF-16 without a byte order mark decodes as UTF-8, with a NUL beside each character.
    if (text === null || text.includes('\0')) return refuseFile(NOT_UTF8_CAUSE);
    if (detectFileKind(text) === 'backup') return addBackupCopy(text);

    const result = await importPreviewService.readPreview(text, {}, control);
    if (result.status === 'cancelled') return null;
    return result.status === 'read' ? { ok: true, preview: result.preview } : refuseFile(result.message);
  };

  return {
    openedFileStore,
    watchOpenedFiles: () =>
      fileSource.subscribeToOpenedFiles((file) => openedFileStore.setState((files) => [...files, file], true)),
    pickFile: fileSource.pickFile,

    importFile: async (file, control) => {
      openedFileStore.setState((files) => files.filter((other) => other !== file), true);
      try {
        return await readFile(file, control);
      } finally {
        file.deleteCopy().catch((error: unknown) => diagnosticsService.recordError('import.deleteCopy', error));
      }
    },
  };
};
