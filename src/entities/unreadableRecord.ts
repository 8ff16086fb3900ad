/** A stored record that the app could not load. Only the user can delete it, and nothing overwrites it. */
export type UnreadableRecord = {
  key: string;
  kind: 'timetable' | 'settings' | 'presets' | 'diagnostics';
  reason: 'corrupt' | 'newerVersion' | 'readFailed';
  /** `null` if the device failed to return the record. */
  rawText: string | null;
};
