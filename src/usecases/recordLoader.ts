import type { Timetable } from '../entities/timetable';
import type { UnreadableRecord } from '../entities/unreadableRecord';
import type { RecordRepository } from '../repositories/recordRepository';
import {
  DIAGNOSTICS_RECORD,
  getTimetableRecord,
  isTimetableKey,
  PRESETS_RECORD,
  type RecordType,
  SETTINGS_RECORD,
} from '../repositories/recordTypes';
import type { PersistedStores } from './persistedStores';

/** A timetable that was created while another was unreadable can share its `sortIndex`. */
const compareTimetables = (first: Timetable, second: Timetable): number =>
  first.sortIndex - second.sortIndex || Date.parse(first.createdAt) - Date.parse(second.createdAt);

/** Reads the records of `keys` into `stores`, and returns those that could not be read. */
export const loadRecords = async (
  repository: RecordRepository,
  { timetableStore, settingsService, presetService, diagnosticsService }: PersistedStores,
  keys: string[],
): Promise<UnreadableRecord[]> => {
  const unreadableRecords: UnreadableRecord[] = [];

  const readValue = async <Value>(type: RecordType<Value>): Promise<Value | undefined> => {
    if (!keys.includes(type.key)) return undefined;
    const result = await repository.readRecord(type);
    if (result.status === 'unreadable') {
      unreadableRecords.push(result.record);
      diagnosticsService.recordError(`storage.${type.kind}.${result.record.reason}`, result.error);
    }
    return result.status === 'valid' ? result.value : undefined;
  };

  const [settings, presets, diagnosticEntries, timetables] = await Promise.all([
    readValue(SETTINGS_RECORD),
    readValue(PRESETS_RECORD),
    readValue(DIAGNOSTICS_RECORD),
    Promise.all(keys.filter(isTimetableKey).map((key) => readValue(getTimetableRecord(key)))),
  ]);

  if (settings) settingsService.updateSettings(settings);
  if (presets) presetService.store.setState(presets, true);
  if (diagnosticEntries) diagnosticsService.restoreEntries(diagnosticEntries);
  timetableStore.setState((state) => ({
    timetables: [...state.timetables, ...timetables.filter((timetable) => timetable !== undefined)].sort(
      compareTimetables,
    ),
  }));
  return unreadableRecords;
};
