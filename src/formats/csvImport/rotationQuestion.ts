import type { Day } from '../../entities/day';
import type { ImportedRotation } from '../../entities/importedSchedule';
import { formatDateRange, getWeekFirstDate, shiftDate } from '../../entities/isoDate';
import { formatRotationWeek, listRotationWeeks } from '../../entities/rotation';
import type { Questionnaire } from './questions';
import type { WeeklyEntry } from './table';
import { countRotationWeeks, type WeekNotation } from './weekParser';

/** `weekStart` is the user's first day of the week, on which a new rotation turns. */
export type UserCalendar = { today: string; weekStart: Day };

const NO_ROTATION_OPTION = { value: 'none', label: 'The weeks don’t rotate' };

const describeWeek = (weekIndex: number, notation: WeekNotation): string => {
  const letter = formatRotationWeek(weekIndex);
  if (notation === 'letter') return `Week ${letter}`;
  return `${notation === 'number' ? `Week ${weekIndex + 1}` : ['Odd', 'Even'][weekIndex % 2]}, shown as week ${letter}`;
};

/** `today`, or the first date of `entries` while that lies ahead. */
const getReferenceDate = (entries: WeeklyEntry[], today: string): string => {
  const [firstDate = today] = entries.map(({ occurrence }) => occurrence.firstDate ?? today).sort();
  return firstDate > today ? firstDate : today;
};

/** A file names its weeks but not their dates, so this asks. Returns `null` without a rotation or an answer. */
export const askRotation = (
  entries: WeeklyEntry[],
  { today, weekStart }: UserCalendar,
  { askChoice }: Questionnaire,
): ImportedRotation | null => {
  const weekSets = entries.flatMap(({ occurrence }) => occurrence.weeks ?? []);
  const weekCount = countRotationWeeks(weekSets);
  const notation = weekSets.find(({ indexes }) => new Set(indexes).size < weekCount)?.notation;
  if (!notation) return null;

  const firstDate = getWeekFirstDate(getReferenceDate(entries, today), weekStart);
  const weekIndexes = listRotationWeeks(weekCount);
  const answer = askChoice({
    id: 'rotationWeek',
    text: `Which week is ${formatDateRange({ firstDate, lastDate: shiftDate(firstDate, 6) }, today)}?`,
    options: [
      ...weekIndexes.map((index) => ({ value: String(index), label: describeWeek(index, notation) })),
      NO_ROTATION_OPTION,
    ],
  });
  const weekIndex = weekIndexes.find((index) => String(index) === answer);
  return weekIndex === undefined ? null : { weekCount, startDate: shiftDate(firstDate, -7 * weekIndex) };
};
