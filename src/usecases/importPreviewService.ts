import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clients } from '../clients';
import type { ImportedSchedule, ScheduleReadOptions, ScheduleReadResult } from '../entities/importedSchedule';
import type { ImportAnswers, ImportQuestion } from '../entities/importQuestion';
import { toIsoDate } from '../entities/isoDate';
import { readCalendarFile } from '../formats/calendarImport';
import { readCsvFile } from '../formats/csvImport';
import { detectFileKind } from '../formats/fileKind';
import type { SettingsService } from './settingsService';

export type ReadControl = Pick<ScheduleReadOptions, 'signal' | 'onProgress'>;

/** A calendar file or a spreadsheet that is read and not yet imported. An answer reads `text` again. */
export type ImportPreview = {
  text: string;
  schedule: ImportedSchedule;
  questions: ImportQuestion[];
  answers: ImportAnswers;
};

type PreviewResult = { status: 'read'; preview: ImportPreview } | Exclude<ScheduleReadResult, { status: 'read' }>;

export type ImportPreviewService = {
  /** What the preview screen shows. It is kept in memory only. */
  store: StoreApi<ImportPreview | null>;
  readPreview: (text: string, answers: ImportAnswers, control: ReadControl) => Promise<PreviewResult>;
  openPreview: (preview: ImportPreview) => void;
  closePreview: () => void;
};

/** A shorter text is read so quickly that a progress dialog would only flash. */
export const MIN_PROGRESS_LENGTH = 100_000;

type Dependencies = Pick<Clients, 'clock' | 'deviceSettings'> & { settingsService: SettingsService };

export const createImportPreviewService = ({
  clock,
  deviceSettings,
  settingsService,
}: Dependencies): ImportPreviewService => {
  const store = createStore<ImportPreview | null>(() => null);

  return {
    store,

    readPreview: async (text, answers, { signal, onProgress }) => {
      const options = {
        today: toIsoDate(clock.getNow()),
        timeZone: deviceSettings.getTimeZone(),
        weekStart: settingsService.store.getState().weekStart,
        signal,
        onProgress: text.length < MIN_PROGRESS_LENGTH ? () => {} : onProgress,
      };
      const result =
        detectFileKind(text) === 'calendar'
          ? { ...(await readCalendarFile(text, options)), questions: [] }
          : await readCsvFile(text, options, answers);
      if (result.status !== 'read') return result;

      return { status: 'read', preview: { text, schedule: result.schedule, questions: result.questions, answers } };
    },

    openPreview: (preview) => store.setState(preview, true),
    closePreview: () => store.setState(null, true),
  };
};
