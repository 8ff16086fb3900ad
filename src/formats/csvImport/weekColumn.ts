import type { Column } from './columns';
import { fillMergedCells } from './mergedCells';
import { normalizeName } from './normalizeName';
import type { Questionnaire } from './questions';
import { getCell, type Row } from './rows';
import { quoteCell } from './table';
import { findWeekLabel, isFortnightly, parseWeeks, WEEK_WORD } from './weekParser';

/** The whole header, without spaces and punctuation: "Week (A/B)" matches, and "Lessons per week" does not. */
const HEADER_PATTERN = new RegExp(
  `^(?:(?:ab|rotation|cycle|oddeven)?${WEEK_WORD}(?:ab|aorb|12|type|pattern|number|no)?|ab|rotation|cycle|oddeven)$`,
);
/** "7" or "1-3" counts the weeks of a term. */
const TERM_WEEK_PATTERN = /[5-9]|\d\d|\d\s*[-–]\s*[3-9]/;

const hasWeekHeader = ({ header }: Column): boolean => HEADER_PATTERN.test(normalizeName(header).replace(/[/#]/g, ''));

/** Whatever its header, a column that names weeks with the word "week" and holds nothing else. */
const holdsWeekLabels = ({ roles, sampleCells }: Column): boolean =>
  !roles.includes('title') &&
  sampleCells.some((cell) => findWeekLabel(cell) || isFortnightly(cell)) &&
  sampleCells.every((cell) => parseWeeks(cell) !== undefined || findWeekLabel(cell) === cell || isFortnightly(cell));

/** A grid's column of times can have "Week" in its corner. */
const namesWeeks = (column: Column): boolean =>
  column.sampleCells.length > 0 &&
  !['day', 'date'].includes(column.kind) &&
  !column.sampleCells.some((cell) => cell.includes(':')) &&
  (hasWeekHeader(column) || holdsWeekLabels(column));

const findTermWeekCell = ({ sampleCells }: Column): string | undefined =>
  sampleCells.find((cell) => TERM_WEEK_PATTERN.test(cell) && !isFortnightly(cell));

/** "Rotation" can also head a list of hospital wards, and "Week" a grid's times such as "1 PM". */
const hasRotationCell = ({ sampleCells }: Column): boolean =>
  sampleCells.some((cell) => parseWeeks(cell) || isFortnightly(cell));

/** The column that gives each row its rotation weeks. */
export const findWeekColumn = (columns: Column[]): Column | null =>
  columns.find((column) => namesWeeks(column) && hasRotationCell(column) && !findTermWeekCell(column)) ?? null;

/** Says why a column of the term's week numbers has no effect. */
export const listTermWeekNotices = (columns: Column[]): string[] =>
  columns
    .filter(namesWeeks)
    .flatMap((column) => findTermWeekCell(column) ?? [])
    .map(
      (cell) =>
        `Weeks such as ${quoteCell(cell)} aren’t imported, because the file doesn’t say when week 1 is. Use a start date and an end date, or weeks A to D.`,
    );

/** Why `weekText` cannot be read, in the user's words. */
export const describeWeekProblem = (weekText: string): string =>
  `${quoteCell(weekText)} isn’t a clear week. Write A, B, C or D, or nothing for every week`;

/** In the first column, an empty cell can also be part of a merged cell, so this asks. */
export const fillMergedWeeks = (rows: Row[], column: Column | null, { askChoice }: Questionnaire): Row[] => {
  const [firstCell = '', ...otherCells] = rows.map((row) => getCell(row, column));
  if (column?.index !== 0 || !parseWeeks(firstCell) || !otherCells.includes('')) return rows;

  const answer = askChoice({
    id: 'emptyWeek',
    text: 'When does a row without a week take place?',
    options: [
      { value: 'every', label: 'Every week' },
      { value: 'above', label: 'In the week of the row above' },
    ],
  });
  return answer === 'above' ? fillMergedCells(rows, column) : rows;
};
