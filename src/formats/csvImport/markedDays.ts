import { formatDay } from '../../entities/day';
import type { Task } from '../scheduleImport/timeSlices';
import { findGridHeaderIndex, listGridDayColumns, MAX_LEADING_ROW_COUNT } from './gridHeader';
import { findHeaderRoles } from './headerRoles';
import { isMark, isUnmarked } from './marks';
import { getCell, type Row } from './rows';

/**
 * A course list with a column of marks for each day has the header of a grid. This replaces those columns with one
 * "Day" column, and returns any other `rows` unchanged.
 */
export function* collapseMarkedDays(rows: Row[]): Task<Row[]> {
  const headerIndex = findGridHeaderIndex(rows.slice(0, MAX_LEADING_ROW_COUNT + 1));
  const header = rows[headerIndex];
  if (!header?.cells.some((cell) => findHeaderRoles(cell).includes('title'))) return rows;

  const dayColumns = listGridDayColumns(header.cells);
  const replaceDayCells = (row: Row, dayCell: string): Row => ({
    ...row,
    cells: row.cells.flatMap((cell, index) => {
      if (index === dayColumns[0]?.index) return dayCell;
      return dayColumns.some((column) => column.index === index) ? [] : cell;
    }),
  });
  const collapsedRows = [...rows.slice(0, headerIndex), replaceDayCells(header, 'Day')];
  for (const row of rows.slice(headerIndex + 1)) {
    const filledColumns = dayColumns.filter((column) => !isUnmarked(getCell(row, column)));
    if (!filledColumns.every((column) => isMark(getCell(row, column), getCell(header, column)))) return rows;

    collapsedRows.push(replaceDayCells(row, filledColumns.map(({ day }) => formatDay(day, 'long')).join(' ')));
    yield collapsedRows.length / rows.length;
  }
  return collapsedRows;
}
