import type { Timetable } from '../entities/timetable';
import { DIAGNOSTICS_RECORD, getTimetableKey, PRESETS_RECORD, SETTINGS_RECORD } from '../repositories/recordTypes';
import type { DiagnosticsService } from './diagnosticsService';
import type { PresetService } from './presetService';
import type { SettingsService } from './settingsService';
import type { TimetableStore } from './timetableStore';

/** The owners of all state that is saved on the device. */
export type PersistedStores = {
  timetableStore: TimetableStore;
  settingsService: SettingsService;
  presetService: PresetService;
  diagnosticsService: DiagnosticsService;
};

type RecordWriter = { writeRecord: (key: string, value: unknown) => void; removeRecord: (key: string) => void };

const saveChangedTimetables = (writer: RecordWriter, timetables: Timetable[], previous: Timetable[]): void => {
  const previousSet = new Set(previous);
  const remainingIds = new Set(timetables.map((timetable) => timetable.id));
  for (const timetable of timetables) {
    if (!previousSet.has(timetable)) writer.writeRecord(getTimetableKey(timetable.id), timetable);
  }
  for (const { id } of previous) {
    if (!remainingIds.has(id)) writer.removeRecord(getTimetableKey(id));
  }
};

/** Passes every later change of `stores` to `writer`. */
export const saveStoreChanges = (stores: PersistedStores, writer: RecordWriter): void => {
  stores.timetableStore.subscribe((state, previous) =>
    saveChangedTimetables(writer, state.timetables, previous.timetables),
  );
  stores.settingsService.store.subscribe((settings) => writer.writeRecord(SETTINGS_RECORD.key, settings));
  stores.presetService.store.subscribe((presets) => writer.writeRecord(PRESETS_RECORD.key, presets));
  stores.diagnosticsService.store.subscribe((entries) => writer.writeRecord(DIAGNOSTICS_RECORD.key, entries));
};
