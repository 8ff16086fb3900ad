import { normalizeTitle } from '../../entities/event';
import { hasUnansweredQuestion, type ImportAnswers } from '../../entities/importQuestion';
import { scaleProgress, type Task } from '../scheduleImport/timeSlices';
import { holdsTimes, listColumns, listUnusedColumnNotices } from './columns';
import { type DayColumn, findGridHeaderIndex, listGridDayColumns, MAX_LEADING_ROW_COUNT } from './gridHeader';
import { listGridNotices } from './gridNotices';
import { readGridSlots, type Slot } from './gridSlots';
import { createQuestionnaire } from './questions';
import { getAxisNames, getCell, type Row, toSingleLine } from './rows';
import { SAMPLE_ROW_COUNT, type Table, type TableEntry } from './table';
import { chooseTimeColumns } from './timeColumns';

/** What people type into a free slot. */
const EMPTY_CELL_PATTERN = /^[\s./–—-]*$/;

const DITTO_PATTERN = /^(?:["“”〃]|''|ditto)$/i;

export const SECOND_GRID_REASON = 'It’s in a second grid. Save that as its own file to import it';

const isSameText = (first: string, second: string): boolean => normalizeTitle(first) === normalizeTitle(second);

/** A cell's first line is the title, and its other lines are the location. Equal cells whose times touch are merged. */
function* listColumnEntries(slots: Slot[], column: DayColumn): Task<TableEntry[]> {
  const entries: TableEntry[] = [];
  let cell = '';
  for (const [index, slot] of slots.entries()) {
    yield index / slots.length;
    const writtenCell = getCell(slot.row, column);
    if (!DITTO_PATTERN.test(writtenCell)) cell = writtenCell;
    if (EMPTY_CELL_PATTERN.test(cell)) continue;

    const [title = '', ...otherLines] = cell.split('\n').map((line) => toSingleLine(line).trim());
    const location = otherLines.filter(Boolean).join(', ');
    const previous = entries.at(-1);
    if (
      previous?.endMin === slot.startMin &&
      isSameText(previous.title, title) &&
      isSameText(previous.location, location)
    ) {
      previous.endMin = slot.endMin;
    } else {
      entries.push({ ...slot, title, location, notes: '', occurrence: { day: column.day } });
    }
  }
  return entries;
}

/** A second grid can be another week or another person's, and can have other days in its columns. */
const splitAtNextHeader = (rows: Row[]): [Row[], Row[]] => {
  const index = findGridHeaderIndex(rows.slice(0, SAMPLE_ROW_COUNT));
  return index < 0 ? [rows, []] : [rows.slice(0, index), rows.slice(index)];
};

/** Reads days across and times down. Returns `null` if the rows have no header of days or no column of times. */
export function* readGridForm(rows: Row[], answers: ImportAnswers): Task<Table | null> {
  const headerIndex = findGridHeaderIndex(rows.slice(0, MAX_LEADING_ROW_COUNT + 1));
  const header = rows[headerIndex];
  if (!header) return null;

  const [bodyRows, surplusRows] = splitAtNextHeader(rows.slice(headerIndex + 1));
  const dayColumns = listGridDayColumns(header.cells);
  const otherColumns = listColumns(header, bodyRows).filter(
    ({ index }) => !dayColumns.some((other) => other.index === index),
  );
  if (!otherColumns.some(holdsTimes)) return null;

  const questionnaire = createQuestionnaire(answers);
  const timeColumns = chooseTimeColumns(otherColumns, questionnaire);
  const table = { leadingRows: rows.slice(0, headerIndex), questions: questionnaire.questions };
  if (hasUnansweredQuestion(table.questions, answers)) return { ...table, entries: [], problems: [], notices: [] };

  const { slots, problems, notices } = yield* scaleProgress(readGridSlots(bodyRows, timeColumns), 0, 0.8);
  const entriesByColumn: TableEntry[][] = [];
  const getProgress = (columnCount: number): number => 0.8 + (0.2 * columnCount) / dayColumns.length;
  for (const [index, column] of dayColumns.entries()) {
    entriesByColumn.push(
      yield* scaleProgress(listColumnEntries(slots, column), getProgress(index), getProgress(index + 1)),
    );
  }
  const columnNotices = listUnusedColumnNotices(otherColumns, Object.values(timeColumns), header.isColumn);
  const entries = entriesByColumn.flat();
  return {
    ...table,
    entries,
    problems: [...problems, ...surplusRows.map((row) => ({ row, reason: SECOND_GRID_REASON }))],
    notices: [...notices, ...listGridNotices(dayColumns, entries, getAxisNames(header)), ...columnNotices],
  };
}
