import { z } from 'zod';

import { type DiagnosticEntry, diagnosticEntrySchema } from '../entities/diagnostics';
import { type Preset, presetSchema } from '../entities/preset';
import { type Settings, settingsSchema } from '../entities/settings';
import { type Timetable, timetableSchema } from '../entities/timetable';
import type { UnreadableRecord } from '../entities/unreadableRecord';

/** Where a value is stored and how it is validated. */
export type RecordType<Value> = { key: string; kind: UnreadableRecord['kind']; schema: z.ZodType<Value> };

export const SETTINGS_RECORD: RecordType<Settings> = { key: 'settings', kind: 'settings', schema: settingsSchema };

export const PRESETS_RECORD: RecordType<Preset[]> = { key: 'presets', kind: 'presets', schema: z.array(presetSchema) };

export const DIAGNOSTICS_RECORD: RecordType<DiagnosticEntry[]> = {
  key: 'diagnostics',
  kind: 'diagnostics',
  schema: z.array(diagnosticEntrySchema),
};

const TIMETABLE_KEY_PREFIX = 'timetable/';

export const getTimetableKey = (timetableId: string): string => TIMETABLE_KEY_PREFIX + timetableId;

export const isTimetableKey = (key: string): boolean => key.startsWith(TIMETABLE_KEY_PREFIX);

export const getTimetableRecord = (key: string): RecordType<Timetable> => ({
  key,
  kind: 'timetable',
  // A timetable under another one's key would be saved over that one.
  schema: timetableSchema.refine((timetable) => getTimetableKey(timetable.id) === key),
});
