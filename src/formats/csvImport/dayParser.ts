import { ALL_DAYS, type Day, sortDays } from '../../entities/day';
import { parseDayCode } from './dayCode';
import { createDayNameLookup } from './dayNameLookup';
import { normalizeName } from './normalizeName';
import { splitDayAndWeek } from './weekParser';

const MAX_TEXT_LENGTH = 80;
const LIST_SEPARATOR = /\s+and\s+|[\s,;/&+|·・、]+/i;
const RANGE_SEPARATOR = /\s*[-–—~]\s*|\s+to\s+/i;
/** Such a letter shows that the file's initials are not English ones: in "L M X J V", M is Tuesday. */
const NON_ENGLISH_INITIAL = /^[dljvxq]$/;

const LEADING_EVERY = /^(?:every|each)\s+/i;
const DAYS_BY_GROUP_NAME = new Map<string, readonly Day[]>([
  ['daily', ALL_DAYS],
  ['everyday', ALL_DAYS],
  ['weekdays', [1, 2, 3, 4, 5]],
  ['everyweekday', [1, 2, 3, 4, 5]],
  ['weekends', [6, 0]],
]);

/** Returns the days that a cell names, or none if any part of it is not a day. */
export type DayParser = (text: string) => Day[];

const splitList = (text: string): string[] => text.split(LIST_SEPARATOR).map(normalizeName).filter(Boolean);

const listDaysBetween = (firstDay: Day, lastDay: Day): Day[] => {
  const days = sortDays(ALL_DAYS, firstDay);
  return days.slice(0, days.indexOf(lastDay) + 1);
};

/** Reads "Monday", "Mon/Wed", "Mon-Fri", "MWF" and "월수금". It ignores a week, as in "Mon A". `sampleCells` decide the language. */
export const createDayParser = (sampleCells: string[]): DayParser => {
  const shortCells = [...new Set(sampleCells)]
    .filter((cell) => cell.length <= MAX_TEXT_LENGTH)
    .map((cell) => splitDayAndWeek(cell).dayText);
  const sampleNames = shortCells.flatMap((cell) => [normalizeName(cell), ...splitList(cell)]);
  const findDay = createDayNameLookup(sampleNames);
  const hasEnglishInitials = !sampleNames.some((name) => NON_ENGLISH_INITIAL.test(name));

  const parseName = (name: string): Day[] => {
    const day = findDay(name);
    if (day !== undefined) return [day];
    return hasEnglishInitials ? parseDayCode(name) : [];
  };

  const parseNames = (names: string[]): Day[] => {
    const daysByName = names.map(parseName);
    return daysByName.some((days) => days.length === 0) ? [] : [...new Set(daysByName.flat())];
  };

  const parseText: DayParser = (text) => {
    const name = normalizeName(text);
    const day = findDay(name);
    if (day !== undefined) return [day];

    const hyphenatedNames = text.split(RANGE_SEPARATOR).map(normalizeName);
    const hyphenatedDays = parseNames(hyphenatedNames);
    const [firstDay, lastDay] = hyphenatedDays;
    if (
      hyphenatedNames.length === 2 &&
      hyphenatedDays.length === 2 &&
      firstDay !== undefined &&
      lastDay !== undefined
    ) {
      return listDaysBetween(firstDay, lastDay);
    }
    const readings = [parseName(name), hyphenatedDays, parseNames(splitList(text))];
    return readings.find((days) => days.length > 0) ?? (/[a-z]/.test(name) ? [] : parseNames(Array.from(name)));
  };

  const parseCell: DayParser = (text) => {
    const { dayText } = splitDayAndWeek(text);
    return [...(DAYS_BY_GROUP_NAME.get(normalizeName(dayText)) ?? parseText(dayText.replace(LEADING_EVERY, '')))];
  };

  const cache = new Map<string, Day[]>();
  return (text) => {
    if (text.length > MAX_TEXT_LENGTH) return [];
    const days = cache.get(text) ?? parseCell(text);
    cache.set(text, days);
    return days;
  };
};
