import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../entities/worklets/time';

export type DurationUnit = 'hours' | 'minutes';

const HOUR_WORD = '(?:h|hrs?|hours?|std|stunden?|heures?|horas?|ore|uur|時間|小时|시간)';
const MINUTE_WORD = '(?:m|mn|mins?|minut[a-z]+|分|分钟|분)';
const NUMBER = '\\d{1,4}(?:[.,]\\d+)?';
const PLAIN_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
const CLOCK_PATTERN = /^(\d{1,2}):([0-5]\d)(?::00)?(?:h|hrs?)?$/;
const WORDS_PATTERN = new RegExp(`^(?:(${NUMBER})${HOUR_WORD})?(?:(\\d{1,4})${MINUTE_WORD}?)?$`);

const parseNumber = (text: string): number => Number(text.replace(',', '.'));

export const isPlainNumber = (text: string): boolean => PLAIN_NUMBER_PATTERN.test(text);

/** The unit that a header such as "Duration (min)" names. */
export const findHeaderUnit = (header: string): DurationUnit | undefined => {
  const hasWord = (word: string): boolean => new RegExp(`(?:^|[\\s([_])${word}(?:$|[\\s).\\]])`, 'i').test(header);
  if (hasWord(HOUR_WORD)) return 'hours';
  return hasWord(MINUTE_WORD) ? 'minutes' : undefined;
};

/** A lesson lasts more than this many minutes, and fewer hours. */
const MIN_PLAIN_MINUTES = 10;

export const inferUnit = (cells: string[]): DurationUnit =>
  cells.filter(isPlainNumber).every((cell) => parseNumber(cell) < MIN_PLAIN_MINUTES) ? 'hours' : 'minutes';

const parseMinutes = (text: string, plainUnit: DurationUnit): number => {
  if (isPlainNumber(text)) return parseNumber(text) * (plainUnit === 'hours' ? MINUTES_PER_HOUR : 1);
  const match = CLOCK_PATTERN.exec(text) ?? WORDS_PATTERN.exec(text);
  const [, hours = '0', minutes = '0'] = match ?? [];
  return parseNumber(hours) * MINUTES_PER_HOUR + Number(minutes);
};

/** The minutes of "90", "90 min", "1:30", "1h30" or "1.5 hours". `null` unless they are above 0 and under a day. */
export const parseDuration = (text: string, plainUnit: DurationUnit): number | null => {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|\.(?!\d)/g, '');
  const durationMin = Math.round(parseMinutes(compactText, plainUnit));
  return durationMin > 0 && durationMin < MINUTES_PER_DAY ? durationMin : null;
};
