import { type Column, findOnlyColumn, holdsWeekdays } from './columns';
import { isCourseDate, splitDateRange } from './courseDateParser';
import { findHeaderRoles, splitHeader } from './headerRoles';
import { foldText } from './normalizeName';
import type { Questionnaire } from './questions';
import { parseTimes } from './timeParser';

/** Both are the same column if it holds ranges. */
export type CourseDateColumns = { firstDate: Column | null; lastDate: Column | null };

export const NO_COURSE_DATE_COLUMNS: CourseDateColumns = { firstDate: null, lastDate: null };

const FIRST_DATE_QUESTION = 'Which column has each course’s first date?';
const LAST_DATE_QUESTION = 'Which column has each course’s last date?';

const FIRST_HEADER_PATTERN = /^first\b/;
const LAST_HEADER_PATTERN = /^last\b(?! (?:updated|modified|changed|edited))/;
/** Beside the words that have a header role, such as "start", "date" and "class". */
const COURSE_WORD_PATTERN = /^(?:first|last|dates|range|term|semester|period|meeting|session|classes|valid|of|de)$/;

const hasMostly = ({ sampleCells }: Column, matches: (cell: string) => unknown): boolean =>
  sampleCells.filter(matches).length > sampleCells.length / 2;

const isFirstDateHeader = ({ roles, header }: Column): boolean =>
  roles.includes('start') || FIRST_HEADER_PATTERN.test(foldText(header));

const isLastDateHeader = ({ roles, header }: Column): boolean =>
  roles.includes('end') || LAST_HEADER_PATTERN.test(foldText(header));

/** "Exam dates" and "Last day to drop" have a word that names something other than the course. */
const hasCourseHeader = ({ header }: Column): boolean =>
  splitHeader(header).every((word) => COURSE_WORD_PATTERN.test(word) || findHeaderRoles(word).length > 0);

/** "9.10-10.10" is a range of times, and "1/2" can be a room. */
export const holdsDateRanges = (column: Column): boolean =>
  ['text', 'date'].includes(column.kind) &&
  !column.roles.some((role) => role === 'location' || role === 'notes') &&
  hasMostly(column, splitDateRange);

/**
 * Under a header such as "Start date", the cells may be invalid, and under "From" they may lack their year. A database
 * exports a date with the time 0:00.
 */
export const canHoldCourseDates = (column: Column): boolean => {
  if (column.kind === 'date' || holdsDateRanges(column)) return true;
  if (column.kind === 'time' || (!isFirstDateHeader(column) && !isLastDateHeader(column))) return false;
  if (column.kind === 'dateTime') return column.sampleCells.every((cell) => parseTimes(cell)?.start.minute === 0);
  if (column.roles.includes('day')) return !holdsWeekdays(column) && !column.roles.includes('time');
  return column.kind === 'text' && hasMostly(column, isCourseDate);
};

/** The columns with the first and the last date of a course that repeats on its weekdays. */
export const chooseCourseDateColumns = (allColumns: Column[], { askColumn }: Questionnaire): CourseDateColumns => {
  const chooseColumn = (id: string, text: string, options: Column[]): Column | null =>
    findOnlyColumn(options.filter(hasCourseHeader)) ?? (options.length > 0 ? askColumn(id, text, options, true) : null);

  const dateColumns = allColumns.filter((column) => canHoldCourseDates(column) && column.sampleCells.length > 0);
  const rangeColumn = chooseColumn(
    'dateRange',
    'Which column has each course’s dates?',
    dateColumns.filter(holdsDateRanges),
  );
  if (rangeColumn) return { firstDate: rangeColumn, lastDate: rangeColumn };

  const columns = dateColumns.filter((column) => !holdsDateRanges(column));
  const firstColumns = columns.filter(isFirstDateHeader);
  const lastColumns = columns.filter(isLastDateHeader);
  if (firstColumns.length > 0 || lastColumns.length > 0 || columns.length < 2) {
    return {
      firstDate: chooseColumn('firstDate', FIRST_DATE_QUESTION, firstColumns),
      lastDate: chooseColumn('lastDate', LAST_DATE_QUESTION, lastColumns),
    };
  }

  const firstDate = askColumn('firstDate', FIRST_DATE_QUESTION, columns, true);
  const otherColumns = columns.filter((column) => column !== firstDate);
  return { firstDate, lastDate: askColumn('lastDate', LAST_DATE_QUESTION, otherColumns, true) };
};
