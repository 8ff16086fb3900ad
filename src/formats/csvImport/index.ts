import type { ImportedSchedule, ScheduleReadOptions, ScheduleReadResult } from '../../entities/importedSchedule';
import { hasUnansweredQuestion, type ImportAnswers, type ImportQuestion } from '../../entities/importQuestion';
import { runInTimeSlices, scaleProgress, type Task } from '../scheduleImport/timeSlices';
import { findDelimiter } from './delimiter';
import { readGridForm } from './gridForm';
import { readListForm } from './listForm';
import { collapseMarkedDays } from './markedDays';
import { collapseWeekColumns } from './markedWeeks';
import { createQuestionnaire } from './questions';
import type { UserCalendar } from './rotationQuestion';
import { normalizeText, parseRows, type Row } from './rows';
import { createSchedule } from './schedule';
import { readSidewaysGrid } from './sidewaysGrid';
import type { Table } from './table';
import { readWeekSections } from './weekSections';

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

function* readTable(rows: Row[], answers: ImportAnswers, today: string): Task<Table | null> {
  const collapsedRows = yield* scaleProgress(collapseMarkedDays(rows), 0, 0.1);
  return (
    (yield* scaleProgress(readGridForm(collapsedRows, answers), 0.1, 1)) ??
    (yield* scaleProgress(readSidewaysGrid(collapsedRows, answers), 0.1, 1)) ??
    (yield* scaleProgress(readListForm(collapseWeekColumns(collapsedRows), answers, today), 0.1, 1))
  );
}

function* readSpreadsheet(fileText: string, calendar: UserCalendar, answers: ImportAnswers): Task<CsvReadResult> {
  const text = normalizeText(fileText).replace(DELIMITER_HINT, '');
  const parsedRows = yield* scaleProgress(parseRows(text, findDelimiter(text)), 0, 0.25);
  if (!parsedRows) return { status: 'failed', message: DAMAGED_MESSAGE };

  const tableTask = readWeekSections(parsedRows, (rows) => readTable(rows, answers, calendar.today));
  const table = yield* scaleProgress(tableTask, 0.25, 0.8);
  if (!table) return { status: 'failed', message: NO_TABLE_MESSAGE };

  const questionnaire = createQuestionnaire(answers);
  const schedule = yield* scaleProgress(createSchedule(table, calendar, questionnaire), 0.8, 1);
  if (schedule.candidates.length > MAX_CANDIDATE_COUNT) return { status: 'failed', message: TOO_MANY_EVENTS_MESSAGE };

  const questions = [...table.questions, ...questionnaire.questions];
  const candidates = hasUnansweredQuestion(questions, answers) ? [] : schedule.candidates;
  return { status: 'read', schedule: { ...schedule, candidates }, questions };
}

/** A `ScheduleReader` that can also ask questions. Read again with their `answers`. */
export const readCsvFile = async (
  text: string,
  options: ScheduleReadOptions & UserCalendar,
  answers: ImportAnswers,
): Promise<CsvReadResult> =>
  (await runInTimeSlices(readSpreadsheet(text, options, answers), options)) ?? { status: 'cancelled' };
