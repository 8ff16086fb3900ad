import type { Day } from '../../entities/day';
import type { ImportOmission } from '../../entities/importedSchedule';
import type { ImportQuestion } from '../../entities/importQuestion';
import type { TimeRange } from '../../entities/worklets/time';
import { quoteText } from '../scheduleImport/messages';
import type { EntryTexts } from '../scheduleImport/series';
import type { CourseDates } from './courseDateParser';
import { type Row, toSingleLine } from './rows';
import type { WeekSet } from './weekParser';

/** The form and the columns are decided from this many rows and columns. */
export const SAMPLE_ROW_COUNT = 200;
export const MAX_COLUMN_COUNT = 100;

type WeeklyOccurrence = CourseDates & { day: Day; weeks: WeekSet | null };

/** An event in a row or a cell, on a weekday or on one date. `endMin` is before `startMin` if it passes midnight. */
export type TableEntry = EntryTexts & TimeRange & { row: Row; occurrence: WeeklyOccurrence | { date: string } };
export type WeeklyEntry = TableEntry & { occurrence: WeeklyOccurrence };

/** A part of `row` that is left out. `reason` is shown to the user. */
export type RowProblem = { row: Row; reason: string };

/** What the list form and the grid form both give. While a question has no answer, there are no entries. */
export type Table = {
  /** The rows above the header. */
  leadingRows: Row[];
  entries: TableEntry[];
  problems: RowProblem[];
  notices: string[];
  questions: ImportQuestion[];
};

export const DAMAGED_REASON = 'It has a stray quotation mark, or is too long';

export const quoteCell = (cell: string): string => quoteText(toSingleLine(cell));

/** An entry that has a date or weeks of its own keeps them. */
export const limitToWeeks = (entry: TableEntry, weeks: WeekSet | null): TableEntry =>
  'day' in entry.occurrence && !entry.occurrence.weeks
    ? { ...entry, occurrence: { ...entry.occurrence, weeks } }
    : entry;

export const toLeadingRowProblem = (row: Row): RowProblem => ({ row, reason: 'It’s above the header' });

export const toOmission = ({ row, reason }: RowProblem): ImportOmission => {
  const content = row.cells.filter(Boolean).join(', ');
  return {
    source: `${row.isColumn ? 'Column' : 'Line'} ${row.lineNumber}${content && `: ${quoteCell(content)}`}`,
    reason,
  };
};
