import { scaleProgress, type Task } from '../scheduleImport/timeSlices';
import { listGridDayColumns, MAX_LEADING_ROW_COUNT } from './gridHeader';
import type { Row } from './rows';
import { limitToWeeks, SAMPLE_ROW_COUNT, type Table, toLeadingRowProblem } from './table';
import { isEvidentTime } from './timeParser';
import { findWeekLabel, parseWeeks } from './weekParser';

const NO_HEADER_REASON = 'Its week has no header. Repeat the header below the name of each week';
/** Four weeks and one for every week. A file with more labels is a diary, not a rotation. */
const MAX_SECTION_COUNT = 5;

/** Within a sentence, as in "Swimming once a week", these head no section. */
const PROSE_LABEL_PATTERN = /^(?:a|all|both|each|every) weeks?$/i;

type Section = { label: string; rows: Row[] };
type TableReader = (rows: Row[]) => Task<Table | null>;

const standsAlone = ({ cells }: Row): boolean => cells.filter(Boolean).length === 1;

/** The week that `row` names alone, or in the corner of a grid. Otherwise "". */
const findSectionLabel = (row: Row): string => {
  const [firstCell = '', ...otherCells] = row.cells.filter(Boolean);
  const label = findWeekLabel(firstCell);
  if (!label || otherCells.some(findWeekLabel) || (parseWeeks(label)?.indexes.length ?? 1) > 1) return '';
  if (label !== firstCell && PROSE_LABEL_PATTERN.test(label)) return '';
  return otherCells.every(isEvidentTime) || listGridDayColumns(otherCells).length > 0 ? label : '';
};

/** Whether a table's row follows `rows[index]` before the next label does. None follows the footnote "Test in week 4". */
const precedesTableRow = (rows: Row[], index: number): boolean => {
  const followingRows = rows.slice(index + 1, index + 1 + MAX_LEADING_ROW_COUNT);
  const nextRow = followingRows.find((row) => !standsAlone(row) || findSectionLabel(row));
  return !!nextRow && !standsAlone(nextRow);
};

/** Each section begins with the rows above the first label, which can hold a title or a shared header. */
const splitIntoSections = (rows: Row[]): Section[] => {
  const sharedRows: Row[] = [];
  const sections: Section[] = [];
  for (const [index, row] of rows.entries()) {
    if (index === SAMPLE_ROW_COUNT && sections.length === 0) return [];
    const label = findSectionLabel(row);
    const beginsSection = label !== '' && (!standsAlone(row) || precedesTableRow(rows, index));
    if (beginsSection && sections.length === MAX_SECTION_COUNT) return [];
    if (beginsSection) sections.push({ label, rows: [...sharedRows] });
    if (!beginsSection || !standsAlone(row)) (sections.at(-1)?.rows ?? sharedRows).push(row);
  }
  return sections;
};

const joinTables = (first: Table, second: Table): Table => ({
  leadingRows: first.leadingRows,
  entries: [...first.entries, ...second.entries],
  problems: [
    ...first.problems,
    ...second.leadingRows.filter((row) => !first.leadingRows.includes(row)).map(toLeadingRowProblem),
    ...second.problems,
  ],
  notices: [...new Set([...first.notices, ...second.notices])],
  questions: [
    ...first.questions,
    ...second.questions.filter(({ id }) => !first.questions.some((other) => other.id === id)),
  ],
});

const createUnreadTable = (rows: Row[]): Table => ({
  leadingRows: [],
  entries: [],
  problems: rows.map((row) => ({ row, reason: NO_HEADER_REASON })),
  notices: [],
  questions: [],
});

/** Reads a file that has a table below "Week A" and another below "Week B". Any other `rows` are one table. */
export function* readWeekSections(rows: Row[], readTable: TableReader): Task<Table | null> {
  const sections = splitIntoSections(rows);
  const isRotation = sections.length > 1 && sections.every(({ label }) => parseWeeks(label) !== undefined);
  if (!isRotation) return yield* readTable(rows);

  let joinedTable: Table | null = null;
  for (const [index, section] of sections.entries()) {
    const table = yield* scaleProgress(readTable(section.rows), index / sections.length, (index + 1) / sections.length);
    if (!table && !joinedTable) return yield* readTable(rows);

    const weeks = parseWeeks(section.label) ?? null;
    const sectionTable = table
      ? { ...table, entries: table.entries.map((entry) => limitToWeeks(entry, weeks)) }
      : createUnreadTable(section.rows);
    joinedTable = joinedTable ? joinTables(joinedTable, sectionTable) : sectionTable;
  }
  return joinedTable;
}
