import { hasUnansweredQuestion, type ImportAnswers } from '../../entities/importQuestion';
import { scaleProgress, type Task } from '../scheduleImport/timeSlices';
import { holdsTimes, listColumns, listUnusedColumnNotices, removeRepeatedColumns } from './columns';
import { listGridEntries } from './gridEntries';
import { type DayColumn, findGridHeaderIndex, listGridDayColumns, MAX_LEADING_ROW_COUNT } from './gridHeader';
import { listGridNotices } from './gridNotices';
import { readGridSlots } from './gridSlots';
import { applyWeekRow, groupRowsByWeek, isWeekRow, type WeekRows } from './gridWeeks';
import { fillMergedCells } from './mergedCells';
import { createQuestionnaire } from './questions';
import { getAxisNames, type Row } from './rows';
import { limitToWeeks, SAMPLE_ROW_COUNT, type Table } from './table';
import { chooseTimeColumns, type TimeColumns } from './timeColumns';
import { fillMergedWeeks, findWeekColumn } from './weekColumn';

export const SECOND_GRID_REASON = 'It’s in a second grid. Save that as its own file to import it';

type GridPart = Pick<Table, 'entries' | 'problems' | 'notices'>;

/** A second grid can be another week or another person's, and can have other days in its columns. */
const splitAtNextHeader = (rows: Row[]): [Row[], Row[]] => {
  const index = findGridHeaderIndex(rows.slice(0, SAMPLE_ROW_COUNT));
  return index < 0 ? [rows, []] : [rows.slice(0, index), rows.slice(index)];
};

function* readWeekRows({ weeks, rows }: WeekRows, dayColumns: DayColumn[], timeColumns: TimeColumns): Task<GridPart> {
  const { slots, problems, notices } = yield* scaleProgress(readGridSlots(rows, timeColumns), 0, 0.8);
  const entries = yield* scaleProgress(listGridEntries(slots, dayColumns), 0.8, 1);
  return { entries: entries.map((entry) => limitToWeeks(entry, weeks)), problems, notices };
}

/** Reads days across and times down. Returns `null` if the rows have no header of days or no column of times. */
export function* readGridForm(rows: Row[], answers: ImportAnswers): Task<Table | null> {
  const headerIndex = findGridHeaderIndex(rows.slice(0, MAX_LEADING_ROW_COUNT + 1));
  const header = rows[headerIndex];
  if (!header) return null;

  const namedDayColumns = listGridDayColumns(header.cells);
  const weekRow = [rows[headerIndex - 1], rows[headerIndex + 1]].find((row) => isWeekRow(row, namedDayColumns));
  const dayColumns = weekRow ? applyWeekRow(header, namedDayColumns, weekRow) : namedDayColumns;
  const [bodyRows, surplusRows] = splitAtNextHeader(rows.slice(headerIndex + 1).filter((row) => row !== weekRow));
  const otherColumns = removeRepeatedColumns(listColumns(header, bodyRows)).filter(
    ({ index }) => !dayColumns.some((other) => other.index === index),
  );
  if (!otherColumns.some(holdsTimes)) return null;

  const questionnaire = createQuestionnaire(answers);
  const weekColumn = findWeekColumn(otherColumns);
  const timeColumns = chooseTimeColumns(
    otherColumns.filter((column) => column !== weekColumn),
    questionnaire,
  );
  // The rows of weeks A and B can share one merged time.
  const timedRows = weekColumn
    ? Object.values(timeColumns)
        .filter((column) => column !== null)
        .reduce(fillMergedCells, bodyRows)
    : bodyRows;
  const { groups, problems } = groupRowsByWeek(fillMergedWeeks(timedRows, weekColumn, questionnaire), weekColumn);
  const leadingRows = rows.slice(0, headerIndex).filter((row) => row !== weekRow);
  const table = { leadingRows, questions: questionnaire.questions };
  if (hasUnansweredQuestion(table.questions, answers)) return { ...table, entries: [], problems: [], notices: [] };

  const parts: GridPart[] = [];
  for (const [index, group] of groups.entries()) {
    const task = readWeekRows(group, dayColumns, timeColumns);
    parts.push(yield* scaleProgress(task, index / groups.length, (index + 1) / groups.length));
  }
  const entries = parts.flatMap((part) => part.entries);
  return {
    ...table,
    entries,
    problems: [
      ...problems,
      ...parts.flatMap((part) => part.problems),
      ...surplusRows.map((row) => ({ row, reason: SECOND_GRID_REASON })),
    ],
    notices: [
      ...new Set(parts.flatMap((part) => part.notices)),
      ...listGridNotices(dayColumns, entries, getAxisNames(header)),
      ...listUnusedColumnNotices(otherColumns, [weekColumn, ...Object.values(timeColumns)], header.isColumn),
    ],
  };
}
