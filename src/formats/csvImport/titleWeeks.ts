import { limitToWeeks, type TableEntry } from './table';
import { findWeekLabel, parseWeeks, type WeekSet } from './weekParser';

const BRACKETED_END_PATTERN = /^([^()]+) \(([^()]+)\)$/;

/** "Lecture (Week 2)" is more likely the second of a series, so a number does not count. */
const parseTitle = (text: string): { title: string; weeks: WeekSet } | null => {
  const [, title, label = ''] = BRACKETED_END_PATTERN.exec(text) ?? [];
  const weeks = title && findWeekLabel(label) ? parseWeeks(label) : null;
  return title && weeks && weeks.notation !== 'number' ? { title, weeks } : null;
};

/** Reads the week in "Math (Week A)". In a grid, the cell's second line can be the lesson of the other week. */
export const applyTitleWeeks = (entry: TableEntry): TableEntry[] => {
  const first = parseTitle(entry.title);
  if (!first || 'date' in entry.occurrence) return [entry];

  const second = parseTitle(entry.location);
  // Limiting the title to its week would hide the other week's lesson, which could not be separated from the location.
  if (!second && findWeekLabel(entry.location)) return [entry];

  const location = second ? '' : entry.location;
  return (second ? [first, second] : [first]).map(({ title, weeks }) =>
    limitToWeeks({ ...entry, title, location }, weeks),
  );
};
