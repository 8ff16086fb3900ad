import { getCell, type Row } from './rows';

/** A spreadsheet saves a merged cell only in its first row. This repeats it in the rows below that leave it empty. */
export const fillMergedCells = (rows: Row[], column: { index: number }): Row[] => {
  let cellAbove = '';
  return rows.map((row) => {
    const cell = getCell(row, column);
    // A damaged row may have started another merged cell.
    if (cell !== '' || row.isDamaged) cellAbove = cell;
    if (cell === cellAbove) return row;
    return { ...row, cells: row.cells.map((other, index) => (index === column.index ? cellAbove : other)) };
  });
};
