import { normalizeTitle } from '../../entities/event';
import { scaleProgress, type Task } from '../scheduleImport/timeSlices';
import type { DayColumn } from './gridHeader';
import type { Slot } from './gridSlots';
import { getCell, toSingleLine } from './rows';
import type { TableEntry } from './table';

/** What people type into a free slot. */
const EMPTY_CELL_PATTERN = /^[\s./–—-]*$/;

const DITTO_PATTERN = /^(?:["“”〃]|''|ditto)$/i;

const isSameText = (first: string, second: string): boolean => normalizeTitle(first) === normalizeTitle(second);

/** A cell's first line is the title, and its other lines are the location. Equal cells whose times touch are merged. */
function* listColumnEntries(slots: Slot[], column: DayColumn): Task<TableEntry[]> {
  const entries: TableEntry[] = [];
  const occurrence = { day: column.day, weeks: column.weeks, firstDate: null, lastDate: null };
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
      entries.push({ ...slot, title, location, notes: '', occurrence });
    }
  }
  return entries;
}

export function* listGridEntries(slots: Slot[], dayColumns: DayColumn[]): Task<TableEntry[]> {
  const entriesByColumn: TableEntry[][] = [];
  for (const [index, column] of dayColumns.entries()) {
    const task = listColumnEntries(slots, column);
    entriesByColumn.push(yield* scaleProgress(task, index / dayColumns.length, (index + 1) / dayColumns.length));
  }
  return entriesByColumn.flat();
}
