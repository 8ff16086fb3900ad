import { hasUnansweredQuestion, type ImportAnswers } from '../../entities/importQuestion';
import type { Task } from '../scheduleImport/timeSlices';
import { holdsTimes, holdsWeekdays, listColumns, listUnusedColumnNotices } from './columns';
import { createCourseDateParser, listCompleteDates, listCourseDateNotices, readCourseDateTexts } from './courseDates';
import { isDate } from './dateParser';
import { resolveDayHyphens } from './dayHyphen';
import { createDayParser } from './dayParser';
import { getDurationUnit, listDurationNotices } from './durationColumn';
import { findHeaderRoles } from './headerRoles';
import { chooseListFormColumns, listDayColumns } from './listFormColumns';
import { type ListRowContext, readListRow } from './listRow';
import { fillMergedCells } from './mergedCells';
import { createQuestionnaire } from './questions';
import { createOccurrenceReader } from './rowOccurrences';
import { getCell, type Row } from './rows';
import { SAMPLE_ROW_COUNT, type Table } from './table';
import { has24HourTimes } from './timeColumns';
import { isEvidentTime, removeTimes } from './timeParser';
import { AFTERNOON_NOTICE } from './timeResolver';
import { fillMergedWeeks, listTermWeekNotices } from './weekColumn';

/** A title, a day and a time. */
const MIN_CELL_COUNT = 3;
const MERGED_DAY_NOTICE = 'Rows without a day got the day of the row above.';

const countFilledCells = ({ cells }: Row): number => cells.filter(Boolean).length;
const holdsData = ({ cells }: Row): boolean => cells.some((cell) => isEvidentTime(cell) || isDate(cell));
const countHeaderWords = ({ cells }: Row): number => cells.filter((cell) => findHeaderRoles(cell).length > 0).length;

/** The header is the first row with known headers, else the row above the first data. A file can have none. */
const splitAtHeader = (rows: Row[]): { leadingRows: Row[]; header: Row | undefined; bodyRows: Row[] } => {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  // With days and times in one cell, a list can have only two columns.
  const minCellCount = Math.min(MIN_CELL_COUNT, Math.max(...sampleRows.map(countFilledCells)));
  const isWideRow = (row: Row): boolean => countFilledCells(row) >= minCellCount;
  const namedIndex = sampleRows.findIndex((row) => countHeaderWords(row) >= MIN_CELL_COUNT && !holdsData(row));
  const dataIndex = sampleRows.findIndex((row) => isWideRow(row) && holdsData(row));
  const bodyIndex = namedIndex >= 0 ? namedIndex + 1 : Math.max(dataIndex, 0);

  const rowAbove = rows[bodyIndex - 1];
  const header = rowAbove && isWideRow(rowAbove) ? rowAbove : undefined;
  return { leadingRows: rows.slice(0, header ? bodyIndex - 1 : bodyIndex), header, bodyRows: rows.slice(bodyIndex) };
};

/** Reads one event per row and day. Returns `null` if the rows have no column of days or none of times. */
export function* readListForm(rows: Row[], answers: ImportAnswers, today: string): Task<Table | null> {
  const { leadingRows, header, bodyRows } = splitAtHeader(rows);
  const allColumns = listColumns(header, bodyRows);
  if (listDayColumns(allColumns).length === 0 || !allColumns.some(holdsTimes)) return null;

  const questionnaire = createQuestionnaire(answers);
  const columns = chooseListFormColumns(allColumns, questionnaire);
  const dayCells = [...new Set(bodyRows.map((row) => getCell(row, columns.day)))];
  const courseDateTexts = bodyRows.map((row) => readCourseDateTexts(row, columns));
  const dateOrder = questionnaire.findDateOrder([...dayCells, ...listCompleteDates(courseDateTexts, today)]);
  const dayNames = dayCells.slice(0, SAMPLE_ROW_COUNT).map(removeTimes);
  const parseDays = resolveDayHyphens(createDayParser(dayNames), dayNames, questionnaire);
  const weekRows = fillMergedWeeks(bodyRows, columns.week, questionnaire);
  const table: Table = { leadingRows, entries: [], problems: [], notices: [], questions: questionnaire.questions };
  if (hasUnansweredQuestion(table.questions, answers)) return table;

  const parseCourseDates = createCourseDateParser(courseDateTexts, dateOrder, today);
  const context: ListRowContext = {
    columns,
    dateOrder,
    durationUnit: columns.duration ? getDurationUnit(columns.duration) : 'minutes',
    headerCellCount: header?.cells.length ?? Infinity,
    readOccurrences: createOccurrenceReader({ columns, dateOrder, parseDays, parseCourseDates }),
    is24HourFile: has24HourTimes(bodyRows, columns),
  };
  // Only a list that starts with its days groups its rows by them.
  const firstColumn = allColumns.find((column) => column !== columns.week);
  const filledRows = columns.day && columns.day === firstColumn ? fillMergedCells(weekRows, columns.day) : weekRows;
  let assumesAfternoon = false;
  for (const [index, row] of filledRows.entries()) {
    const result = readListRow(row, context);
    if ('reason' in result) {
      table.problems.push({ row, reason: result.reason });
    } else {
      table.entries.push(...result.entries);
      assumesAfternoon ||= result.assumesAfternoon;
    }
    yield index / bodyRows.length;
  }

  const notices = [
    ...(assumesAfternoon ? [AFTERNOON_NOTICE] : []),
    ...(filledRows.some((row, index) => row !== weekRows[index]) ? [MERGED_DAY_NOTICE] : []),
    ...(columns.duration ? listDurationNotices(columns.duration) : []),
    ...listCourseDateNotices(courseDateTexts, dateOrder, parseCourseDates),
    ...(columns.day && holdsWeekdays(columns.day) ? listTermWeekNotices(allColumns) : []),
    ...listUnusedColumnNotices(allColumns, Object.values(columns)),
  ];
  return { ...table, notices };
}
