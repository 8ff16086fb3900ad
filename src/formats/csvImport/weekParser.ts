import { MAX_ROTATION_WEEK_COUNT } from '../../entities/recurrence';
import { foldText } from './normalizeName';

/** How a file names its rotation weeks: A and B, 1 and 2, or odd and even. */
export type WeekNotation = 'letter' | 'number' | 'parity';

/** `indexes` start at 0 for A, 1 or odd. Where the type allows `null`, that is every week. */
export type WeekSet = { indexes: number[]; notation: WeekNotation };

const MAX_TEXT_LENGTH = 80;
export const WEEK_WORD = '(?:weeks?|wks?|wochen?|semaines?|semanas?|settiman[ae])';
const ODD_WORD = '(?:odd|ungerade|impaires?|impar(?:es)?|dispari)';
const EVEN_WORD = '(?:even|gerade|paires?|par(?:es)?|pari)';
const EVERY_WORD = '(?:all|both|every|each|alle|beide|jede|toutes|chaque|todas|ambas)';
const WEEK_NAME = `(?:[a-d]|\\d{1,2}|${ODD_WORD}|${EVEN_WORD})`;

const FILLER_PATTERN = new RegExp(`${WEEK_WORD}|\\b(?:w(?=[a-d\\d]\\b)|(?:only|and|und|et|les|las)\\b)`, 'g');
const EVERY_WEEK_PATTERN = new RegExp(`^(?:${EVERY_WORD}|weekly|always|n/a|wochentlich|[-–—*]?)$`);
const FORTNIGHTLY_PATTERN =
  /^(?:every (?:other|second|2|two) weeks?|alternat(?:e|ing) weeks|bi-?weekly|fortnightly|14-tag(?:ig|lich))$/;
const ODD_PATTERN = new RegExp(`^${ODD_WORD}$`);
const EVEN_PATTERN = new RegExp(`^${EVEN_WORD}$`);
/** "Week A", "Weeks A/B", "A-Woche", "Odd weeks" or "Both weeks", anywhere in a text. */
const LABEL_PATTERN = new RegExp(
  `\\b(?:${WEEK_WORD}[\\s.:_-]*${WEEK_NAME}(?:\\s*(?:[/&+]|and)\\s*${WEEK_NAME})*|(?:[a-d]|${ODD_WORD}|${EVEN_WORD}|${EVERY_WORD})[\\s-]${WEEK_WORD})\\b(?![:.]\\d)`,
  'i',
);
/** After a day, the letter alone names the week: "Mon A", "Monday (B)" or "MonA". */
const DAY_SUFFIX_PATTERN = /^(\D{2,}?[\s(-]+|\D+[a-z])([A-D])\)?$/;
const OUTER_PUNCTUATION = /^[\s:,()-]+|[\s:,()-]+$/g;

const parseWeekName = (name: string): WeekSet | undefined => {
  if (/^[a-d]{1,4}$/.test(name)) {
    return { indexes: Array.from(name, (letter) => 'abcd'.indexOf(letter)), notation: 'letter' };
  }
  if (ODD_PATTERN.test(name)) return { indexes: [0], notation: 'parity' };
  if (EVEN_PATTERN.test(name)) return { indexes: [1], notation: 'parity' };
  const isWeekNumber = /^[1-9]$/.test(name) && Number(name) <= MAX_ROTATION_WEEK_COUNT;
  return isWeekNumber ? { indexes: [Number(name) - 1], notation: 'number' } : undefined;
};

/** Reads "A", "Week 2", "A/B" and "odd". Returns `null` for "" or "both", and `undefined` for any other text. */
export const parseWeeks = (text: string): WeekSet | null | undefined => {
  if (text === '') return null;
  const names = foldText(text).replace(FILLER_PATTERN, ' ').trim();
  if (EVERY_WEEK_PATTERN.test(names)) return null;

  const words = names.split(/[\s,;/&+.:()_-]+/).filter(Boolean);
  const weekSets = words.flatMap((word) => parseWeekName(word) ?? []);
  const [first] = weekSets;
  if (!first || weekSets.length < words.length) return undefined;
  return { indexes: weekSets.flatMap(({ indexes }) => indexes), notation: first.notation };
};

/** Such a text says how often, but not in which weeks. */
export const isFortnightly = (text: string): boolean => FORTNIGHTLY_PATTERN.test(foldText(text));

/** The part of `text` that names a week together with the word "week", or "". */
export const findWeekLabel = (text: string): string =>
  text.length > MAX_TEXT_LENGTH ? '' : (LABEL_PATTERN.exec(text)?.[0] ?? '');

/** Splits "Monday (Week A)" or "Mon A" into its day and its week. `weekText` is "" if `text` names no week. */
export const splitDayAndWeek = (text: string): { dayText: string; weekText: string } => {
  if (text.length > MAX_TEXT_LENGTH) return { dayText: text, weekText: '' };

  const label = findWeekLabel(text);
  const [, dayText = text.replace(label, ''), weekText = label] = (label ? null : DAY_SUFFIX_PATTERN.exec(text)) ?? [];
  return { dayText: weekText ? dayText.replace(OUTER_PUNCTUATION, '') : text, weekText };
};

/** The length of the shortest rotation that has all `weekSets`. */
export const countRotationWeeks = (weekSets: (WeekSet | null | undefined)[]): number =>
  weekSets.reduce((weekCount, weeks) => Math.max(weekCount, ...(weeks?.indexes ?? []).map((index) => index + 1)), 2);
