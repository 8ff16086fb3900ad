import { type Column, findOnlyColumn, holdsWeekdays } from './columns';
import { isCourseDate, splitDateRange } from './courseDateParser';
import { foldText } from './normalizeName';
import type { Questionnaire } from './questions';
import { parseTimes } from './timeParser';

/** Both are the same column if it holds ranges. */
export type CourseDateColumns = { firstDate: Column | null; lastDate: Column | null };

export const NO_COURSE_DATE_COLUMNS: CourseDateColumns = { firstDate: null, lastDate: null };

const FIRST_HEADER_PATTERN = /^first\b/;
const LAST_HEADER_PATTERN = /^last\b(?! (?:updated|modified|changed|edited))/;

const hasMostly = ({ sampleCells }: Column, matches: (cell: string) => unknown): boolean =>
  sampleCells.filter(matches).length > sampleCells.length / 2;

const isFirstDateHeader = ({ roles, header }: Column): boolean =>
  roles.includes('start') || FIRST_HEADER_PATTERN.test(foldText(header));

const isLastDateHeader = ({ roles, header }: Column): boolean =>
  roles.includes('end') || LAST_HEADER_PATTERN.test(foldText(header));

/** "9.10-10.10" is a range of times, and "1/2" can be a room. */
export const holdsDateRanges = (column: Column): boolean =>
  ['text', 'date'].includes(column.kind) && !column.roles.includes('location') && hasMostly(column, splitDateRange);

/**
 * Under a header such as "Start date", the cells may be invalid, and under "From" they may lack their year. A database
 * exports a date with the time 0:00.
 */
export const canHoldCourseDates = (column: Column): boolean => {
  if (column.kind === 'date' || holdsDateRanges(column)) return true;
  if (!isFirstDateHeader(column) && !isLastDateHeader(column)) return false;
  if (column.kind === 'dateTime') return column.sampleCells.every((cell) => parseTimes(cell)?.start.minute === 0);
  if (column.roles.includes('day')) return !holdsWeekdays(column) && !column.roles.includes('time');
  return column.kind === 'text' && hasMostly(column, isCourseDate);
};

/** The columns with the first and the last date of a course that repeats on its weekdays. */
export const chooseCourseDateColumns = (allColumns: Column[], { askColumn }: Questionnaire): CourseDateColumns => {
  const columns = allColumns.filter((column) => canHoldCourseDates(column) && column.sampleCells.length > 0);
  const rangeColumn = columns.find(holdsDateRanges);
  if (rangeColumn) return { firstDate: rangeColumn, lastDate: rangeColumn };

  const firstColumns = columns.filter(isFirstDateHeader);
  const lastColumns = columns.filter(isLastDateHeader);
  const hasNamedColumn = firstColumns.length > 0 || lastColumns.length > 0;
  const chooseColumn = (id: string, text: string, namedColumns: Column[], otherColumns: Column[]): Column | null => {
    const options = hasNamedColumn || columns.length < 2 ? namedColumns : otherColumns;
    return findOnlyColumn(namedColumns) ?? (options.length > 0 ? askColumn(id, text, options, true) : null);
  };

  const firstDate = chooseColumn('firstDate', 'Which column has each course’s first date?', firstColumns, columns);
  const otherColumns = columns.filter((column) => column !== firstDate);
  const lastDate = chooseColumn('lastDate', 'Which column has each course’s last date?', lastColumns, otherColumns);
  return { firstDate, lastDate };
};
