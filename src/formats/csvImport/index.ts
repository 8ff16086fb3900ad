import type { ImportedSchedule, ScheduleReadOptions, ScheduleReadResult } from '../../entities/importedSchedule';
import type { ImportAnswers, ImportQuestion } from '../../entities/importQuestion';
import { runInTimeSlices, scaleProgress, type Task } from '../scheduleImport/timeSlices';
import { findDelimiter } from './delimiter';
import { readGridForm } from './gridForm';
import { readListForm } from './listForm';
import { collapseMarkedDays } from './markedDays';
import { normalizeText, parseRows } from './rows';
import { createSchedule } from './schedule';
import { readSidewaysGrid } from './sidewaysGrid';

/** `questions` include the answered ones. While one has no answer, `schedule` has no candidates. */
type CsvReadResult =
  | { status: 'read'; schedule: ImportedSchedule; questions: ImportQuestion[] }
  | Exclude<ScheduleReadResult, { status: 'read' }>;

const NO_TABLE_MESSAGE =
  'It isn’t a Sketchweek backup file, a calendar file (.ics) or a spreadsheet (.csv) with days and times. A spreadsheet needs a title, day, start and end in each row, or a grid with days along one side and times along the other.';
const DAMAGED_MESSAGE =
  'Too many of its lines have a stray quotation mark. If it’s a spreadsheet, save it again as CSV.';

/** The preview builds its list in one step, which cannot be cancelled. */
const MAX_CANDIDATE_COUNT = 10_000;
const TOO_MANY_EVENTS_MESSAGE = 'It has more than 10,000 events. Keep only the rows that you need, and save it again.';

/** Excel's first line that names the delimiter. */
const DELIMITER_HINT = /^"?sep=.*/i;

function* readSpreadsheet(fileText: string, today: string, answers: ImportAnswers): Task<CsvReadResult> {
  const text = normalizeText(fileText).replace(DELIMITER_HINT, '');
  const parsedRows = yield* scaleProgress(parseRows(text, findDelimiter(text)), 0, 0.25);
  if (!parsedRows) return { status: 'failed', message: DAMAGED_MESSAGE };

  const rows = yield* scaleProgress(collapseMarkedDays(parsedRows), 0.25, 0.3);
  const table =
    (yield* scaleProgress(readGridForm(rows, answers), 0.3, 0.8)) ??
    (yield* scaleProgress(readSidewaysGrid(rows, answers), 0.3, 0.8)) ??
    (yield* scaleProgress(readListForm(rows, answers), 0.3, 0.8));
  if (!table) return { status: 'failed', message: NO_TABLE_MESSAGE };

  const schedule = yield* scaleProgress(createSchedule(table, today), 0.8, 1);
  if (schedule.candidates.length > MAX_CANDIDATE_COUNT) return { status: 'failed', message: TOO_MANY_EVENTS_MESSAGE };

  return { status: 'read', schedule, questions: table.questions };
}

/** A `ScheduleReader` that can also ask questions. Read again with their `answers`. */
export const readCsvFile = async (
  text: string,
  options: ScheduleReadOptions,
  answers: ImportAnswers,
): Promise<CsvReadResult> =>
  (await runInTimeSlices(readSpreadsheet(text, options.today, answers), options)) ?? { status: 'cancelled' };
