import type { UnreadableRecord } from '../../../entities/unreadableRecord';

export const RECORD_TITLES: Record<UnreadableRecord['kind'], string> = {
  timetable: 'A timetable can’t be opened',
  settings: 'Your settings can’t be read',
  presets: 'Your presets can’t be read',
  diagnostics: 'The diagnostics log can’t be read',
};

const REASONS: Record<UnreadableRecord['reason'], string> = {
  corrupt: 'The saved data is damaged.',
  newerVersion: 'A newer version of Sketchweek saved this data. Update the app to open it.',
  readFailed: 'Your device couldn’t read the saved data.',
};

export const explainRecord = ({ kind, reason }: UnreadableRecord): string =>
  `${REASONS[reason]} ${kind === 'timetable' ? 'It stays on this device until you delete it.' : `Changes to your ${kind} aren’t saved until it is read or deleted.`}`;
