import { type Column, holdsRanges, holdsTimes } from './columns';
import { type DurationUnit, findHeaderUnit, inferUnit, isPlainNumber } from './durationParser';
import { quoteCell } from './table';

const UNIT_HEADER_PATTERN = /^(?:hours|hrs|minutes|mins?)$/i;

/** "Hours" can also head the times of day, so it names a duration only beside a column of start times. */
export const findDurationColumn = (columns: Column[]): Column | undefined => {
  const holdsStarts = (column: Column): boolean =>
    holdsTimes(column) && !column.roles.includes('end') && !UNIT_HEADER_PATTERN.test(column.header);
  const hasDurationHeader = ({ roles, header }: Column): boolean =>
    roles.includes('duration') || (UNIT_HEADER_PATTERN.test(header) && columns.some(holdsStarts));
  return columns.find((column) => hasDurationHeader(column) && !holdsRanges(column));
};

/** The unit of the column's plain numbers. */
export const getDurationUnit = ({ header, sampleCells }: Column): DurationUnit =>
  findHeaderUnit(header) ?? inferUnit(sampleCells);

/** A small number can also count periods, so the user is told. */
export const listDurationNotices = (column: Column): string[] =>
  !findHeaderUnit(column.header) && column.sampleCells.some(isPlainNumber) && getDurationUnit(column) === 'hours'
    ? [`The numbers under ${quoteCell(column.header)} were read as hours, so 1.5 is 90 minutes.`]
    : [];
