import { listRotationWeeks } from '../../entities/rotation';
import type { Column } from './columns';
import type { DayColumn } from './gridHeader';
import { getCell, type Row } from './rows';
import type { RowProblem } from './table';
import { isEvidentTime } from './timeParser';
import { describeWeekProblem } from './weekColumn';
import { countRotationWeeks, parseWeeks, type WeekSet } from './weekParser';

/** The rows of a grid that apply in `weeks`. */
export type WeekRows = { weeks: WeekSet | null; rows: Row[] };

/** The name of the first week can begin over the column of times. */
const findLeadingWeekCell = (row: Row, dayColumns: DayColumn[]): string =>
  row.cells.slice(0, dayColumns[0]?.index).find(parseWeeks) ?? '';

/** Whether the cells of `row` over the days name several weeks, and nothing else. A row with a time holds lessons. */
export const isWeekRow = (row: Row | undefined, dayColumns: DayColumn[]): row is Row => {
  if (!row || row.cells.slice(0, dayColumns[0]?.index).some(isEvidentTime)) return false;

  const cells = [findLeadingWeekCell(row, dayColumns), ...row.cells.slice(dayColumns[0]?.index)].filter(Boolean);
  const weekSets = cells.map(parseWeeks);
  const hasRepeatedDay = new Set(dayColumns.map(({ day }) => day)).size < dayColumns.length;
  // Without a repeated or merged day, "1, 2, 3" are dates and "A, B" are lessons.
  const hasSpareColumn = hasRepeatedDay || cells.length > dayColumns.length + 1;
  return hasSpareColumn && new Set(cells).size > 1 && !weekSets.includes(undefined);
};

/** Gives each day column its week from `weekRow`. In both rows, a merged cell covers the empty ones to its right. */
export const applyWeekRow = (header: Row, dayColumns: DayColumn[], weekRow: Row): DayColumn[] => {
  const columns: DayColumn[] = [];
  let weekText = findLeadingWeekCell(weekRow, dayColumns);
  for (let index = dayColumns[0]?.index ?? 0; index < Math.max(header.cells.length, weekRow.cells.length); index++) {
    const weekCell = getCell(weekRow, { index });
    const continuesDay = weekCell !== '' && getCell(header, { index }) === '' && columns.at(-1)?.index === index - 1;
    const column = dayColumns.find((other) => other.index === index) ?? (continuesDay ? columns.at(-1) : undefined);
    weekText = weekCell || weekText;
    if (column) columns.push({ index, day: column.day, weeks: parseWeeks(weekText) ?? null });
  }
  return columns;
};

/** One grid for each week that `weekColumn` names, so that a row's end and neighbors are those of its own week. */
export const groupRowsByWeek = (
  rows: Row[],
  weekColumn: Column | null,
): { groups: WeekRows[]; problems: RowProblem[] } => {
  const weekSets = rows.map((row) => parseWeeks(getCell(row, weekColumn)));
  const problems = rows
    .filter((_, index) => weekSets[index] === undefined)
    .map((row) => ({ row, reason: describeWeekProblem(getCell(row, weekColumn)) }));
  const listRows = (weekIndex: number): Row[] =>
    rows.filter((_, index) => weekSets[index] === null || weekSets[index]?.indexes.includes(weekIndex));

  const notation = weekSets.find(Boolean)?.notation;
  if (!notation) return { groups: [{ weeks: null, rows: listRows(0) }], problems };

  const groups = listRotationWeeks(countRotationWeeks(weekSets)).map((weekIndex) => ({
    weeks: { indexes: [weekIndex], notation },
    rows: listRows(weekIndex),
  }));
  return { groups, problems };
};
