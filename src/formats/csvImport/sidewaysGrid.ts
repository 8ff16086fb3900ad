import type { ImportAnswers } from '../../entities/importQuestion';
import type { Task } from '../scheduleImport/timeSlices';
import { readGridForm, SECOND_GRID_REASON } from './gridForm';
import { listGridDayColumns, MAX_LEADING_ROW_COUNT } from './gridHeader';
import type { Row } from './rows';
import { DAMAGED_REASON, MAX_COLUMN_COUNT, type Table } from './table';
import { isEvidentTime } from './timeParser';

const countTimes = ({ cells }: Row): number => cells.slice(0, MAX_COLUMN_COUNT).filter(isEvidentTime).length;

const isTimeRow = (row: Row): boolean => countTimes(row) >= 2;

/** The indexes of the rows that begin with a day. */
const listDayRowIndexes = (rows: Row[]): number[] =>
  listGridDayColumns(rows.map(({ cells }) => cells[0] ?? '')).map(({ index }) => index);

/** A row without a label gets its line number as one, so that a notice can name it. */
const transposeRows = (rows: Row[]): Row[] =>
  Array.from({ length: Math.max(...rows.map(({ cells }) => cells.length)) }, (_, index) => ({
    lineNumber: index + 1,
    cells: rows.map(({ cells, lineNumber }) => cells[index] || (index === 0 ? `Line ${lineNumber}` : '')),
    isDamaged: false,
    isColumn: true,
  })).filter(({ cells }) => cells.some(Boolean));

/** Reads times across and days down, as the transposed grid. Returns `null` if the rows have another form. */
export function* readSidewaysGrid(rows: Row[], answers: ImportAnswers): Task<Table | null> {
  const dayRowIndexes = listDayRowIndexes(rows.slice(0, MAX_COLUMN_COUNT));
  const [firstDayIndex = Infinity] = dayRowIndexes;
  if (firstDayIndex > MAX_LEADING_ROW_COUNT || !rows.slice(0, firstDayIndex).some(isTimeRow)) return null;
  // A list can also begin each row with a day, and then has a time in that row.
  const timedDayRows = rows.filter((row, index) => dayRowIndexes.includes(index) && countTimes(row) > 0);
  if (timedDayRows.length > dayRowIndexes.length / 2) return null;

  // Period numbers and end times can have rows of their own, which unlike a title fill several cells.
  const startIndex = rows.findIndex((row) => isTimeRow(row) || row.cells.filter(Boolean).length > 2);
  const nextGridIndex = rows.findIndex(
    (row, index) =>
      index >= MAX_COLUMN_COUNT || (index > firstDayIndex && !dayRowIndexes.includes(index) && isTimeRow(row)),
  );
  const endIndex = nextGridIndex < 0 ? rows.length : nextGridIndex;
  const gridRows = rows.slice(startIndex, endIndex);

  const table = yield* readGridForm(transposeRows(gridRows), answers);
  const problems = [
    ...gridRows.filter(({ isDamaged }) => isDamaged).map((row) => ({ row, reason: DAMAGED_REASON })),
    ...rows.slice(endIndex).map((row) => ({ row, reason: SECOND_GRID_REASON })),
  ];
  return table && { ...table, leadingRows: rows.slice(0, startIndex), problems: [...table.problems, ...problems] };
}
