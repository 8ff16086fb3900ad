import { formatDay } from '../src/entities/day';
import { formatRotationWeek } from '../src/entities/rotation';
import { formatTime } from '../src/entities/worklets/time';
import { readCsvFile } from '../src/formats/csvImport';

export const buildReadControl = (overrides = {}) => ({
  signal: new AbortController().signal,
  onProgress: () => {},
  ...overrides,
});

export const readCsv = (text, answers = {}, control = {}) =>
  readCsvFile(text, { today: '2027-03-10', timeZone: 'UTC', weekStart: 1, ...buildReadControl(control) }, answers);

/** Each candidate as "Mon 9:00-10:00 Math". */
export const readSlots = async (text, answers = {}) =>
  (await readCsv(text, answers)).schedule.candidates.map(
    ({ day, startMin, endMin, title }) =>
      `${formatDay(day, 'short')} ${formatTime(startMin, true)}-${formatTime(endMin, true)} ${title}`,
  );

export const buildListText = (...rows) => ['Title,Day,Start,End', ...rows].join('\n');

export const buildLongListText = (rowCount) =>
  buildListText(Array.from({ length: rowCount }, (_, index) => `Course ${index},Monday,9:00,10:00`).join('\n'));

/** Each candidate as "Mon Math A", with "AB" for weeks A and B, and nothing for every week. This week is A. */
export const readWeeks = async (text, answers = {}) =>
  (await readCsv(text, { rotationWeek: '0', ...answers })).schedule.candidates.map(({ day, title, weeks }) =>
    [formatDay(day, 'short'), title, weeks?.map(formatRotationWeek).join('')].filter(Boolean).join(' '),
  );
