import { type Day, formatDay } from '../../entities/day';
import type { DayParser } from './dayParser';
import type { Questionnaire } from './questions';
import { quoteCell } from './table';

const ONE_HYPHEN_PATTERN = /^[^-–]+[-–][^-–]+$/;

/** "T-Th" is a range in some files and two days in others, so this asks. A longer span, such as "M-F", is a range. */
export const resolveDayHyphens = (parseDays: DayParser, cells: string[], { askChoice }: Questionnaire): DayParser => {
  const isAmbiguous = (cell: string): boolean => ONE_HYPHEN_PATTERN.test(cell) && parseDays(cell).length === 3;
  const parsePair = (cell: string): Day[] => parseDays(cell).filter((_, index) => index !== 1);
  const example = cells.find(isAmbiguous);
  if (example === undefined) return parseDays;

  const dayNames = parsePair(example).map((day) => formatDay(day, 'long'));
  const answer = askChoice({
    id: 'dayHyphen',
    text: `Which days are ${quoteCell(example)}?`,
    options: [
      { value: 'pair', label: dayNames.join(' and ') },
      { value: 'range', label: dayNames.join(' to ') },
    ],
  });
  return (cell) => (answer === 'pair' && isAmbiguous(cell) ? parsePair(cell) : parseDays(cell));
};
