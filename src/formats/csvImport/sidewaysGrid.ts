import type { ImportAnswers } from '../../entities/importQuestion';
import type { Task } from '../scheduleImport/timeSlices';
import { readGridForm, SECOND_GRID_REASON } from './gridForm';
import { listGridDayColumns, MAX_LEADING_ROW_COUNT } from './gridHeader';
import { getCell, type Row } from './rows';
import { DAMAGED_REASON, MAX_COLUMN_COUNT, type Table } from './table';
import { isEvidentTime } from './timeParser';

/** A margin or a column of dates can precede the days. */
const MAX_LEADING_COLUMN_COUNT = 2;

const countTimes = ({ cells }: Row): number => cells.slice(0, MAX_COLUMN_COUNT).filter(isEvidentTime).length;

const isTimeRow = (row: Row): boolean => countTimes(row) >= 2;

/** The column of days, and the rows that have one in it. */
const findDayCells = (rows: Row[]): { columnIndex: number; rowIndexes: number[] } | undefined => {
  for (let columnIndex = 0; columnIndex <= MAX_LEADING_COLUMN_COUNT; columnIndex++) {
    const cells = rows.slice(0, MAX_COLUMN_COUNT).map((row) => getCell(row, { index: columnIndex }));
    const rowIndexes = listGridDayColumns(cells).map(({ index }) => index);
    if (rowIndexes.length > 0) return { columnIndex, rowIndexes };
  }
  return undefined;
};

/** The column of days becomes the header. There, a row without a label is named by its line, for the notices. */
const transposeRows = (rows: Row[], dayColumnIndex: number): Row[] => {
  const columnIndexes = Array.from({ length: Math.max(...rows.map(({ cells }) => cells.length)) }, (_, index) => index);
  return [dayColumnIndex, ...columnIndexes.filter((index) => index !== dayColumnIndex)]
    .map((index) => ({
      lineNumber: index + 1,
      cells: rows.map((row) => getCell(row, { index }) || (index === dayColumnIndex ? `Line ${row.lineNumber}` : '')),
      isDamaged: false,
      isColumn: true,
    }))
    .filter(({ cells }) => cells.some(Boolean));
};

/** Reads times across and days down, as the transposed grid. Returns `null` if the rows have another form. */
export function* readSidewaysGrid(rows: Row[], answers: ImportAnswers): Task<Table | null> {
  const { columnIndex = 0, rowIndexes: dayRowIndexes = [] } = findDayCells(rows) ?? {};
  const [firstDayIndex = Infinity] = dayRowIndexes;
  if (firstDayIndex > MAX_LEADING_ROW_COUNT || !rows.slice(0, firstDayIndex).some(isTimeRow)) return null;
  // A list has a column of days too, but with a time in each of its rows.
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

  const table = yield* readGridForm(transposeRows(gridRows, columnIndex), answers);
  const problems = [
    ...gridRows.filter(({ isDamaged }) => isDamaged).map((row) => ({ row, reason: DAMAGED_REASON })),
    ...rows.slice(endIndex).map((row) => ({ row, reason: SECOND_GRID_REASON })),
  ];
  return table && { ...table, leadingRows: rows.slice(0, startIndex), problems: [...table.problems, ...problems] };
}
