import { type Column, findNamedColumn, findOnlyColumn, holdsRanges, holdsTimes } from './columns';
import type { Questionnaire } from './questions';
import { getCell, type Row } from './rows';
import { quoteCell, SAMPLE_ROW_COUNT } from './table';
import { parseTimes, type WrittenRange } from './timeParser';
import { is24HourRange } from './timeResolver';

/** `end` is `null` if the start column holds ranges, or the file has no ends. */
export type TimeColumns = { start: Column | null; end: Column | null };

const isUsuallyEarlier = (first: Column, second: Column): boolean => {
  const getMinute = (cell = ''): number => parseTimes(cell)?.start.minute ?? NaN;
  const earlierCells = first.sampleCells.filter(
    (cell, index) => getMinute(cell) < getMinute(second.sampleCells[index]),
  );
  return earlierCells.length > first.sampleCells.length / 2;
};

const findStartColumn = (columns: Column[]): Column | undefined => {
  const candidates = columns.filter(({ roles }) => !roles.includes('end') || roles.includes('start'));
  const [first, second] = candidates;
  if (candidates.length === 1) return first;
  if (columns.length === 2 && first && second && isUsuallyEarlier(first, second)) return first;
  return undefined;
};

export const chooseTimeColumns = (allColumns: Column[], { askColumn }: Questionnaire): TimeColumns => {
  const columns = allColumns.filter(holdsTimes);
  const start =
    findNamedColumn(columns, 'start') ??
    findStartColumn(columns) ??
    askColumn('start', 'Which column has the start times?', columns);
  const otherColumns = columns.filter((column) => column !== start);
  if (!start || holdsRanges(start) || otherColumns.length === 0) return { start, end: null };

  const end =
    findNamedColumn(otherColumns, 'end') ??
    findOnlyColumn(otherColumns) ??
    askColumn('end', 'Which column has the end times?', otherColumns);
  return { start, end };
};

/** The times of `row`, or why it has none, in the user's words. */
export const readRowTimes = (row: Row, { start, end }: TimeColumns): WrittenRange | { reason: string } => {
  const startCell = getCell(row, start);
  const range = parseTimes(startCell);
  if (!range) return { reason: startCell ? `${quoteCell(startCell)} isn’t a time` : 'It has no start time' };

  const endCell = getCell(row, end);
  if (!endCell) return range;
  const endRange = parseTimes(endCell);
  return endRange && !endRange.end
    ? { start: range.start, end: endRange.start }
    : { reason: `${quoteCell(endCell)} isn’t a time` };
};

export const has24HourTimes = (rows: Row[], columns: TimeColumns): boolean =>
  rows.slice(0, SAMPLE_ROW_COUNT).some((row) => {
    const times = readRowTimes(row, columns);
    return !('reason' in times) && is24HourRange(times);
  });
