import { findGridHeaderIndex, MAX_LEADING_ROW_COUNT } from './gridHeader';
import { isMark, isUnmarked } from './marks';
import { getCell, type Row } from './rows';
import { findWeekLabel, parseWeeks } from './weekParser';

type LabelColumn = { index: number; label: string };

const listLabelColumns = ({ cells }: Row): LabelColumn[] =>
  cells.flatMap((label, index) => (label !== '' && findWeekLabel(label) === label ? [{ index, label }] : []));

/** A list also has columns for its days and times. */
const isListHeader = (row: Row): boolean => {
  const labelColumns = listLabelColumns(row);
  const isRotation = labelColumns.length > 1 && labelColumns.every(({ label }) => parseWeeks(label));
  return isRotation && row.cells.filter(Boolean).length > labelColumns.length;
};

/**
 * A list can have the columns "Week A" and "Week B", with a mark or a title in each. This gives each week a row of its
 * own, with a "Week" and a "Title" column in their place, and returns any other `rows` unchanged.
 */
export const collapseWeekColumns = (rows: Row[]): Row[] => {
  const leadingRows = rows.slice(0, MAX_LEADING_ROW_COUNT + 1);
  const headerIndex = leadingRows.findIndex(isListHeader);
  const header = rows[headerIndex];
  if (!header || findGridHeaderIndex(leadingRows) >= 0) return rows;

  const labelColumns = listLabelColumns(header);
  const replaceCells = (row: Row, newCells: string[]): Row => ({
    ...row,
    cells: (row.cells.length > header.cells.length ? row : header).cells.map((_, index) => {
      const position = labelColumns.findIndex((column) => column.index === index);
      return position < 0 ? getCell(row, { index }) : (newCells[position] ?? '');
    }),
  });
  const bodyRows = rows.slice(headerIndex + 1);
  const listFilledColumns = (row: Row) => labelColumns.filter((column) => !isUnmarked(getCell(row, column)));
  const hasMarks = bodyRows.every((row) =>
    listFilledColumns(row).every((column) => isMark(getCell(row, column), column.label)),
  );
  const splitRow = (row: Row): Row[] => {
    const weekRows = listFilledColumns(row).map((column) =>
      replaceCells(row, [column.label, hasMarks ? '' : getCell(row, column)]),
    );
    return weekRows.length > 0 ? weekRows : [replaceCells(row, [])];
  };

  return [
    ...rows.slice(0, headerIndex),
    replaceCells(header, ['Week', hasMarks ? '' : 'Title']),
    ...bodyRows.flatMap(splitRow),
  ];
};
